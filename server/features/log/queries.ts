import { Refusal } from "../../../core/contracts/errors";
import type { LogEntry, Snapshot } from "../../../core/contracts/log";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";

const peopleIn = ({ matches = [], registrations = [] }: Snapshot) => [
  ...matches.flatMap(({ playerAId, playerBId }) => [playerAId, playerBId ?? []].flat()),
  ...registrations.map(({ userId }) => userId),
];

export async function loadNames(db: Db, userIds: string[]) {
  if (userIds.length === 0) return new Map<string, string>();
  const users = await db
    .selectFrom("users")
    .select(["id", "displayName"])
    .where("id", "in", [...new Set(userIds)])
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

function positionOf(cursor: string | undefined) {
  const key = readCursor(cursor)?.key;
  if (key && !/^\d{1,9}$/.test(key)) {
    throw new Refusal("invalid", "cursor: Pass nextCursor as it came.", "cursor");
  }
  return key ? Number(key) : undefined;
}

export async function loadLogPage(
  db: Db,
  tournamentId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const below = positionOf(cursor);
  const rows = await db
    .selectFrom("logEntries")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .$if(below !== undefined, (query) => query.where("position", "<", below ?? 0))
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ position }) => String(position));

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
