import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { searchFor } from "../../../core/search";
import { isOwedRefund, ticketPrice } from "../../../core/tickets/price";
import { ConfirmSheet, EmptyState, GroupedList, NoMatches, SearchField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useTickets } from "../../models/tickets";
import { useTakeOff } from "../events/useTakeOff";
import { Loaded } from "../shared/Loaded";
import { useNow } from "../shared/useNow";
import { Takings } from "./Takings";
import { type TicketAction, TicketRow, amountOf } from "./TicketRow";

interface Question {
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

/** Who has paid and who hasn't, below those whom the organizer has to pay back. */
export function SalesList({ tournament }: { tournament: Tournament }) {
  const query = useTickets(tournament.id);
  const now = useNow();
  const markPaid = useAction(api.markTicketPaid);
  const refund = useAction(api.refundTicket);
  const takeOff = useTakeOff("heldSeat");
  const [asking, setAsking] = useState<Question>();
  const [search, setSearch] = useState("");
  const price = ticketPrice(tournament);

  const question = asking?.action ?? "markPaid";
  const answer = question === "markPaid" ? markPaid : refund;
  function close() {
    answer.reset();
    setAsking(undefined);
  }

  const matches = searchFor(search);
  // Any few letters or digits are part of somebody's reference.
  const mayBeReference = search.trim().length >= 4;
  const isOwed = ({ registration }: Ticket) => isOwedRefund(tournament, registration);
  return (
    <>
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
      {takeOff.sheet}
      <Loaded query={query}>
        {({ items }) => {
          const tickets = items.filter(({ payment }) => price ?? payment);
          const found = tickets.filter(
            ({ displayName, reference }) =>
              matches(displayName) || (mayBeReference && matches(reference)),
          );
          const owed = found.filter(isOwed);
          return (
            <GroupedList
              items={[...owed, ...found.filter((ticket) => !isOwed(ticket))]}
              keyOf={({ registration }) => registration.id}
              sectionOf={
                owed.length > 0
                  ? (ticket) => t(isOwed(ticket) ? "tickets.owedSection" : "tickets.otherSection")
                  : undefined
              }
              header={
                <>
                  {(price ?? tickets[0]) && <Takings tournament={tournament} tickets={tickets} />}
                  {tickets.length > 0 && (
                    <SearchField label={t("tickets.find")} value={search} onChange={setSearch} />
                  )}
                </>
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
                  tournament={tournament}
                  ticket={ticket}
                  now={now}
                  removeButton={takeOff.button({
                    ...ticket,
                    registrationId: ticket.registration.id,
                  })}
                  onAction={(action) => setAsking({ ticket, action })}
                />
              )}
            />
          );
        }}
      </Loaded>
    </>
  );
}
