import { z } from "zod";
import { defineEndpoints } from "./endpoint";

export const roundClockSchema = z.object({
  remainingMs: z.number().describe("Time left at `runningSince`, or now if the clock is paused"),
  runningSince: z.string().nullable().describe("By the server's clock"),
});
export type RoundClock = z.output<typeof roundClockSchema>;

export const roundClockEndpoints = defineEndpoints({});

export const roundClockMessages = [] as const;
