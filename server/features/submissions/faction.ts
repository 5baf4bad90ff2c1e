import type { Registration } from "../../../core/contracts/registrations";
import type { Work } from "../../work";
import { findMatch } from "../matches/queries";
import { resultsChanged } from "../standings/resultsChanged";
import type { TournamentRecord } from "../tournaments/access";

/** A published game that has yet to start takes the new faction. A played one keeps its own. */
export async function factionChanged(
  work: Work,
  tournament: TournamentRecord,
  { userId, faction }: Registration,
) {
  if (tournament.state !== "running") return;
  const openRounds = work.db
    .selectFrom("rounds")
    .select("id")
    .where("tournamentId", "=", tournament.id)
    .where("state", "=", "published");
  for (const side of ["A", "B"] as const) {
    const waiting = await work.db
      .updateTable("matches")
      .set(`faction${side}`, faction)
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .where("roundId", "in", openRounds)
      .where(`player${side}Id`, "=", userId)
      .where("state", "=", "waiting")
      .returning("id")
      .executeTakeFirst();
    if (!waiting) continue;
    const match = await findMatch(work.db, waiting.id);
    work.broadcast(tournament.id, { type: "matchUpdated", match });
  }
  await resultsChanged(work, tournament, [userId]);
}
