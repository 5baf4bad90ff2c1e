import type { RoundClock } from "../contracts/roundClock";

export const MINUTE_MS = 60_000;
export const DEFAULT_ROUND_MINUTES = 180;
export const MAX_ROUND_MINUTES = 24 * 60;

/** `nowMs` is the server's time, so that every device shows the same clock. */
export function timeLeftMs({ remainingMs, runningSince }: RoundClock, nowMs: number) {
  const elapsedMs = runningSince ? Math.max(0, nowMs - Date.parse(runningSince)) : 0;
  return Math.max(0, remainingMs - elapsedMs);
}

/** Resumes a paused clock and leaves a running one alone: only a new clock takes `minutes`. */
export const startClock = (clock: RoundClock | null, minutes: number, now: string): RoundClock => ({
  remainingMs: clock?.remainingMs ?? minutes * MINUTE_MS,
  runningSince: clock?.runningSince ?? now,
});

export const pauseClock = (clock: RoundClock, now: string): RoundClock => ({
  remainingMs: timeLeftMs(clock, Date.parse(now)),
  runningSince: null,
});

/** Minutes added after time has run out count from now. Negative minutes take time off. */
export function extendClock(clock: RoundClock, minutes: number, now: string): RoundClock {
  const wantedMs = timeLeftMs(clock, Date.parse(now)) + minutes * MINUTE_MS;
  return {
    remainingMs: Math.min(Math.max(0, wantedMs), MAX_ROUND_MINUTES * MINUTE_MS),
    runningSince: clock.runningSince && now,
  };
}
