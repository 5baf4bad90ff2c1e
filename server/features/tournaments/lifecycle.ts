import { randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Tournament, TournamentInput } from "../../../core/contracts/tournaments";
import type { Context } from "../../context";
import { type Work, transact } from "../../work";
import { type Allowance, DAY_MS, spendAllowance } from "../accounts/allowances";
import { lockAccount } from "../accounts/users";
import { addStartingTerrain } from "../terrain/startingTerrain";
import { type TournamentRecord, changeAsOrganizer, toTournamentRecord } from "./access";
import { describeTournament } from "./queries";
import { toSettingColumns } from "./settings";

const tournamentsPerAccount: Allowance = {
  name: "tournaments",
  limit: 2000,
  periodMs: DAY_MS,
  refusal: "You can create 2,000 tournaments a day. Go on tomorrow.",
};

export const createTournament = (context: Context, user: User, input: TournamentInput) =>
  transact(context, async (work) => {
    await lockAccount(work, user.id);
    await spendAllowance(work, tournamentsPerAccount, user.id);
    const row = await work.db
      .insertInto("tournaments")
      .values({
        ...(await toSettingColumns(work.db, input)),
        id: randomUUID(),
        organizerId: user.id,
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

export function assertNotCancelled(tournament: TournamentRecord) {
  if (tournament.state === "cancelled") {
    throw new Refusal("conflict", "This tournament was cancelled.");
  }
}

export const publishTournament = (context: Context, user: User, id: string) =>
  changeAsOrganizer(context, id, user, async (work, tournament) => {
    assertNotCancelled(tournament);
    if (tournament.state !== "draft") return describeTournament(work.db, tournament, user);
    await work.db
      .updateTable("tournaments")
      .set({ publishedAt: work.now })
      .where("id", "=", id)
      .execute();
    const published = await setTournamentState(work, tournament, "published");
    return describeTournament(work.db, published, user);
  });

export const deleteDraft = (context: Context, user: User, id: string) =>
  changeAsOrganizer(context, id, user, async (work, tournament) => {
    if (tournament.state !== "draft") {
      throw new Refusal("conflict", "Only a draft can be deleted. Cancel the tournament instead.");
    }
    await work.db.deleteFrom("tournaments").where("id", "=", id).execute();
    work.recheckFollowers({ tournamentId: id });
  });
