import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { type LogAction, type Snapshot, snapshotSchema } from "../../../core/contracts/log";
import type { EventHappening } from "../../happenings";
import { capabilityToRead } from "../log/queries";
import type { Story } from "./story";

/** Adds what one happening touched to its entry. Whole records may go in: the schema trims them. */
function addTo({ before, after }: Record<"before" | "after", Snapshot>, happening: EventHappening) {
  switch (happening.type) {
    case "tournament":
      before.tournament = happening.before;
      after.tournament = happening.after;
      return;
    case "registration": {
      const { walkIn } = happening;
      if (happening.before)
        (before.registrations ??= []).push({ ...happening.before, walkIn: walkIn?.before });
      (after.registrations ??= []).push({ ...happening.after, walkIn: walkIn?.after });
      return;
    }
    case "note":
      before.registrations = after.registrations = [happening.registration];
      return;
    case "door":
      before.registrations = after.registrations = happening.registration && [
        happening.registration,
      ];
      return;
    case "listReminder":
      after.registrations = happening.registrations;
      return;
    case "round":
      if (happening.before?.state !== happening.after?.state) before.round = happening.before;
      after.round = happening.after;
      before.matches = happening.matches?.before;
      after.matches = happening.matches?.after;
      return;
    case "match":
      (before.matches ??= []).push(happening.before);
      (after.matches ??= []).push(happening.after);
      after.reason = happening.reason;
  }
}

const toStored = (snapshot: Snapshot) => JSON.stringify(snapshotSchema.parse(snapshot));

const MOST_ENTRIES_OF_A_DRAFT = 2000;

const lastPosition = (tournamentId: string) =>
  sql<number>`(select coalesce(max(position), 0) from "logEntries" where "tournamentId" = ${tournamentId})`;

/** Deleting a draft deletes its log in one transaction, which must stay short. */
const trimDraftLog = ({ work, tournament: { id } }: Story) =>
  work.db
    .deleteFrom("logEntries")
    .where("tournamentId", "=", id)
    .where("position", "<=", sql<number>`${lastPosition(id)} - ${MOST_ENTRIES_OF_A_DRAFT}`)
    .execute();

export async function writeLog(story: Story) {
  const { work, tournament, user } = story;
  const entries = new Map<LogAction, Record<"before" | "after", Snapshot>>();
  for (const happening of story.happenings) {
    if (!happening.action) continue;
    const entry = entries.get(happening.action) ?? { before: {}, after: {} };
    addTo(entry, happening);
    entries.set(happening.action, entry);
  }

  const readers = new Set<string>();
  for (const [action, { before, after }] of entries) {
    await work.db
      .insertInto("logEntries")
      .values({
        id: randomUUID(),
        tournamentId: tournament.id,
        position: sql<number>`${lastPosition(tournament.id)} + 1`,
        // The operator acts in the owner's stead.
        actorId: user?.id ?? tournament.organizerId,
        action,
        before: toStored(before),
        after: toStored(after),
        createdAt: work.now,
      })
      .execute();
    for (const userId of await story.staffWith(capabilityToRead(action))) readers.add(userId);
  }
  if (entries.size > 0 && tournament.state === "draft") await trimDraftLog(story);
  work.sendTo([...readers], { type: "logChanged" }, tournament.id);
}
