import type { Registration } from "../../../core/contracts/registrations";
import { HOLD_MINUTES, holdsSeat } from "../../../core/tickets/price";
import { t } from "../../i18n";

export function holdMessage(registration: Registration, now: string) {
  if (!holdsSeat(registration, now)) return t("events.entry.holdOver");
  const leftMs = Date.parse(registration.holdExpiresAt ?? now) - Date.parse(now);
  return t("events.entry.held", { count: Math.min(Math.ceil(leftMs / 60_000), HOLD_MINUTES) });
}
