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
  status: z.enum(["invited", "requested", "registered", "rejected", "withdrawn", "waitlisted"]),
  paymentStatus: z
    .enum(["none", "pending", "paid", "refunded"])
    .describe(
      "What was paid to the organizer stays paid, seat or not, until they mark it refunded",
    ),
  paidVia: z
    .enum(["direct", "gateway", "test", "coupon"])
    .nullable()
    .default(null)
    .describe("Of a paid or refunded ticket. A test payment moved no money"),
  holdExpiresAt: z
    .string()
    .nullable()
    .describe(
      "Until when an unpaid or offered seat is held; in the year 9999 for until round 1. Null for one that is paid at the door",
    ),
  seatLoss: z
    .enum(["removed", "refunded", "lapsed", "passed"])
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

export const waitlistPlace = z
  .number()
  .nullable()
  .default(null)
  .describe("From 1, among those who are still to be offered a seat");

const joinRequestSchema = z.object({
  registrationId: z.string(),
  displayName: z.string(),
  nationality: z.string().nullable(),
  rejected: z.boolean(),
  waitlisted: z.boolean().default(false),
  waitlistPlace,
  holdExpiresAt: z.string().nullable().default(null).describe("Of a seat that is held for them"),
});
export type JoinRequest = z.output<typeof joinRequestSchema>;

export const registrationEndpoints = defineEndpoints({
  join: {
    method: "POST",
    path: "/tournaments/:id/registrations",
    summary: "Join a tournament, ask to, or take the seat that the waitlist offers",
    allowed: ["anyone"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  joinWaitlist: {
    method: "POST",
    path: "/tournaments/:id/waitlist",
    summary: "Wait in line for a full tournament. With a seat free, this is the same as joining",
    allowed: ["anyone"],
    auth: "required",
    params: idParams,
    reply: registrationSchema.extend({ waitlistPlace }),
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
    summary: "Give up your seat, request or place in line. What the gateway took is refunded",
    allowed: ["player"],
    auth: "required",
    params: idParams,
    reply: registrationSchema,
  },
  listJoinRequests: {
    method: "GET",
    path: "/tournaments/:id/requests",
    summary: "Open requests to join, the waitlist and rejected requests, each oldest first",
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
    summary: "The roster, dropped players included. Detachments and dispositions once published",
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
