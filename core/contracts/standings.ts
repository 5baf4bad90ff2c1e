import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, itemsOf } from "./fields";
import { formatFields } from "./formats";
import { matchSchema } from "./matches";
import { scoringSchema } from "./tournaments";

const entrantSchema = z.object({
  playerId: z.string(),
  displayName: z.string(),
  faction: z.string().nullable(),
  dropped: z.boolean(),
});

export const winLossDraw = { wins: z.number(), draws: z.number(), losses: z.number() };
export type WinLossDraw = z.output<z.ZodObject<typeof winLossDraw>>;

export const standingSchema = entrantSchema.extend({
  rank: z.number().describe("Shared by players who are level on every measure"),
  movement: z.number().describe("Places gained since the end of the round before the latest"),
  points: z.number(),
  ...winLossDraw,
  strengthOfSchedule: z.number(),
  vpDifference: z.number(),
  averageVp: z.number(),
  opponentWinRate: z.number().default(0),
  totalVp: z.number().default(0),
  battlePoints: z.number().default(0),
});
export type Standing = z.output<typeof standingSchema>;

const latestRoundSchema = z.object({
  number: z.number(),
  open: z.boolean().describe("While it is, the standings are provisional"),
  matchCount: z.number().describe("Without the bye"),
});

const standingsSchema = itemsOf(standingSchema).extend({
  ranking: formatFields.ranking,
  round: latestRoundSchema
    .extend({ confirmedCount: z.number() })
    .nullable()
    .describe("The latest round that has been published"),
});
export type Standings = z.output<typeof standingsSchema>;

const ledgerSchema = z.object({
  scoring: scoringSchema,
  ranking: formatFields.ranking,
  battleScale: formatFields.battleScale,
  round: latestRoundSchema.nullable(),
  players: z.array(entrantSchema),
  results: z.array(
    matchSchema
      .pick({ roundNumber: true, vpA: true, vpB: true, forfeit: true, version: true })
      .extend({
        a: z.number().describe("An index into `players`, or -1 for one who has left the roster"),
        b: z.number().nullable().describe("Null for a bye"),
      }),
  ),
});
export type Ledger = z.output<typeof ledgerSchema>;

export const printoutKindSchema = z.enum([
  "pairingsByName",
  "pairingsByTable",
  "slips",
  "standings",
  "games",
]);
export type PrintoutKind = z.output<typeof printoutKindSchema>;

const printoutFormatSchema = z.enum(["html", "csv"]);
export type PrintoutFormat = z.output<typeof printoutFormatSchema>;

export const textFileSchema = z.object({ fileName: z.string(), content: z.string() });
export type TextFile = z.output<typeof textFileSchema>;

const ofTournament = { method: "GET", auth: "optional", params: idParams } as const;

export const standingsEndpoints = defineEndpoints({
  getStandings: {
    ...ofTournament,
    path: "/tournaments/:id/standings",
    summary: "The standings, best first",
    allowed: ["viewer"],
    reply: standingsSchema,
  },
  getLedger: {
    ...ofTournament,
    path: "/tournaments/:id/ledger",
    summary: "All that the standings rest on, for a client that keeps them up to date by itself",
    allowed: ["viewer"],
    reply: ledgerSchema,
  },
  getPrintout: {
    ...ofTournament,
    path: "/tournaments/:id/printout",
    summary: "Pairings, result slips, standings or every game, as a page to print or as CSV",
    allowed: ["viewer"],
    query: z.object({
      kind: printoutKindSchema,
      format: printoutFormatSchema,
      roundId: id
        .optional()
        .describe("For pairings and slips. The latest published round if left out"),
    }),
    reply: textFileSchema,
  },
});

export const standingsMessages = [
  z.object({
    type: z.literal("standingsUpdated"),
    // Present when a `resultConfirmed` or `playersChanged` message tells what changed.
    playerIds: z.array(z.string()).optional(),
  }),
] as const;
