import type { Tournament } from "../../../core/contracts/tournaments";
import type { EntryStatus } from "../../../core/events/entry";
import { formatMoney } from "../../../core/tickets/money";
import { paysAtDoor, ticketPrice } from "../../../core/tickets/price";
import { type Tone, dotted } from "../../components";
import { t } from "../../i18n";
import { holdMessage } from "../tickets/holdMessage";

export const stateTones: Record<Tournament["state"], Tone> = {
  draft: "attention",
  published: "accent",
  running: "good",
  completed: "neutral",
  cancelled: "bad",
};

export const entryTones: Record<EntryStatus, Tone> = {
  invited: "accent",
  requested: "attention",
  rejected: "bad",
  waitlisted: "attention",
  offered: "good",
  unpaid: "attention",
  registered: "good",
  dropped: "neutral",
  lost: "bad",
};

/** The key of a status's words. A lost seat is named for how it was lost. */
export const entryKey = ({ myRegistration: own }: Tournament, status: EntryStatus) =>
  status === "lost" ? (own?.seatLoss ?? "removed") : status;

export function explainEntry(tournament: Tournament, status: EntryStatus, now: string) {
  const { myRegistration: own, myWaitlistPlace: place, state } = tournament;
  const key = entryKey(tournament, status);
  if (key === "unpaid" || key === "offered") return own && holdMessage(tournament, own, now);
  if (key === "invited" && state === "draft") return t("events.entry.invitedToDraft");
  if (key === "waitlisted") {
    return state === "published"
      ? t("events.entry.waitlisted", { place: place ?? 1 })
      : t("events.entry.waitedToStart");
  }
  if (key !== "registered") return t(`events.entry.${key}`);
  if (own && paysAtDoor(own)) return t("events.entry.owes", { price: priceOf(tournament) });
  const payment = own?.paymentStatus;
  return (payment === "paid" || payment === "refunded") && t(`events.entry.ticket.${payment}`);
}

/** Who has a claim on a seat without being on the roster. */
export const describeClaims = ({ state, heldCount, waitingCount }: Tournament) =>
  state === "published"
    ? dotted(
        heldCount > 0 && t("events.heldCount", { count: heldCount }),
        waitingCount > 0 && t("events.waitingCount", { count: waitingCount }),
      )
    : "";

export const placeOf = ({ format, venue }: Tournament) =>
  (format === "inPerson" && venue) || t(`events.format.${format}`);

export function priceOf(tournament: Tournament) {
  const price = ticketPrice(tournament);
  return price ? formatMoney(price) : t("events.free");
}
