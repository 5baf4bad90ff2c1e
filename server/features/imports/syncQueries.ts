import { expressionBuilder } from "kysely";
import { type Context, instantAfter } from "../../context";
import type { Tables } from "../../db/database";
import { MINUTE_MS } from "../accounts/allowances";

const RESULTS_SHOWN = 10;

/** A result that is still pending after a minute has lost its attempt, as in a restart. */
export function hasFailed(now: string) {
  const eb = expressionBuilder<Tables, "syncedResults">();
  return eb.or([
    eb("syncedResults.state", "=", "failed"),
    eb.and([
      eb("syncedResults.state", "=", "pending"),
      eb("attemptedAt", "<", instantAfter(now, -MINUTE_MS)),
    ]),
  ]);
}

export async function loadSyncedResults({ db, clock }: Context, userId: string) {
  const own = db.selectFrom("syncedResults").where("userId", "=", userId);
  const failures = await own
    .select("matchId")
    .where(hasFailed(clock.now().toISOString()))
    .execute();
  const failed = new Set(failures.map(({ matchId }) => matchId));
  const latest = await own
    .innerJoin("matches", "matches.id", "matchId")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .innerJoin("tournaments", "tournaments.id", "matches.tournamentId")
    .select(["matchId", "syncedResults.state"])
    .select(["tournaments.name as tournamentName", "rounds.number as roundNumber"])
    .orderBy("syncedResults.createdAt", "desc")
    .limit(RESULTS_SHOWN)
    .execute();
  return {
    items: latest.map((row) =>
      failed.has(row.matchId) ? { ...row, state: "failed" as const } : row,
    ),
    failed: failed.size,
  };
}
