import { type Migration, Migrator } from "kysely";
import type { Db } from "./database";
import { firstTables } from "./migrations/001";

/** In order. A released migration never changes: add another. */
const migrations: Record<string, Migration> = { "001": firstTables };

export async function migrate(db: Db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
