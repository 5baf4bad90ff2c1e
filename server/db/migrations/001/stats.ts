import { type CreateTableBuilder, type Kysely, sql } from "kysely";
import { primary, required } from "../columns";

async function createTallies({ schema }: Kysely<unknown>, name: string, keys: string[]) {
  let table: CreateTableBuilder<string, string> = schema.createTable(name);
  for (const key of keys) table = table.addColumn(key, "text", required);
  for (const counter of ["games", "wins", "draws", "losses", "points", "totalVp"]) {
    table = table.addColumn(counter, "integer", required);
  }
  await table.addPrimaryKeyConstraint(`${name}Key`, keys).execute();
}

export async function createStatsTables(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .createTable("seasons")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", (column) => column.notNull().unique())
    .addColumn("startDate", "text", required)
    .addColumn("endDate", "text", required)
    .execute();

  await createTallies(db, "eventTallies", ["tournamentId", "playerId", "faction", "seasonId"]);
  await schema.createIndex("talliesByPlayer").on("eventTallies").column("playerId").execute();

  await createTallies(db, "playerTallies", ["seasonId", "playerId"]);
  await schema
    .createIndex("leaderboard")
    .on("playerTallies")
    .columns(["seasonId", "points desc", "games", "playerId"])
    .execute();

  await createTallies(db, "factionTallies", ["seasonId", "faction"]);

  await schema.createTable("tallyLock").addColumn("taken", "integer", required).execute();
  await sql`insert into "tallyLock" values (0)`.execute(db);
}
