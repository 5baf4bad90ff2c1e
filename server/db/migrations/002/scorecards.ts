import type { Kysely } from "kysely";
import { belongsTo, defaultsTo, required } from "../columns";

export async function createScorecardTables({ schema }: Kysely<unknown>) {
  const matches = schema.alterTable("matches");
  await matches.addColumn("dispositionA", "text").execute();
  await matches.addColumn("dispositionB", "text").execute();
  await matches.addColumn("extraMinutes", "integer", defaultsTo(0)).execute();

  const rounds = schema.alterTable("rounds");
  await rounds.addColumn("layout", "text").execute();
  await rounds.addColumn("startsAt", "text").execute();
  await rounds.addColumn("clockLengthMs", "integer").execute();

  await schema
    .createTable("scorecards")
    .addColumn("matchId", "text", (column) => belongsTo("matches")(column).primaryKey())
    .addColumn("cells", "text", required)
    .addColumn("version", "integer", required)
    .execute();

  await schema
    .createTable("judgeCalls")
    .addColumn("matchId", "text", (column) => belongsTo("matches")(column).primaryKey())
    .addColumn("calledAt", "text", required)
    .addColumn("judgeId", "text", (column) => column.references("users.id").onDelete("set null"))
    .execute();

  await schema
    .createTable("announcements")
    .addColumn("tournamentId", "text", (column) => belongsTo("tournaments")(column).primaryKey())
    .addColumn("text", "text", required)
    .execute();
}
