import type { Kysely } from "kysely";

export async function createListTables(_db: Kysely<unknown>) {}
