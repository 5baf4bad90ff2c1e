import { Refusal } from "../../../core/contracts/errors";
import { screenPaths } from "../../../core/screenPaths";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { type EventChange, record } from "../../happenings";
import { transact } from "../../work";
import { loadAssociates } from "../access/people";
import { lockTournament } from "../access/records";
import { toUser } from "../accounts/users";
import { deleteAccount } from "../profile/deletion";
import { cancelTournament } from "../tournaments/lifecycle";
import { saveTournament } from "../tournaments/save";

// For the server's operator, through the command line. Each step can be repeated, so a removal that
// was cut off is simply run again.

const REMOVED_EVENT = "Removed event";

const asOperator = (context: Context, id: string, job: (change: EventChange) => Promise<unknown>) =>
  transact(context, async (work) =>
    job({ work, tournament: await lockTournament(work, id), user: null }),
  );

/** Players are told and refunded, and the results leave the season's stats. */
async function callOff(change: EventChange) {
  const { work, tournament } = change;
  if (tournament.state === "cancelled") return;
  await work.db
    .deleteFrom("notifications")
    .where("userId", "in", await loadAssociates(work.db, tournament))
    .where("path", "like", `${screenPaths.event(tournament.id)}%`)
    .execute();
  // An event that was played is not refunded.
  if (tournament.state === "completed") await saveTournament(change, { state: "cancelled" });
  else if (tournament.state !== "draft") await cancelTournament(change);
}

/** Records of money, and refunds that are still due, need their event: it stays as a blank. */
async function erase(change: EventChange) {
  const { work, tournament } = change;
  const { db } = work;
  const { id } = tournament;
  const seats = db.selectFrom("registrations").where("tournamentId", "=", id);
  const anyPayment = db
    .selectFrom("payments")
    .select("id")
    .where("registrationId", "in", seats.select("id"))
    .where("status", "!=", "failed");
  if (await anyPayment.executeTakeFirst()) {
    const blank = {
      name: REMOVED_EVENT,
      description: "",
      paymentInstructions: "",
      venue: null,
      searchKey: "",
    };
    for (const table of ["invitations", "announcements"] as const) {
      await db.deleteFrom(table).where("tournamentId", "=", id).execute();
    }
    record(change, { type: "announcement" });
    return saveTournament(change, { ...blank, access: "invite" });
  }
  record(change, { type: "eventErased", formerUserIds: await loadAssociates(db, tournament) });
  const players = await seats.select("userId").execute();
  await db.deleteFrom("tournaments").where("id", "=", id).execute();
  for (const { userId } of players) {
    await db.deleteFrom("users").where("id", "=", userId).where("kind", "=", "walkIn").execute();
  }
}

export async function removeTournament(context: Context, id: string) {
  await asOperator(context, id, callOff);
  await asOperator(context, id, erase);
}

/** What `removeAccount` would remove. */
export async function describeAccount(db: Db, email: string) {
  const account = await db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirstOrThrow(() => new Refusal("notFound", `No account has the address ${email}.`));
  const tournaments = await db
    .selectFrom("tournaments")
    .select(["id", "name", "state"])
    .where("organizerId", "=", account.id)
    .orderBy("createdAt")
    .execute();
  return { user: toUser(account), tournaments };
}

export async function removeAccount(context: Context, email: string) {
  const { user } = await describeAccount(context.db, email);
  // First, so that it can't add events meanwhile.
  await transact(context, async (work) => {
    await work.db.deleteFrom("sessions").where("userId", "=", user.id).execute();
    work.recheckFollowers({ userId: user.id });
  });
  const { tournaments } = await describeAccount(context.db, email);
  for (const { id } of tournaments) await removeTournament(context, id);
  await deleteAccount(context, user);
}
