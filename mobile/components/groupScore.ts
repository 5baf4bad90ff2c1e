import type { Measure } from "../../core/contracts/formats";
import { t } from "../i18n";

/** A figure on the measure that leads a ranking: "6 points" in full, and its short unit. */
export function groupScore(count: number, measure?: Measure) {
  const name = measure === "battlePoints" ? measure : "points";
  return {
    inFull: t(`standings.${name}`, { count }),
    unit: t(`standings.${name}Short`, { count }),
  };
}
