import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { onStorageChangedElsewhere } from "./storageEvents";

/** Keys under this prefix belong to the device, and outlive a sign-out. */
const DEVICE_PREFIX = "device/";

const envelopeSchema = z.object({ version: z.number(), state: z.unknown() });

interface StoredStateOptions<State> {
  /** Begin with "unsent/" for what the server doesn't have yet, or "device/". */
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
  let isLoaded = false;

  async function read() {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return initial;
    try {
      const { version, state } = envelopeSchema.parse(JSON.parse(text));
      return schema.parse(migrations.slice(version - 1).reduce((old, step) => step(old), state));
    } catch {
      // Set aside and not overwritten, so that it can still be copied out.
      await AsyncStorage.setItem(`${key}.unreadable`, text);
      return initial;
    }
  }
  async function load() {
    store.setState({ state: await read().catch(() => initial) });
    isLoaded = true;
  }

  const loaded = load();
  stores.push({ key, loaded, reset: () => store.setState({ state: initial }) });
  onStorageChangedElsewhere(key, load);

  return {
    loaded,
    get: () => store.getState().state,
    /** A hook. The selector must return a stable value: a part of the state, or a primitive. */
    use: <Part = State>(select?: (state: State) => Part) =>
      store(({ state }) => (select ? select(state) : (state as unknown as Part))),
    subscribe: (listener: (state: State, previous: State) => void) =>
      store.subscribe((next, previous) => listener(next.state, previous.state)),
    /** Shows at once, and resolves when it is on disk. */
    async update(change: (state: State) => State) {
      if (!isLoaded) await loaded;
      const state = change(store.getState().state);
      store.setState({ state });
      await AsyncStorage.setItem(key, JSON.stringify({ version: migrations.length + 1, state }));
    },
  };
}

export const loadStoredState = () => Promise.all(stores.map(({ loaded }) => loaded));

/** Forgets everything but the device's own settings. */
export async function clearStoredState() {
  const belongsToAccount = (key: string) => !key.startsWith(DEVICE_PREFIX);
  stores.filter(({ key }) => belongsToAccount(key)).forEach((store) => store.reset());
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(belongsToAccount));
}
