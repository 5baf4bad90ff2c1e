import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf } from "./fields";

export const standingSchema = z.object({
  playerId: z.string(),
  displayName: z.string(),
  faction: z.string().nullable(),
  dropped: z.boolean(),
  rank: z.number(),
  points: z.number(),
  wins: z.number(),
  draws: z.number(),
  losses: z.number(),
  strengthOfSchedule: z.number(),
  vpDifference: z.number(),
  averageVp: z.number(),
});
export type Standing = z.output<typeof standingSchema>;

export const standingsEndpoints = defineEndpoints({
  getStandings: {
    method: "GET",
    path: "/tournaments/:id/standings",
    summary: "The standings, best first",
    auth: "optional",
    params: idParams,
    reply: itemsOf(standingSchema),
  },
});

export const standingsMessages = [z.object({ type: z.literal("standingsUpdated") })] as const;
