import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, line, pageOf, pageQuery } from "./fields";
import { winLossDraw } from "./standings";

export const LEADERBOARD_MIN_GAMES = 3;

const calendarDate = z.iso.date("Enter a date as YYYY-MM-DD.");

export const seasonInputSchema = z
  .object({
    name: line(60).refine(
      (name) => !/^\d{4}$/.test(name),
      "A bare year names the calendar year. Add a word, as in Season 2027.",
    ),
    startDate: calendarDate,
    endDate: calendarDate,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "A season can't end before it starts.",
  });
export type SeasonInput = z.input<typeof seasonInputSchema>;

const seasonSchema = z.object({
  id: z.string().describe("The year, for a calendar year"),
  name: z.string(),
  startDate: z.string(),
  endDate: z.string().describe("Its last day"),
});
export type Season = z.output<typeof seasonSchema>;

const performanceSchema = z.object({
  games: z.number(),
  ...winLossDraw,
  points: z.number().describe("3 for a win and 1 for a draw, whatever an event's own scoring"),
  winRate: z.number().describe("Wins divided by games, from 0 to 1"),
  averageVp: z.number(),
});
export type Performance = z.output<typeof performanceSchema>;

const factionStatsSchema = performanceSchema.extend({ faction: z.string() });
export type FactionStats = z.output<typeof factionStatsSchema>;

const leaderSchema = performanceSchema.extend({
  playerId: z.string(),
  displayName: z.string(),
  rank: z.number().describe("Shared by players who are level on points"),
});
export type Leader = z.output<typeof leaderSchema>;

const statsSchema = z.object({
  season: seasonSchema,
  seasons: z.array(seasonSchema).describe("Every season to choose from, the latest first"),
  player: performanceSchema
    .extend({ rank: z.number().nullable().describe("Null until they are on the leaderboard") })
    .nullable()
    .describe("The caller's own figures. Null for a visitor"),
  factions: z.array(factionStatsSchema).describe("Most played first, without byes and forfeits"),
});
export type Stats = z.output<typeof statsSchema>;

const placingSchema = z.object({
  tournamentId: z.string(),
  name: z.string(),
  startAt: z.string(),
  timeZone: z.string(),
  format: z.enum(["inPerson", "online"]),
  final: z.boolean().describe("False while the tournament is running"),
  dropped: z.boolean(),
  faction: z.string().nullable(),
  rank: z.number(),
  playerCount: z.number(),
  ...winLossDraw,
});
export type Placing = z.output<typeof placingSchema>;

const careerSchema = z.object({
  overall: performanceSchema,
  factions: z.array(factionStatsSchema).describe("The five most played"),
  tournaments: z.array(placingSchema).describe("The last five, the latest first"),
});
export type Career = z.output<typeof careerSchema>;

const seasonId = id
  .optional()
  .describe("If left out, the current season, or the latest with games while it has none");

export const statsEndpoints = defineEndpoints({
  getStats: {
    method: "GET",
    path: "/stats",
    summary: "A season's figures for the caller and for each faction",
    auth: "optional",
    query: z.object({ seasonId }),
    reply: statsSchema,
  },
  getLeaderboard: {
    method: "GET",
    path: "/stats/leaderboard",
    summary: `A season's players with at least ${LEADERBOARD_MIN_GAMES} games, best first`,
    auth: "none",
    query: pageQuery.extend({ seasonId }),
    reply: pageOf(leaderSchema),
  },
  getCareer: {
    method: "GET",
    path: "/me/career",
    summary: "The caller's games, factions and latest tournaments, over all seasons",
    auth: "required",
    reply: careerSchema,
  },
});
