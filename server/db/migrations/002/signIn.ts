import type { Kysely } from "kysely";

export async function extendSignIn(_db: Kysely<unknown>) {}
