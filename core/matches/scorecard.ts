import { Refusal } from "../contracts/errors";
import type { Cell, CellEntry, Cells, Sheet } from "../contracts/scorecards";
import { SIDES, type Side } from "./sides";

export const BATTLE_ROUNDS = [1, 2, 3, 4, 5] as const;
export type BattleRound = (typeof BATTLE_ROUNDS)[number];

export const OBJECTIVES = ["primary", "secondary"] as const;
export type Objective = (typeof OBJECTIVES)[number];

const BATTLE_READY_VP = 10;
/** The most that counts of a side's primary, and again of its secondary. */
export const OBJECTIVE_CAP = 45;
const MOST_IN_A_TURN = 15;

export const blankSheet: Sheet = {
  a: { battleReady: BATTLE_READY_VP },
  b: { battleReady: BATTLE_READY_VP },
};

/** What a cell can hold. */
export function valuesOf(cell: Cell) {
  if (cell === "battleReady") return [0, BATTLE_READY_VP];
  const most = cell === "primaryEnd" ? OBJECTIVE_CAP : MOST_IN_A_TURN;
  return Array.from({ length: most + 1 }, (_, vp) => vp);
}

/** Before the cap. */
export const scoredFor = (cells: Cells, objective: Objective) =>
  BATTLE_ROUNDS.reduce(
    (sum, round) => sum + (cells[`${objective}${round}`] ?? 0),
    objective === "primary" ? (cells.primaryEnd ?? 0) : 0,
  );

const totalOf = (cells: Cells) =>
  OBJECTIVES.reduce(
    (sum, objective) => sum + Math.min(OBJECTIVE_CAP, scoredFor(cells, objective)),
    cells.battleReady ?? BATTLE_READY_VP,
  );

const hasEntryIn = (sheet: Sheet, round: BattleRound) =>
  SIDES.some((side) => OBJECTIVES.some((each) => sheet[side][`${each}${round}`] !== undefined));

/** The battle round is 0 until a turn has been scored. */
export const withTotals = (sheet: Sheet) => ({
  a: sheet.a,
  b: sheet.b,
  vpA: totalOf(sheet.a),
  vpB: totalOf(sheet.b),
  battleRound: BATTLE_ROUNDS.filter((round) => hasEntryIn(sheet, round)).at(-1) ?? 0,
});

export interface Place {
  side: Side;
  cell: Cell;
}

export const valueAt = (sheet: Sheet, { side, cell }: Place) => sheet[side][cell] ?? null;

export function withValue(sheet: Sheet, { side, cell, vp }: Omit<CellEntry, "was">): Sheet {
  const { [cell]: _replaced, ...others } = sheet[side];
  return { a: sheet.a, b: sheet.b, [side]: vp === null ? others : { ...others, [cell]: vp } };
}

/** Gives back the same sheet for a repeat, and refuses to replace a value that wasn't seen. */
export function afterEntry(sheet: Sheet, entry: CellEntry): Sheet {
  const held = valueAt(sheet, entry);
  if (held === entry.vp) return sheet;
  if (held !== (entry.was ?? valueAt(blankSheet, entry))) {
    const now = held === null ? "has been emptied" : `now holds ${held}`;
    throw new Refusal("stale", `This cell ${now}. Check it before you replace it.`);
  }
  return withValue(sheet, entry);
}
