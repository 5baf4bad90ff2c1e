import { randomUUID } from "node:crypto";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import { MAX_TERRAIN_PIECES, type TerrainInput } from "../../../core/contracts/terrain";
import type { Db } from "../../db/database";
import { assertSeen } from "../../http/unseenChanges";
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

export async function updatePiece(
  { db }: Work,
  tournamentId: string,
  id: string,
  { was, ...input }: TerrainInput & { was?: Was },
) {
  const piece = await db
    .selectFrom("terrainPieces")
    .selectAll()
    .where("id", "=", id)
    .where("tournamentId", "=", tournamentId)
    .executeTakeFirstOrThrow(() => new Refusal("notFound", "This terrain piece was removed."));
  assertSeen(was, piece, input);
  await db.updateTable("terrainPieces").set(input).where("id", "=", id).execute();
  return { ...piece, ...input };
}

export async function removePiece({ db }: Work, tournamentId: string, id: string) {
  await db
    .deleteFrom("terrainPieces")
    .where("id", "=", id)
    .where("tournamentId", "=", tournamentId)
    .execute();
}
