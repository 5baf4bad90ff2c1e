import type { Ticket } from "../../../core/contracts/tickets";
import type { Db, Row } from "../../db/database";
import { toRegistration } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";

export type PaymentRow = Row<"payments">;

/** The payment that a ticket shows, of its attempts from latest to first. */
const leadingPayment = (attempts: PaymentRow[]) =>
  attempts.find(({ status, refund }) => status === "succeeded" && refund === "none") ?? attempts[0];

async function loadTickets(db: Db, column: "id" | "tournamentId", id: string): Promise<Ticket[]> {
  const chosen = db.selectFrom("registrations").where(`registrations.${column}`, "=", id);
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
  const attempts = new Map(rows.map((row) => [row.id, [] as PaymentRow[]]));
  for (const payment of payments) attempts.get(payment.registrationId)?.push(payment);
  return rows.map(({ displayName, ...row }) => {
    const payment = leadingPayment(attempts.get(row.id) ?? []);
    return {
      registration: toRegistration(row),
      displayName,
      payment: payment ? { ...payment, refunded: payment.refund !== "none" } : null,
    };
  });
}

export const loadTicket = async (db: Db, registrationId: string) =>
  (await loadTickets(db, "id", registrationId))[0] as Ticket;

/** Everyone who has a seat, owes for one, or was refunded. */
export const loadTicketsOf = async (db: Db, tournamentId: string) =>
  inOrderOfNames(
    (await loadTickets(db, "tournamentId", tournamentId)).filter(
      ({ registration }) =>
        registration.status === "registered" || registration.paymentStatus === "refunded",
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
