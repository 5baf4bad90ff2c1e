import type { Updateable } from "kysely";
import { randomUUID } from "node:crypto";
import type { Basis } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { assertNotCancelled } from "../../../core/events/entry";
import type { PlannedMatch } from "../../../core/rounds/seating";
import type { Db, Tables } from "../../db/database";
import type { EventChange } from "../../happenings";
import type { CallerChange } from "../access/calls";
import { findRound, toRoundSummary } from "./queries";

/** The round in a call's path. */
export function findChangeableRound({ work, tournament, params }: CallerChange) {
  assertNotCancelled(tournament);
  return findRound(work.db, params.id);
}

/** Raises the version. The caller records what happened, once it has the matches to go with it. */
export async function updateRound(db: Db, id: string, columns: Updateable<Tables["rounds"]> = {}) {
  const row = await db
    .updateTable("rounds")
    .set((eb) => ({ ...columns, version: eb("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRoundSummary(row);
}

export async function insertMatches(
  { work, tournament }: EventChange,
  round: RoundSummary,
  { players }: Basis,
  planned: PlannedMatch[],
) {
  if (planned.length === 0) return;
  const factions = new Map(players.map(({ id, faction }) => [id, faction]));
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
        finishedAt: playerBId || round.state === "draft" ? null : work.now,
      })),
    )
    .execute();
}
