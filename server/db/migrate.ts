import { type Migration, Migrator } from "kysely";
import { OperatorError } from "../operatorError";
import type { Db } from "./database";
import { firstTables } from "./migrations/001";
import { staffAndJobs } from "./migrations/002";
import { doorAndPaying } from "./migrations/003";

export type Migrations = Record<string, Migration>;

/** In order. A released migration never changes: add another. */
export const migrations: Migrations = {
  "001": firstTables,
  "002": staffAndJobs,
  "003": doorAndPaying,
};

const migratorFor = (db: Db, known: Migrations) =>
  new Migrator({ db, provider: { getMigrations: async () => known } });

/** The names of the migrations that a database has had. One from a newer release is refused. */
export async function appliedMigrations(db: Db, known = migrations) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === "kysely_migration")) return [];
  const rows = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom("kysely_migration")
    .select("name")
    .orderBy("name")
    .execute();
  if (rows.some(({ name }) => !(name in known))) {
    throw new OperatorError(
      "This database was written by a newer release. Upgrade Tournament Manager to open it.",
    );
  }
  return rows.map(({ name }) => name);
}

/** All or nothing. Goes to the latest migration unless told an earlier one. */
export async function migrate(db: Db, known = migrations, upTo?: string) {
  const migrator = migratorFor(db, known);
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
