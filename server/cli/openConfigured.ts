import { type StoreLocation, openStore } from "../db/store";
import { OperatorError } from "../operatorError";

/** Opens a store, or says which setting leads to one that can't be opened. */
export async function openConfigured(location: StoreLocation) {
  try {
    return await openStore(location);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place =
      location.kind === "sqlite" ? `in DATA_DIR (${location.folder})` : "at DATABASE_URL";
    throw new OperatorError(`The database ${place} can't be opened: ${message || code}`);
  }
}
