import type { Ticket } from "../../../core/contracts/tickets";
import { formatMoney } from "../../../core/tickets/money";
import { Badge, Button, ListRow, type RowPosition, dotted } from "../../components";
import { t } from "../../i18n";

export type DoorAction = "markPaid" | "refund";

const statusTones = {
  none: "neutral",
  pending: "attention",
  paid: "good",
  refunded: "neutral",
} as const;

function describePayment({ payment }: Ticket) {
  if (payment?.status !== "succeeded") return "";
  return dotted(formatMoney(payment), t(`tickets.method.${payment.method}`), payment.couponCode);
}

interface Props extends RowPosition {
  ticket: Ticket;
  action: DoorAction | null;
  onAction: (action: DoorAction) => void;
}

export function TicketRow({ ticket, action, onAction, ...position }: Props) {
  const status = ticket.registration.paymentStatus;
  return (
    <ListRow
      {...position}
      title={ticket.displayName}
      badges={<Badge tone={statusTones[status]} title={t(`tickets.status.${status}`)} />}
      subtitle={describePayment(ticket)}
      actions={
        action && (
          <Button
            compact
            variant={action === "refund" ? "plain" : "tinted"}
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
