import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, itemsOf, text, was } from "./fields";
import { registrationSchema } from "./registrations";

export const reviewItemSchema = z.object({
  displayName: z.string(),
  registration: registrationSchema,
  list: z.object({ name: z.string(), totalPoints: z.number(), pointsLimit: z.number() }).nullable(),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

export const verdictSchema = z
  .object({
    submissionId: id.describe("The snapshot that the organizer read"),
    verdict: z.enum(["approved", "rejected"]),
    note: text(1000).trim().default(""),
    reopen: z.boolean().default(false).describe("Also accept one list after the deadline"),
    was,
  })
  .refine(({ verdict, note }) => verdict === "approved" || note !== "", {
    path: ["note"],
    error: "Say what the player has to fix.",
  });
export type Verdict = z.output<typeof verdictSchema>;

export const reviewEndpoints = defineEndpoints({
  listReviewQueue: {
    method: "GET",
    path: "/tournaments/:id/list-review",
    summary: "Every player who owes a list, with the state of it",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    reply: itemsOf(reviewItemSchema),
  },
  reviewList: {
    method: "POST",
    path: "/registrations/:id/review-list",
    summary: "Approve a submitted list, or reject it with a note",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    body: verdictSchema,
    reply: registrationSchema,
  },
  reopenList: {
    method: "POST",
    path: "/registrations/:id/reopen-list",
    summary: "Let one player submit once after the deadline",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
});
