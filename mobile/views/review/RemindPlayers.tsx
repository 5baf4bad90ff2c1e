import BellRing from "lucide-react-native/icons/bell-ring";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { ConfirmSheet, PillButton, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

/** A pill, to stand in a `PillBar`. `count` is the players whose lists aren't ready. */
export function RemindPlayers({ tournamentId, count }: { tournamentId: string; count: number }) {
  const announce = useAnnounce();
  const remind = useAction(api.remindOfLists);
  const [open, setOpen] = useState(false);
  function close() {
    setOpen(false);
    remind.reset();
  }
  function confirm({ reminded }: { reminded: number }) {
    close();
    announce({ tone: "good", message: t("review.remind.done", { count: reminded }) });
  }
  return (
    <>
      <PillButton
        title={t("review.remind.open")}
        icon={BellRing}
        count={count}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        visible={open}
        onClose={close}
        icon={BellRing}
        title={t("review.remind.title", { count })}
        message={t("review.remind.message")}
        confirmTitle={t("review.remind.confirm")}
        loading={remind.isPending}
        error={remind.error?.message}
        onConfirm={() => remind.mutate({ params: { id: tournamentId } }, { onSuccess: confirm })}
      />
    </>
  );
}
