import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, pageOf, pageQuery, text } from "./fields";
import { listContentSchema, listHash } from "./lists";
import { registrationSchema } from "./registrations";
import { textFileSchema } from "./standings";
import { listAudienceSchema, tournamentSchema } from "./tournaments";

export const MAX_SUBMISSIONS = 100;

/** A snapshot of a list, as it was submitted. */
export const submissionSchema = listContentSchema.extend({
  id: z.string(),
  contentHash: z.string(),
  submittedAt: z.string(),
});
export type Submission = z.output<typeof submissionSchema>;

/** All that a device needs to notice and explain a changed list, without a connection. */
export const eventEntrySchema = z.object({
  tournament: tournamentSchema.pick({
    id: true,
    name: true,
    state: true,
    listDeadline: true,
    pointsLimit: true,
  }),
  registration: registrationSchema,
  submission: submissionSchema.nullable(),
});
export type EventEntry = z.output<typeof eventEntrySchema>;

export const submittedListSchema = z.object({
  displayName: z.string(),
  submission: submissionSchema.nullable(),
  lastReviewed: submissionSchema
    .extend({ verdict: z.enum(["approved", "rejected"]), note: z.string().nullable() })
    .nullable()
    .describe("An earlier snapshot that had a verdict; for its player and the staff"),
  wanted: submissionSchema
    .nullable()
    .default(null)
    .describe("The version that a request to reopen asks for; for its player and the staff"),
  eventPointsLimit: z.number().nullable().default(null),
});
export type SubmittedList = z.output<typeof submittedListSchema>;

const expectedHash = listHash.optional().describe("Refuse if the list is no longer this version");

export const reopenReason = text(500).trim().min(1, "Say why your list comes late.");

export const submissionEndpoints = defineEndpoints({
  submitList: {
    method: "POST",
    path: "/registrations/:id/submit-list",
    summary: "Submit or resubmit an army list",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    body: z.object({
      listId: id,
      expectedHash,
      submissionId: id.optional().describe("Chosen by the caller, so that a repeat acts once"),
    }),
    reply: registrationSchema,
  },
  requestReopen: {
    method: "POST",
    path: "/registrations/:id/request-reopen",
    summary: "Ask the organizer to accept a list after the deadline",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    body: z
      .object({
        reason: reopenReason.optional(),
        listId: id.optional().describe("The list that is wanted, as it is now"),
        expectedHash,
      })
      .nullish(),
    reply: registrationSchema,
  },
  withdrawReopenRequest: {
    method: "DELETE",
    path: "/registrations/:id/request-reopen",
    summary: "Take back a request that has no answer yet",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  publishLists: {
    method: "POST",
    path: "/tournaments/:id/publish-lists",
    summary:
      "Let the players, or everyone who can see the event, read its lists. Null takes it back",
    allowed: ["settings"],
    auth: "required",
    params: idParams,
    body: z.object({ to: listAudienceSchema.nullable() }),
    reply: tournamentSchema,
  },
  downloadLists: {
    method: "GET",
    path: "/tournaments/:id/lists",
    summary: "Every list that stands, as one text, for those who may read them",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: textFileSchema,
  },
  getSubmittedList: {
    method: "GET",
    path: "/registrations/:id/submission",
    summary: "The snapshot that stands. Others may read it once lists are published",
    allowed: ["player", "viewer"],
    auth: "optional",
    params: idParams,
    reply: submittedListSchema,
  },
  listEventEntries: {
    method: "GET",
    path: "/me/submissions",
    summary: "The caller's unfinished events, each with the snapshot that stands",
    auth: "required",
    query: pageQuery.extend({ limit: pageQuery.shape.limit.default(200) }),
    reply: pageOf(eventEntrySchema).extend({ nextCursor: z.string().nullable().default(null) }),
  },
});

export const submissionMessages = [
  z.object({
    type: z.literal("listChanged"),
    registrationId: z.string(),
    listChanged: z.boolean(),
  }),
] as const;
