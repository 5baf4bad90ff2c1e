import type { Contender } from "../../../core/contracts/drafts";
import type { Measure } from "../../../core/contracts/formats";
import type { PairingRules, Tournament } from "../../../core/contracts/tournaments";
import { countryName } from "../../../core/countries";
import type { Reason } from "../../../core/rounds/explain";
import type { DraftReview, Seat } from "../../../core/rounds/review";
import { listInWords } from "../../../core/rounds/wording";
import { type Tone, dotted, groupScore } from "../../components";
import { t } from "../../i18n";

const PEERS_NAMED = 4;

/** The rules that are on, in order of priority. */
export const describeRules = (rules: PairingRules) =>
  rules
    .filter(({ enabled }) => enabled)
    .map(({ rule }) => t(`rounds.rules.name.${rule}`))
    .join(" › ") || t("rounds.rules.none");

export const shortScore = ({ points, measure }: Seat) =>
  `${points} ${groupScore(points, measure).unit}`;

/** "WWL", from the first game on. */
export const describePath = ({ games }: Contender) =>
  games.map(({ outcome = "loss" }) => t(`rounds.draft.path.${outcome}`)).join("");

export function describeBye({ scoring, ranking, battleScale }: Tournament) {
  const vp = t("standings.games.vp", { vp: scoring.byeVp });
  if (!ranking.includes("battlePoints")) return vp;
  return listInWords([vp, groupScore(battleScale.bye, "battlePoints").inFull]);
}

const describeExtraBye = ({ name, count }: { name: string; count: number }) =>
  t(count === 2 ? "rounds.summary.secondBye" : "rounds.summary.laterBye", { name, number: count });

/** What is wrong with a draft, if anything. */
export function describeBreaches({ broken, extraBye, rightfulBye }: DraftReview) {
  const rules = broken.map(({ rule, tables }) => t(`rounds.summary.${rule}`, { count: tables }));
  const bye = extraBye ? describeExtraBye(extraBye) : rightfulBye && t("rounds.summary.byeMoved");
  return dotted(bye, listInWords(rules)) || t("rounds.summary.clean");
}

export function describeSwapCost(review: DraftReview) {
  const { penalty, bestPenalty, deadEnd, movesMore, rightfulBye, extraBye } = review;
  const costs = { penalty: penalty.toLocaleString("en"), best: bestPenalty.toLocaleString("en") };
  if (penalty !== bestPenalty) return t("rounds.swap.penalty", costs);
  if (extraBye) return describeExtraBye(extraBye);
  if (deadEnd) return t("rounds.swap.deadEnd");
  if (movesMore) return t("rounds.swap.movesMore");
  return t(rightfulBye ? "rounds.swap.samePenalty" : "rounds.swap.free");
}

export function describeReason(reason: Reason, measure?: Measure) {
  const points = (count: number) => groupScore(count, measure).inFull;
  switch (reason.kind) {
    case "extraBye":
      return `${describeExtraBye(reason)}.`;
    case "repeat":
      return t("rounds.reason.repeat", {
        count: reason.rounds.length,
        rounds: listInWords(reason.rounds),
      });
    case "nationality":
      return t("rounds.reason.nationality", { country: countryName(reason.nationality) });
    case "pairedDown":
      return t("rounds.reason.pairedDown", {
        upper: reason.upper.name,
        upperPoints: points(reason.upper.points),
        lower: reason.lower.name,
        lowerPoints: points(reason.lower.points),
      });
    case "oddGroup":
      return t("rounds.reason.oddGroup", { count: reason.players, points: points(reason.points) });
    case "groupBlocked":
      return t("rounds.reason.groupBlocked", {
        name: reason.name,
        points: points(reason.points),
        peers: listInWords(reason.peers, PEERS_NAMED),
      });
    default:
      return t(`rounds.reason.${reason.kind}`, reason);
  }
}

const tones: Partial<Record<Reason["kind"], Tone>> = {
  repeat: "bad",
  faction: "bad",
  nationality: "bad",
  pairedDown: "attention",
  clubmates: "attention",
  extraBye: "attention",
  byeMoved: "attention",
  fixedElsewhere: "attention",
};

export const toneOfReason = ({ kind }: Reason) => tones[kind] ?? "accent";
