import { setImmediate as yieldToCalls } from "node:timers/promises";
import { Refusal } from "../../../core/contracts/errors";
import type { Db } from "../../db/database";
import { emptyWriteAheadLog } from "../../db/sqlite";
import { enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { type Work, transact } from "../../work";
import { lockAccount } from "../accounts/users";
import { findOwnList } from "./queries";
import { storedBytes } from "./sizes";

export async function deleteList(work: Work, ownerId: string, id: string, baseHash?: string) {
  await lockAccount(work, ownerId);
  const list = await findOwnList(work.db, ownerId, id);
  if (baseHash && baseHash !== list.contentHash) {
    throw new Refusal("stale", `“${list.name}” was edited on another device, so it was kept.`);
  }
  await work.db.deleteFrom("lists").where("id", "=", id).execute();
  work.happenings.push({ type: "list", userId: ownerId, listId: id, contentHash: null });
}

/** More than a real account holds. Overwriting much more at once would hold up everybody else. */
const ERASED_AT_ONCE_BYTES = 2 * 1024 * 1024;

/** Returns whether any lists or snapshots are left. */
async function eraseSomeListsOf(db: Db, userId: string) {
  const seats = db.selectFrom("registrations").select("id").where("userId", "=", userId);
  const stored = {
    lists: db
      .selectFrom("lists")
      .select(["id", storedBytes("lists").as("bytes")])
      .where("ownerId", "=", userId),
    submissions: db
      .selectFrom("submissions")
      .select(["id", storedBytes("submissions").as("bytes")])
      .where("registrationId", "in", seats),
  };
  let erased = 0;
  for (const table of ["lists", "submissions"] as const) {
    for (const { id, bytes } of await stored[table].execute()) {
      if (erased >= ERASED_AT_ONCE_BYTES) return true;
      await db.deleteFrom(table).where("id", "=", id).execute();
      erased += bytes;
    }
  }
  return false;
}

const erasureJob = defineJob<string>({
  name: "eraseLists",
  patienceMs: Infinity,
  async run(context, userId) {
    do await yieldToCalls();
    while (await transact(context, ({ db }) => eraseSomeListsOf(db, userId)));
    await emptyWriteAheadLog(context.db);
  },
});

/** A registration's columns with neither a request to reopen nor an answer to one. */
export const noLateRequest = {
  reopenRequested: 0,
  reopenReason: null,
  wantedSubmissionId: null,
  wantedListId: null,
  reopenAnswer: null,
  answerNote: null,
} as const;

/** For account deletion: the lists, their snapshots and the notes on them. Factions stay. */
export async function eraseListsOf(work: Work, userId: string) {
  const { db } = work;
  await lockAccount(work, userId);
  if (await eraseSomeListsOf(db, userId)) await enqueue(work, erasureJob, userId);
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
      listLate: 0,
      ...noLateRequest,
      reviewNote: null,
    })
    .where("userId", "=", userId)
    .execute();
}
