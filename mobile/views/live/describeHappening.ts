import type { Match } from "../../../core/contracts/matches";
import { SIDES, otherSide, scoreOf, seatOf, vpOf } from "../../../core/matches/sides";
import { outcomeOf } from "../../../core/standings/result";
import { t } from "../../i18n";

/** The last thing that happened at a table, in words. */
export function describeHappening(match: Match) {
  const names = { a: seatOf(match, "a").name, b: seatOf(match, "b").name };
  const score = scoreOf(match);
  if (match.state === "inPlay") return t("live.feed.started", names);
  if (match.mismatch) return t("live.feed.mismatch", names);
  if (!score) return t("live.feed.finished", names);
  if (match.state !== "confirmed") return t("live.feed.reported", { ...names, ...score });
  if (match.forfeit === "both") return t("live.feed.bothForfeited", names);
  if (match.forfeit) return t("live.feed.forfeited", { name: names[match.forfeit] });

  const winner = SIDES.find((side) => outcomeOf(match, side) === "win");
  if (!winner) return t("live.feed.drew", { ...names, vp: score.vpA });
  const loser = otherSide(winner);
  return t("live.feed.won", {
    winner: names[winner],
    winnerVp: vpOf(match, winner),
    loser: names[loser],
    loserVp: vpOf(match, loser),
  });
}
