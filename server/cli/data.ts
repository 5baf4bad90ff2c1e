import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { backUp } from "../db/backUp";
import type { Db } from "../db/database";
import { isDamage } from "../db/faults";
import { backupFileIn, sqliteFileIn } from "../db/files";
import { replaceData } from "../db/restore";
import { DamagedDatabase } from "../db/sqliteFile";
import { OperatorError } from "../operatorError";
import { withStore } from "./openConfigured";
import { type Settings, locationOf } from "./settings";

function assertSqliteIn(folder: string) {
  if (!existsSync(sqliteFileIn(folder)))
    throw new OperatorError(`There is no database in ${folder}. Set DATA_DIR.`);
}

/** For commands that would make no sense on a new, empty database. */
export function existingLocation(settings: Settings) {
  const location = locationOf(settings);
  if (location.kind === "sqlite") assertSqliteIn(location.folder);
  return location;
}

export const holdsData = async (db: Db) =>
  (await db.selectFrom("users").select("id").limit(1).execute()).length > 0;

export async function backUpCommand(settings: Settings, file: string | undefined) {
  const location = existingLocation(settings);
  const target = file ? resolve(file) : backupFileIn(location.folder, "backup");
  await withStore(location, ({ db }) => backUp(db, target)).catch((error: unknown) => {
    throw isDamage(error) && location.kind === "sqlite"
      ? new DamagedDatabase(location.folder)
      : error;
  });
  console.log(`Backed up to ${target}`);
}

export async function moveToPostgresCommand(settings: Settings) {
  const location = locationOf(settings);
  if (location.kind !== "postgres")
    throw new OperatorError("Set DATABASE_URL to the PostgreSQL to move to.");
  assertSqliteIn(location.folder);
  await withStore({ kind: "sqlite", folder: location.folder }, (source) =>
    withStore(location, async (target) => {
      if (await holdsData(target.db))
        throw new OperatorError(
          "The PostgreSQL at DATABASE_URL already holds data. Use an empty one.",
        );
      // The transaction holds the source still, should its server be running after all.
      await source.db.transaction().execute((still) => replaceData(target, still));
    }),
  );
  console.log("Copied to PostgreSQL. Start the server with this DATABASE_URL from now on.");
}
