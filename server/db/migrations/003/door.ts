import type { Kysely } from "kysely";
import { defaultsTo } from "../columns";

export async function createDoorTables({ schema }: Kysely<unknown>) {
  await schema
    .alterTable("registrations")
    .addColumn("checkedIn", "integer", defaultsTo(0))
    .execute();
}
