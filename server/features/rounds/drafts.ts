import { randomUUID } from "node:crypto";
import type { Draft } from "../../../core/contracts/drafts";
import { planMatches } from "../../../core/rounds/seating";
import { whyStale } from "../../../core/rounds/staleness";
import type { Db } from "../../db/database";
import { loadNames } from "../log/queries";
import type { TournamentRecord } from "../tournaments/access";
import { loadBasis } from "./basis";
import { type RoundChange, announceDraft, saveRound } from "./change";
import { withMatches } from "./queries";

export async function findDraft(db: Db, roundId: string): Promise<Draft | undefined> {
  const row = await db
    .selectFrom("drafts")
    .selectAll()
    .where("roundId", "=", roundId)
    .executeTakeFirst();
  if (!row) return undefined;
  return {
    basis: JSON.parse(row.basis) as Draft["basis"],
    best: JSON.parse(row.best) as Draft["best"],
    swaps: JSON.parse(row.swaps) as Draft["swaps"],
  };
}

export async function loadFixedTables(db: Db, tournamentId: string) {
  const rows = await db
    .selectFrom("registrations")
    .select(["userId", "fixedTable"])
    .where("tournamentId", "=", tournamentId)
    .where("fixedTable", "is not", null)
    .$narrowType<{ fixedTable: number }>()
    .execute();
  return Object.fromEntries(rows.map(({ userId, fixedTable }) => [userId, fixedTable]));
}

/** Compares a draft with the tournament as it is now. */
export async function checkDraft(db: Db, tournament: TournamentRecord, { basis }: Draft) {
  const current = await loadBasis(db, tournament);
  const mentioned = [...basis.players, ...current.players].flatMap(({ id, games }) => [
    id,
    ...games.flatMap(({ opponentId }) => opponentId ?? []),
  ]);
  const names = await loadNames(db, mentioned);
  return { current, names, staleReason: whyStale(basis, current, (id) => names.get(id) ?? "") };
}

/** Stores a draft, and rewrites the round's matches to agree with it. */
export async function saveDraft(change: Omit<RoundChange, "user">, draft: Draft) {
  const { work, tournament, round } = change;
  const stored = {
    basis: JSON.stringify(draft.basis),
    best: JSON.stringify(draft.best),
    swaps: JSON.stringify(draft.swaps),
  };
  await work.db
    .insertInto("drafts")
    .values({ roundId: round.id, ...stored })
    .onConflict((conflict) => conflict.column("roundId").doUpdateSet(stored))
    .execute();

  const factions = new Map(draft.basis.players.map(({ id, faction }) => [id, faction]));
  const planned = planMatches(draft, await loadFixedTables(work.db, tournament.id));
  await work.db.deleteFrom("matches").where("roundId", "=", round.id).execute();
  await work.db
    .insertInto("matches")
    .values(
      planned.map(({ table, playerAId, playerBId }) => ({
        id: randomUUID(),
        tournamentId: tournament.id,
        roundId: round.id,
        table,
        playerAId,
        playerBId,
        factionA: factions.get(playerAId) ?? null,
        factionB: playerBId && (factions.get(playerBId) ?? null),
        state: playerBId ? ("waiting" as const) : ("confirmed" as const),
        vpA: playerBId ? null : tournament.scoring.byeVp,
      })),
    )
    .execute();

  const saved = await saveRound(change);
  announceDraft(change, saved);
  return withMatches(work.db, saved);
}
