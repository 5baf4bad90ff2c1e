import LogOut from "lucide-react-native/icons/log-out";
import { api } from "../../../core/contracts/api";
import type { Tournament } from "../../../core/contracts/tournaments";
import { entryStatus } from "../../../core/events/entry";
import { hasSeat } from "../../../core/tickets/price";
import { ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

/** Before play a player withdraws and leaves no trace; after it they drop, and their results stay. */
export function wayOut(tournament: Tournament) {
  const status = entryStatus(tournament);
  if (status === "registered" && tournament.state === "running") return "drop";
  if (status === "dropped" && tournament.state === "running") return null;
  if (status === "waitlisted" || status === "offered") return "leaveLine";
  return status && !["invited", "rejected", "lost"].includes(status) ? "withdraw" : null;
}

interface Props {
  tournament: Tournament;
  visible: boolean;
  onClose: () => void;
}

export function LeaveSheet({ tournament, visible, onClose }: Props) {
  const own = tournament.myRegistration;
  const exit = wayOut(tournament) ?? (tournament.state === "running" ? "drop" : "withdraw");
  const leave = useAction(exit === "drop" ? api.dropPlayer : api.withdraw);
  if (!own) return null;
  const paidVia =
    exit === "withdraw" && hasSeat(own) && own.paymentStatus === "paid" && own.paidVia;
  const close = () => {
    leave.reset();
    onClose();
  };
  return (
    <ConfirmSheet
      danger
      visible={visible}
      icon={LogOut}
      title={t(`events.entry.${exit}Title`)}
      message={t(paidVia ? `events.entry.withdrawPaid.${paidVia}` : `events.entry.${exit}Message`)}
      confirmTitle={t(`events.entry.${exit}`)}
      cancelTitle={t("events.entry.stay")}
      loading={leave.isPending}
      error={leave.error?.message}
      onConfirm={() => leave.mutate({ params: { id: own.id } }, { onSuccess: close })}
      onClose={close}
    />
  );
}
