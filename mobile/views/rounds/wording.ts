import type { PairingRules } from "../../../core/contracts/tournaments";
import { countryName } from "../../../core/countries";
import type { Reason } from "../../../core/rounds/explain";
import type { DraftReview } from "../../../core/rounds/review";
import { listInWords } from "../../../core/rounds/wording";
import type { Tone } from "../../components";
import { t } from "../../i18n";

const PEERS_NAMED = 4;

/** The rules that are on, in order of priority. */
export const describeRules = (rules: PairingRules) =>
  rules
    .filter(({ enabled }) => enabled)
    .map(({ rule }) => t(`rounds.rules.name.${rule}`))
    .join(" › ") || t("rounds.rules.none");

export const describeBreaches = ({ broken }: DraftReview) =>
  listInWords(broken.map(({ rule, tables }) => t(`rounds.summary.${rule}`, { count: tables }))) ||
  t("rounds.summary.clean");

export function describeSwapCost({ penalty, bestPenalty, movesMore, rightfulBye }: DraftReview) {
  const costs = { penalty: penalty.toLocaleString("en"), best: bestPenalty.toLocaleString("en") };
  if (penalty !== bestPenalty) return t("rounds.swap.penalty", costs);
  if (movesMore) return t("rounds.swap.movesMore");
  return t(rightfulBye ? "rounds.swap.samePenalty" : "rounds.swap.free");
}

const points = (count: number) => t("rounds.reason.points", { count });

export function describeReason(reason: Reason) {
  switch (reason.kind) {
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
  byeMoved: "attention",
  fixedElsewhere: "attention",
};

export const toneOfReason = ({ kind }: Reason) => tones[kind] ?? "accent";
