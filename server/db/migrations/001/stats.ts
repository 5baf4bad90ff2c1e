import type { Kysely } from "kysely";

export async function createStatsTables(_db: Kysely<unknown>) {}
