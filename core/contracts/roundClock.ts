import { z } from "zod";
import { DEFAULT_ROUND_MINUTES, MAX_ROUND_MINUTES } from "../rounds/clock";
import { wholeNumber } from "./fields";

export const roundClockSchema = z.object({
  remainingMs: z.number().describe("Time left at `runningSince`, or now if the clock is paused"),
  runningSince: z.string().nullable().describe("By the server's clock"),
  lengthMs: z.number().optional().describe("With all time added or taken off"),
});
export type RoundClock = z.output<typeof roundClockSchema>;

export const clockStartSchema = z.object({
  minutes: wholeNumber(1, MAX_ROUND_MINUTES)
    .default(DEFAULT_ROUND_MINUTES)
    .describe("The round's length. Ignored once the clock has been started"),
});
