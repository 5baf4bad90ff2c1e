import { sql } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import type { Registration } from "../../../core/contracts/registrations";
import { afterWithdrawal } from "../../../core/registrations/transitions";
import { awaitsPayment, hasSeat, holdsSeat } from "../../../core/tickets/price";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { type EventChange, record } from "../../happenings";
import type { Work } from "../../work";
import { lockTournament } from "../access/records";
import { findCaller } from "../accounts/sessions";
import { findUser, lockAccount } from "../accounts/users";
import { changeEventsOf } from "../profile/profile";
import { findRegistration, findRegistrationOf } from "../registrations/queries";
import { moveSeat } from "../registrations/save";

// A walk-in turns out to have an account. The seat stays, and all that named the walk-in comes to
// name the account, as if it had held the seat from the start.

/** Why this account can't take the seat, if it can't. */
export async function findObstacle({ work }: EventChange, seat: Registration, account: User) {
  const own = await findRegistrationOf(work.db, seat.tournamentId, account.id);
  if (!own) return undefined;
  if (hasSeat(own) || (awaitsPayment(own) && holdsSeat(own, work.now))) {
    return "You already have a seat in this event. Ask the staff to remove the one that hasn't played.";
  }
  // As one registration, the two would no longer show that the organizer owes one ticket.
  return own.paymentStatus === "paid" && seat.paymentStatus === "paid"
    ? "You have paid for two tickets. Ask the organizer to pay one back first."
    : undefined;
}

/** Numbers the payments of `later` on from those of `earlier`, so that they fit one registration. */
async function numberPaymentsOn(db: Db, earlier: Registration, later: Registration) {
  const paymentsOf = ({ id }: Registration) =>
    db.selectFrom("payments").where("registrationId", "=", id);
  const offset = await countOf(paymentsOf(earlier));
  // The latest first, so that no two ever share a number.
  for (const { id, attempt } of await paymentsOf(later)
    .selectAll()
    .orderBy("attempt", "desc")
    .execute()) {
    await db
      .updateTable("payments")
      .set({ attempt: attempt + offset })
      .where("id", "=", id)
      .execute();
  }
}

/** An account has one registration in an event. What a request or a lost seat has left behind moves. */
async function absorb(change: EventChange, former: Registration, seat: Registration) {
  const { db } = change.work;
  const { paymentStatus, paidVia } = await moveSeat(change, former, afterWithdrawal);
  if (paymentStatus === "paid") {
    // The organizer still has that money, so it pays for this seat.
    await numberPaymentsOn(db, seat, former);
    await moveSeat(change, seat, (each) => ({ ...each, paymentStatus, paidVia }));
  } else await numberPaymentsOn(db, former, seat);
  for (const table of ["payments", "playerNotes", "submissions"] as const) {
    await db
      .updateTable(table)
      .set({ registrationId: seat.id })
      .where("registrationId", "=", former.id)
      .execute();
  }
  await db.deleteFrom("registrations").where("id", "=", former.id).execute();
}

async function renameEverywhere(db: Db, tournamentId: string, from: string, to: string) {
  const renamed = (column: string) => sql<string>`replace(${sql.ref(column)}, ${from}, ${to})`;
  for (const table of ["registrations", "scoreReceipts", "notifications"] as const) {
    await db.updateTable(table).set({ userId: to }).where("userId", "=", from).execute();
  }
  for (const player of ["playerAId", "playerBId"] as const) {
    await db
      .updateTable("matches")
      .set(player, to)
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .where("tournamentId", "=", tournamentId)
      .where(player, "=", from)
      .execute();
  }
  await db
    .updateTable("drafts")
    .set({ basis: renamed("basis"), best: renamed("best"), swaps: renamed("swaps") })
    .where(
      "roundId",
      "in",
      db.selectFrom("rounds").select("id").where("tournamentId", "=", tournamentId),
    )
    .execute();
  // The log and notifications follow too, or deleting the account would leave the name in them.
  await db
    .updateTable("logEntries")
    .set({ actorId: renamed("actorId"), before: renamed("before"), after: renamed("after") })
    .where("tournamentId", "=", tournamentId)
    .where(sql<string>`"actorId" || "before" || "after"`, "like", `%${from}%`)
    .execute();
  const mentions = db.selectFrom("notificationMentions").select("notificationId");
  await db
    .updateTable("notificationMentions")
    .set({ userId: to })
    .where("userId", "=", from)
    .where("notificationId", "not in", mentions.where("userId", "=", to))
    .execute();
}

/** Otherwise "Player 4711" would stand on the pairings until the new account is given a name. */
async function lendName(work: Work, { displayName, nationality }: User, account: User) {
  await work.db
    .updateTable("users")
    .set({ displayName, nationality })
    .where("id", "=", account.id)
    .execute();
  work.happenings.push({ type: "account", userId: account.id });
  await changeEventsOf(work, { userId: account.id, deleted: false });
}

/** The caller holds the locks of the account and the tournament, and has found no obstacle. */
export async function takeOverSeat(change: EventChange, before: Registration, account: User) {
  const { work, tournament } = change;
  const { db } = work;
  const walkIn = await findUser(db, before.userId);
  const former = await findRegistrationOf(db, tournament.id, account.id);
  if (former) await absorb(change, former, before);
  await renameEverywhere(db, tournament.id, walkIn.id, account.id);
  const lists = await db
    .updateTable("lists")
    .set({ ownerId: account.id })
    .where("ownerId", "=", walkIn.id)
    .returning(["id as listId", "contentHash"])
    .execute();
  await db.deleteFrom("users").where("id", "=", walkIn.id).execute();
  work.recheckFollowers({ userId: walkIn.id });

  const after = await findRegistration(db, before.id);
  record(change, { type: "registration", before, after });
  record(change, { type: "door", registration: after }, "seatTakenOver");
  for (const list of lists) work.happenings.push({ type: "list", userId: account.id, ...list });
  if (!account.named) await lendName(work, walkIn, account);
}

/** A guest who signs in brings their seat along, unless the account has one. Tells whether it moved. */
export async function bringGuestsSeat(work: Work, account: User, guestToken = "") {
  const tournamentId = (await findCaller(work, guestToken))?.guestOf;
  if (!tournamentId) return undefined;
  await lockAccount(work, account.id);
  const change = { work, tournament: await lockTournament(work, tournamentId), user: account };
  // A new pass may have ended this sign-in before the lock was had.
  const guest = await findCaller(work, guestToken);
  const seat = guest && (await findRegistrationOf(work.db, tournamentId, guest.id));
  if (!seat) return undefined;
  if (await findObstacle(change, seat, account)) return false;
  await takeOverSeat(change, seat, account);
  return true;
}
