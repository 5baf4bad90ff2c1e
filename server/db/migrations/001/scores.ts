import type { Kysely } from "kysely";
import { belongsTo, required } from "../columns";

export async function createScoreTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("scoreReceipts")
    .addColumn("matchId", "text", belongsTo("matches"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("reportId", "text", required)
    .addPrimaryKeyConstraint("oneReceiptOfEachReport", ["matchId", "userId", "reportId"])
    .execute();
}
