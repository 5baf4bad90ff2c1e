import { MINUTE_MS } from "../../core/rounds/clock";
import { t } from "../i18n";

/** "47 min", "2 h" or "2 h 5 min". */
export function formatDuration(ms: number) {
  const total = Math.floor(ms / MINUTE_MS);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t("live.minutes", { minutes });
  return t(minutes ? "live.hoursAndMinutes" : "live.hours", { hours, minutes });
}

/** "2:05:09". It rounds up, so that zero shows only when time has run out. */
export function formatCountdown(ms: number) {
  const seconds = Math.ceil(ms / 1000);
  const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, "0");
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}
