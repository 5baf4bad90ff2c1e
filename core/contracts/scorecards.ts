import { z } from "zod";
import { valuesOf } from "../matches/scorecard";
import { defineEndpoints } from "./endpoint";
import { idParams } from "./fields";

export const cellSchema = z.enum([
  "primary1",
  "primary2",
  "primary3",
  "primary4",
  "primary5",
  "secondary1",
  "secondary2",
  "secondary3",
  "secondary4",
  "secondary5",
  "primaryEnd",
  "battleReady",
]);
export type Cell = z.output<typeof cellSchema>;

const cellsSchema = z.partialRecord(cellSchema, z.number()).describe("An empty cell is left out");
export type Cells = z.output<typeof cellsSchema>;

/** What is written on a scorecard. */
export type Sheet = Record<"a" | "b", Cells>;

export const scorecardSchema = z.object({
  matchId: z.string(),
  roundId: z.string(),
  tournamentId: z.string(),
  a: cellsSchema,
  b: cellsSchema,
  vpA: z.number(),
  vpB: z.number(),
  battleRound: z.number().describe("The highest with an entry, or 0"),
  version: z.number().describe("0 until the first entry. Keep the copy with the highest"),
});
export type Scorecard = z.output<typeof scorecardSchema>;

export const cellEntrySchema = z
  .object({
    side: z.enum(["a", "b"]),
    cell: cellSchema,
    vp: z.number().nullable().describe("Null empties the cell"),
    was: z.number().nullable().default(null).describe("The value replaced; null for an empty cell"),
  })
  .superRefine(({ cell, vp }, context) => {
    const values = valuesOf(cell);
    const isSwitch = cell === "battleReady";
    if (vp === null ? !isSwitch : values.includes(vp)) return;
    const message = isSwitch
      ? `Enter ${values.join(" or ")}.`
      : `Enter a whole number from 0 to ${values.at(-1)}.`;
    context.addIssue({ code: "custom", path: ["vp"], message });
  });
export type CellEntry = z.output<typeof cellEntrySchema>;

/** Terse, since every phone in the hall is sent every table's. */
const runningScoresSchema = z
  .record(z.string(), z.tuple([z.number(), z.number(), z.number(), z.number()]))
  .describe("[battleRound, vpA, vpB, version], by the last 12 characters of the match's id");
export type RunningScores = z.output<typeof runningScoresSchema>;

const onCard = {
  path: "/matches/:id/scorecard",
  params: idParams,
  reply: scorecardSchema,
} as const;

export const scorecardEndpoints = defineEndpoints({
  getScorecard: {
    ...onCard,
    method: "GET",
    summary: "A match's scorecard, blank until its first entry",
    allowed: ["viewer"],
    auth: "optional",
  },
  enterCell: {
    ...onCard,
    method: "PUT",
    summary: "Fill in one cell. It is refused as `stale` if the cell holds neither `was` nor `vp`",
    allowed: ["player", "results"],
    auth: "required",
    body: cellEntrySchema,
  },
  getRunningScores: {
    method: "GET",
    path: "/rounds/:id/running-scores",
    summary: "The totals of a round's scorecards",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: z.object({ tournamentId: z.string(), scores: runningScoresSchema }),
  },
});

export const scorecardMessages = [
  // To the table at once.
  z.object({ type: z.literal("scorecardChanged"), scorecard: scorecardSchema }),
  // To the hall, at most once a second: the tables that have changed.
  z.object({ type: z.literal("runningScores"), roundId: z.string(), scores: runningScoresSchema }),
] as const;
