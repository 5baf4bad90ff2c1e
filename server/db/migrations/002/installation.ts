import { type Kysely, sql } from "kysely";
import { randomBytes, randomUUID } from "node:crypto";
import { primary, required } from "../columns";

export async function createInstallationTable(db: Kysely<unknown>) {
  await db.schema
    .createTable("installation")
    .addColumn("secret", "text", primary)
    .addColumn("epoch", "text", required)
    .addColumn("fileId", "text")
    .addColumn("backedUpRounds", "text")
    .execute();
  await sql`insert into installation (secret, epoch)
    values (${randomBytes(32).toString("hex")}, ${randomUUID()})`.execute(db);

  await db.schema
    .createTable("relayedEnvelopes")
    .addColumn("position", "integer", primary)
    .addColumn("envelopes", "text", required)
    .execute();
}
