import { Refusal } from "../../../core/contracts/errors";
import type { Work } from "../../work";
import { lockAccount } from "../accounts/users";
import { findOwnList } from "./queries";

export async function deleteList(work: Work, ownerId: string, id: string, baseHash?: string) {
  await lockAccount(work, ownerId);
  const list = await findOwnList(work.db, ownerId, id);
  if (baseHash && baseHash !== list.contentHash) {
    throw new Refusal("stale", `“${list.name}” was edited on another device, so it was kept.`);
  }
  await work.db.deleteFrom("lists").where("id", "=", id).execute();
  work.happenings.push({ type: "list", userId: ownerId, listId: id, contentHash: null });
}

/** For account deletion: the lists, their snapshots and the notes on them. Factions stay. */
export async function eraseListsOf(work: Work, userId: string) {
  const { db } = work;
  await lockAccount(work, userId);
  await db.deleteFrom("lists").where("ownerId", "=", userId).execute();
  await db
    .deleteFrom("submissions")
    .where(
      "registrationId",
      "in",
      db.selectFrom("registrations").select("id").where("userId", "=", userId),
    )
    .execute();
  await db
    .updateTable("registrations")
    .set({
      listId: null,
      submissionId: null,
      reviewedSubmissionId: null,
      submittedHash: null,
      listStatus: "none",
      listChanged: 0,
      listReopened: 0,
      reopenRequested: 0,
      reviewNote: null,
    })
    .where("userId", "=", userId)
    .execute();
}
