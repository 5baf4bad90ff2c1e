import { randomUUID } from "node:crypto";
import { Refusal } from "../../../core/contracts/errors";
import { MAX_TERRAIN_PIECES, type TerrainInput } from "../../../core/contracts/terrain";
import type { Db } from "../../db/database";
import type { Work } from "../../work";

export const loadTerrain = (db: Db, tournamentId: string) =>
  db
    .selectFrom("terrainPieces")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .orderBy("y")
    .orderBy("x")
    .orderBy("id")
    .execute();

export async function addPiece({ db }: Work, tournamentId: string, input: TerrainInput) {
  const { count } = await db
    .selectFrom("terrainPieces")
    .select(({ fn }) => fn.countAll().as("count"))
    .where("tournamentId", "=", tournamentId)
    .executeTakeFirstOrThrow();
  if (Number(count) >= MAX_TERRAIN_PIECES) {
    throw new Refusal("conflict", `A tournament can have ${MAX_TERRAIN_PIECES} terrain pieces.`);
  }
  const piece = { ...input, id: randomUUID(), tournamentId };
  await db.insertInto("terrainPieces").values(piece).execute();
  return piece;
}

export const updatePiece = ({ db }: Work, tournamentId: string, id: string, input: TerrainInput) =>
  db
    .updateTable("terrainPieces")
    .set(input)
    .where("id", "=", id)
    .where("tournamentId", "=", tournamentId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("notFound", "This terrain piece was removed."));

export async function removePiece({ db }: Work, tournamentId: string, id: string) {
  await db
    .deleteFrom("terrainPieces")
    .where("id", "=", id)
    .where("tournamentId", "=", tournamentId)
    .execute();
}
