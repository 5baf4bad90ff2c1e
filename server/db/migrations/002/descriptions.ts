import { type Kysely, sql } from "kysely";
import { defaultsTo } from "../columns";

/**
 * SQLite walks through a long text to reach the columns behind it. With the description last, a
 * search of many tournaments reads none of theirs.
 */
export async function moveDescriptionsLast(db: Kysely<unknown>) {
  const table = db.schema.alterTable("tournaments");
  await table.renameColumn("description", "earlierDescription").execute();
  await table.addColumn("description", "text", defaultsTo("")).execute();
  await sql`update "tournaments" set "description" = "earlierDescription"`.execute(db);
  await table.dropColumn("earlierDescription").execute();
}
