import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf } from "./fields";
import { matchSchema } from "./matches";
import { roundClockSchema } from "./roundClock";

export const roundSummarySchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  number: z.number(),
  state: z.enum(["draft", "published", "closed"]),
  clock: roundClockSchema.nullable(),
  version: z.number().describe("Grows when the state, the seating or the clock changes"),
});
export type RoundSummary = z.output<typeof roundSummarySchema>;

export const roundSchema = roundSummarySchema.extend({ matches: z.array(matchSchema) });
export type Round = z.output<typeof roundSchema>;

export const roundEndpoints = defineEndpoints({
  listRounds: {
    method: "GET",
    path: "/tournaments/:id/rounds",
    summary: "The rounds so far; a draft only for the organizer",
    auth: "optional",
    params: idParams,
    reply: itemsOf(roundSummarySchema),
  },
  getRound: {
    method: "GET",
    path: "/rounds/:id",
    summary: "A round with its matches",
    auth: "optional",
    params: idParams,
    reply: roundSchema,
  },
});

export const roundMessages = [
  z.object({ type: z.literal("roundPublished"), round: roundSummarySchema }),
  z.object({ type: z.literal("roundChanged"), round: roundSummarySchema }),
  z.object({ type: z.literal("roundTakenBack"), roundId: z.string() }),
] as const;
