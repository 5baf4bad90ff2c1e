import Flag from "lucide-react-native/icons/flag";
import { api } from "../../../core/contracts/api";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

interface Props {
  tournament: Tournament;
  rounds: RoundSummary[];
  visible: boolean;
  onClose: () => void;
}

export function EndEarlySheet({ tournament, rounds, visible, onClose }: Props) {
  const end = useAction(api.endEarly);
  const played = rounds.filter(({ state }) => state === "closed").length;
  const close = () => {
    end.reset();
    onClose();
  };
  return (
    <ConfirmSheet
      danger
      visible={visible}
      onClose={close}
      icon={Flag}
      title={t("rounds.endEarly.question")}
      message={t("rounds.endEarly.message", { played, total: tournament.roundCount })}
      confirmTitle={t("rounds.endEarly.confirm")}
      loading={end.isPending}
      error={end.error?.message}
      onConfirm={() => end.mutate({ params: { id: tournament.id } }, { onSuccess: close })}
    />
  );
}
