import { isOver } from "../../../core/events/entry";
import { formatInEventZone, weekdayAndTime } from "../../../core/events/eventTime";
import type { TournamentRecord } from "../../db/tables/tournaments";

/** A mail is read anywhere, so a time stands in the event's own zone and names it. */
export const timeAt = (event: TournamentRecord, instant: string) =>
  formatInEventZone(
    instant,
    event,
    { ...weekdayAndTime, day: "numeric", month: "long", year: "numeric", timeZoneName: "short" },
    { timeZone: event.timeZone, locale: "en-GB" },
  );

function placeOf({ format, venue }: TournamentRecord) {
  if (format === "online") return "It is now played online.";
  return venue ? `The venue is now ${venue}.` : "The venue is yet to be named.";
}

/** A sentence for each change that players have to plan around. */
export function describeMoves(before: TournamentRecord, after: TournamentRecord) {
  if (before.state === "draft" || isOver(after)) return [];
  const moved = (field: "startAt" | "registrationDeadline" | "listDeadline", words: string) =>
    before[field] === after[field] ? [] : `${words} ${timeAt(after, after[field])}.`;
  return [
    moved("startAt", "It now starts on"),
    placeOf(before) === placeOf(after) ? [] : placeOf(after),
    moved("registrationDeadline", "Registration now closes on"),
    moved("listDeadline", "Lists are now due by"),
  ].flat();
}
