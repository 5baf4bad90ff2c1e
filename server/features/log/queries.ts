import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import {
  type LogAction,
  type LogEntry,
  type Snapshot,
  logActionSchema,
} from "../../../core/contracts/log";
import { type Capability, grants } from "../../../core/rights";
import type { Row } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import type { Read } from "../access/calls";
import { loadNames } from "../access/people";

const peopleIn = ({ matches = [], registrations = [] }: Snapshot) => [
  ...matches.flatMap(({ playerAId, playerBId }) => [playerAId, playerBId ?? []].flat()),
  ...registrations.map(({ userId }) => userId),
];

function positionOf(cursor: string | undefined) {
  const key = readCursor(cursor)?.key;
  if (key && !/^\d{1,9}$/.test(key)) {
    throw new Refusal("invalid", "cursor: Pass nextCursor as it came.", "cursor");
  }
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

/** One entry can hold a round of 128 tables, so a page ends once it has this much. */
const PAGE_CHARACTERS = 64_000;

function countThatFit(rows: Row<"logEntries">[]) {
  let size = 0;
  const last = rows.findIndex(
    ({ before, after }) => (size += before.length + after.length) > PAGE_CHARACTERS,
  );
  return last < 0 ? Infinity : last + 1;
}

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
  const { items, nextCursor } = toPage(rows, Math.min(limit, countThatFit(rows)), ({ position }) =>
    String(position),
  );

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
