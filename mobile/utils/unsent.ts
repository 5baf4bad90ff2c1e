import { useMemo, useSyncExternalStore } from "react";
import { z } from "zod";
import { session } from "./session";
import { UNSENT_PREFIX, clearStoredState, createStoredState } from "./storage";

interface Owned {
  userId: string;
}

const kinds: {
  isCounted: boolean;
  own(): unknown[];
  subscribe(listener: () => void): () => void;
  remove(picks: (item: Owned) => boolean): Promise<void>;
  handOver(from: string, to: string): Promise<void>;
}[] = [];

/** Work that exists on this device alone. Several accounts' may wait here; each sees its own. */
export function createUnsent<Item extends Owned>(
  name: string,
  schema: z.ZodType<Item>,
  { isCounted = true } = {},
) {
  const stored = createStoredState({
    key: UNSENT_PREFIX + name,
    schema: z.array(schema),
    initial: [],
  });
  const isOwn = ({ userId }: Item) => userId === session.get().user?.id;

  const unsent = {
    ...stored,
    isCounted,
    own: () => stored.get().filter(isOwn),
    useOwn() {
      const all = stored.use();
      const userId = session.use(({ user }) => user?.id);
      return useMemo(() => all.filter((item) => item.userId === userId), [all, userId]);
    },
    /** Adds to the current account's items, in place of those that `replaces` picks. */
    async add(fields: Omit<Item, "userId">, replaces: (earlier: Item) => boolean) {
      const userId = session.get().user?.id;
      if (!userId) throw new Error("Only a known account can have unsent work.");
      await stored.update((all) => [
        ...all.filter((earlier) => earlier.userId !== userId || !replaces(earlier)),
        { ...fields, userId } as Item,
      ]);
    },
    remove: (picks: (item: Item) => boolean) =>
      stored.update((all) => all.filter((item) => !picks(item))),
    handOver: (from: string, to: string) =>
      stored.update((all) =>
        all.map((item) => (item.userId === from ? { ...item, userId: to } : item)),
      ),
    removeOwn: (picks: (item: Item) => boolean): Promise<void> =>
      unsent.remove((item) => isOwn(item) && picks(item)),
  };
  kinds.push(unsent);
  return unsent;
}

function subscribeToAll(listener: () => void) {
  const stops = [session, ...kinds].map((each) => each.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** How many scores, list changes, unsaved lists and typed texts the current account has waiting. */
export const countUnsent = () =>
  kinds.filter(({ isCounted }) => isCounted).flatMap((kind) => kind.own()).length;
export const useUnsentCount = () => useSyncExternalStore(subscribeToAll, countUnsent);

export const forgetUnsent = (picks: (item: Owned) => boolean) =>
  Promise.all(kinds.map((kind) => kind.remove(picks)));

/** For a guest whose seat has gone into an account. */
export const handOverUnsent = (from: string, to: string) =>
  Promise.all(kinds.map((kind) => kind.handOver(from, to)));

/** Ends the sign-in with all that it kept. What another account left unsent stays, for its return. */
export async function forgetAccount() {
  const { user } = session.get();
  await Promise.all([clearStoredState(), forgetUnsent(({ userId }) => userId === user?.id)]);
}
