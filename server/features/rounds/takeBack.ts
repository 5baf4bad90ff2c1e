import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Context } from "../../context";
import { recordAction } from "../log/recordAction";
import { loadRoundMatches } from "../matches/queries";
import { type OrganizerChange, changeEvent, moveTournament, tellPlayers } from "./change";
import { loadRounds } from "./queries";

/** Deletes a round with its matches, which live on in the log. */
export async function removeRound(change: OrganizerChange, round: RoundSummary) {
  const { work, tournament, user } = change;
  const matches = await loadRoundMatches(work.db, round.id);
  await recordAction(work, tournament, user, {
    action: round.state === "draft" ? "draftDiscarded" : "roundTakenBack",
    before: { round, matches },
  });
  await work.db.deleteFrom("rounds").where("id", "=", round.id).execute();

  const message = { type: "roundTakenBack", roundId: round.id } as const;
  if (round.state === "draft") return work.sendTo([tournament.organizerId], message, tournament.id);
  work.broadcast(tournament.id, message);
  tellPlayers(change, matches);
}

/** The round is named by id, so that a second tap can't take the one before it as well. */
export const takeBackRound = (context: Context, user: User, tournamentId: string, id: string) =>
  changeEvent(context, tournamentId, user, async (change) => {
    const rounds = await loadRounds(change.work.db, tournamentId);
    const round = rounds.find((candidate) => candidate.id === id);
    if (!round) return;
    const next = rounds.find(({ number }) => number === round.number + 1);
    if (next && next.state !== "draft") {
      throw new Refusal("conflict", "Only the latest round can be taken back.");
    }

    if (next) await removeRound(change, next);
    await removeRound(change, round);
    if (round.state === "draft") return;
    await moveTournament(change, round.number === 1 ? "published" : "running");
  });
