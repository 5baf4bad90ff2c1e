import type { Tournament } from "../contracts/tournaments";
import { dateFormat, zoneOffset } from "./timeZones";

type Placed = Pick<Tournament, "format" | "timeZone">;

export interface Viewer {
  timeZone: string;
  locale?: string;
}

const { timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions();
export const thisDevice: Viewer = { timeZone, locale };

/**
 * Times read in the event's zone if it is played in person, and in the viewer's if it is online.
 * A time of day names its zone where the two differ.
 */
export function formatInEventZone(
  instant: string,
  event: Placed,
  options: Intl.DateTimeFormatOptions,
  viewer = thisDevice,
) {
  const ms = Date.parse(instant);
  const named = options.hour && zoneOffset(ms, event.timeZone) !== zoneOffset(ms, viewer.timeZone);
  return dateFormat(viewer.locale, {
    ...options,
    timeZone: event.format === "inPerson" ? event.timeZone : viewer.timeZone,
    ...(named && { timeZoneName: "short" }),
  }).format(ms);
}

const day = { day: "numeric", month: "short", year: "numeric" } as const;
export const weekdayAndTime = { weekday: "short", hour: "numeric", minute: "2-digit" } as const;

export const formatEventDay = (instant: string, event: Placed, viewer?: Viewer) =>
  formatInEventZone(instant, event, day, viewer);

export const formatEventTime = (instant: string, event: Placed, viewer?: Viewer) =>
  formatInEventZone(instant, event, { ...day, ...weekdayAndTime }, viewer);
