import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../../core/contracts/api";
import { session } from "../utils/session";
import { SAVED_REPLIES_KEY, loadStoredState } from "../utils/storage";
import { byId, queryClient } from "./cache";
import { queryOf } from "./query";

async function prefetchLatestRound(tournamentId: string) {
  const { items } = await queryClient.fetchQuery(queryOf(api.listRounds, byId(tournamentId)));
  const latest = items.filter(({ state }) => state !== "draft").at(-1);
  if (latest) await queryClient.prefetchQuery(queryOf(api.getRound, byId(latest.id)));
}

async function prefetch(path: string) {
  if (await AsyncStorage.getItem(SAVED_REPLIES_KEY)) return;
  await loadStoredState();
  const [, id] = /^\/events\/(?!new$)([^/]+)/.exec(path) ?? [];
  if (id) {
    const tournament = queryClient.prefetchQuery(queryOf(api.getTournament, byId(id)));
    await Promise.all([tournament, prefetchLatestRound(id)]);
  } else if (path === "/" && session.get().token) {
    await queryClient.prefetchQuery(queryOf(api.listRunningEvents));
  }
}

/**
 * On a device with no saved replies, asks for what the screen at this path shows first, before
 * that screen's code has arrived. The screen asks again, and says what went wrong.
 */
export const prefetchFirstScreen = (path: string) => prefetch(path).catch(() => {});
