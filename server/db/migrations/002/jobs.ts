import type { Kysely } from "kysely";

export async function createJobTables(_db: Kysely<unknown>) {}
