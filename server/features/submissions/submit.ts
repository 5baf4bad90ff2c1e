import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { ArmyList } from "../../../core/contracts/lists";
import type { Registration } from "../../../core/contracts/registrations";
import { MAX_SUBMISSIONS } from "../../../core/contracts/submissions";
import { canonicalFaction, totalPoints } from "../../../core/lists";
import {
  assertMaySubmit,
  assertNeedsList,
  submissionWindow,
} from "../../../core/submissions/rules";
import { DAY_MS } from "../../time";
import type { Work } from "../../work";
import type { CallerChange, Write } from "../access/calls";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { findOwnList, toContentColumns } from "../lists/queries";
import { assertRoomForSnapshot } from "../lists/sizes";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";

const snapshotsPerAccount: Allowance = {
  name: "snapshots",
  limit: 500,
  periodMs: DAY_MS,
  refusal: "You have submitted too many lists today. Try again tomorrow.",
};

/** Stores a snapshot, and returns what it changes on the registration. */
async function takeSnapshot(work: Work, registration: Registration, list: ArmyList, id: string) {
  await spendAllowance(work, snapshotsPerAccount, registration.userId);
  const columns = toContentColumns(list);
  await assertRoomForSnapshot(work.db, registration.userId, columns);
  const stored = await work.db
    .insertInto("submissions")
    .values({
      ...columns,
      id,
      registrationId: registration.id,
      totalPoints: totalPoints(list),
      submittedAt: work.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!stored) throw new Refusal("invalid", "submissionId: Choose a new id.", "submissionId");
  return {
    submissionId: id,
    submittedHash: list.contentHash,
    listStatus: "submitted" as const,
    reviewNote: null,
    faction: canonicalFaction(list.faction) || null,
    detachments: JSON.stringify(list.detachments),
    disposition: list.disposition || null,
  };
}

export async function submitList(change: Write<typeof api.submitList>) {
  const { work, tournament, user } = change;
  const { listId, expectedHash, submissionId = randomUUID() } = change.body;
  const registration = await theRegistration(change);
  const earlier = await work.db
    .selectFrom("submissions")
    .select("id")
    .where("registrationId", "=", registration.id)
    .execute();
  if (earlier.some(({ id }) => id === submissionId)) return;

  assertMaySubmit(tournament, registration, work.now);
  const list = await findOwnList(work.db, user.id, listId);
  if (expectedHash && expectedHash !== list.contentHash) {
    throw new Refusal("stale", "This list was edited on another device. Check it, then submit.");
  }
  // Sending the standing version again costs no approval.
  const isNews =
    list.contentHash !== registration.submittedHash || registration.listStatus === "rejected";
  if (isNews && earlier.length >= MAX_SUBMISSIONS) {
    throw new Refusal("conflict", `A tournament takes ${MAX_SUBMISSIONS} lists from a player.`);
  }

  await saveDetails(change, registration, {
    ...(isNews && (await takeSnapshot(work, registration, list, submissionId))),
    listId,
    listReopened: 0,
    reopenRequested: 0,
  });
}

export async function requestReopen(change: CallerChange) {
  const { work, tournament } = change;
  const registration = await theRegistration(change);
  assertNeedsList(tournament, registration);
  const isClosed = submissionWindow(tournament, registration, work.now) === "closed";
  if (isClosed && !registration.reopenRequested)
    await saveDetails(change, registration, { reopenRequested: 1 });
}
