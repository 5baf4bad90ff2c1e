import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { backUp, backupFileIn } from "../db/backUp";
import { replaceData, withBackup } from "../db/restore";
import { type Store, type StoreLocation, sqliteFileIn } from "../db/store";
import { OperatorError } from "../operatorError";
import { openConfigured } from "./openConfigured";
import { type Settings, locationOf } from "./settings";

export async function withStore(location: StoreLocation, use: (store: Store) => Promise<void>) {
  const store = await openConfigured(location);
  try {
    await use(store);
  } finally {
    await store.close();
  }
}

function assertSqliteIn(folder: string) {
  if (!existsSync(sqliteFileIn(folder)))
    throw new OperatorError(`There is no database in ${folder}. Set DATA_DIR.`);
}

const holdsData = async ({ db }: Store) =>
  (await db.selectFrom("users").select("id").limit(1).execute()).length > 0;

export async function backUpCommand(settings: Settings, file: string | undefined) {
  const location = locationOf(settings);
  if (location.kind === "sqlite") assertSqliteIn(location.folder);
  const target = file ? resolve(file) : backupFileIn(location.folder, "backup");
  await withStore(location, ({ db }) => backUp(db, target));
  console.log(`Backed up to ${target}`);
}

export async function restoreCommand(settings: Settings, file: string) {
  const location = locationOf(settings);
  await withBackup(resolve(file), (backup) =>
    withStore(location, async (store) => {
      if (await holdsData(store)) {
        const earlier = backupFileIn(location.folder, "before-restore");
        await backUp(store.db, earlier);
        console.log(`The data until now is in ${earlier}`);
      }
      await replaceData(store, backup);
    }),
  );
  console.log(`Restored ${file}`);
}

export async function moveToPostgresCommand(settings: Settings) {
  const location = locationOf(settings);
  if (location.kind !== "postgres")
    throw new OperatorError("Set DATABASE_URL to the PostgreSQL to move to.");
  assertSqliteIn(location.folder);
  await withStore({ kind: "sqlite", folder: location.folder }, (source) =>
    withStore(location, async (target) => {
      if (await holdsData(target))
        throw new OperatorError(
          "The PostgreSQL at DATABASE_URL already holds data. Use an empty one.",
        );
      // The transaction holds the source still, should its server be running after all.
      await source.db.transaction().execute((still) => replaceData(target, still));
    }),
  );
  console.log("Copied to PostgreSQL. Start the server with this DATABASE_URL from now on.");
}
