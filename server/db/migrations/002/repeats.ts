import type { Kysely } from "kysely";
import { belongsTo, required } from "../columns";

export async function createRepeatTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("idempotencyKeys")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("key", "text", required)
    .addColumn("requestHash", "text", required)
    .addColumn("reply", "text")
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("oneCallForEachKey", ["userId", "key"])
    .execute();
  await schema
    .createIndex("idempotencyKeysByAge")
    .on("idempotencyKeys")
    .columns(["userId", "createdAt"])
    .execute();
}
