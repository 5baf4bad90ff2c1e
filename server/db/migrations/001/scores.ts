import type { Kysely } from "kysely";

export async function createScoreTables(_db: Kysely<unknown>) {}
