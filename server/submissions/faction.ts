import type { Registration } from "../../core/contracts/registrations";
import { resultsChanged } from "../standings/resultsChanged";
import type { TournamentRecord } from "../tournaments/access";
import type { Work } from "../work";

/** A game that has yet to start takes the new faction. One that has started keeps its own. */
export async function factionChanged(
  work: Work,
  tournament: TournamentRecord,
  { userId, faction }: Registration,
) {
  if (tournament.state !== "running") return;
  for (const side of ["A", "B"] as const) {
    await work.db
      .updateTable("matches")
      .set(`faction${side}`, faction)
      .set((eb) => ({ version: eb("version", "+", 1) }))
      .where("tournamentId", "=", tournament.id)
      .where(`player${side}Id`, "=", userId)
      .where("state", "=", "waiting")
      .execute();
  }
  await resultsChanged(work, tournament, [userId]);
}
