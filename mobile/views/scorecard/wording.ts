import type { Match } from "../../../core/contracts/matches";
import type { Cell } from "../../../core/contracts/scorecards";
import type { Place } from "../../../core/matches/scorecard";
import { seatOf } from "../../../core/matches/sides";
import { t } from "../../i18n";

function describeCell(cell: Cell) {
  if (cell === "primaryEnd" || cell === "battleReady") return t(`match.scorecard.cell.${cell}`);
  const objective = cell.startsWith("primary") ? "primary" : "secondary";
  return t(`match.scorecard.cell.${objective}`, { round: cell.slice(-1) });
}

/** "Ana: primary, battle round 2". */
export const describePlace = (match: Match, { side, cell }: Place) =>
  t("match.scorecard.place", { name: seatOf(match, side).name, cell: describeCell(cell) });

export const describeValue = (vp: number | null) =>
  vp === null ? t("match.scorecard.empty") : `${vp}`;
