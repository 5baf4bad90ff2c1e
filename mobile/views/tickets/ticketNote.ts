import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOwedRefund } from "../../../core/tickets/price";
import { t } from "../../i18n";

/** What became of a ticket that was paid. */
export function ticketNote(tournament: Tournament, seat: Registration) {
  if (isOwedRefund(tournament, seat)) return "owed";
  return seat.paymentStatus === "paid" || seat.paymentStatus === "refunded"
    ? seat.paymentStatus
    : null;
}

/** Who returned the money, if any had moved. */
export const explainRefund = (paidVia: Registration["paidVia"] | undefined) =>
  t(`tickets.refundedVia.${paidVia ?? "gateway"}`);
