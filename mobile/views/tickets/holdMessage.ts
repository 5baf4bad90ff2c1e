import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { formatEventTime } from "../../../core/events/eventTime";
import { CHECKOUT_MINUTES, UNTIL_ROUND_ONE } from "../../../core/registrations/holds";
import { t } from "../../i18n";

export function holdMessage(
  tournament: Tournament,
  { holdExpiresAt: end }: Registration,
  now: string,
) {
  if (end === null || end <= now) return t("events.entry.holdOver");
  if (end === UNTIL_ROUND_ONE) return t("events.entry.heldToStart");
  const minutes = Math.ceil((Date.parse(end) - Date.parse(now)) / 60_000);
  // The clock that is read here can be a few seconds old.
  return minutes <= CHECKOUT_MINUTES + 1
    ? t("events.entry.held", { count: Math.min(minutes, CHECKOUT_MINUTES) })
    : t("events.entry.heldUntil", { time: formatEventTime(end, tournament) });
}
