import { type Store, type StoreLocation, type StoreUser, openStore } from "../db/store";
import { OperatorError } from "../operatorError";

/** Runs a step of opening the storage. If that fails, says which setting leads there. */
export async function opening<Result>(location: StoreLocation, step: () => Result) {
  try {
    return await step();
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place =
      location.kind === "sqlite" ? `in DATA_DIR (${location.folder})` : "at DATABASE_URL";
    throw new OperatorError(`The database ${place} can't be opened: ${message || code}`);
  }
}

export const openConfigured = (location: StoreLocation, user: StoreUser) =>
  opening(location, () => openStore(location, { user }));

/** For commands. What they send on the store's bus reaches the apps of a running server. */
export async function withStore(location: StoreLocation, use: (store: Store) => Promise<void>) {
  const store = await openConfigured(location, "command");
  try {
    await use(store);
  } finally {
    await store.close();
  }
}
