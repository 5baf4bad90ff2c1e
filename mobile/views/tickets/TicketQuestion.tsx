import TicketIcon from "lucide-react-native/icons/ticket";
import { api } from "../../../core/contracts/api";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { isOwedRefund } from "../../../core/tickets/price";
import { ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { type TicketAction, amountOf } from "./TicketRow";

export interface Question {
  ticket: Ticket;
  action: TicketAction;
}

function explain(tournament: Tournament, { ticket, action }: Question) {
  const amount = amountOf(ticket);
  if (action === "markPaid") return t("tickets.markPaidMessage", { amount });
  const money = t(`tickets.refundMessage.${ticket.registration.paidVia ?? "gateway"}`, { amount });
  if (isOwedRefund(tournament, ticket.registration)) return money;
  return `${money} ${t(isUnstarted(tournament) ? "tickets.refundFreesSeat" : "tickets.refundKeepsSeat")}`;
}

interface Props {
  tournament: Tournament;
  asking: Question | undefined;
  onClose: () => void;
  onDone?: () => void;
}

/** Asks before money is recorded as taken or returned. */
export function TicketQuestion({ tournament, asking, onClose, onDone }: Props) {
  const markPaid = useAction(api.markTicketPaid, { onSuccess: onDone });
  const refund = useAction(api.refundTicket, { onSuccess: onDone });
  const question = asking?.action ?? "markPaid";
  const answer = question === "markPaid" ? markPaid : refund;
  function close() {
    answer.reset();
    onClose();
  }
  return (
    <ConfirmSheet
      visible={!!asking}
      danger={question !== "markPaid"}
      icon={TicketIcon}
      title={t(`tickets.${question}Title`, { name: asking?.ticket.displayName ?? "" })}
      message={asking && explain(tournament, asking)}
      confirmTitle={t(`tickets.${question}`)}
      loading={answer.isPending}
      error={answer.error?.message}
      onConfirm={() =>
        asking &&
        answer.mutate({ params: { id: asking.ticket.registration.id } }, { onSuccess: close })
      }
      onClose={close}
    />
  );
}
