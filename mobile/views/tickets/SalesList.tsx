import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { searchFor } from "../../../core/search";
import { ticketPrice } from "../../../core/tickets/price";
import { EmptyState, GroupedList, NoMatches, SearchField } from "../../components";
import { t } from "../../i18n";
import { useTickets } from "../../models/tickets";
import { useTakeOff } from "../events/useTakeOff";
import { Loaded } from "../shared/Loaded";
import { useNow } from "../shared/useNow";
import { Takings } from "./Takings";
import { type Question, TicketQuestion } from "./TicketQuestion";
import { TicketRow, statusOf } from "./TicketRow";

const sections = ["owed", "held", "other"] as const;

/** Who has paid and who hasn't, below those to pay back and those whose seat is only held. */
export function SalesList({ tournament }: { tournament: Tournament }) {
  const query = useTickets(tournament.id);
  const now = useNow();
  const takeOff = useTakeOff("heldSeat");
  const [asking, setAsking] = useState<Question>();
  const [search, setSearch] = useState("");
  const price = ticketPrice(tournament);

  const matches = searchFor(search);
  // Any few letters or digits are part of somebody's reference.
  const mayBeReference = search.trim().length >= 4;
  const sectionOf = (ticket: Ticket) =>
    sections.find((name) => name === statusOf(tournament, ticket, now)) ?? "other";
  return (
    <>
      <TicketQuestion
        tournament={tournament}
        asking={asking}
        onClose={() => setAsking(undefined)}
      />
      {takeOff.sheet}
      <Loaded query={query}>
        {({ items }) => {
          const tickets = items.filter(({ payment }) => price ?? payment);
          const found = tickets.filter(
            ({ displayName, reference }) =>
              matches(displayName) || (mayBeReference && matches(reference)),
          );
          return (
            <GroupedList
              items={sections.flatMap((name) =>
                found.filter((ticket) => sectionOf(ticket) === name),
              )}
              keyOf={({ registration }) => registration.id}
              sectionOf={
                found.some((ticket) => sectionOf(ticket) !== "other")
                  ? (ticket) => t(`tickets.sections.${sectionOf(ticket)}`)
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
