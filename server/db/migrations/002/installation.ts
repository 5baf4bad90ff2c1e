import type { Kysely } from "kysely";

export async function createInstallationTable(_db: Kysely<unknown>) {}
