import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, itemsOf, text, was } from "./fields";
import { registrationSchema, reopenAnswerSchema } from "./registrations";

const listProblemSchema = z.discriminatedUnion("code", [
  z.object({ code: z.literal("overLimit"), over: z.number(), limit: z.number() }),
  z.object({ code: z.literal("totalMismatch"), stated: z.number(), counted: z.number() }),
  z.object({ code: z.enum(["noUnits", "noDetachment", "noDisposition"]) }),
]);
export type ListProblem = z.output<typeof listProblemSchema>;

export const reviewItemSchema = z.object({
  displayName: z.string(),
  registration: registrationSchema,
  list: z.object({ name: z.string(), totalPoints: z.number(), pointsLimit: z.number() }).nullable(),
  problems: z.array(listProblemSchema).default([]),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

const noteToPlayer = text(1000).trim().default("");

export const verdictSchema = z
  .object({
    submissionId: id.describe("The snapshot that the organizer read"),
    verdict: z.enum(["approved", "rejected"]),
    note: noteToPlayer,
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
    summary: "Every player who owes a list, with the state of it. Requests and problems come first",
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
  closeList: {
    method: "DELETE",
    path: "/registrations/:id/reopen-list",
    summary: "Take back a reopening that the player hasn't used",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  answerReopenRequest: {
    method: "POST",
    path: "/registrations/:id/answer-reopen",
    summary: "Submit the version that a player asks for, marked late, or keep the old list",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    body: z.object({
      answer: reopenAnswerSchema,
      wantedSubmissionId: id
        .nullable()
        .describe("The version that was read. Accepting a request without one reopens the list"),
      note: noteToPlayer,
    }),
    reply: registrationSchema,
  },
  remindOfLists: {
    method: "POST",
    path: "/tournaments/:id/remind-lists",
    summary: "Remind the players whose list is missing, rejected or changed",
    allowed: ["listReview"],
    auth: "required",
    params: idParams,
    reply: z.object({ reminded: z.number() }),
  },
});
