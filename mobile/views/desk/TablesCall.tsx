import CloudOff from "lucide-react-native/icons/cloud-off";
import Footprints from "lucide-react-native/icons/footprints";
import Hand from "lucide-react-native/icons/hand";
import type { Match } from "../../../core/contracts/matches";
import { Notice, PillButton } from "../../components";
import { t } from "../../i18n";
import { setCalling, useTablesCall } from "../../models/desk";
import { useDeviceWriter } from "../shared/useDeviceWriter";

export function CallJudgeButton({ match }: { match: Match }) {
  const { call, isUnsent, isWithdrawn } = useTablesCall(match);
  const write = useDeviceWriter();
  return (
    <PillButton
      icon={Hand}
      title={t("desk.call.action")}
      disabled={isUnsent || (!!call && !isWithdrawn)}
      onPress={() => write(() => setCalling(match.id, true))}
    />
  );
}

/** How the call of a player's own table stands. */
export function TablesCall({ match }: { match: Match }) {
  const { call, isUnsent, isWithdrawn } = useTablesCall(match);
  const write = useDeviceWriter();
  if (isWithdrawn || !(call || isUnsent)) return null;

  const title = t(call?.judgeId ? "desk.call.done" : "desk.call.withdraw");
  const actions = [{ title, onPress: () => write(() => setCalling(match.id, false)) }];
  if (!call) {
    const words = { title: t("desk.call.unsent"), message: t("desk.call.unsentHint") };
    return <Notice tone="attention" icon={CloudOff} {...words} actions={actions} />;
  }
  if (!call.judgeId) return <Notice icon={Hand} title={t("desk.call.waiting")} actions={actions} />;
  const name = call.judgeName || t("desk.call.someone");
  return (
    <Notice
      tone="good"
      icon={Footprints}
      title={t("desk.call.coming", { name })}
      actions={actions}
    />
  );
}
