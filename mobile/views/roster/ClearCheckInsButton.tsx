import ListRestart from "lucide-react-native/icons/list-restart";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { Button, ConfirmSheet, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";

export function ClearCheckInsButton({
  tournamentId,
  onDone,
}: {
  tournamentId: string;
  onDone: () => void;
}) {
  const announce = useAnnounce();
  const [asking, setAsking] = useState(false);
  const clear = useAction(api.clearCheckIns, {
    onSuccess() {
      onDone();
      announce({ tone: "good", message: t("door.staff.cleared") });
    },
  });
  return (
    <>
      <Button
        variant="plain"
        icon={ListRestart}
        title={t("door.staff.clear")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon={ListRestart}
        title={t("door.staff.clearQuestion")}
        message={t("door.staff.clearMessage")}
        confirmTitle={t("door.staff.clearConfirm")}
        loading={clear.isPending}
        error={clear.error?.message}
        onConfirm={() => clear.mutate(byId(tournamentId))}
      />
    </>
  );
}
