import type { ReactNode } from "react";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { formatMoney } from "../../../core/tickets/money";
import { awaitsPayment, holdsSeat, isOwedRefund, owesTicket } from "../../../core/tickets/price";
import { Badge, Button, ListRow, type RowPosition, dotted } from "../../components";
import { t } from "../../i18n";

/** A refund goes through the gateway. What the organizer was paid, they return and then mark. */
export type TicketAction = "markPaid" | "refund" | "markRefunded";

const statusTones = {
  none: "neutral",
  held: "attention",
  pending: "attention",
  lapsed: "neutral",
  paid: "good",
  owed: "bad",
  refunding: "attention",
  refunded: "neutral",
} as const;

export function statusOf(tournament: Tournament, { registration, payment }: Ticket, now: string) {
  if (isOwedRefund(tournament, registration)) return "owed";
  if (owesTicket(registration) && tournament.state === "cancelled") return "none";
  if (awaitsPayment(registration)) return holdsSeat(registration, now) ? "held" : "lapsed";
  const isRefunding =
    registration.paymentStatus === "refunded" && payment?.refundPending && !payment.test;
  return isRefunding ? "refunding" : registration.paymentStatus;
}

function actionFor({ registration: { paymentStatus, paidVia }, due }: Ticket): TicketAction | null {
  if (paymentStatus !== "paid") return due && "markPaid";
  if (paidVia === "coupon") return null;
  return paidVia === "direct" ? "markRefunded" : "refund";
}

/** What was paid, or else what is to be. */
export function amountOf({ registration, payment, due }: Ticket) {
  const money =
    registration.paymentStatus === "paid"
      ? payment
      : due && { ...due, amountMinor: due.totalMinor };
  return money ? formatMoney(money) : "";
}

function describe(ticket: Ticket) {
  const { registration, payment, due, reference } = ticket;
  if (!registration.paidVia || payment?.status !== "succeeded") {
    return due ? dotted(amountOf(ticket), due.couponCode, reference) : "";
  }
  const method = t(`tickets.method.${payment.method}`);
  return dotted(
    formatMoney(payment),
    method,
    payment.couponCode,
    payment.method === "door" && reference,
  );
}

interface Props extends RowPosition {
  tournament: Tournament;
  ticket: Ticket;
  now: string;
  /** For a seat that is held and unpaid. */
  removeButton: ReactNode;
  onAction: (action: TicketAction) => void;
}

export function TicketRow({ tournament, ticket, now, removeButton, onAction, ...position }: Props) {
  const status = statusOf(tournament, ticket, now);
  const action = actionFor(ticket);
  return (
    <ListRow
      {...position}
      title={ticket.displayName}
      badges={
        <>
          <Badge tone={statusTones[status]} title={t(`tickets.status.${status}`)} />
          {ticket.registration.paidVia === "test" && (
            <Badge tone="accent" title={t("tickets.test")} />
          )}
        </>
      }
      subtitle={describe(ticket)}
      actions={action && holdsSeat(ticket.registration, now) && removeButton}
      buttons={
        action && (
          <Button
            compact
            variant={status === "paid" ? "plain" : "tinted"}
            title={t(`tickets.${action}`)}
            label={t("common.labelled", {
              label: t(`tickets.${action}`),
              value: ticket.displayName,
            })}
            onPress={() => onAction(action)}
          />
        )
      }
    />
  );
}
