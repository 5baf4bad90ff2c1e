import { LRUCache } from "lru-cache";
import { setImmediate as yieldToCalls } from "node:timers/promises";
import { api } from "../../../core/contracts/api";
import type { Submission } from "../../../core/contracts/submissions";
import { listAsText } from "../../../core/lists";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { toFileName } from "../../fileName";
import type { Read } from "../access/calls";
import { storedBytes } from "../lists/sizes";
import { isOnRoster } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";
import { assertMayReadLists } from "./queries";
import { loadSnapshots } from "./snapshots";

/** Four times what a full event of real lists takes. Past it, the longest lists are left out. */
const MOST_BYTES = 8 * 1024 * 1024;
const RULE = "=".repeat(60);

/** Each text is parsed to see whether it still agrees with its list, which for 256 takes long. */
const texts = new LRUCache<string, string>({
  maxSize: MOST_BYTES,
  sizeCalculation: (text, key) => text.length + key.length,
});

async function textOf(list: Submission) {
  const key = `${list.id} ${list.contentHash}`;
  let text = texts.get(key);
  if (text === undefined) {
    texts.set(key, (text = listAsText(list).text.trim()));
    await yieldToCalls();
  }
  return text;
}

async function writeAllLists(db: Db, tournament: TournamentRecord) {
  const seats = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .innerJoin("submissions", "submissions.id", "registrations.submissionId")
    .select(["submissions.id", "displayName", "registrations.faction", "listLate", "dropped"])
    .select(storedBytes("submissions").as("bytes"))
    .where("tournamentId", "=", tournament.id)
    .where(isOnRoster)
    .orderBy("bytes")
    .execute();
  let room = MOST_BYTES;
  const fitting = seats.filter(({ bytes }) => (room -= bytes) >= 0).map(({ id }) => id);
  const snapshot = await loadSnapshots(db, fitting);

  const parts = [];
  for (const { id, displayName, faction, listLate, dropped } of inOrderOfNames(seats)) {
    const list = snapshot(id);
    const heading = [displayName, faction, listLate && "late", dropped && "dropped"];
    const text = list ? await textOf(list) : "Too long for this file. Read it in the app.";
    parts.push([RULE, heading.filter(Boolean).join(" · "), RULE, "", text].join("\n"));
  }
  return {
    fileName: [toFileName(tournament.name), "lists.txt"].filter(Boolean).join("-"),
    content: `${[`Lists of ${tournament.name}`, ...parts].join("\n\n")}\n`,
  };
}

export async function downloadLists(call: Read<typeof api.downloadLists>) {
  const { context, db, tournament } = call;
  await assertMayReadLists(call);
  return context.shared.get(api.downloadLists, tournament.id, tournament, () =>
    writeAllLists(db, tournament),
  );
}
