import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type Allowed, type Role, capabilities, grants } from "../../../core/rights";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { Work } from "../../work";
import { needsAccount } from "../accounts/guestScope";
import { lockAccount } from "../accounts/users";
import { roleOf, validInvitationsOf } from "./people";
import { lockTournament, noSuchTournament, toTournamentRecord } from "./records";
import { type Place, type Subject, type SubjectKind, findPlace, noSuchPart } from "./subjects";

export interface Access {
  tournament: TournamentRecord;
  role: Role | null;
}

export const isPublic = ({ state, access }: Pick<Tournament, "state" | "access">) =>
  state !== "draft" && access !== "invite";

export async function assertVisible(db: Db, { tournament, role }: Access, user: User | null) {
  if (isPublic(tournament) || role) return;
  if (!user) throw noSuchTournament();
  await db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("tournamentId", "=", tournament.id)
    .where("userId", "=", user.id)
    .where("status", "in", ["registered", "waitlisted"])
    .unionAll(validInvitationsOf(db, user).where("tournamentId", "=", tournament.id))
    .executeTakeFirstOrThrow(noSuchTournament);
}

/** Staff who play are players in their own affairs, unless they own the event. */
export function assertNotOwnCase(
  { role, user }: { role: Role | null; user: User },
  ...playerIds: (string | null)[]
) {
  if (playerIds.includes(user.id) && !grants(role, "ownCase")) {
    throw new Refusal(
      "forbidden",
      "This concerns you as a player. Ask somebody else on the staff.",
    );
  }
}

const admits = (allowed: readonly Allowed[], role: Role | null) =>
  capabilities.some((capability) => allowed.includes(capability) && grants(role, capability));

function whoMay(kind: SubjectKind, allowed: readonly Allowed[]) {
  if (allowed.includes("player")) {
    return kind === "matches"
      ? "Only this table's players and the staff can do this."
      : "This is another player's registration.";
  }
  if (admits(allowed, "judge")) return "Only the staff can do this.";
  return `Only ${admits(allowed, "organizer") ? "an organizer" : "the event's owner"} can do this.`;
}

const entersAsPlayer = (place: Place, user: User | null, allowed: readonly Allowed[]) =>
  allowed.includes("player") &&
  place.roundState !== "draft" &&
  user !== null &&
  (user.id === place.playerAId || user.id === place.playerBId);

async function assertAllowed(
  db: Db,
  access: Access,
  { kind }: Subject,
  { roundState }: Place,
  user: User | null,
  allowed: readonly Allowed[],
) {
  if (roundState === "draft" && !grants(access.role, "pairing")) throw noSuchPart(kind);
  if (allowed.includes("anyone") || admits(allowed, access.role)) return;
  await assertVisible(db, access, user);
  if (!allowed.includes("viewer")) throw new Refusal("forbidden", whoMay(kind, allowed));
}

const selectWithRole = prepared((db, id: string, user: User | null) =>
  db.selectFrom("tournaments").selectAll().select(roleOf(user).as("role")).where("id", "=", id),
);

/** Refuses whoever isn't allowed. */
export async function findAccess(
  db: Db,
  subject: Subject,
  user: User | null,
  allowed: readonly Allowed[],
): Promise<Access> {
  const place = await findPlace(db, subject);
  const [found] = await selectWithRole(db, place.tournamentId, user);
  if (!found) throw noSuchTournament();
  const { role, ...row } = found;
  const access = { tournament: toTournamentRecord(row), role };
  if (!entersAsPlayer(place, user, allowed)) {
    await assertAllowed(db, access, subject, place, user, allowed);
  }
  return access;
}

const selectRole = prepared((db, id: string, user: User) =>
  db.selectFrom("tournaments").select(roleOf(user).as("role")).where("id", "=", id),
);

/** The same for a writer, who takes the locks first: a role can't end while it is being used. */
export async function lockAccess(
  work: Work,
  subject: Subject,
  user: User,
  allowed: readonly Allowed[],
  lock?: { aside: boolean },
): Promise<Access> {
  const { db } = work;
  await lockAccount(work, user.id);
  const place = await findPlace(db, subject);
  if (user.guestOf && user.guestOf !== place.tournamentId) throw needsAccount();
  const tournament = await lockTournament(work, place.tournamentId, lock);
  if (entersAsPlayer(place, user, allowed)) return { tournament, role: null };

  const role = (await selectRole(db, tournament.id, user))[0]?.role ?? null;
  await assertAllowed(db, { tournament, role }, subject, place, user, allowed);
  return { tournament, role };
}
