import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { searchFor } from "../../../core/search";
import { formatMoney } from "../../../core/tickets/money";
import { ticketPrice } from "../../../core/tickets/price";
import {
  Column,
  ConfirmSheet,
  EmptyState,
  FactRow,
  Group,
  GroupedList,
  NoMatches,
  SearchField,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useTickets } from "../../models/tickets";
import { Loaded } from "../shared/Loaded";
import { type DoorAction, TicketRow } from "./TicketRow";

const isPaid = ({ registration }: Ticket) => registration.paymentStatus === "paid";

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
  const actions = { markPaid: useAction(api.markTicketPaid), refund: useAction(api.refundTicket) };
  const [asking, setAsking] = useState<{ ticket: Ticket; action: DoorAction }>();
  const [search, setSearch] = useState("");
  const price = ticketPrice(tournament);

  function actionFor(ticket: Ticket) {
    if (isPaid(ticket)) return "refund";
    const canPay =
      price && ticket.registration.status === "registered" && tournament.state !== "cancelled";
    return canPay ? "markPaid" : null;
  }

  function ask(ticket: Ticket, action: DoorAction) {
    actions[action].reset();
    setAsking({ ticket, action });
  }

  const matches = searchFor(search);
  const isShown = ({ displayName, payment }: Ticket) => (price || payment) && matches(displayName);
  const question = asking?.action ?? "markPaid";
  const consequence = isUnstarted(tournament)
    ? "tickets.refundFreesSeat"
    : "tickets.refundKeepsSeat";
  const close = () => setAsking(undefined);
  return (
    <>
      <ConfirmSheet
        visible={!!asking}
        danger={question === "refund"}
        icon={TicketIcon}
        title={t(`tickets.${question}Title`, { name: asking?.ticket.displayName ?? "" })}
        message={t(question === "refund" ? consequence : "tickets.markPaidMessage")}
        confirmTitle={t(`tickets.${question}`)}
        loading={actions[question].isPending}
        error={actions[question].error?.message}
        onConfirm={() =>
          asking &&
          actions[question].mutate(
            { params: { id: asking.ticket.registration.id } },
            { onSuccess: close },
          )
        }
        onClose={close}
      />
      <Loaded query={query}>
        {({ items }) => (
          <GroupedList
            items={items.filter(isShown)}
            keyOf={({ registration }) => registration.id}
            header={
              price && (
                <>
                  <Takings tickets={items} currency={price.currency} />
                  {items.length > 0 && (
                    <SearchField
                      label={t("events.detail.findPlayer")}
                      value={search}
                      onChange={setSearch}
                    />
                  )}
                </>
              )
            }
            empty={
              search ? (
                <NoMatches />
              ) : (
                price && (
                  <EmptyState
                    icon={TicketIcon}
                    title={t("tickets.noTickets")}
                    message={t("tickets.noTicketsMessage")}
                  />
                )
              )
            }
            onRefresh={query.refetch}
            renderItem={(ticket, position) => (
              <TicketRow
                {...position}
                ticket={ticket}
                action={actionFor(ticket)}
                onAction={(action) => ask(ticket, action)}
              />
            )}
          />
        )}
      </Loaded>
    </>
  );
}
