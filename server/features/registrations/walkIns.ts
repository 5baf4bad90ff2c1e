import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { WalkIn } from "../../../core/contracts/roster";
import { assertNotCancelled, assertNotOver } from "../../../core/events/entry";
import { findDisposition } from "../../../core/lists/names";
import { assertInField, assertRoom, walkInSeat } from "../../../core/registrations/transitions";
import { factionName } from "../../../core/roster/guessFaction";
import { personKey } from "../../../core/roster/names";
import { countOf } from "../../db/countOf";
import { type EventChange, record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import type { Write } from "../access/calls";
import { findPerson, loadField, theRegistration } from "./queries";
import { createRegistration, situationOf } from "./save";

/** What a walk-in's registration holds. */
const detailsOf = ({ faction, club, disposition }: WalkIn) => ({
  faction: faction ? factionName(faction) : null,
  club: club || null,
  disposition: disposition ? (findDisposition(disposition)?.name ?? disposition) : null,
});

/** This also makes a second tap on Add harmless. */
async function assertNewNames(
  { work, tournament }: EventChange,
  walkIns: WalkIn[],
  exceptUserId?: string,
) {
  const field = await loadField(work.db, tournament.id);
  const others = field.filter(({ playerId }) => playerId !== exceptUserId);
  const taken = new Set(others.map(({ displayName }) => personKey(displayName)));
  for (const { displayName } of walkIns) {
    if (taken.has(personKey(displayName))) {
      const message = `${displayName} is already in this tournament. Add an initial for a namesake.`;
      throw new Refusal("conflict", message, "displayName");
    }
    taken.add(personKey(displayName));
  }
}

/** Removed and dropped ones included, since their rows stay. */
const MOST_WALK_INS = 1000;

async function assertFewEnough({ work: { db }, tournament }: EventChange, wanted: number) {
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

  const items: Registration[] = [];
  for (const walkIn of walkIns) {
    const userId = randomUUID();
    await work.db
      .insertInto("users")
      .values({
        id: userId,
        kind: "walkIn",
        displayName: walkIn.displayName,
        nationality: walkIn.nationality,
        named: 1,
        theme: "system",
        createdAt: work.now,
      })
      .execute();
    const player = { userId, ...detailsOf(walkIn) };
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
  assertInField(registration);
  const after = { displayName: walkIn.displayName, nationality: walkIn.nationality };
  const { faction, club, disposition } = registration;
  const details = detailsOf({ club, disposition, ...walkIn });
  const held = { ...before, faction, club, disposition };
  assertSeen(was, held, { ...after, ...details });
  if (isDeepStrictEqual(held, { ...after, ...details })) return;
  if (after.displayName !== before.displayName) {
    await assertNewNames(change, [walkIn], registration.userId);
  }

  await db.updateTable("users").set(after).where("id", "=", registration.userId).execute();
  await db.updateTable("registrations").set(details).where("id", "=", registration.id).execute();
  const seats = { before: registration, after: { ...registration, ...details } };
  record(change, { type: "registration", ...seats, walkIn: { before, after } }, "walkInEdited");
}
