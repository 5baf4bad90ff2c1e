import type {
  LogEntry,
  LoggedMatch,
  LoggedRegistration,
  LoggedSettings,
  Snapshot,
} from "../../../core/contracts/log";
import { countryName } from "../../../core/countries";
import { scoreOf } from "../../../core/matches/sides";
import { dotted } from "../../components";
import { t } from "../../i18n";
import { describeScore } from "../match/wording";
import { describeRules } from "../rounds/wording";
import { describeRanking } from "../standings/wording";

type Names = LogEntry["names"];

function describeMatch(match: LoggedMatch, names: Names) {
  const { table, playerAId, playerBId, forfeit } = match;
  const players = { nameA: names[playerAId] ?? "", nameB: names[playerBId ?? ""] ?? "" };
  if (!playerBId) return t("log.bye", { name: players.nameA });

  const score = match.state === "confirmed" && scoreOf(match);
  const reports = [
    { name: players.nameA, report: match.reportA },
    { name: players.nameB, report: match.reportB },
  ].flatMap(({ name, report }) =>
    report ? t("rounds.results.report", { name, score: describeScore(players, report) }) : [],
  );
  const parts = score
    ? [describeScore(players, score), forfeit && t("log.forfeit")]
    : [t("log.against", players), ...reports];
  return t("log.atTable", { table, game: dotted(...parts) });
}

const registrationFacts = (player: LoggedRegistration) => [
  player.walkIn?.displayName,
  t(`log.status.${player.dropped ? "dropped" : player.status}`),
  player.faction ?? t("log.noFaction"),
  player.club ?? t("formats.logged.noClub"),
  player.walkIn?.nationality && countryName(player.walkIn.nationality),
  player.fixedTable ? t("rounds.table", { table: player.fixedTable }) : t("roster.player.anyTable"),
  t(`log.payment.${player.paymentStatus}`),
  t(`log.list.${player.listReopened ? "reopened" : player.listStatus}`),
];

const settingsFacts = ({
  state,
  roundCount,
  playerLimit,
  scoring,
  pairingRules,
  listsPublishedTo,
  ranking,
  pairingOrder,
  battleScale,
  rotateTables,
  pointsLimit,
}: LoggedSettings) => [
  t(`log.state.${state}`),
  t("log.roundCount", { count: roundCount }),
  t("log.playerLimit", { count: playerLimit }),
  t("log.scoring", scoring),
  t("log.rules", { rules: describeRules(pairingRules) }),
  t(`log.listAudience.${listsPublishedTo ?? "nobody"}`),
  t("formats.logged.ranking", { ranking: describeRanking(ranking) }),
  t("formats.logged.pairingOrder", { order: t(`formats.order.${pairingOrder}`) }),
  t("formats.logged.battleScale", battleScale),
  t(`formats.logged.rotation.${rotateTables ? "on" : "off"}`),
  pointsLimit
    ? t("formats.logged.pointsLimit", { count: pointsLimit })
    : t("formats.logged.noPointsLimit"),
];

/** Facts line up by position; those that the action left alone are noise. */
const differing = (facts: (string | null | undefined)[], others: typeof facts) =>
  facts.filter((fact, index): fact is string => !!fact && fact !== others[index]);

/** One side of an entry as lines of text, leaving out what the other side has too. */
export function describeSide(side: Snapshot, other: Snapshot, names: Names) {
  const players = (side.registrations ?? []).map((player) => {
    const counterpart = other.registrations?.find(({ userId }) => userId === player.userId);
    const facts = counterpart
      ? differing(registrationFacts(player), registrationFacts(counterpart))
      : differing([player.faction], []);
    return dotted(names[player.userId], ...facts);
  });
  const settings = side.tournament
    ? differing(
        settingsFacts(side.tournament),
        other.tournament ? settingsFacts(other.tournament) : [],
      )
    : [];
  const roundState = other.round && side.round?.state;
  return [
    ...(roundState ? [t(`log.roundState.${roundState}`)] : []),
    ...(side.matches ?? []).map((match) => describeMatch(match, names)),
    ...players,
    ...settings,
  ];
}

export function titleOf({ action, before, after }: LogEntry) {
  const [match] = after.matches ?? before.matches ?? [];
  const number = after.round?.number ?? before.round?.number ?? match?.roundNumber ?? "";
  return t(`log.action.${action}`, { number });
}

const LINES_IN_SUMMARY = 2;

export function summaryOf({ before, after, names }: LogEntry) {
  const subject = Object.keys(after).length > 0 ? after : before;
  const tables = subject.matches?.filter(({ playerBId }) => playerBId).length ?? 0;
  const players = subject.registrations?.length ?? 0;
  if (tables > LINES_IN_SUMMARY) return t("rounds.next.tableCount", { count: tables });
  if (players > LINES_IN_SUMMARY) return t("log.playerCount", { count: players });
  const { round: _round, ...facts } = subject;
  return describeSide(facts, subject === after ? before : after, names).join("\n");
}
