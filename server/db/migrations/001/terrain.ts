import type { Kysely } from "kysely";

export async function createTerrainTables(_db: Kysely<unknown>) {}
