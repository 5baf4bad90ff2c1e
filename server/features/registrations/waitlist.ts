import { sql } from "kysely";
import { Refusal } from "../../../core/contracts/errors";
import { released } from "../../../core/registrations/transitions";
import { afterOffer, afterWaitlisting, isWaiting } from "../../../core/registrations/waitlist";
import type { Db } from "../../db/database";
import type { EventChange } from "../../happenings";
import type { CallerChange } from "../access/calls";
import { countSeats, findRegistrationOf, isInLine, toRegistration } from "./queries";
import { moveSeat } from "./save";
import { enter, ownRegistration } from "./seats";

const MOST_WAITING = 1000;

const lineOf = (db: Db, tournamentId: string) =>
  db.selectFrom("registrations").where("tournamentId", "=", tournamentId).where(isInLine);

export async function joinWaitlist(change: CallerChange) {
  const { work, tournament, user } = change;
  const before = await findRegistrationOf(work.db, tournament.id, user.id);
  const after = await enter(afterWaitlisting)(change);
  if (!isWaiting(after) || (before && isWaiting(before))) return;

  if ((await countSeats(work, tournament.id)).waiting > MOST_WAITING) {
    throw new Refusal("full", "The waitlist is full too: 1,000 players are on it.");
  }
  // Counted under the tournament's lock: two arrivals can share an instant.
  const lastTurn = work.db
    .selectFrom("registrations")
    .select(sql<number>`coalesce(max("waitTurn"), 0)`.as("turn"))
    .where("tournamentId", "=", tournament.id);
  await work.db
    .updateTable("registrations")
    .set({ waitTurn: sql<number>`${lastTurn} + 1` })
    .where("id", "=", after.id)
    .execute();
}

/** From 1. Null for somebody who isn't waiting. */
export async function findWaitlistPlace(db: Db, tournamentId: string, userId: string) {
  const line = await lineOf(db, tournamentId).select("userId").orderBy("waitTurn").execute();
  return line.findIndex((each) => each.userId === userId) + 1 || null;
}

export const ownPlaceInLine = async (change: CallerChange) => ({
  ...(await ownRegistration(change)),
  waitlistPlace: await findWaitlistPlace(change.work.db, change.tournament.id, change.user.id),
});

/** Holds each free seat for the next in line. */
export async function offerFreeSeats(change: EventChange) {
  const { work, tournament } = change;
  const { seatsTaken, waiting } = await countSeats(work, tournament.id);
  const free = tournament.playerLimit - seatsTaken;
  if (waiting === 0 || free <= 0) return;
  const next = await lineOf(work.db, tournament.id)
    .selectAll()
    .orderBy("waitTurn")
    .limit(free)
    .execute();
  for (const row of next) await moveSeat(change, toRegistration(row), afterOffer);
}

/** An invitation is their only claim to a place in a private event's line. */
export async function removeUninvited(change: EventChange, userIds: string[]) {
  for (const userId of userIds) {
    const seat = await findRegistrationOf(change.work.db, change.tournament.id, userId);
    if (seat?.status !== "waitlisted") continue;
    await moveSeat(change, seat, (own) => released(own, "removed"));
  }
}
