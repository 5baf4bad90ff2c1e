import type { Session } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { isOver } from "../../../core/events/entry";
import { PASS_DAYS } from "../../../core/guests";
import { instantAfter } from "../../context";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { EventChange } from "../../happenings";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { DAY_MS } from "../../time";
import { type Work, transact } from "../../work";
import type { Moment } from "../accounts/allowances";
import { findCaller, sha256 } from "../accounts/sessions";
import { findUser } from "../accounts/users";

// How long a guest's sign-in lasts.

const NO_END_YET = "9999-01-01T00:00:00.000Z";

/** Refuses once the event's passes have run out. */
export async function findPassDeadline(db: Db, tournament: TournamentRecord, now: string) {
  if (!isOver(tournament)) return NO_END_YET;
  const deadline = await db
    .selectFrom("passDeadlines")
    .select("expiresAt")
    .where("tournamentId", "=", tournament.id)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  if (deadline) return deadline.expiresAt;
  throw new Refusal("deadline", `Passes end ${PASS_DAYS} days after their event.`);
}

export async function openGuestSession(
  { work: { db, now }, tournament }: EventChange,
  userId: string,
  token: string,
): Promise<Session> {
  const expiresAt = await findPassDeadline(db, tournament, now);
  await db.updateTable("users").set({ guestOf: tournament.id }).where("id", "=", userId).execute();
  await db
    .insertInto("sessions")
    .values({ tokenHash: sha256(token), userId, expiresAt })
    .execute();
  return { token, user: await findUser(db, userId) };
}

/** What an earlier try of the same call has opened. */
export async function findGuestSession(at: Moment, token: string): Promise<Session | undefined> {
  const user = await findCaller(at, token);
  return user && { token, user };
}

export async function endGuestSession(work: Work, userId: string) {
  await work.db.deleteFrom("sessions").where("userId", "=", userId).execute();
  work.recheckFollowers({ userId });
}

const walkInsOf = (db: Db, tournamentId: string) =>
  db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select("users.id")
    .where("tournamentId", "=", tournamentId)
    .where("kind", "=", "walkIn");

/** A sign-in runs out by the clock alone. This is for the sockets that are still open then. */
const expiryJob = defineJob<{ tournamentId: string }>({
  name: "passesEnd",
  run: (context, { tournamentId }) =>
    transact(context, async (work) => {
      const guests = await walkInsOf(work.db, tournamentId)
        .where("guestOf", "is not", null)
        .execute();
      for (const { id } of guests) work.recheckFollowers({ userId: id });
    }),
});

/** Call it when an event has ended, or has been resumed. */
export async function movePassDeadline({ work, tournament }: EventChange) {
  const { db } = work;
  const tournamentId = tournament.id;
  let expiresAt = NO_END_YET;
  if (isOver(tournament)) {
    expiresAt = instantAfter(work.now, PASS_DAYS * DAY_MS);
    await db.insertInto("passDeadlines").values({ tournamentId, expiresAt }).execute();
    await enqueue(work, expiryJob, { tournamentId }, { at: expiresAt, key: tournamentId });
  } else {
    await db.deleteFrom("passDeadlines").where("tournamentId", "=", tournamentId).execute();
    await cancelJob(db, expiryJob, tournamentId);
  }
  await db
    .updateTable("sessions")
    .set({ expiresAt })
    .where("userId", "in", walkInsOf(db, tournamentId))
    .where("expiresAt", ">", work.now)
    .execute();
}
