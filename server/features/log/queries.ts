import type { api } from "../../../core/contracts/api";
import {
  type LogAction,
  type LogEntry,
  type Snapshot,
  logActionSchema,
} from "../../../core/contracts/log";
import { type Capability, grants } from "../../../core/rights";
import type { Row } from "../../db/database";
import { badCursor, readCursor, toPage } from "../../db/paging";
import type { Read } from "../access/calls";
import { loadNames } from "../access/people";

const peopleIn = ({ matches = [], registrations = [] }: Snapshot) => [
  ...matches.flatMap(({ playerAId, playerBId }) => [playerAId, playerBId ?? []].flat()),
  ...registrations.map(({ userId }) => userId),
];

function positionOf(cursor: string | undefined) {
  const key = readCursor(cursor)?.key;
  if (key && !/^\d{1,9}$/.test(key)) throw badCursor();
  return key ? Number(key) : undefined;
}

/** Entries that need more than the right to read the log. */
const restricted: Partial<Record<LogAction, Capability>> = {
  pairingsGenerated: "pairing",
  playersSwapped: "pairing",
  swapUndone: "pairing",
  draftDiscarded: "pairing",
  requestApproved: "requests",
  requestRejected: "requests",
  ticketMarkedPaid: "tickets",
  ticketRefunded: "tickets",
};

export const capabilityToRead = (action: LogAction) => restricted[action] ?? "log";

/** One entry can hold 128 tables, and gains their players' names. So it weighs more than its size. */
const weightOf = ({ before, after }: Row<"logEntries">) => 8 * (before.length + after.length);

export async function loadLogPage({
  db,
  tournament,
  role,
  query: { cursor, limit },
}: Read<typeof api.listLog>) {
  const readable = logActionSchema.options.filter((action) =>
    grants(role, capabilityToRead(action)),
  );
  const below = positionOf(cursor);
  const rows = await db
    .selectFrom("logEntries")
    .selectAll()
    .where("tournamentId", "=", tournament.id)
    .where("action", "in", readable)
    .$if(below !== undefined, (query) => query.where("position", "<", below ?? 0))
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ position }) => String(position), weightOf);

  const entries = items.map((row) => {
    const before = JSON.parse(row.before) as Snapshot;
    const after = JSON.parse(row.after) as Snapshot;
    return {
      ...row,
      before,
      after,
      people: [row.actorId, ...peopleIn(before), ...peopleIn(after)],
    };
  });
  const names = await loadNames(
    db,
    entries.flatMap(({ people }) => people),
  );
  return {
    items: entries.map(({ people, ...entry }): LogEntry => ({
      ...entry,
      names: Object.fromEntries(people.map((id) => [id, names.get(id) ?? ""])),
    })),
    nextCursor,
  };
}
