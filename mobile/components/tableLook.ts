import type { Match } from "../../core/contracts/matches";
import { isCutShort } from "../../core/live/cutShort";
import type { RunningScore } from "../../core/live/runningScores";
import { type TableState, tableStateOf } from "../../core/live/tables";
import { SIDES, type Side, scoreOf, seatOf, vpOf } from "../../core/matches/sides";
import { outcomeOf } from "../../core/standings/result";
import { t } from "../i18n";
import type { Tone } from "./theme";

export const tableTones: Record<TableState, Tone> = {
  waiting: "neutral",
  inPlay: "accent",
  unconfirmed: "attention",
  mismatch: "bad",
  confirmed: "good",
  bye: "neutral",
};

/** A table's state as the props of a `Badge`. */
export function tableBadge(
  match: Match,
  running?: RunningScore | null,
): { title: string; tone: Tone } {
  if (isCutShort(match)) return { title: t("live.state.cutShort"), tone: "neutral" };
  const state = tableStateOf(match);
  const round = state === "inPlay" && running?.battleRound;
  const title = round ? t("match.scorecard.inRound", { round }) : t(`live.state.${state}`);
  return { title, tone: tableTones[state] };
}

/** What must be said beside a table's state for its score to be read rightly. */
export function scoreCaveat(match: Match) {
  if (match.forfeit) return t("live.row.forfeit");
  if (tableStateOf(match) !== "unconfirmed") return null;
  return t(scoreOf(match) ? "live.row.unconfirmed" : "live.row.noScore");
}

/** One player's half of a table. A loser steps back, and an unconfirmed score is amber. */
export function seatLook(match: Match, side: Side) {
  const confirmed = match.state === "confirmed";
  const vp = side === "a" ? match.vpA : match.vpB;
  return {
    ...seatOf(match, side),
    vp,
    vpTone: confirmed ? undefined : tableTones.unconfirmed,
    lost: confirmed && outcomeOf(match, side) === "loss",
  };
}

/** A scorecard's totals stand in until there is a score. */
export const shownRunning = (match: Match, running: RunningScore | null | undefined) =>
  running && !scoreOf(match) && !isCutShort(match) ? running : null;

/** "Ana 72", or "Ana" while there is no score. */
export function nameWithScore(match: Match, side: Side) {
  const { name } = seatOf(match, side);
  return scoreOf(match) ? t("live.row.scored", { name, vp: vpOf(match, side) }) : name;
}

/** The whole row in a sentence, for screen readers. */
export function describeTable(match: Match, running?: RunningScore | null) {
  if (match.playerBId === null) return t("live.row.byeLabel", { name: match.nameA });
  const [a = "", b = ""] = SIDES.map((side) => nameWithScore(match, side));
  const state = [
    tableBadge(match).title,
    scoreCaveat(match),
    running?.battleRound && t("match.scorecard.battleRound", { round: running.battleRound }),
    running && t("match.scorecard.running", { vpA: running.vpA, vpB: running.vpB }),
  ]
    .filter(Boolean)
    .join(", ");
  return t("live.row.label", { table: match.table, a, b, state });
}
