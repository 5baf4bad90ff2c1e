import { z } from "zod";
import { wholeNumber } from "./fields";

export const measureSchema = z.enum([
  "points",
  "battlePoints",
  "strengthOfSchedule",
  "opponentWinRate",
  "vpDifference",
  "totalVp",
  "averageVp",
]);
export type Measure = z.output<typeof measureSchema>;

export const formsScoreGroups = (measure?: Measure) =>
  measure === "points" || measure === "battlePoints";

export const rankingSchema = z
  .array(measureSchema)
  .refine((ranking) => formsScoreGroups(ranking[0]), "Rank by points or battle points first.")
  .refine((ranking) => new Set(ranking).size === ranking.length, "List each measure once.")
  .describe(
    "In the order in which they decide a rank. Players level on the first form a score group",
  );

export const pairingOrderSchema = z
  .enum(["standings", "winPath", "random"])
  .describe("The order of players inside a score group");
export type PairingOrder = z.output<typeof pairingOrderSchema>;

/** What the two players of a game share. */
export const BATTLE_POINTS = 20;

export const battleScaleSchema = z.object({
  drawWithin: wholeNumber(0, 100).describe("The widest gap in VP that gives 10 each"),
  step: wholeNumber(1, 100).describe("The VP beyond it for each further battle point"),
  bye: wholeNumber(0, BATTLE_POINTS).describe("For a bye or a forfeit win"),
});
export type BattleScale = z.output<typeof battleScaleSchema>;

export const defaultBattleScale: BattleScale = { drawWithin: 5, step: 5, bye: BATTLE_POINTS };

export interface Format {
  ranking: Measure[];
  pairingOrder: PairingOrder;
}

export const presets = {
  standard: {
    ranking: ["points", "strengthOfSchedule", "vpDifference", "averageVp"],
    pairingOrder: "standings",
  },
  winPath: { ranking: ["points", "opponentWinRate", "totalVp"], pairingOrder: "winPath" },
  twentyNil: { ranking: ["battlePoints", "opponentWinRate", "totalVp"], pairingOrder: "standings" },
} satisfies Record<string, Format>;
export type Preset = keyof typeof presets;

export const presetOf = ({ ranking, pairingOrder }: Format) =>
  (Object.keys(presets) as Preset[]).find(
    (name) =>
      presets[name].pairingOrder === pairingOrder &&
      presets[name].ranking.join() === ranking.join(),
  ) ?? "custom";

/** An event that sets none of these is a standard one, and so is a saved reply that lacks them. */
export const formatFields = {
  ranking: rankingSchema.default(presets.standard.ranking),
  pairingOrder: pairingOrderSchema.default(presets.standard.pairingOrder),
  battleScale: battleScaleSchema.default(defaultBattleScale),
};
