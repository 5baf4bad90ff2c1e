import { StyleSheet } from "react-native";
import { api } from "../../../core/contracts/api";
import type { JudgeCall } from "../../../core/contracts/desk";
import { MINUTE_MS } from "../../../core/rounds/clock";
import { Button, Group, ListRow, Section, Text } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useJudgeCalls } from "../../models/desk";
import { formatDuration } from "../../utils/durations";
import { useServerTime } from "../../utils/serverClock";
import { useSession } from "../../utils/session";
import { useAnnounceError } from "../shared/useAnnounceError";

function useStanding({ calledAt, judgeId, judgeName }: JudgeCall) {
  const { user } = useSession();
  const calledMs = Date.parse(calledAt);
  const waitedMs = useServerTime(MINUTE_MS, calledMs) - calledMs;
  if (judgeId === user?.id) return t("live.desk.call.youAreComing");
  if (judgeId)
    return t("live.desk.call.coming", { name: judgeName || t("live.desk.call.someone") });
  if (waitedMs < MINUTE_MS) return t("live.desk.call.justNow");
  return t("live.desk.call.since", { time: formatDuration(waitedMs) });
}

function CallRow({ call }: { call: JudgeCall }) {
  const { matchId, table, nameA, nameB, judgeId } = call;
  const take = useAction(api.takeJudgeCall);
  const end = useAction(api.endJudgeCall);
  const [action, word] = judgeId ? ([end, "done"] as const) : ([take, "take"] as const);
  const onError = useAnnounceError();
  const button = (
    <Button
      compact
      variant={judgeId ? "tinted" : "filled"}
      title={t(`live.desk.call.${word}`)}
      label={t(`live.desk.call.${word}Label`, { table })}
      agreesTo={word}
      loading={action.isPending}
      onPress={() => action.mutate(byId(matchId), { onError })}
    />
  );
  return (
    <ListRow
      leading={
        <Text variant="figure" center tone={judgeId ? "good" : "attention"} style={styles.number}>
          {table}
        </Text>
      }
      title={<Text bold>{useStanding(call)}</Text>}
      subtitle={t("live.desk.call.players", { nameA, nameB })}
      buttons={button}
    />
  );
}

/** For staff: the tables that are calling, oldest first. */
export function JudgeCalls({ tournamentId }: { tournamentId: string }) {
  const calls = useJudgeCalls(tournamentId);
  if (calls.length === 0) return null;
  return (
    <Section title={t("live.desk.call.title")}>
      <Group>
        {calls.map((call) => (
          <CallRow key={call.matchId} call={call} />
        ))}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 0, minWidth: 28 } });
