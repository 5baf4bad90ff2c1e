import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { PairingRules, Scoring } from "../../../core/contracts/tournaments";
import type { Context } from "../../context";
import type { Db, Row } from "../../db/database";
import { type Work, transact } from "../../work";
import { validInvitationsOf } from "../invitations/queries";

export interface TournamentRecord extends Omit<Row<"tournaments">, "scoring" | "pairingRules"> {
  scoring: Scoring;
  pairingRules: PairingRules;
}

export const toTournamentRecord = (row: Row<"tournaments">): TournamentRecord => ({
  ...row,
  scoring: JSON.parse(row.scoring) as Scoring,
  pairingRules: JSON.parse(row.pairingRules) as PairingRules,
});

/** What is hidden is answered like what is missing. */
const noSuchTournament = () =>
  new Refusal("notFound", "This tournament doesn't exist, or is private.");

export const isOrganizer = (tournament: { organizerId: string }, user: User | null) =>
  tournament.organizerId === user?.id;

async function isInvitedOrRegistered(db: Db, tournamentId: string, user: User) {
  const tie = await db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("tournamentId", "=", tournamentId)
    .where("userId", "=", user.id)
    .where("status", "in", ["invited", "registered"])
    .unionAll(validInvitationsOf(db, user).where("tournamentId", "=", tournamentId))
    .executeTakeFirst();
  return tie !== undefined;
}

export async function assertVisible(db: Db, tournament: TournamentRecord, user: User | null) {
  const isPublic = tournament.state !== "draft" && tournament.access !== "invite";
  if (isPublic || isOrganizer(tournament, user)) return;
  if (!user || !(await isInvitedOrRegistered(db, tournament.id, user))) throw noSuchTournament();
}

export async function assertOrganizer(db: Db, tournament: TournamentRecord, user: User) {
  if (isOrganizer(tournament, user)) return;
  await assertVisible(db, tournament, user);
  throw new Refusal("forbidden", "Only the organizer can do this.");
}

/** Checks no right. */
export async function findTournament(db: Db, id: string) {
  const row = await db
    .selectFrom("tournaments")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw noSuchTournament();
  return toTournamentRecord(row);
}

export async function findVisibleTournament(db: Db, id: string, user: User | null) {
  const tournament = await findTournament(db, id);
  await assertVisible(db, tournament, user);
  return tournament;
}

export async function findOwnTournament(db: Db, id: string, user: User) {
  const tournament = await findTournament(db, id);
  await assertOrganizer(db, tournament, user);
  return tournament;
}

/**
 * Makes every other writer of this tournament wait for the transaction. Call it before reading
 * anything that the change depends on; take several in the order of their ids.
 */
export async function lockTournament({ db }: Work, id: string) {
  const row = await db
    .updateTable("tournaments")
    .set((eb) => ({ version: eb("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw noSuchTournament();
  return toTournamentRecord(row);
}

export type TournamentJob<Result> = (work: Work, tournament: TournamentRecord) => Promise<Result>;

/** A transaction on one tournament. Checks no right. */
export const changeTournament = <Result>(
  context: Context,
  id: string,
  job: TournamentJob<Result>,
) => transact(context, async (work) => job(work, await lockTournament(work, id)));

export const changeAsOrganizer = <Result>(
  context: Context,
  id: string,
  user: User,
  job: TournamentJob<Result>,
) =>
  changeTournament(context, id, async (work, tournament) => {
    await assertOrganizer(work.db, tournament, user);
    return job(work, tournament);
  });

const partNames = {
  rounds: "round",
  matches: "match",
  registrations: "registration",
  invitations: "invitation",
  coupons: "coupon",
};

/** Which tournament to lock for one of its parts. Read the row again under the lock. */
export async function tournamentIdOf(db: Db, table: keyof typeof partNames, id: string) {
  const row = await db
    .selectFrom(table)
    .select("tournamentId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw noSuchPart(table);
  return row.tournamentId;
}

export const noSuchPart = (table: keyof typeof partNames) =>
  new Refusal("notFound", `This ${partNames[table]} doesn't exist, or was taken back.`);

/** The organizer's transaction on the tournament that one of these parts belongs to. */
export const changePartAsOrganizer = async <Result>(
  context: Context,
  table: keyof typeof partNames,
  id: string,
  user: User,
  job: TournamentJob<Result>,
) => changeAsOrganizer(context, await tournamentIdOf(context.db, table, id), user, job);
