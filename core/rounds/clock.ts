import type { RoundClock } from "../contracts/roundClock";

export const MINUTE_MS = 60_000;
export const DEFAULT_ROUND_MINUTES = 180;
export const MAX_ROUND_MINUTES = 24 * 60;
/** However often it is extended, so that it fits an integer column. */
const LONGEST_MS = 7 * MAX_ROUND_MINUTES * MINUTE_MS;

/** `nowMs` is the server's time, so that every device shows the same clock. */
export function timeLeftMs({ remainingMs, runningSince }: RoundClock, nowMs: number) {
  const elapsedMs = runningSince ? Math.max(0, nowMs - Date.parse(runningSince)) : 0;
  return Math.max(0, remainingMs - elapsedMs);
}

/** A clock that release 0.1.0 started doesn't know its length. */
export const lengthOf = ({ lengthMs, remainingMs }: RoundClock) =>
  lengthMs ?? Math.max(remainingMs, DEFAULT_ROUND_MINUTES * MINUTE_MS);

/** Resumes a paused clock and leaves a running one alone: only a new clock takes `minutes`. */
export const startClock = (clock: RoundClock | null, minutes: number, now: string): RoundClock => ({
  remainingMs: clock?.remainingMs ?? minutes * MINUTE_MS,
  runningSince: clock?.runningSince ?? now,
  lengthMs: clock ? lengthOf(clock) : minutes * MINUTE_MS,
});

export const pauseClock = (clock: RoundClock, now: string): RoundClock => ({
  remainingMs: timeLeftMs(clock, Date.parse(now)),
  runningSince: null,
  lengthMs: lengthOf(clock),
});

/** Minutes added after time has run out count from now. Negative minutes take time off. */
export function extendClock(clock: RoundClock, minutes: number, now: string): RoundClock {
  const leftMs = timeLeftMs(clock, Date.parse(now));
  const wantedMs = leftMs + minutes * MINUTE_MS;
  const remainingMs = Math.min(Math.max(0, wantedMs), MAX_ROUND_MINUTES * MINUTE_MS);
  return {
    remainingMs,
    runningSince: clock.runningSince && now,
    lengthMs: Math.min(lengthOf(clock) + remainingMs - leftMs, LONGEST_MS),
  };
}

/** The clock as it runs for a table that has been given extra minutes. */
export const withExtraMinutes = (clock: RoundClock, minutes: number): RoundClock =>
  minutes ? { ...clock, remainingMs: clock.remainingMs + minutes * MINUTE_MS } : clock;
