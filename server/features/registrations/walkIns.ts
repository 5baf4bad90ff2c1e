import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { WalkIn } from "../../../core/contracts/roster";
import { assertNotCancelled, assertNotOver } from "../../../core/events/entry";
import { findDisposition } from "../../../core/lists/names";
import { assertOnRoster, assertRoom, walkInSeat } from "../../../core/registrations/transitions";
import { factionName } from "../../../core/roster/guessFaction";
import { personKey } from "../../../core/roster/names";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { flag } from "../../db/tables/columns";
import { type EventChange, record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import type { Work } from "../../work";
import type { Write } from "../access/calls";
import { findPerson, loadEntrants, theRegistration } from "./queries";
import { createRegistration, situationOf } from "./save";

/** What a walk-in's registration holds. */
const detailsOf = ({ faction, club, disposition }: WalkIn) => ({
  faction: faction ? factionName(faction) : null,
  club: club || null,
  disposition: disposition ? (findDisposition(disposition)?.name ?? disposition) : null,
});

/** The first of these names that somebody on the roster has, or that comes twice. */
export async function findTakenName(
  { work, tournament }: EventChange,
  walkIns: Pick<WalkIn, "displayName">[],
  exceptUserId?: string,
) {
  const roster = await loadEntrants(work.db, tournament.id);
  const others = roster.filter(({ playerId }) => playerId !== exceptUserId);
  const taken = new Set(others.map(({ displayName }) => personKey(displayName)));
  for (const { displayName } of walkIns) {
    if (taken.has(personKey(displayName))) return displayName;
    taken.add(personKey(displayName));
  }
  return undefined;
}

/** This also makes a second tap on Add harmless. */
async function assertNewNames(...search: Parameters<typeof findTakenName>) {
  const name = await findTakenName(...search);
  if (name === undefined) return;
  const message = `${name} is already in this tournament. Add an initial for a namesake.`;
  throw new Refusal("conflict", message, "displayName");
}

/** Removed and dropped ones included, since their rows stay. */
const MOST_WALK_INS = 1000;

export async function assertFewEnough({ work: { db }, tournament }: EventChange, wanted: number) {
  const added = await countOf(
    db
      .selectFrom("registrations")
      .innerJoin("users", "users.id", "registrations.userId")
      .where("tournamentId", "=", tournament.id)
      .where("kind", "=", "walkIn"),
  );
  if (added + wanted > MOST_WALK_INS) {
    throw new Refusal("conflict", "An event takes 1,000 walk-ins in all, removed ones included.");
  }
}

/** Makes the person, and gives what their registration is to hold. */
export async function createWalkIn({ db, now }: Work, walkIn: WalkIn) {
  const userId = randomUUID();
  await db
    .insertInto("users")
    .values({
      id: userId,
      kind: "walkIn",
      displayName: walkIn.displayName,
      nationality: walkIn.nationality,
      named: 1,
      theme: "system",
      createdAt: now,
    })
    .execute();
  return { userId, ...detailsOf(walkIn) };
}

export const isCheckInUnderWay = async (db: Db, tournamentId: string) =>
  (await countOf(
    db
      .selectFrom("registrations")
      .where("tournamentId", "=", tournamentId)
      .where("checkedIn", "=", 1),
  )) > 0;

export async function addWalkIns(change: Write<typeof api.addWalkIns>) {
  const {
    work,
    tournament,
    body: { walkIns },
  } = change;
  assertNotOver(tournament);
  await assertNewNames(change, walkIns);
  assertRoom(await situationOf(change), walkIns.length);
  await assertFewEnough(change, walkIns.length);

  // One who is added alone during check-in is standing at the desk.
  const checkedIn = flag(walkIns.length === 1 && (await isCheckInUnderWay(work.db, tournament.id)));
  const items: Registration[] = [];
  for (const walkIn of walkIns) {
    const player = { ...(await createWalkIn(work, walkIn)), checkedIn };
    items.push(await createRegistration(change, player, walkInSeat, "walkInsAdded"));
  }
  return { items };
}

export async function editWalkIn(change: Write<typeof api.editWalkIn>) {
  const {
    work: { db },
    tournament,
    body: { was, ...walkIn },
  } = change;
  assertNotCancelled(tournament);
  const registration = await theRegistration(change);
  const { kind, ...before } = await findPerson(db, registration.userId);
  if (kind !== "walkIn") throw new Refusal("conflict", "This player has an account of their own.");
  assertOnRoster(registration);
  const after = { displayName: walkIn.displayName, nationality: walkIn.nationality };
  const { faction, club, disposition } = registration;
  const details = detailsOf({ club, disposition, ...walkIn });
  // Left alone, a list's own spelling stays.
  if (walkIn.faction === faction) details.faction = faction;
  const held = { ...before, faction, club, disposition };
  assertSeen(was, held, { ...after, ...details });
  if (isDeepStrictEqual(held, { ...after, ...details })) return;
  if (
    registration.submissionId &&
    (details.faction !== faction || details.disposition !== disposition)
  ) {
    throw new Refusal(
      "conflict",
      "Faction and disposition come from the list that they submitted.",
    );
  }
  if (after.displayName !== before.displayName) {
    await assertNewNames(change, [walkIn], registration.userId);
  }

  await db.updateTable("users").set(after).where("id", "=", registration.userId).execute();
  await db.updateTable("registrations").set(details).where("id", "=", registration.id).execute();
  const seats = { before: registration, after: { ...registration, ...details } };
  record(change, { type: "registration", ...seats, walkIn: { before, after } }, "walkInEdited");
}
