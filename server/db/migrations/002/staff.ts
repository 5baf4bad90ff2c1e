import type { Kysely } from "kysely";

export async function createStaffTables(_db: Kysely<unknown>) {}
