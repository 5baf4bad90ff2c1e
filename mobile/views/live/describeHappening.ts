import type { Match } from "../../../core/contracts/matches";
import { type Side, scoreOf, vpOf } from "../../../core/matches/sides";
import { nameWithScore } from "../../components/tableLook";
import { t } from "../../i18n";

function verbOf(match: Match) {
  if (match.state === "inPlay") return "started";
  if (match.forfeit) return "forfeited";
  if (match.state === "confirmed") return "final";
  if (match.mismatch) return "mismatch";
  return scoreOf(match) ? "reported" : "finished";
}

/** The last thing that happened at a table. What matters most comes first, since lines get cut. */
export function describeHappening(match: Match) {
  const leaderFirst: Side[] = vpOf(match, "b") > vpOf(match, "a") ? ["b", "a"] : ["a", "b"];
  return {
    headline: t(`live.feed.${verbOf(match)}`, { table: match.table }),
    players: leaderFirst.map((side) => nameWithScore(match, side)).join(", "),
  };
}
