import type { Updateable } from "kysely";
import { randomInt, randomUUID } from "node:crypto";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Row, Tables } from "../../db/database";
import type { Work } from "../../work";
import type { TournamentRecord } from "../tournaments/access";
import { isActive, toRegistration } from "./queries";

type Change = Updateable<Tables["registrations"]>;

/** Columns that show in the public list of players. */
const publicColumns: (keyof Change)[] = [
  "status",
  "paymentStatus",
  "dropped",
  "faction",
  "detachments",
  "disposition",
];

/** Seats are taken by active players and by holds that have not run out. */
export async function countSeatsTaken({ db, now }: Work, tournamentId: string, exceptUserId = "") {
  const { taken } = await db
    .selectFrom("registrations")
    .select((eb) => eb.fn.countAll<number>().as("taken"))
    .where("tournamentId", "=", tournamentId)
    .where("userId", "!=", exceptUserId)
    .where((eb) =>
      eb.or([
        isActive,
        eb.and([
          eb("status", "=", "registered"),
          eb("paymentStatus", "=", "pending"),
          eb("holdExpiresAt", ">", now),
        ]),
      ]),
    )
    .executeTakeFirstOrThrow();
  return taken;
}

export const tournamentFull = () => new Refusal("full", "Tournament full.");

export async function assertSeatFor(work: Work, tournament: TournamentRecord, userId: string) {
  if ((await countSeatsTaken(work, tournament.id, userId)) >= tournament.playerLimit)
    throw tournamentFull();
}

function announce(
  work: Work,
  tournament: TournamentRecord,
  row: Row<"registrations">,
  change: Change,
) {
  const registration = toRegistration(row);
  work.sendTo(
    [row.userId, tournament.organizerId],
    { type: "registrationChanged", registration },
    tournament.id,
  );
  if (publicColumns.some((column) => column in change)) {
    work.broadcast(tournament.id, { type: "playersChanged" });
  }
  return registration;
}

/** Creates the user's registration or renews their earlier one, and tells those who follow it. */
export async function putRegistration(
  work: Work,
  tournament: TournamentRecord,
  userId: string,
  change: Change & Pick<Registration, "status">,
) {
  const row = await work.db
    .insertInto("registrations")
    .values({
      ...change,
      id: randomUUID(),
      tournamentId: tournament.id,
      userId,
      lot: randomInt(2 ** 31),
      createdAt: work.now,
    })
    .onConflict((conflict) => conflict.columns(["tournamentId", "userId"]).doUpdateSet(change))
    .returningAll()
    .executeTakeFirstOrThrow();
  return announce(work, tournament, row, change);
}

/** Changes a registration, and tells those who follow it. */
export async function updateRegistration(
  work: Work,
  tournament: TournamentRecord,
  id: string,
  change: Change,
) {
  const row = await work.db
    .updateTable("registrations")
    .set(change)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return announce(work, tournament, row, change);
}
