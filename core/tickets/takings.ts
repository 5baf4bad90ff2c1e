import type { Ticket } from "../contracts/tickets";
import type { Tournament } from "../contracts/tournaments";
import type { Money } from "./money";
import { isOwedRefund } from "./price";

/** An event's books. Its currency is fixed by the first sale, and outlasts its price. */
export function countTakings(
  tournament: Pick<Tournament, "state" | "currency">,
  tickets: Ticket[],
) {
  const paid = tickets.filter(({ registration }) => registration.paymentStatus === "paid");
  const tests = paid.filter(({ payment }) => payment?.test);
  const owed = paid.filter(({ registration }) => isOwedRefund(tournament, registration));
  const kept = paid.filter(
    ({ payment, registration }) => !payment?.test && !isOwedRefund(tournament, registration),
  );
  const currency =
    paid[0]?.payment?.currency ??
    tournament.currency ??
    tickets.find(({ payment }) => payment)?.payment?.currency;
  if (!currency) return null;
  const sumOf = (some: Ticket[]): Money => ({
    amountMinor: some.reduce((sum, { payment }) => sum + (payment?.amountMinor ?? 0), 0),
    currency,
  });
  return {
    paidCount: kept.length,
    takings: sumOf(kept),
    testCount: tests.length,
    owed: sumOf(owed),
  };
}
