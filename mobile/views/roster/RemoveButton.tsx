import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, ConfirmSheet, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

interface Props {
  player: RosterPlayer;
  isPriced: boolean;
  onDone: () => void;
}

export function RemoveButton({ player, isPriced, onDone }: Props) {
  const { displayName: name, registrationId: id } = player;
  const announce = useAnnounce();
  const [asking, setAsking] = useState(false);
  const remove = useAction(api.removePlayer, {
    onSuccess() {
      onDone();
      announce({ tone: "good", message: t("roster.player.remove.done", { name }) });
    },
  });
  return (
    <>
      <Button
        compact
        variant="plain"
        tone="bad"
        icon={Trash}
        title={t("roster.player.remove.title")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t("roster.player.remove.question", { name })}
        message={t(isPriced ? "roster.player.remove.priced" : "roster.player.remove.message")}
        confirmTitle={t("common.remove")}
        loading={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({ params: { id } })}
      />
    </>
  );
}
