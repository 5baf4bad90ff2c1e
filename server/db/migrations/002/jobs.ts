import { type Kysely, sql } from "kysely";
import { primary, required } from "../columns";

export async function createJobTables(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .createTable("jobs")
    .addColumn("id", "text", primary)
    .addColumn("kind", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("about", "text")
    .addColumn("revision", "text", required)
    .addColumn("attempts", "integer", required)
    .addColumn("dueAt", "text", required)
    .addColumn("runAt", "text", required)
    .addColumn("heldBy", "text")
    .addColumn("heldUntil", "text")
    .execute();
  await schema.createIndex("jobsByTurn").on("jobs").columns(["kind", "runAt"]).execute();
  await schema.createIndex("jobsBySubject").on("jobs").column("about").execute();

  // These lost their attempt when the earlier release stopped. Retry sends them.
  await sql`update "syncedResults" set "state" = 'failed' where "state" = 'pending'`.execute(db);
}
