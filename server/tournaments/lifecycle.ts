import { randomUUID } from "node:crypto";
import type { User } from "../../core/contracts/accounts";
import { Refusal } from "../../core/contracts/errors";
import type { Tournament, TournamentInput } from "../../core/contracts/tournaments";
import type { Context } from "../context";
import { seasonIdAt } from "../stats/seasons";
import { addStartingTerrain } from "../terrain/startingTerrain";
import { type Work, transact } from "../work";
import { type TournamentRecord, changeAsOrganizer, toTournamentRecord } from "./access";
import { describeTournament } from "./queries";

export const createTournament = (context: Context, user: User, input: TournamentInput) =>
  transact(context, async (work) => {
    const row = await work.db
      .insertInto("tournaments")
      .values({
        ...input,
        id: randomUUID(),
        organizerId: user.id,
        seasonId: await seasonIdAt(work.db, input.startAt, input.timeZone),
        scoring: JSON.stringify(input.scoring),
        pairingRules: JSON.stringify(input.pairingRules),
        state: "draft",
        createdAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addStartingTerrain(work, row.id);
    return describeTournament(work.db, toTournamentRecord(row), user);
  });

export async function setTournamentState(
  work: Work,
  tournament: TournamentRecord,
  state: Tournament["state"],
): Promise<TournamentRecord> {
  await work.db.updateTable("tournaments").set({ state }).where("id", "=", tournament.id).execute();
  work.broadcast(tournament.id, { type: "tournamentChanged" });
  return { ...tournament, state };
}

export const publishTournament = (context: Context, user: User, id: string) =>
  changeAsOrganizer(context, id, user, async (work, tournament) => {
    if (tournament.state === "cancelled")
      throw new Refusal("conflict", "This tournament was cancelled.");
    const published =
      tournament.state === "draft"
        ? await setTournamentState(work, tournament, "published")
        : tournament;
    return describeTournament(work.db, published, user);
  });
