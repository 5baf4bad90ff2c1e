import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, idParams, wholeNumber } from "./fields";
import { formatFields } from "./formats";
import { pairingRuleSchema, pairingRulesSchema } from "./tournaments";

export const MAX_SWAPS = 500;

export const roundVersion = wholeNumber(0, 2 ** 31 - 1);

/** A player as they stood when the round was paired. */
const contenderSchema = z.object({
  id: z.string(),
  rank: z.number(),
  points: z.number().describe("On the ranking's first measure"),
  tieBreaks: z.array(z.number()),
  faction: z.string().nullable(),
  nationality: z.string().nullable(),
  club: z.string().nullable().optional().describe("In round 1"),
  missedRounds: z.number().optional().describe("Before they entered"),
  games: z.array(
    z.object({
      round: z.number(),
      opponentId: z.string().nullable(),
      table: z.number().optional(),
      outcome: z.enum(["win", "draw", "loss"]).optional(),
    }),
  ),
});
export type Contender = z.output<typeof contenderSchema>;

/** Everything that a pairing rests on. */
const basisSchema = z.object({
  players: z.array(contenderSchema).describe("In the order in which they were paired"),
  rules: pairingRulesSchema,
  ranking: formatFields.ranking,
  pairingOrder: formatFields.pairingOrder,
  rotateTables: z.boolean().default(false),
  presentOnly: z.boolean().optional().describe("Whoever is not checked in is left out"),
  laterRounds: z.number().default(0),
});
export type Basis = z.output<typeof basisSchema>;

export const swapSchema = z
  .tuple([id, id])
  .refine(([one, other]) => one !== other, "Choose two different players.");
export type Swap = z.output<typeof swapSchema>;

export const draftSchema = z.object({
  basis: basisSchema,
  best: z
    .object({
      tables: z.array(z.object({ a: z.string(), b: z.string() })),
      bye: z.string().nullable(),
    })
    .describe("The pairing as generated"),
  swaps: z.array(swapSchema).describe("Made by hand since, earliest first"),
});
export type Draft = z.output<typeof draftSchema>;

export const previewSchema = draftSchema.extend({
  roundId: z.string(),
  version: z.number().describe("The round's"),
  names: z.record(z.string(), z.string()),
  fixedTables: z.record(z.string(), z.number()),
  rulesSplittingLeaders: z.array(pairingRuleSchema),
  staleReason: z.string().nullable().describe("Why it can't be published as it is"),
});
export type Preview = z.output<typeof previewSchema>;

export const draftEndpoints = defineEndpoints({
  getPreview: {
    method: "GET",
    path: "/rounds/:id/preview",
    summary: "A draft round with what explains it; null if there is no draft",
    allowed: ["pairing"],
    auth: "required",
    params: idParams,
    reply: z.object({ preview: previewSchema.nullable() }),
  },
  setSwaps: {
    method: "PUT",
    path: "/rounds/:id/swaps",
    summary: "Replace a draft's list of swaps: lengthen it to swap, shorten it to undo",
    allowed: ["pairing"],
    auth: "required",
    params: idParams,
    body: z.object({
      swaps: z.array(swapSchema).max(MAX_SWAPS, `A draft holds at most ${MAX_SWAPS} swaps.`),
      version: roundVersion.describe("Of the draft that the caller is looking at"),
    }),
    reply: previewSchema,
  },
});
