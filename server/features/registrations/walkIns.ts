import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import type { Registration } from "../../../core/contracts/registrations";
import type { WalkIn } from "../../../core/contracts/roster";
import { canonicalFaction } from "../../../core/lists";
import { personKey } from "../../../core/roster/names";
import type { Context } from "../../context";
import { assertSeen } from "../../http/unseenChanges";
import type { Work } from "../../work";
import { recordAction } from "../log/recordAction";
import { type OrganizerChange, assertNotOver, changeEvent } from "../rounds/change";
import { resultsChanged } from "../standings/resultsChanged";
import { countSeatsTaken, putRegistration, tournamentFull, updateRegistration } from "./changes";
import { findPerson } from "./players";
import { loadField } from "./queries";
import { type PlayerChange, assertInField, changePlayer } from "./rosterChange";

const factionOf = ({ faction }: WalkIn) => (faction ? canonicalFaction(faction) : null);

/** This also makes a second tap on Add harmless. */
async function assertNewNames(
  { work, tournament }: OrganizerChange,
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

async function assertSeats({ work, tournament }: OrganizerChange, wanted: number) {
  const free = tournament.playerLimit - (await countSeatsTaken(work, tournament.id));
  if (free <= 0) throw tournamentFull();
  if (free < wanted) {
    throw new Refusal("full", `Tournament full. There is room for ${free} of these ${wanted}.`);
  }
}

export const addWalkIns = (context: Context, user: User, id: string, walkIns: WalkIn[]) =>
  changeEvent(context, id, user, async (change) => {
    const { work, tournament } = change;
    assertNotOver(tournament);
    await assertNewNames(change, walkIns);
    await assertSeats(change, walkIns.length);

    // One message for the whole batch, where each registration would send its own.
    const quietly: Work = { ...work, broadcast() {}, sendTo() {} };
    const added: Registration[] = [];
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
      const entry = { status: "registered", faction: factionOf(walkIn) } as const;
      added.push(await putRegistration(quietly, tournament, userId, entry));
    }
    work.broadcast(id, { type: "playersChanged" });
    await resultsChanged(work, tournament, []);
    await recordAction(work, tournament, user, {
      action: "walkInsAdded",
      after: { registrations: added },
    });
    return added;
  });

async function findWalkIn({ work, registration }: PlayerChange) {
  const { kind, ...person } = await findPerson(work.db, registration.userId);
  if (kind !== "walkIn") throw new Refusal("conflict", "This player has an account of their own.");
  return person;
}

export const editWalkIn = (
  context: Context,
  user: User,
  id: string,
  { was, ...walkIn }: WalkIn & { was?: Was },
) =>
  changePlayer(context, { id, user }, async (change) => {
    const { work, tournament, registration } = change;
    const before = await findWalkIn(change);
    assertInField(registration);
    const after = { displayName: walkIn.displayName, nationality: walkIn.nationality };
    const faction = factionOf(walkIn);
    assertSeen(was, { ...before, faction: registration.faction }, { ...after, faction });
    if (isDeepStrictEqual(before, after) && faction === registration.faction) return registration;
    if (after.displayName !== before.displayName) {
      await assertNewNames(change, [walkIn], registration.userId);
    }

    await work.db.updateTable("users").set(after).where("id", "=", registration.userId).execute();
    const saved = await updateRegistration(work, tournament, id, { faction });
    await recordAction(work, tournament, user, {
      action: "walkInEdited",
      before: { registrations: [{ ...registration, walkIn: before }] },
      after: { registrations: [{ ...saved, walkIn: after }] },
    });
    await resultsChanged(work, tournament, [registration.userId]);
    return saved;
  });
