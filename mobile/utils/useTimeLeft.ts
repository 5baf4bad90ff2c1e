import type { RoundClock } from "../../core/contracts/roundClock";
import { MINUTE_MS, timeLeftMs } from "../../core/rounds/clock";
import { useServerTime } from "./serverClock";

/** Redraws on the clock's own seconds, so that every device in the hall ticks together. */
export function useTimeLeft(clock: RoundClock) {
  const { runningSince, remainingMs } = clock;
  const endsAtMs = runningSince ? Date.parse(runningSince) + remainingMs : 0;
  return timeLeftMs(clock, useServerTime(runningSince ? 1000 : MINUTE_MS, endsAtMs));
}
