import type { Kysely } from "kysely";
import { belongsTo, defaultsTo, primary, required } from "../columns";

export async function createRoundTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("rounds")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("number", "integer", required)
    .addColumn("state", "text", required)
    .addColumn("clockRemainingMs", "integer")
    .addColumn("clockRunningSince", "text")
    .addColumn("version", "integer", defaultsTo(0))
    .addUniqueConstraint("oneRoundOfEachNumber", ["tournamentId", "number"])
    .execute();

  await schema
    .createTable("drafts")
    .addColumn("roundId", "text", (column) => belongsTo("rounds")(column).primaryKey())
    .addColumn("basis", "text", required)
    .addColumn("best", "text", required)
    .addColumn("swaps", "text", required)
    .execute();

  await schema
    .createTable("matches")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("roundId", "text", belongsTo("rounds"))
    .addColumn("table", "integer", required)
    .addColumn("playerAId", "text", belongsTo("users"))
    .addColumn("playerBId", "text", (column) => column.references("users.id"))
    .addColumn("factionA", "text")
    .addColumn("factionB", "text")
    .addColumn("state", "text", required)
    .addColumn("vpA", "integer")
    .addColumn("vpB", "integer")
    .addColumn("reportA", "text")
    .addColumn("reportB", "text")
    .addColumn("forfeit", "text")
    .addColumn("startedAt", "text")
    .addColumn("finishedAt", "text")
    .addColumn("version", "integer", defaultsTo(0))
    .execute();
  for (const column of ["tournamentId", "roundId", "playerAId", "playerBId"]) {
    await schema.createIndex(`matches_${column}`).on("matches").column(column).execute();
  }

  await schema
    .createTable("logEntries")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("position", "integer", required)
    .addColumn("actorId", "text", belongsTo("users"))
    .addColumn("action", "text", required)
    .addColumn("before", "text", required)
    .addColumn("after", "text", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("logOrder", ["tournamentId", "position"])
    .execute();
}
