import { randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import type { ParsedRequestOf } from "../../../core/contracts/endpoint";
import { Refusal } from "../../../core/contracts/errors";
import type { ArmyList } from "../../../core/contracts/lists";
import type { Registration } from "../../../core/contracts/registrations";
import { MAX_SUBMISSIONS } from "../../../core/contracts/submissions";
import { canonicalFaction, totalPoints } from "../../../core/lists";
import { assertMaySubmit } from "../../../core/submissions/rules";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { type Allowance, DAY_MS, spendAllowance } from "../accounts/allowances";
import { findOwnList, toContentColumns } from "../lists/queries";
import { updateRegistration } from "../registrations/changes";
import { changeOwnRegistration } from "./access";
import { announceListChanged } from "./changed";
import { factionChanged } from "./faction";

type SubmitBody = ParsedRequestOf<typeof api.submitList>["body"];

const snapshotsPerAccount: Allowance = {
  name: "snapshots",
  limit: 500,
  periodMs: DAY_MS,
  refusal: "You have submitted too many lists today. Try again tomorrow.",
};

/** Empty for the same army, since a change to it has every follower fetch the players again. */
function armyChange(registration: Registration, list: ArmyList) {
  const army = {
    faction: canonicalFaction(list.faction) || null,
    detachments: JSON.stringify(list.detachments),
    disposition: list.disposition || null,
  };
  const isSame =
    registration.listStatus !== "none" &&
    army.faction === registration.faction &&
    army.detachments === JSON.stringify(registration.detachments) &&
    army.disposition === registration.disposition;
  return isSame ? {} : army;
}

/** Stores a snapshot, and returns what it changes on the registration. */
async function takeSnapshot(work: Work, registration: Registration, list: ArmyList, id: string) {
  await spendAllowance(work, snapshotsPerAccount, registration.userId);
  const stored = await work.db
    .insertInto("submissions")
    .values({
      ...toContentColumns(list),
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
    ...armyChange(registration, list),
  };
}

export const submitList = (
  context: Context,
  user: User,
  registrationId: string,
  { listId, expectedHash, submissionId = randomUUID() }: SubmitBody,
) =>
  changeOwnRegistration(context, user, registrationId, async (work, tournament, registration) => {
    const earlier = await work.db
      .selectFrom("submissions")
      .select("id")
      .where("registrationId", "=", registrationId)
      .execute();
    if (earlier.some(({ id }) => id === submissionId)) return registration;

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

    const submitted = await updateRegistration(work, tournament, registrationId, {
      ...(isNews && (await takeSnapshot(work, registration, list, submissionId))),
      listId,
      listChanged: 0,
      listReopened: 0,
      reopenRequested: 0,
    });
    if (registration.listChanged) announceListChanged(work, tournament, submitted);
    if (submitted.faction !== registration.faction)
      await factionChanged(work, tournament, submitted);
    return submitted;
  });
