import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { victoryPoints } from "./tournaments";

export const scoreSchema = z.object({ vpA: victoryPoints, vpB: victoryPoints });
export type Score = z.output<typeof scoreSchema>;

export const forfeitSchema = z.enum(["a", "b", "both"]).describe("Who forfeited");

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
  state: z.enum(["waiting", "inPlay", "reported", "confirmed"]),
  vpA: z.number().nullable().describe("Final once the match is confirmed"),
  vpB: z.number().nullable(),
  reportA: scoreSchema.nullable().describe("What player A entered"),
  reportB: scoreSchema.nullable(),
  mismatch: z.boolean(),
  forfeit: forfeitSchema.nullable(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  version: z.number().describe("Grows with every change: keep the copy with the highest"),
});
export type Match = z.output<typeof matchSchema>;

export const matchEndpoints = defineEndpoints({});

export const matchMessages = [
  z.object({ type: z.literal("matchStarted"), match: matchSchema }),
  z.object({ type: z.literal("matchFinished"), match: matchSchema }),
  z.object({ type: z.literal("matchUpdated"), match: matchSchema }),
  z.object({ type: z.literal("resultConfirmed"), match: matchSchema }),
] as const;
