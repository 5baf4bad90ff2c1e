import { rmSync } from "node:fs";
import type { TestContext } from "node:test";
import { sqliteFileIn } from "../db/files";
import { Person } from "./client";
import { eventually } from "./eventually";
import { type ServerProcess, scratchFolder, startServerProcess } from "./serverProcess";
import { freshLocation } from "./testStore";

const serversOf = new WeakMap<TestContext, ServerProcess[]>();

const killServersOf = (test: TestContext) =>
  Promise.all((serversOf.get(test) ?? []).map((server) => server.stop("SIGKILL")));

export function useFolder(test: TestContext) {
  const folder = scratchFolder();
  test.after(async () => {
    // A server writes its data back when its folder goes, and its backup may outlive it.
    await killServersOf(test);
    await eventually(() => rmSync(folder, { recursive: true, force: true }));
  });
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
  serversOf.set(test, [...(serversOf.get(test) ?? []), server]);
  test.after(() => killServersOf(test));
  return server;
}
