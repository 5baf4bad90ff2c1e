import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { formatMoney } from "../../../core/tickets/money";
import { countTakings } from "../../../core/tickets/takings";
import { Button, ConfirmSheet, goBack } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";

interface Props {
  tournament: Tournament;
  /** Closes the editor without asking about unsaved changes. */
  leave: (go: () => void) => void;
}

function describeRefunds(tournament: Tournament, tickets: Ticket[]) {
  const owed = countTakings({ ...tournament, state: "cancelled" }, tickets)?.owed;
  const throughGateway = tickets.some(
    ({ registration }) =>
      registration.paymentStatus === "paid" && registration.paidVia === "gateway",
  );
  return [
    throughGateway ? t("events.editor.cancelRefunds") : [],
    owed?.amountMinor ? t("events.editor.cancelOwes", { amount: formatMoney(owed) }) : [],
  ].flat();
}

/** Deletes a draft, or cancels a tournament that was announced. */
export function CallOff({ tournament, leave }: Props) {
  const { id, state } = tournament;
  const [asking, setAsking] = useState(false);
  const tickets = useApi(api.listTickets, byId(id), { enabled: asking && state !== "draft" });
  const ways = {
    delete: {
      icon: Trash,
      action: useAction(api.deleteDraftTournament),
      go: () => router.dismissTo("/"),
    },
    cancel: {
      icon: Ban,
      action: useAction(api.cancelTournament),
      go: () => goBack(screenPaths.event(id)),
    },
  };
  const way = state === "draft" ? "delete" : "cancel";
  const { icon, action, go } = ways[way];
  const onSuccess = () => {
    setAsking(false);
    leave(go);
  };
  return (
    <>
      <Button
        variant="tinted"
        tone="bad"
        icon={icon}
        title={t(`events.editor.${way}`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        icon={icon}
        title={t(`events.editor.${way}Title`)}
        message={[
          t(`events.editor.${way}Message`),
          ...describeRefunds(tournament, tickets.data?.items ?? []),
        ].join(" ")}
        confirmTitle={t(`events.editor.${way}`)}
        cancelTitle={t("events.editor.keep")}
        loading={action.isPending}
        error={action.error?.message}
        onConfirm={() => action.mutate({ params: { id } }, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
