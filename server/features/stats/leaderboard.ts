import { LEADERBOARD_MIN_GAMES, type Stats } from "../../../core/contracts/stats";
import { noCounts, withRates } from "../../../core/stats/counts";
import type { Db } from "../../db/database";
import { type Cursor, badCursor, readCursor, toPage } from "../../db/paging";

/** Walk-ins and deleted players keep their results, but have no place here. */
const selectRanked = (db: Db, seasonId: string) =>
  db
    .selectFrom("playerTallies")
    .innerJoin("users", "users.id", "playerId")
    .where("seasonId", "=", seasonId)
    .where("games", ">=", LEADERBOARD_MIN_GAMES)
    .where("users.kind", "=", "account");

/** Gives the rank that goes with any number of points from `fewest` up. */
async function loadRanks(db: Db, seasonId: string, fewest: number) {
  const groups = await selectRanked(db, seasonId)
    .select((eb) => ["points", eb.fn.countAll<number>().as("players")])
    .where("points", ">", fewest)
    .groupBy("points")
    .execute();
  return (points: number) =>
    groups.reduce((rank, group) => rank + (group.points > points ? group.players : 0), 1);
}

function placeOf({ key, id }: Cursor) {
  const [, points, games] = /^(\d{1,9}):(\d{1,9})$/.exec(key) ?? [];
  if (!points) throw badCursor();
  return { points: Number(points), games: Number(games), id };
}

/** Of players level on points, those who needed fewer games are listed first. */
export async function loadLeaderboard(
  db: Db,
  seasonId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  let query = selectRanked(db, seasonId)
    .selectAll("playerTallies")
    .select(["users.id", "displayName"])
    .orderBy("points", "desc")
    .orderBy("games")
    .orderBy("playerId")
    .limit(limit + 1);
  const after = readCursor(cursor);
  if (after) {
    const { points, games, id } = placeOf(after);
    query = query
      .where("points", "<=", points)
      .where(({ eb, refTuple, tuple }) =>
        eb("points", "<", points).or(refTuple("games", "playerId"), ">", tuple(games, id)),
      );
  }
  const page = toPage(await query.execute(), limit, ({ points, games }) => `${points}:${games}`);
  const last = page.items.at(-1);
  if (!last) return { items: [], nextCursor: null };
  const rankAt = await loadRanks(db, seasonId, last.points);
  const items = page.items.map((row) => ({ ...withRates(row), rank: rankAt(row.points) }));
  return { ...page, items };
}

export async function loadPlayerSeason(
  db: Db,
  seasonId: string,
  playerId: string,
): Promise<Stats["player"]> {
  const counts = await db
    .selectFrom("playerTallies")
    .selectAll()
    .where("seasonId", "=", seasonId)
    .where("playerId", "=", playerId)
    .executeTakeFirst();
  const player = withRates(counts ?? noCounts);
  if (player.games < LEADERBOARD_MIN_GAMES) return { ...player, rank: null };
  const rankAt = await loadRanks(db, seasonId, player.points);
  return { ...player, rank: rankAt(player.points) };
}
