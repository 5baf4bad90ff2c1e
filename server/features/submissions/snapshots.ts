import { Refusal } from "../../../core/contracts/errors";
import type { ArmyList } from "../../../core/contracts/lists";
import type { Registration } from "../../../core/contracts/registrations";
import { MAX_SUBMISSIONS, type Submission } from "../../../core/contracts/submissions";
import { canonicalFaction, totalPoints } from "../../../core/lists";
import { textTotalOf } from "../../../core/submissions/checks";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { flag } from "../../db/tables/columns";
import { DAY_MS } from "../../time";
import type { Work } from "../../work";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { findOwnList, readContentColumns, toContentColumns } from "../lists/queries";
import { assertRoomForSnapshot } from "../lists/sizes";

const snapshotsPerAccount: Allowance = {
  name: "snapshots",
  limit: 500,
  periodMs: DAY_MS,
  refusal: "You have submitted too many lists today. Try again tomorrow.",
};

/** Returns a look-up of these snapshots. */
export async function loadSnapshots(db: Db, ids: (string | null)[]) {
  const wanted = ids.filter((id) => id !== null);
  const rows =
    wanted.length === 0
      ? []
      : await db.selectFrom("submissions").selectAll().where("id", "in", wanted).execute();
  const byId = new Map(rows.map((row) => [row.id, readContentColumns(row)]));
  return (id: string | null) => byId.get(id ?? "") ?? null;
}

/** The player's list, if it is still the version that they saw. */
export async function findVersion(db: Db, userId: string, listId: string, expectedHash?: string) {
  const list = await findOwnList(db, userId, listId);
  if (expectedHash && expectedHash !== list.contentHash) {
    throw new Refusal("stale", "This list was edited on another device. Check it, then submit.");
  }
  return list;
}

export async function takeSnapshot(work: Work, seat: Registration, list: ArmyList, id: string) {
  const earlier = work.db.selectFrom("submissions").where("registrationId", "=", seat.id);
  if ((await countOf(earlier)) >= MAX_SUBMISSIONS) {
    throw new Refusal("conflict", `A tournament takes ${MAX_SUBMISSIONS} lists from a player.`);
  }
  await spendAllowance(work, snapshotsPerAccount, seat.userId);
  const columns = toContentColumns(list);
  await assertRoomForSnapshot(work.db, seat.userId, columns);
  const textTotal = textTotalOf(list);
  const stored = await work.db
    .insertInto("submissions")
    .values({
      ...columns,
      id,
      registrationId: seat.id,
      totalPoints: totalPoints(list),
      // A text can state any number, and the column holds 32 bits.
      textTotal: textTotal === null ? null : Math.min(Math.round(textTotal), 2 ** 31 - 1),
      submittedAt: work.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!stored) throw new Refusal("invalid", "submissionId: Choose a new id.", "submissionId");
  return { ...list, id };
}

/** The registration's columns with this snapshot as the one that stands. */
export const standingColumns = (snapshot: Omit<Submission, "submittedAt">, isLate: boolean) => ({
  submissionId: snapshot.id,
  submittedHash: snapshot.contentHash,
  listStatus: "submitted" as const,
  listLate: flag(isLate),
  reviewNote: null,
  faction: canonicalFaction(snapshot.faction) || null,
  detachments: JSON.stringify(snapshot.detachments),
  disposition: snapshot.disposition || null,
});
