import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, pageOf, pageQuery } from "./fields";
import { matchSchema } from "./matches";
import { registrationSchema } from "./registrations";
import { tournamentSchema } from "./tournaments";

export const logActionSchema = z.enum([
  "pairingsGenerated",
  "playersSwapped",
  "swapUndone",
  "draftDiscarded",
  "roundPublished",
  "roundRepaired",
  "playersExchanged",
  "roundClosed",
  "roundTakenBack",
  "resultEntered",
  "resultCorrected",
  "ownResultOverridden",
  "forfeitEntered",
  "reportsAccepted",
  "playerDropped",
  "playerReinstated",
  "playerRemoved",
  "lateEntryAdded",
  "walkInsAdded",
  "walkInEdited",
  "passIssued",
  "seatTakenOver",
  "doorOpened",
  "doorClosed",
  "joinedAtDoor",
  "checkedIn",
  "checkInUndone",
  "checkInsCleared",
  "tableFixed",
  "clubChanged",
  "noteAdded",
  "noteRemoved",
  "requestApproved",
  "requestRejected",
  "ticketMarkedPaid",
  "ticketRefunded",
  "listReviewed",
  "listReopened",
  "listClosed",
  "lateListAccepted",
  "lateListDeclined",
  "listsReminded",
  "listsPublished",
  "settingsChanged",
  "endedEarly",
  "tournamentResumed",
  "tournamentCancelled",
]);
export type LogAction = z.output<typeof logActionSchema>;

const loggedMatchSchema = matchSchema.pick({
  roundNumber: true,
  table: true,
  playerAId: true,
  playerBId: true,
  state: true,
  vpA: true,
  vpB: true,
  reportA: true,
  reportB: true,
  forfeit: true,
});
export type LoggedMatch = z.output<typeof loggedMatchSchema>;

const loggedRegistrationSchema = registrationSchema
  .pick({
    userId: true,
    status: true,
    paymentStatus: true,
    dropped: true,
    fixedTable: true,
    faction: true,
    club: true,
    listStatus: true,
    listReopened: true,
  })
  .extend({
    walkIn: z.object({ displayName: z.string(), nationality: z.string().nullable() }).optional(),
  });
export type LoggedRegistration = z.output<typeof loggedRegistrationSchema>;

export const loggedSettingsSchema = tournamentSchema.pick({
  state: true,
  playerLimit: true,
  roundCount: true,
  scoring: true,
  pairingRules: true,
  ranking: true,
  pairingOrder: true,
  battleScale: true,
  rotateTables: true,
  pointsLimit: true,
  listsPublishedTo: true,
});
export type LoggedSettings = z.output<typeof loggedSettingsSchema>;

/**
 * What an action touched, before or after it. Accounts appear by id alone, so that deleting one
 * leaves no name behind. Entries are stored in this form: add only optional fields.
 */
export const snapshotSchema = z.object({
  round: z
    .object({ number: z.number(), state: z.enum(["draft", "published", "closed"]) })
    .optional(),
  matches: z.array(loggedMatchSchema).optional(),
  registrations: z.array(loggedRegistrationSchema).optional(),
  tournament: loggedSettingsSchema.optional(),
  reason: z.string().optional().describe("What staff gave for a ruling; in `after`"),
});
export type Snapshot = z.output<typeof snapshotSchema>;

export const logEntrySchema = z.object({
  id: z.string(),
  action: logActionSchema,
  actorId: z.string(),
  createdAt: z.string(),
  before: snapshotSchema,
  after: snapshotSchema,
  names: z.record(z.string(), z.string()).describe("Today's name of everyone in it, by user id"),
});
export type LogEntry = z.output<typeof logEntrySchema>;

export const logEndpoints = defineEndpoints({
  listLog: {
    method: "GET",
    path: "/tournaments/:id/log",
    summary:
      "What was done to pairings, results and players, latest first. Large entries shorten a page",
    allowed: ["log"],
    auth: "required",
    params: idParams,
    query: pageQuery,
    reply: pageOf(logEntrySchema),
  },
});

export const logMessages = [z.object({ type: z.literal("logChanged") })] as const;
