import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { assertMaySubmit, isNewVersion } from "../../../core/submissions/rules";
import type { Write } from "../access/calls";
import { noLateRequest } from "../lists/remove";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";
import { findVersion, standingColumns, takeSnapshot } from "./snapshots";

export async function submitList(change: Write<typeof api.submitList>) {
  const { work, tournament, user } = change;
  const { listId, expectedHash, submissionId = randomUUID() } = change.body;
  const registration = await theRegistration(change);
  const isRepeat = await work.db
    .selectFrom("submissions")
    .select("id")
    .where("id", "=", submissionId)
    .where("registrationId", "=", registration.id)
    .executeTakeFirst();
  if (isRepeat) return;

  assertMaySubmit(tournament, registration, work.now);
  const list = await findVersion(work.db, user.id, listId, expectedHash);
  // Sending the standing version again costs no approval.
  const snapshot =
    isNewVersion(registration, list) &&
    (await takeSnapshot(work, registration, list, submissionId));
  await saveDetails(change, registration, {
    ...(snapshot && standingColumns(snapshot, work.now > tournament.listDeadline)),
    ...noLateRequest,
    listId,
    listReopened: 0,
  });
}
