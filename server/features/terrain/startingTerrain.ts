import { randomUUID } from "node:crypto";
import { startingLayout } from "../../../core/terrain/layout";
import type { Work } from "../../work";

export async function addStartingTerrain({ db }: Work, tournamentId: string) {
  await db
    .insertInto("terrainPieces")
    .values(
      startingLayout.map((piece) => ({ ...piece, id: randomUUID(), tournamentId, table: null })),
    )
    .execute();
}
