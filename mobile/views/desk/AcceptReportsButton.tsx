import CheckCheck from "lucide-react-native/icons/check-check";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { isSameScore, sideOf, vpOf } from "../../../core/matches/sides";
import { isUnopposed } from "../../../core/matches/transitions";
import { may } from "../../../core/rights";
import { Button, Group, ListRow, PillButton, Sheet, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useTournament } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { describeScore } from "../match/wording";
import { ActionError } from "../shared/ActionError";

const reportOf = (match: Match) => ({
  matchId: match.id,
  vpA: vpOf(match, "a"),
  vpB: vpOf(match, "b"),
});

function Preview({
  roundId,
  tables,
  onDone,
}: {
  roundId: string;
  tables: Match[];
  onDone(): void;
}) {
  const announce = useAnnounce();
  const reports = tables.map(reportOf);
  const accept = useAction(api.acceptReports, {
    onSuccess({ matches }) {
      const results = new Map(
        matches
          .filter(({ state }) => state === "confirmed")
          .map((match) => [match.id, reportOf(match)]),
      );
      const count = reports.filter((each) =>
        isSameScore(each, results.get(each.matchId) ?? null),
      ).length;
      const left = reports.length - count;
      const done = t("live.desk.accept.done", { count });
      if (left === 0) announce({ tone: "good", message: done });
      else
        announce({
          tone: "attention",
          message: `${done} ${t("live.desk.accept.changed", { count: left })}`,
        });
    },
  });
  return (
    <>
      <Text quiet>{t("live.desk.accept.hint")}</Text>
      <Group>
        {tables.map((match) => (
          <ListRow
            key={match.id}
            title={<Text bold>{describeScore(match, reportOf(match))}</Text>}
            subtitle={t("live.desk.accept.by", {
              table: match.table,
              name: (match.reportA ? match.nameA : match.nameB) ?? "",
            })}
          />
        ))}
      </Group>
      <ActionError error={accept.error} />
      <Button
        title={t("live.desk.accept.confirm", { count: tables.length })}
        loading={accept.isPending}
        onPress={() =>
          accept.mutate({ ...byId(roundId), body: { reports } }, { onSuccess: onDone })
        }
      />
    </>
  );
}

/** The preview holds still, and only what it shows is accepted. */
export function AcceptReportsButton({ round }: { round: Round }) {
  const { user } = useSession();
  const mayOwnCase = may(useTournament(round.tournamentId).data, "ownCase");
  const [previewed, setPreviewed] = useState<Match[]>();
  const close = () => setPreviewed(undefined);
  const tables = round.matches.filter(
    (match) => isUnopposed(match) && (mayOwnCase || !sideOf(match, user?.id)),
  );
  return (
    <>
      {tables.length > 0 && (
        <PillButton
          icon={CheckCheck}
          title={t("live.desk.accept.action")}
          count={tables.length}
          onPress={() => setPreviewed(tables)}
        />
      )}
      <Sheet visible={!!previewed} onClose={close} title={t("live.desk.accept.title")}>
        {previewed && <Preview roundId={round.id} tables={previewed} onDone={close} />}
      </Sheet>
    </>
  );
}
