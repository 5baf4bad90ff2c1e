import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { t } from "../i18n";
import { onStorageChangedElsewhere } from "./storageEvents";

/** Keys under this prefix belong to the device, and outlive a sign-out. */
const DEVICE_PREFIX = "device/";
/** Keys under this prefix hold what the server doesn't have yet, for any number of accounts. */
export const UNSENT_PREFIX = "unsent/";
export const QUERY_CACHE_KEY = "cache";
const UNREADABLE_SUFFIX = ".unreadable";

const envelopeSchema = z.object({ version: z.number(), state: z.unknown() });

interface StoredStateOptions<State> {
  key: string;
  schema: z.ZodType<State>;
  initial: State;
  /** Each step turns one stored version into the next. The current version is their count plus 1. */
  migrations?: ((state: unknown) => unknown)[];
  /** Marks a copy of what the server has, and cuts it down to the part that is worth its room. */
  trimCopy?: (state: State) => State;
}

const stores: { key: string; loaded: Promise<void>; reset(): void }[] = [];
/** These can be fetched again, so on a full disk they give way to everything else. */
const copyKeys = [QUERY_CACHE_KEY];

/** State that survives a restart. It is validated on reading. */
export function createStoredState<State>(options: StoredStateOptions<State>) {
  const { key, schema, initial, migrations = [], trimCopy } = options;
  const store = create<{ state: State }>(() => ({ state: initial }));
  const get = () => store.getState().state;
  const asText = (state: State) => JSON.stringify({ version: migrations.length + 1, state });
  let isLoaded = false;

  async function read() {
    const text = await AsyncStorage.getItem(key);
    // Another tab may have removed a copy to make room. What this one shows is still good.
    if (text === null) return trimCopy ? get() : initial;
    try {
      const { version, state } = envelopeSchema.parse(JSON.parse(text));
      return schema.parse(migrations.slice(version - 1).reduce((old, step) => step(old), state));
    } catch {
      // Set aside and not overwritten, so that it can still be copied out.
      await AsyncStorage.setItem(key + UNREADABLE_SUFFIX, text);
      return initial;
    }
  }
  async function load() {
    store.setState({ state: await read().catch(() => initial) });
    isLoaded = true;
  }

  async function write() {
    const text = asText(trimCopy ? trimCopy(get()) : get());
    await (text === asText(initial)
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, text));
  }
  async function writeInPlaceOfCopies() {
    try {
      await AsyncStorage.multiRemove(copyKeys);
      await write();
    } catch (cause) {
      throw new Error(t("connection.notStored"), { cause });
    }
  }

  const loaded = load();
  stores.push({ key, loaded, reset: () => store.setState({ state: initial }) });
  if (trimCopy) copyKeys.push(key);
  onStorageChangedElsewhere(key, load);

  return {
    loaded,
    get,
    /** A hook. The selector must return a stable value: a part of the state, or a primitive. */
    use: <Part = State>(select?: (state: State) => Part) =>
      store(({ state }) => (select ? select(state) : (state as unknown as Part))),
    subscribe: (listener: (state: State, previous: State) => void) =>
      store.subscribe((next, previous) => listener(next.state, previous.state)),
    /** Shows at once, and resolves when it is on disk. A copy that finds no room is no failure. */
    async update(change: (state: State) => State) {
      if (!isLoaded) await loaded;
      store.setState({ state: change(get()) });
      await write().catch(trimCopy ? () => {} : writeInPlaceOfCopies);
    },
  };
}

export const loadStoredState = () => Promise.all(stores.map(({ loaded }) => loaded));

const endsWithSignIn = (key: string) =>
  key.startsWith(UNSENT_PREFIX) ? key.endsWith(UNREADABLE_SUFFIX) : !key.startsWith(DEVICE_PREFIX);

/** Forgets everything but the device's own settings and unsent work, which is cleared by owner. */
export async function clearStoredState() {
  stores.filter(({ key }) => endsWithSignIn(key)).forEach((store) => store.reset());
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(endsWithSignIn));
}
