import type { ListProblem } from "../contracts/review";
import { type ListContent, parseArmyList, totalPoints } from "../lists";

/** All that the checks need of a list, so that a whole event's are checked without reading a text. */
export interface ListSummary extends Pick<
  ListContent,
  "detachments" | "disposition" | "pointsLimit"
> {
  totalPoints: number;
  hasUnits: boolean;
  textTotal: number | null;
}

/** What the pasted text says that the list costs: its own total, or else the sum of its prices. */
export function textTotalOf({ rawText }: Pick<ListContent, "rawText">) {
  const read = parseArmyList(rawText);
  const mismatch = read.warnings.find((warning) => warning.code === "totalMismatch");
  return mismatch?.stated ?? (read.units.length > 0 ? totalPoints(read) : null);
}

/** An event's limit holds, whatever limit the list states. */
export const withEventLimit = <List extends { pointsLimit: number }>(
  list: List,
  eventLimit: number | null,
): List => ({ ...list, pointsLimit: eventLimit ?? list.pointsLimit });

export function checkSummary(list: ListSummary, eventLimit: number | null) {
  const { totalPoints: total, textTotal, pointsLimit: limit } = withEventLimit(list, eventLimit);
  const problems: ListProblem[] = [];
  if (total > limit) problems.push({ code: "overLimit", over: total - limit, limit });
  if (!list.hasUnits) problems.push({ code: "noUnits" });
  else if (textTotal !== null && textTotal !== total) {
    problems.push({ code: "totalMismatch", stated: textTotal, counted: total });
  }
  if (list.detachments.length === 0) problems.push({ code: "noDetachment" });
  if (list.disposition === "") problems.push({ code: "noDisposition" });
  return problems;
}

/** What the player is warned of, and the reviewer sees first. None of it bars a submission. */
export const checkList = (list: ListContent, eventLimit: number | null) =>
  checkSummary(
    {
      ...list,
      totalPoints: totalPoints(list),
      hasUnits: list.units.length > 0,
      textTotal: textTotalOf(list),
    },
    eventLimit,
  );
