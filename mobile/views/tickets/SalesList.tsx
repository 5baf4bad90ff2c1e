import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { formatMoney } from "../../../core/tickets/money";
import { ticketPrice } from "../../../core/tickets/price";
import {
  Badge,
  Button,
  Column,
  ConfirmSheet,
  EmptyState,
  FactRow,
  Group,
  GroupedList,
  ListRow,
} from "../../components";
import { t } from "../../i18n";
import { useMarkTicketPaid, useRefundTicket, useTickets } from "../../models/tickets";
import { dotted } from "../events/labels";
import { Loaded } from "../shared/Loaded";

const statusTones = {
  none: "neutral",
  pending: "attention",
  paid: "good",
  refunded: "neutral",
} as const;

const isPaid = ({ registration }: Ticket) => registration.paymentStatus === "paid";

function describePayment({ payment }: Ticket) {
  if (payment?.status !== "succeeded") return "";
  return dotted(formatMoney(payment), t(`tickets.method.${payment.method}`), payment.couponCode);
}

function Takings({ tickets, currency }: { tickets: Ticket[]; currency: string }) {
  const paid = tickets.filter(isPaid);
  const amountMinor = paid.reduce((sum, { payment }) => sum + (payment?.amountMinor ?? 0), 0);
  return (
    <Group padded>
      <Column>
        <FactRow label={t("tickets.paidCount")} value={paid.length} />
        <FactRow label={t("tickets.taken")} value={formatMoney({ amountMinor, currency })} />
      </Column>
    </Group>
  );
}

/** Who has paid, with the door's two actions: mark as paid, and refund. */
export function SalesList({ tournament }: { tournament: Tournament }) {
  const query = useTickets(tournament.id);
  const actions = { markPaid: useMarkTicketPaid(), refund: useRefundTicket() };
  const [chosen, setChosen] = useState<Ticket>();
  const [asking, setAsking] = useState(false);
  const price = ticketPrice(tournament);

  function actionFor(ticket: Ticket) {
    if (isPaid(ticket)) return "refund";
    const canPay =
      price && ticket.registration.status === "registered" && tournament.state !== "cancelled";
    return canPay ? "markPaid" : null;
  }

  function renderAction(ticket: Ticket) {
    const name = actionFor(ticket);
    if (!name) return null;
    const title = t(`tickets.${name}`);
    const ask = () => {
      actions[name].reset();
      setChosen(ticket);
      setAsking(true);
    };
    const label = t("common.labelled", { label: title, value: ticket.displayName });
    return (
      <Button
        compact
        variant={name === "refund" ? "plain" : "tinted"}
        title={title}
        label={label}
        onPress={ask}
      />
    );
  }

  const question = chosen && isPaid(chosen) ? "refund" : "markPaid";
  const consequence = isUnstarted(tournament)
    ? "tickets.refundFreesSeat"
    : "tickets.refundKeepsSeat";
  const close = () => setAsking(false);
  return (
    <>
      <ConfirmSheet
        visible={asking}
        danger={question === "refund"}
        icon={TicketIcon}
        title={t(`tickets.${question}Title`, { name: chosen?.displayName ?? "" })}
        message={t(question === "refund" ? consequence : "tickets.markPaidMessage")}
        confirmTitle={t(`tickets.${question}`)}
        loading={actions[question].isPending}
        error={actions[question].error?.message}
        onConfirm={() =>
          chosen &&
          actions[question].mutate({ params: { id: chosen.registration.id } }, { onSuccess: close })
        }
        onClose={close}
      />
      <Loaded query={query}>
        {({ items }) => (
          <GroupedList
            items={price ? items : items.filter(({ payment }) => payment)}
            keyOf={({ registration }) => registration.id}
            header={price && <Takings tickets={items} currency={price.currency} />}
            empty={
              price && (
                <EmptyState
                  icon={TicketIcon}
                  title={t("tickets.noTickets")}
                  message={t("tickets.noTicketsMessage")}
                />
              )
            }
            onRefresh={query.refetch}
            renderItem={(ticket, position) => {
              const status = ticket.registration.paymentStatus;
              return (
                <ListRow
                  {...position}
                  title={ticket.displayName}
                  badges={
                    <Badge tone={statusTones[status]} title={t(`tickets.status.${status}`)} />
                  }
                  subtitle={describePayment(ticket)}
                  actions={renderAction(ticket)}
                />
              );
            }}
          />
        )}
      </Loaded>
    </>
  );
}
