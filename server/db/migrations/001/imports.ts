import type { Kysely } from "kysely";

export async function createImportTables(_db: Kysely<unknown>) {}
