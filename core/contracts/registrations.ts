import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf } from "./fields";

/** What anyone who can see the event knows of a player in it. */
export const playerSchema = z.object({
  playerId: z.string(),
  registrationId: z.string(),
  displayName: z.string(),
  nationality: z.string().nullable(),
  faction: z.string().nullable(),
  detachments: z.array(z.string()),
  disposition: z.string().nullable(),
  dropped: z.boolean(),
  walkIn: z.boolean(),
  hasList: z.boolean().optional().describe("A faction can also be named without one"),
});
export type Player = z.output<typeof playerSchema>;

export const reopenAnswerSchema = z.enum(["accepted", "declined"]);

/** For its player and the staff. */
export const registrationSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  userId: z.string(),
  status: z.enum(["invited", "requested", "registered", "rejected", "withdrawn"]),
  paymentStatus: z.enum(["none", "pending", "paid", "refunded"]),
  holdExpiresAt: z
    .string()
    .nullable()
    .describe("Until when an unpaid seat is held. Null for one that is paid at the door"),
  seatLoss: z
    .enum(["removed", "refunded", "lapsed"])
    .nullable()
    .default(null)
    .describe("Why it is withdrawn, unless by the player's own choice"),
  dropped: z.boolean(),
  checkedIn: z.boolean().default(false),
  fixedTable: z.number().nullable(),
  club: z.string().nullable().default(null),
  listId: z.string().nullable(),
  submissionId: z.string().nullable().describe("The snapshot that stands"),
  submittedHash: z.string().nullable(),
  listStatus: z.enum(["none", "submitted", "approved", "rejected"]),
  listChanged: z.boolean(),
  listReopened: z.boolean(),
  listLate: z.boolean().default(false).describe("What stands came after the deadline"),
  reopenRequested: z.boolean(),
  reopenReason: z.string().nullable().default(null),
  wantedSubmissionId: z.string().nullable().default(null).describe("The snapshot asked for"),
  wantedListId: z.string().nullable().default(null),
  reopenAnswer: reopenAnswerSchema.nullable().default(null).describe("To the latest request"),
  answerNote: z.string().nullable().default(null),
  reviewNote: z.string().nullable(),
  faction: z.string().nullable(),
  detachments: z.array(z.string()),
  disposition: z.string().nullable(),
});
export type Registration = z.output<typeof registrationSchema>;

const joinRequestSchema = z.object({
  registrationId: z.string(),
  displayName: z.string(),
  nationality: z.string().nullable(),
  rejected: z.boolean(),
});
export type JoinRequest = z.output<typeof joinRequestSchema>;

export const registrationEndpoints = defineEndpoints({
  join: {
    method: "POST",
    path: "/tournaments/:id/registrations",
    summary: "Join a tournament, or ask to",
    allowed: ["anyone"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  getRegistration: {
    method: "GET",
    path: "/registrations/:id",
    summary: "A registration",
    allowed: ["player", "roster"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  withdraw: {
    method: "POST",
    path: "/registrations/:id/withdraw",
    summary: "Give up your seat or request before the start; a ticket is refunded",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  listJoinRequests: {
    method: "GET",
    path: "/tournaments/:id/requests",
    summary: "Requests to join that wait or were rejected, oldest first",
    allowed: ["requests"],
    auth: "required",
    params: idParams,
    reply: itemsOf(joinRequestSchema),
  },
  approveJoinRequest: {
    method: "POST",
    path: "/registrations/:id/approve-request",
    summary: "Give a seat to a player who asked for one, or hold one for them to pay",
    allowed: ["requests"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  rejectJoinRequest: {
    method: "POST",
    path: "/registrations/:id/reject-request",
    summary: "Turn down a request to join",
    allowed: ["requests"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  listPlayers: {
    method: "GET",
    path: "/tournaments/:id/players",
    summary: "The field, dropped players included. Detachments and dispositions once published",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: itemsOf(playerSchema),
  },
});

export const registrationMessages = [
  z.object({ type: z.literal("playersChanged") }),
  z.object({ type: z.literal("registrationChanged"), registration: registrationSchema }),
] as const;
