import type { api } from "../../../core/contracts/api";
import { isSameScore, scoreOf, sideOf } from "../../../core/matches/sides";
import { afterRuling, isUnopposed } from "../../../core/matches/transitions";
import { grants } from "../../../core/rights";
import type { Write } from "../access/calls";
import { loadRoundMatches } from "../matches/queries";
import { saveMatch } from "../matches/save";
import { withMatches } from "../rounds/queries";
import { findChangeableRound } from "../rounds/save";

/** A table that has changed since the preview is left as it is, and so is the caller's own. */
export async function acceptReports(change: Write<typeof api.acceptReports>) {
  const { work, body, user, role } = change;
  const round = await findChangeableRound(change);
  const previewed = new Map(body.reports.map((report) => [report.matchId, report]));
  for (const match of await loadRoundMatches(work.db, round.id)) {
    const report = previewed.get(match.id);
    if (!report || !isUnopposed(match) || !isSameScore(report, scoreOf(match))) continue;
    if (sideOf(match, user.id) && !grants(role, "ownCase")) continue;
    await saveMatch(change, match, afterRuling(match, report, work.now), {
      action: "reportsAccepted",
    });
  }
  return withMatches(work.db, round);
}
