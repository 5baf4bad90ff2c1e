import type { Measure } from "../contracts/formats";
import type { WinLossDraw } from "../contracts/standings";

/** Wins, losses and draws, in the order that players say them. */
export const formatRecord = ({ wins, losses, draws }: WinLossDraw) => `${wins}-${losses}-${draws}`;

export const roundAverage = (average: number) => Math.round(average * 100) / 100;

/** Two decimals tell apart any two averages of up to ten games. */
export function formatMeasure(measure: Measure, value: number) {
  if (measure === "averageVp") return String(roundAverage(value));
  if (measure === "opponentWinRate") return `${roundAverage(value * 100)}%`;
  if (measure !== "vpDifference" || value === 0) return String(value);
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** A player's figure on the measure that forms score groups. */
export const leadingFigure = (figures: Record<Measure, number>, ranking: readonly Measure[]) =>
  figures[ranking[0] ?? "points"];
