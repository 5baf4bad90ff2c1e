import type { Context } from "../../context";

const RESULTS_SHOWN = 10;

export async function loadSyncedResults({ db }: Context, userId: string) {
  const own = db.selectFrom("syncedResults").where("userId", "=", userId);
  const { failed } = await own
    .select((eb) => eb.fn.countAll<number>().as("failed"))
    .where("state", "=", "failed")
    .executeTakeFirstOrThrow();
  const items = await own
    .innerJoin("matches", "matches.id", "matchId")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .innerJoin("tournaments", "tournaments.id", "matches.tournamentId")
    .select(["matchId", "syncedResults.state"])
    .select(["tournaments.name as tournamentName", "rounds.number as roundNumber"])
    .orderBy("syncedResults.createdAt", "desc")
    .limit(RESULTS_SHOWN)
    .execute();
  return { items, failed };
}
