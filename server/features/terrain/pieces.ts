import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { MAX_TERRAIN_PIECES } from "../../../core/contracts/terrain";
import { countOf } from "../../db/countOf";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import type { Write } from "../access/calls";

export const loadTerrain = (db: Db, tournamentId: string) =>
  db
    .selectFrom("terrainPieces")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .orderBy("y")
    .orderBy("x")
    .orderBy("id")
    .execute();

export async function addPiece(change: Write<typeof api.addTerrainPiece>) {
  const {
    work: { db },
    params: { id: tournamentId },
    body,
  } = change;
  const count = await countOf(
    db.selectFrom("terrainPieces").where("tournamentId", "=", tournamentId),
  );
  if (count >= MAX_TERRAIN_PIECES) {
    throw new Refusal("conflict", `A tournament can have ${MAX_TERRAIN_PIECES} terrain pieces.`);
  }
  const piece = { ...body, id: randomUUID(), tournamentId };
  await db.insertInto("terrainPieces").values(piece).execute();
  record(change, { type: "terrain" });
  return piece;
}

export async function updatePiece(change: Write<typeof api.updateTerrainPiece>) {
  const {
    work: { db },
    params,
    body: { was, ...input },
  } = change;
  const piece = await db
    .selectFrom("terrainPieces")
    .selectAll()
    .where("id", "=", params.pieceId)
    .where("tournamentId", "=", params.id)
    .executeTakeFirstOrThrow(() => new Refusal("notFound", "This terrain piece was removed."));
  assertSeen(was, piece, input);
  await db.updateTable("terrainPieces").set(input).where("id", "=", piece.id).execute();
  record(change, { type: "terrain" });
  return { ...piece, ...input };
}

export async function removePiece(change: Write<typeof api.removeTerrainPiece>) {
  const { work, params } = change;
  await work.db
    .deleteFrom("terrainPieces")
    .where("id", "=", params.pieceId)
    .where("tournamentId", "=", params.id)
    .execute();
  record(change, { type: "terrain" });
}
