import CloudOff from "lucide-react-native/icons/cloud-off";
import Footprints from "lucide-react-native/icons/footprints";
import Hand from "lucide-react-native/icons/hand";
import { StyleSheet } from "react-native";
import type { JudgeCall } from "../../../core/contracts/desk";
import type { Match } from "../../../core/contracts/matches";
import {
  Button,
  Column,
  Icon,
  PillButton,
  Row,
  Text,
  radius,
  space,
  useTheme,
} from "../../components";
import { t } from "../../i18n";
import { setCalling, useTablesCall } from "../../models/desk";
import { useDeviceWriter } from "../shared/useDeviceWriter";

export function CallJudgeButton({ match }: { match: Match }) {
  const { call, isUnsent, isWithdrawn } = useTablesCall(match);
  const write = useDeviceWriter();
  return (
    <PillButton
      icon={Hand}
      title={t("live.desk.call.action")}
      disabled={isUnsent || (!!call && !isWithdrawn)}
      onPress={() => write(() => setCalling(match.id, true))}
    />
  );
}

function lookOf(call: JudgeCall | undefined) {
  if (!call)
    return { tone: "attention", icon: CloudOff, title: t("live.desk.call.unsent") } as const;
  if (!call.judgeId)
    return { tone: "accent", icon: Hand, title: t("live.desk.call.waiting") } as const;
  const name = call.judgeName || t("live.desk.call.someone");
  return { tone: "good", icon: Footprints, title: t("live.desk.call.coming", { name }) } as const;
}

/** How the call of a player's own table stands. */
export function TablesCall({ match }: { match: Match }) {
  const { call, isUnsent, isWithdrawn } = useTablesCall(match);
  const write = useDeviceWriter();
  const { tones } = useTheme();
  if (isWithdrawn || !(call || isUnsent)) return null;

  const { tone, icon, title } = lookOf(call);
  return (
    <Row gap="small" style={[styles.call, { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} color={tones[tone].text} />
      <Column flex accessible role="status" style={styles.words}>
        <Text bold tone={tone}>
          {title}
        </Text>
        {!call && <Text variant="caption">{t("live.desk.call.unsentHint")}</Text>}
      </Column>
      <Button
        compact
        variant="plain"
        tone={tone}
        title={t(call?.judgeId ? "live.desk.call.done" : "live.desk.call.withdraw")}
        onPress={() => write(() => setCalling(match.id, false))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  call: { paddingLeft: space.medium, borderRadius: radius.medium },
  words: { paddingVertical: space.small },
});
