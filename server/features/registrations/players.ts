import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { assertSeen } from "../../http/unseenChanges";
import { recordAction } from "../log/recordAction";
import { loadGames } from "../rounds/basis";
import { assertNotOver } from "../rounds/change";
import { findDraft, saveDraft } from "../rounds/drafts";
import { loadRounds } from "../rounds/queries";
import { resultsChanged } from "../standings/resultsChanged";
import { assertSeatFor } from "./changes";
import { type PlayerChange, assertInField, changePlayer, savePlayer } from "./rosterChange";
import { freeSeat } from "./seats";

export const findPerson = (db: Db, userId: string) =>
  db
    .selectFrom("users")
    .select(["kind", "displayName", "nationality"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();

export const dropPlayer = (context: Context, user: User, id: string) =>
  changePlayer(context, { id, user, byOwnerToo: true }, async (change) => {
    assertInField(change.registration);
    if (change.registration.dropped) return change.registration;
    assertNotOver(change.tournament);
    return savePlayer(change, "playerDropped", { dropped: 1 });
  });

export const reinstatePlayer = (context: Context, user: User, id: string) =>
  changePlayer(context, { id, user }, async (change) => {
    const { work, tournament, registration } = change;
    assertInField(registration);
    if (!registration.dropped) return registration;
    assertNotOver(tournament);
    if ((await findPerson(work.db, registration.userId)).kind === "deleted") {
      throw new Refusal("conflict", "This player has deleted their account.");
    }
    await assertSeatFor(work, tournament, registration.userId);
    return savePlayer(change, "playerReinstated", { dropped: 0 });
  });

export const removePlayer = (context: Context, user: User, id: string) =>
  changePlayer(context, { id, user }, async ({ work, tournament, registration }) => {
    if (registration.status === "withdrawn") return registration;
    assertInField(registration);
    assertNotOver(tournament);
    if ((await loadGames(work.db, tournament.id)).has(registration.userId)) {
      throw new Refusal("conflict", "This player is in a published round. Drop them instead.");
    }
    const removed = await freeSeat(work, tournament, registration);
    await recordAction(work, tournament, user, {
      action: "playerRemoved",
      before: { registrations: [registration] },
      after: { registrations: [removed] },
    });
    await resultsChanged(work, tournament, [registration.userId]);
    return removed;
  });

/** Numbering never changes who plays whom, so a draft keeps its pairs and its swaps. */
async function renumberDraft(change: PlayerChange) {
  const round = (await loadRounds(change.work.db, change.tournament.id)).at(-1);
  const draft = round && (await findDraft(change.work.db, round.id));
  if (round && draft) await saveDraft({ ...change, round }, draft);
}

export const fixTable = (
  context: Context,
  user: User,
  id: string,
  { table, was }: { table: number | null; was?: Was },
) =>
  changePlayer(context, { id, user }, async (change) => {
    assertInField(change.registration);
    assertSeen(was, { table: change.registration.fixedTable }, { table });
    if (change.registration.fixedTable === table) return change.registration;
    assertNotOver(change.tournament);
    const saved = await savePlayer(change, "tableFixed", { fixedTable: table });
    await renumberDraft(change);
    return saved;
  });
