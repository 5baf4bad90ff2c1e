import { z } from "zod";
import { MAX_ROUND_MINUTES } from "../rounds/clock";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, wholeNumber } from "./fields";
import { matchSchema } from "./matches";
import { clockStartSchema } from "./roundClock";
import { roundSummarySchema } from "./rounds";

export const runningEventSchema = z.object({
  id: z.string(),
  name: z.string(),
  round: roundSummarySchema.describe("The latest round that has been published"),
  match: matchSchema.nullable().describe("The caller's table in that round"),
});
export type RunningEvent = z.output<typeof runningEventSchema>;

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
