import { z } from "zod";
import { MAX_ROUND_MINUTES } from "../rounds/clock";
import { defineEndpoints } from "./endpoint";
import { id, idParams, instant, itemsOf, was, wholeNumber } from "./fields";
import { matchSchema, scoreSchema } from "./matches";
import { clockStartSchema } from "./roundClock";
import { layoutSchema, roundSchema, roundSummarySchema } from "./rounds";

export const runningEventSchema = z.object({
  id: z.string(),
  name: z.string(),
  round: roundSummarySchema.describe("The latest round that has been published"),
  match: matchSchema.nullable().describe("The caller's table in that round"),
});
export type RunningEvent = z.output<typeof runningEventSchema>;

const roundPlanSchema = z.object({
  layout: layoutSchema.nullable().optional(),
  startsAt: instant.nullable().optional(),
});

const clockCall = {
  method: "POST",
  auth: "required",
  params: idParams,
  reply: roundSummarySchema,
} as const;

/** Calls about events that are being played right now. */
export const runningEndpoints = defineEndpoints({
  listRunningEvents: {
    method: "GET",
    path: "/me/running-events",
    summary: "The running tournaments that the caller plays in or is staff of, with their table",
    auth: "required",
    reply: itemsOf(runningEventSchema),
  },
  planRound: {
    ...clockCall,
    method: "PATCH",
    path: "/rounds/:id",
    summary: "Name a round's layout and start time. Null takes one away",
    allowed: ["pairing"],
    body: roundPlanSchema.extend({ was }),
  },
  acceptReports: {
    ...clockCall,
    path: "/rounds/:id/accept-reports",
    summary: "Confirm these reports, where each is still its table's only one",
    allowed: ["results"],
    body: z.object({ reports: z.array(scoreSchema.extend({ matchId: id })).max(500) }),
    reply: roundSchema,
  },
  startClock: {
    ...clockCall,
    path: "/rounds/:id/clock/start",
    summary: "Start the round's clock, or resume it",
    allowed: ["clock"],
    body: clockStartSchema,
  },
  pauseClock: {
    ...clockCall,
    path: "/rounds/:id/clock/pause",
    summary: "Pause the round's clock",
    allowed: ["clock"],
  },
  extendClock: {
    ...clockCall,
    path: "/rounds/:id/clock/extend",
    summary: "Add minutes to the round's clock, or take them off",
    allowed: ["clock"],
    body: z.object({
      minutes: wholeNumber(-MAX_ROUND_MINUTES, MAX_ROUND_MINUTES),
      version: z
        .int()
        .optional()
        .describe("The round's version that the caller saw, so that a repeated call adds nothing"),
    }),
  },
});
