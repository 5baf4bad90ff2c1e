import { rmSync } from "node:fs";
import type { TestContext } from "node:test";
import { sqliteFileIn } from "../db/files";
import { Person } from "./client";
import { scratchFolder, startServerProcess } from "./serverProcess";
import { freshLocation } from "./testStore";

export function useFolder(test: TestContext) {
  const folder = scratchFolder();
  test.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** The settings for empty storage on disk, in the engine that this run tests. */
export async function useStorage(test: TestContext) {
  const location = await freshLocation();
  return {
    DATA_DIR: useFolder(test),
    DATABASE_URL: location.kind === "postgres" ? location.url : undefined,
  };
}

/** A server process on a SQLite folder, whichever engine this run tests. */
export async function useLaptop(test: TestContext, env: Record<string, string | undefined> = {}) {
  const storage = { DATA_DIR: useFolder(test), ...env };
  return { storage, file: sqliteFileIn(storage.DATA_DIR), server: await useProcess(test, storage) };
}

/** The same people, calling a server at another address. */
export const through = ({ url }: { url: string }, person: Person) =>
  new Person(url, person.session);

/** A server process that lives no longer than the test. */
export async function useProcess(
  test: TestContext,
  ...options: Parameters<typeof startServerProcess>
) {
  const server = await startServerProcess(...options);
  test.after(() => server.stop("SIGKILL"));
  return server;
}
