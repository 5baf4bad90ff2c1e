import type { Registration } from "../../../core/contracts/registrations";
import { HOLD_MINUTES, holdsSeat, ticketPrice } from "../../../core/tickets/price";
import { instantAfter } from "../../context";
import type { Work } from "../../work";
import { MINUTE_MS } from "../accounts/allowances";
import { refreshListChanged } from "../submissions/changed";
import { returnPayments } from "../tickets/refunds";
import type { TournamentRecord } from "../tournaments/access";
import { assertSeatFor, putRegistration, updateRegistration } from "./changes";
import { findRegistration, toRegistration } from "./queries";

/** A submitted list alerts only while its player has a seat. */
async function afterSeatChange(
  work: Work,
  tournament: TournamentRecord,
  { id, userId }: Registration,
) {
  await refreshListChanged(work, tournament.id, userId);
  return findRegistration(work.db, id);
}

/** Gives the user a seat, or holds one for them where there is a ticket to pay. */
export async function giveSeat(work: Work, tournament: TournamentRecord, userId: string) {
  await assertSeatFor(work, tournament, userId);
  const priced = ticketPrice(tournament) !== null;
  const seated = await putRegistration(work, tournament, userId, {
    status: "registered",
    dropped: 0,
    paymentStatus: priced ? "pending" : "none",
    holdExpiresAt: priced ? instantAfter(work.now, HOLD_MINUTES * MINUTE_MS) : null,
  });
  return afterSeatChange(work, tournament, seated);
}

/** Takes a player who hasn't played out of the event, and refunds their ticket. */
export async function freeSeat(
  work: Work,
  tournament: TournamentRecord,
  registration: Registration,
) {
  work.recheckFollowers({ userId: registration.userId });
  await updateRegistration(work, tournament, registration.id, {
    ...(await returnPayments(work, registration)),
    status: "withdrawn",
    fixedTable: null,
  });
  return afterSeatChange(work, tournament, registration);
}

/** When an event becomes free, held seats are kept. A hold that ran out has no seat to keep. */
export async function waiveUnpaidTickets(work: Work, tournament: TournamentRecord) {
  const unpaid = await work.db
    .selectFrom("registrations")
    .selectAll()
    .where("tournamentId", "=", tournament.id)
    .where("status", "=", "registered")
    .where("paymentStatus", "=", "pending")
    .execute();
  for (const registration of unpaid.map(toRegistration)) {
    if (tournament.state === "published" && holdsSeat(registration, work.now)) {
      await giveSeat(work, tournament, registration.userId);
    } else await freeSeat(work, tournament, registration);
  }
}
