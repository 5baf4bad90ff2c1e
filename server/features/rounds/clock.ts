import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundClock } from "../../../core/contracts/roundClock";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { screenPaths } from "../../../core/screenPaths";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { loadRoundMatches } from "../matches/queries";
import { notify } from "../notifications/notify";
import { type TournamentRecord, changeAsOrganizer, tournamentIdOf } from "../tournaments/access";
import { findRound, toRoundSummary } from "./queries";

async function callPlayersToTables(work: Work, tournament: TournamentRecord, round: RoundSummary) {
  const matches = await loadRoundMatches(work.db, round.id);
  const notices = matches.flatMap(({ state, table, playerAId, playerBId, nameA, nameB }) => {
    if (state === "confirmed" || !playerBId) return [];
    const notice = (userId: string, opponent: string | null) => ({
      userId,
      title: `Round ${round.number} is starting`,
      body: `${tournament.name}: table ${table} against ${opponent}.`,
      path: screenPaths.eventPage(tournament.id, "live"),
      mentions: [playerAId, playerBId],
    });
    return [notice(playerAId, nameB), notice(playerBId, nameA)];
  });
  await notify(work, "roundStarting", notices);
}

/** Sets the clock of the open round to what `change` makes of it, and tells everyone. */
export async function changeClock(
  context: Context,
  roundId: string,
  user: User,
  change: (round: RoundSummary, now: string) => RoundClock,
) {
  const tournamentId = await tournamentIdOf(context.db, "rounds", roundId);
  return changeAsOrganizer(context, tournamentId, user, async (work, tournament) => {
    const before = await findRound(work.db, roundId);
    if (before.state !== "published" || tournament.state !== "running") {
      throw new Refusal("conflict", "Only the round that is being played has a clock.");
    }
    const { remainingMs, runningSince } = change(before, work.now);
    if (remainingMs === before.clock?.remainingMs && runningSince === before.clock.runningSince) {
      return before;
    }
    const row = await work.db
      .updateTable("rounds")
      .set({
        clockRemainingMs: remainingMs,
        clockRunningSince: runningSince,
        version: before.version + 1,
      })
      .where("id", "=", roundId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const round = toRoundSummary(row);
    work.broadcast(tournamentId, { type: "roundChanged", round });
    if (!before.clock) await callPlayersToTables(work, tournament, round);
    return round;
  });
}
