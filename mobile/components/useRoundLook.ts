import type { RoundSummary } from "../../core/contracts/rounds";
import type { Tournament } from "../../core/contracts/tournaments";
import { formatInEventZone, thisDevice } from "../../core/events/eventTime";
import { isCutShort } from "../../core/live/cutShort";
import { MINUTE_MS } from "../../core/rounds/clock";
import { t } from "../i18n";
import { useServerTime } from "../utils/serverClock";
import type { Tone } from "./theme";

export type PlacedEvent = Pick<Tournament, "format" | "timeZone">;

/** Further off than this, a time of day alone could be read as an earlier one. */
const NEEDS_A_DAY_MS = 20 * 60 * MINUTE_MS;
const here: PlacedEvent = { format: "online", timeZone: thisDevice.timeZone };

/** "Starts at 9:30", until that time has come or the clock has been started. */
export function useStartNote(round: RoundSummary | undefined, event = here) {
  const nowMs = useServerTime(MINUTE_MS);
  if (!round?.startsAt || round.state !== "published" || round.clock || isCutShort(round))
    return null;
  const aheadMs = Date.parse(round.startsAt) - nowMs;
  if (aheadMs <= 0) return null;
  const at = (options: Intl.DateTimeFormatOptions) =>
    formatInEventZone(round.startsAt ?? "", event, options);
  const time = at({ hour: "numeric", minute: "2-digit" });
  if (aheadMs <= NEEDS_A_DAY_MS) return t("live.desk.plan.starts", { time });
  return t("live.desk.plan.startsOn", { day: at({ day: "numeric", month: "short" }), time });
}

const tones: Record<RoundSummary["state"], Tone> = {
  draft: "attention",
  published: "accent",
  closed: "good",
};

/** A round's state as the props of a `Badge`. */
export function useRoundLook(
  round: RoundSummary,
  event?: PlacedEvent,
): { title: string; tone: Tone } {
  const start = useStartNote(round, event);
  if (isCutShort(round)) return { title: t("live.roundState.cutShort"), tone: "neutral" };
  return { title: start ?? t(`live.roundState.${round.state}`), tone: tones[round.state] };
}
