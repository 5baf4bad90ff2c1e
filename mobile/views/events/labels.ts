import type { Tournament } from "../../../core/contracts/tournaments";
import type { EntryStatus } from "../../../core/events/entry";
import { formatMoney } from "../../../core/tickets/money";
import { ticketPrice } from "../../../core/tickets/price";
import type { Tone } from "../../components";
import { t } from "../../i18n";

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
  unpaid: "attention",
  registered: "good",
  dropped: "neutral",
};

export const placeOf = ({ format, venue }: Tournament) =>
  (format === "inPerson" && venue) || t(`events.format.${format}`);

export function priceOf(tournament: Tournament) {
  const price = ticketPrice(tournament);
  return price ? formatMoney(price) : t("events.free");
}
