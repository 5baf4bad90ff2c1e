import { randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import {
  type TournamentInput,
  currencyRule,
  settingNames,
} from "../../../core/contracts/tournaments";
import { assertNotCancelled } from "../../../core/events/entry";
import { afterCancellation } from "../../../core/registrations/transitions";
import type { Context } from "../../context";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { type EventChange, record } from "../../happenings";
import { type Work, transact } from "../../work";
import type { Write } from "../access/calls";
import { loadAssociates } from "../access/people";
import { toTournamentRecord } from "../access/records";
import { lockAccount } from "../accounts/users";
import { renewInvitations } from "../invitations/invite";
import { moveEverySeat } from "../registrations/save";
import { addStartingTerrain, copyTerrain } from "../terrain/startingTerrain";
import { describeTournament } from "./queries";
import { saveTournament, toSettingColumns } from "./save";

const MOST_TOURNAMENTS = 2000;

async function assertRoomForTournament(db: Db, ownerId: string) {
  if (
    (await countOf(db.selectFrom("tournaments").where("organizerId", "=", ownerId))) >=
    MOST_TOURNAMENTS
  ) {
    throw new Refusal("conflict", "An account can own 2,000 tournaments. Delete a draft first.");
  }
}

async function insertDraft(work: Work, user: User, input: TournamentInput) {
  await assertRoomForTournament(work.db, user.id);
  const row = await work.db
    .insertInto("tournaments")
    .values({
      ...(await toSettingColumns(work.db, input)),
      id: randomUUID(),
      organizerId: user.id,
      state: "draft",
      createdAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const tournament = toTournamentRecord(row);
  record({ work, tournament, user }, { type: "draftCreated" });
  return describeTournament(work, tournament, user);
}

export const createTournament = (context: Context, user: User, input: TournamentInput) =>
  transact(context, async (work) => {
    await lockAccount(work, user.id);
    const draft = await insertDraft(work, user, input);
    await addStartingTerrain(work, draft.id);
    return draft;
  });

/** Coupons stay behind with the people, who know their codes. */
export async function duplicateTournament(change: Write<typeof api.duplicateTournament>) {
  const { work, tournament, user, body } = change;
  const copied = Object.fromEntries(settingNames.map((name) => [name, tournament[name]]));
  const settings = { ...(copied as TournamentInput), payBy: null, ...body };
  if (!currencyRule.holds(settings)) throw new Refusal("invalid", currencyRule.message, "currency");
  const draft = await insertDraft(work, user, settings);
  await copyTerrain(work, tournament.id, draft.id);
  return draft;
}

export async function publishTournament(change: EventChange) {
  assertNotCancelled(change.tournament);
  if (change.tournament.state !== "draft") return;
  await renewInvitations(
    await saveTournament(change, { state: "published", publishedAt: change.work.now }),
  );
}

export async function cancelTournament(change: EventChange) {
  const { state } = change.tournament;
  if (state === "cancelled") return;
  if (state === "completed") {
    throw new Refusal("conflict", "This tournament is over, so it can't be cancelled.");
  }
  // Cancelled events can be seen by anyone, and a draft must stay private.
  if (state === "draft")
    throw new Refusal("conflict", "A draft was never announced. Delete it instead.");
  const cancelled = await saveTournament(change, { state: "cancelled" }, "tournamentCancelled");
  await moveEverySeat(cancelled, afterCancellation);
}

export async function deleteDraft(change: EventChange) {
  const {
    work: { db },
    tournament,
  } = change;
  if (tournament.state !== "draft") {
    throw new Refusal("conflict", "Only a draft can be deleted. Cancel the tournament instead.");
  }
  record(change, { type: "eventErased", formerUserIds: await loadAssociates(db, tournament) });
  await db.deleteFrom("tournaments").where("id", "=", tournament.id).execute();
}
