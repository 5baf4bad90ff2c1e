import type { Kysely } from "kysely";
import { belongsTo, required } from "../columns";

export async function createImportTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("listAccounts")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("accountRef", "text", required)
    .addColumn("accountName", "text", required)
    .addPrimaryKeyConstraint("listAccountsKey", ["userId"])
    .execute();

  await schema
    .createTable("importedLists")
    .addColumn("listId", "text", belongsTo("lists"))
    .addColumn("ownerId", "text", belongsTo("users"))
    .addColumn("externalId", "text", required)
    .addColumn("importedHash", "text", required)
    .addPrimaryKeyConstraint("importedListsKey", ["listId"])
    .addUniqueConstraint("importedListsByOwner", ["ownerId", "externalId"])
    .execute();

  await schema
    .createTable("syncedResults")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("matchId", "text", belongsTo("matches"))
    .addColumn("result", "text", required)
    .addColumn("state", "text", required)
    .addColumn("attemptedAt", "text", required)
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("syncedResultsKey", ["userId", "matchId"])
    .execute();
  await schema.createIndex("syncedResultsByMatch").on("syncedResults").column("matchId").execute();
}
