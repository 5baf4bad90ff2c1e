import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { t } from "../i18n";
import { onStorageChangedElsewhere } from "./storageEvents";

// A key's prefix names its owner. With none, it belongs to the account, and goes when that leaves.

/** Keys under this prefix belong to the device. */
const DEVICE_PREFIX = "device/";
/** Keys under this prefix hold what the server doesn't have yet, for any number of accounts. */
export const UNSENT_PREFIX = "unsent/";
/** Replies can be fetched again, so on a full disk they give way to everything else. */
export const SAVED_REPLIES_KEY = "cache";
const UNREADABLE_SUFFIX = ".unreadable";

const envelopeSchema = z.object({ version: z.number(), state: z.unknown() });

interface StoredStateOptions<State> {
  key: string;
  schema: z.ZodType<State>;
  initial: State;
  /** Each step turns one stored version into the next. The current version is their count plus 1. */
  migrations?: ((state: unknown) => unknown)[];
}

const stores: { key: string; loaded: Promise<void>; reset(): void }[] = [];

/** State that survives a restart. It is validated on reading. */
export function createStoredState<State>(options: StoredStateOptions<State>) {
  const { key, schema, initial, migrations = [] } = options;
  const store = create<{ state: State }>(() => ({ state: initial }));
  const get = () => store.getState().state;
  const asText = (state: State) => JSON.stringify({ version: migrations.length + 1, state });
  let isLoaded = false;

  async function read() {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return initial;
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
    const text = asText(get());
    await (text === asText(initial)
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, text));
  }
  async function writeInPlaceOfReplies() {
    try {
      await AsyncStorage.removeItem(SAVED_REPLIES_KEY);
      await write();
    } catch (cause) {
      throw new Error(t("connection.notStored"), { cause });
    }
  }

  const loaded = load();
  stores.push({ key, loaded, reset: () => store.setState({ state: initial }) });
  onStorageChangedElsewhere(key, () => void load());

  return {
    loaded,
    get,
    /** A hook. The selector must return a stable value: a part of the state, or a primitive. */
    use: <Part = State>(select?: (state: State) => Part) =>
      store(({ state }) => (select ? select(state) : (state as unknown as Part))),
    subscribe: (listener: (state: State, previous: State) => void) =>
      store.subscribe((next, previous) => listener(next.state, previous.state)),
    /** Shows at once, and resolves when it is on disk. */
    async update(change: (state: State) => State) {
      if (!isLoaded) await loaded;
      store.setState({ state: change(get()) });
      await write().catch(writeInPlaceOfReplies);
    },
  };
}

export const loadStoredState = () => Promise.all(stores.map(({ loaded }) => loaded));

const endsWithSignIn = (key: string) =>
  key.startsWith(UNSENT_PREFIX) ? key.endsWith(UNREADABLE_SUFFIX) : !key.startsWith(DEVICE_PREFIX);

/** Forgets everything but the device's own settings and unsent work, which is cleared by owner. */
export async function clearStoredState({ except }: { except?: string } = {}) {
  const goes = (key: string) => key !== except && endsWithSignIn(key);
  stores.filter(({ key }) => goes(key)).forEach((store) => store.reset());
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(goes));
}
