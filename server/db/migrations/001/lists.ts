import type { CreateTableBuilder, Kysely } from "kysely";
import { belongsTo, primary, required } from "../columns";

const withContent = (table: CreateTableBuilder<string, string>) =>
  table
    .addColumn("name", "text", required)
    .addColumn("faction", "text", required)
    .addColumn("detachments", "text", required)
    .addColumn("disposition", "text", required)
    .addColumn("pointsLimit", "integer", required)
    .addColumn("contentHash", "text", required)
    .addColumn("units", "text", required)
    .addColumn("rawText", "text", required);

export async function createListTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("lists")
    .addColumn("id", "text", primary)
    .addColumn("ownerId", "text", belongsTo("users"))
    .addColumn("source", "text", required)
    .addColumn("externalId", "text")
    .addColumn("copyOf", "text")
    .addColumn("updatedAt", "text", required)
    .$call(withContent)
    .execute();
  await schema.createIndex("listsByOwner").on("lists").columns(["ownerId", "updatedAt"]).execute();

  await schema
    .createTable("submissions")
    .addColumn("id", "text", primary)
    .addColumn("registrationId", "text", belongsTo("registrations"))
    .addColumn("totalPoints", "integer", required)
    .addColumn("verdict", "text")
    .addColumn("note", "text")
    .addColumn("submittedAt", "text", required)
    .$call(withContent)
    .execute();
  await schema
    .createIndex("submissionsByRegistration")
    .on("submissions")
    .column("registrationId")
    .execute();
}
