import type { Kysely } from "kysely";
import { belongsTo, primary, required } from "../columns";

export async function createTerrainTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("terrainPieces")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("table", "integer")
    .addColumn("shape", "text", required)
    .addColumn("x", "double precision", required)
    .addColumn("y", "double precision", required)
    .addColumn("width", "double precision", required)
    .addColumn("depth", "double precision", required)
    .addColumn("rotationDeg", "integer", required)
    .execute();
  await schema
    .createIndex("terrainPieces_tournamentId")
    .on("terrainPieces")
    .column("tournamentId")
    .execute();
}
