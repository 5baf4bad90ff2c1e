import type { Payment, Ticket } from "../../../core/contracts/tickets";
import { referenceOf, ticketPrice } from "../../../core/tickets/price";
import type { Db, Row } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { toRegistration } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";
import { priceWith } from "./quote";

export type PaymentRow = Row<"payments">;

/** The payment that a ticket shows, of its attempts from latest to first. */
const leadingPayment = (attempts: PaymentRow[]) =>
  attempts.find(({ status, refund }) => status === "succeeded" && refund === "none") ?? attempts[0];

const toPayment = (row: PaymentRow): Payment => ({
  ...row,
  refunded: row.refund !== "none",
  refundPending: row.refund === "due",
  test: row.test === 1,
});

async function loadTickets(db: Db, tournament: TournamentRecord, onlyId?: string) {
  const chosen = db
    .selectFrom("registrations")
    .where(onlyId ? "registrations.id" : "tournamentId", "=", onlyId ?? tournament.id);
  const rows = await chosen
    .innerJoin("users", "users.id", "registrations.userId")
    .selectAll("registrations")
    .select("displayName")
    .execute();
  const payments = await chosen
    .innerJoin("payments", "payments.registrationId", "registrations.id")
    .selectAll("payments")
    .orderBy("attempt", "desc")
    .execute();
  const claims = await chosen
    .innerJoin("couponClaims", "couponClaims.registrationId", "registrations.id")
    .selectAll("couponClaims")
    .execute();
  const attempts = new Map(rows.map((row) => [row.id, [] as PaymentRow[]]));
  for (const payment of payments) attempts.get(payment.registrationId)?.push(payment);
  const claimsBySeat = new Map(claims.map((claim) => [claim.registrationId, claim]));
  const price = tournament.state === "cancelled" ? null : ticketPrice(tournament);

  return rows.map(({ displayName, ...row }): Ticket => {
    const payment = leadingPayment(attempts.get(row.id) ?? []);
    const isPayable = price && row.status === "registered" && row.paymentStatus !== "paid";
    return {
      registration: toRegistration(row),
      displayName,
      reference: referenceOf(row),
      payment: payment ? toPayment(payment) : null,
      due: isPayable ? priceWith(price, claimsBySeat.get(row.id)) : null,
    };
  });
}

export const loadTicket = async (db: Db, tournament: TournamentRecord, registrationId: string) =>
  (await loadTickets(db, tournament, registrationId))[0] as Ticket;

/** Everyone who has a seat, owes for one, or has paid for one. */
export const loadTicketsOf = async (db: Db, tournament: TournamentRecord) =>
  inOrderOfNames(
    (await loadTickets(db, tournament)).filter(
      ({ registration }) =>
        registration.status === "registered" || registration.paymentStatus !== "none",
    ),
  );

export async function hasSoldTickets(
  db: Db,
  tournamentId: string,
  { exceptIn }: { exceptIn: string },
) {
  const sold = await db
    .selectFrom("payments")
    .innerJoin("registrations", "registrations.id", "payments.registrationId")
    .select("payments.id")
    .where("tournamentId", "=", tournamentId)
    .where("payments.status", "!=", "failed")
    .where("refund", "=", "none")
    .where("currency", "!=", exceptIn)
    .executeTakeFirst();
  return sold !== undefined;
}
