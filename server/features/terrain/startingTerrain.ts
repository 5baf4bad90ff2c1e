import { randomUUID } from "node:crypto";
import { startingLayout } from "../../../core/terrain/layout";
import type { Work } from "../../work";
import { loadTerrain } from "./pieces";

export async function addStartingTerrain({ db }: Work, tournamentId: string) {
  await db
    .insertInto("terrainPieces")
    .values(
      startingLayout.map((piece) => ({ ...piece, id: randomUUID(), tournamentId, table: null })),
    )
    .execute();
}

/** For a duplicate, which starts with the terrain of its original. */
export async function copyTerrain({ db }: Work, fromId: string, tournamentId: string) {
  const pieces = await loadTerrain(db, fromId);
  if (pieces.length === 0) return;
  await db
    .insertInto("terrainPieces")
    .values(pieces.map((piece) => ({ ...piece, id: randomUUID(), tournamentId })))
    .execute();
}
