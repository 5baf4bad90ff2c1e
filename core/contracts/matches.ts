import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, optionalLine, was, wholeNumber } from "./fields";
import { victoryPoints } from "./tournaments";

export const scoreSchema = z.object({ vpA: victoryPoints, vpB: victoryPoints });
export type Score = z.output<typeof scoreSchema>;

export const forfeitSchema = z.enum(["a", "b", "both"]).describe("Who forfeited");
export type Forfeit = z.output<typeof forfeitSchema>;

export const resultSchema = z.union([scoreSchema, z.object({ forfeit: forfeitSchema })]);
export type Result = z.output<typeof resultSchema>;

export const MAX_SEEN = 20;

export const seenSchema = z
  .object({
    reports: z.array(scoreSchema).max(MAX_SEEN),
    results: z.array(resultSchema).max(MAX_SEEN),
  })
  .describe("The scores that the caller knew of. The call is refused if it would replace another");
export type Seen = z.output<typeof seenSchema>;

const seen = seenSchema.optional();

export const rulingReason = optionalLine(200)
  .optional()
  .describe("From staff, such as a penalty. The log keeps it, and the two players are told");

const scoreReportSchema = scoreSchema.extend({
  seen,
  reason: rulingReason,
  reportId: id
    .optional()
    .describe("Made by the device. Applied at most once, and never over a confirmed result"),
});

export const matchSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  roundId: z.string(),
  roundNumber: z.number(),
  table: z.number().describe("A bye takes the number after the last table"),
  playerAId: z.string(),
  playerBId: z.string().nullable().describe("Null for a bye"),
  nameA: z.string(),
  nameB: z.string().nullable(),
  factionA: z.string().nullable(),
  factionB: z.string().nullable(),
  missionA: z.string().nullable().default(null).describe("Null unless both dispositions are known"),
  missionB: z.string().nullable().default(null),
  extraMinutes: z.number().default(0).describe("Given to this table beyond the round's clock"),
  state: z.enum(["waiting", "inPlay", "reported", "confirmed"]),
  vpA: z.number().nullable().describe("Final once confirmed; before that, the only report's"),
  vpB: z.number().nullable(),
  reportA: scoreSchema
    .nullable()
    .describe("What player A entered. In a dispute, null for all but that table and the staff"),
  reportB: scoreSchema.nullable(),
  mismatch: z.boolean(),
  forfeit: forfeitSchema.nullable(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  version: z.number().describe("Grows with every change: keep the copy with the highest"),
});
export type Match = z.output<typeof matchSchema>;

export const extraTimeSchema = z.object({
  extraMinutes: wholeNumber(0, 120).describe("In all, beyond the round's clock"),
});

const onMatch = { method: "POST", auth: "required", params: idParams, reply: matchSchema } as const;

export const matchEndpoints = defineEndpoints({
  getMatch: {
    ...onMatch,
    method: "GET",
    path: "/matches/:id",
    summary: "A match",
    allowed: ["viewer"],
    auth: "optional",
  },
  startMatch: {
    ...onMatch,
    path: "/matches/:id/start",
    summary: "Mark a match as in play",
    allowed: ["player", "results"],
  },
  finishMatch: {
    ...onMatch,
    path: "/matches/:id/finish",
    summary: "Mark a match as over",
    allowed: ["player", "results"],
  },
  scoreMatch: {
    ...onMatch,
    path: "/matches/:id/score",
    summary: "From one of its players, a report; from other staff, the confirmed result",
    allowed: ["player", "results"],
    body: scoreReportSchema,
  },
  overrideResult: {
    ...onMatch,
    path: "/matches/:id/override",
    summary: "Set or correct a result. Only the owner may do so in their own match",
    allowed: ["results"],
    body: scoreSchema.extend({ seen, reason: rulingReason }),
  },
  setExtraTime: {
    ...onMatch,
    method: "PUT",
    path: "/matches/:id/extra-time",
    summary: "Give one table extra minutes",
    allowed: ["clock"],
    body: extraTimeSchema.extend({ was }),
  },
  forfeitMatch: {
    ...onMatch,
    path: "/matches/:id/forfeit",
    summary: "Record a forfeit",
    allowed: ["results"],
    body: z.object({ forfeit: forfeitSchema, seen, reason: rulingReason }),
  },
});

export const matchMessages = [
  z.object({ type: z.literal("matchStarted"), match: matchSchema }),
  z.object({ type: z.literal("matchFinished"), match: matchSchema }),
  z.object({ type: z.literal("matchUpdated"), match: matchSchema }),
  z.object({ type: z.literal("resultConfirmed"), match: matchSchema }),
] as const;
