import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../../core/contracts/api";
import { latestPublished } from "../../core/rounds/published";
import { session } from "../utils/session";
import { SAVED_REPLIES_KEY, loadStoredState } from "../utils/storage";
import { byId, queryClient } from "./cache";
import { type CodePreviewCall, codePreviewQuery } from "./door";
import { queryOf } from "./query";

async function prefetchLatestRound(tournamentId: string) {
  const { items } = await queryClient.fetchQuery(queryOf(api.listRounds, byId(tournamentId)));
  const latest = latestPublished(items);
  if (latest) await queryClient.prefetchQuery(queryOf(api.getRound, byId(latest.id)));
}

const previews: Record<string, CodePreviewCall> = {
  "/door": api.previewDoor,
  "/pass": api.previewPass,
};

/** Long enough for the screen's code to arrive. */
const PREVIEW_KEPT_MS = 10_000;

interface Address {
  pathname: string;
  hash: string;
}

async function prefetch({ pathname: path, hash }: Address) {
  if (await AsyncStorage.getItem(SAVED_REPLIES_KEY)) return;
  await loadStoredState();
  const [, id] = /^\/events\/(?!new$)([^/]+)/.exec(path) ?? [];
  const [preview, signedIn] = [previews[path], session.get().token !== null];
  if (preview && hash) {
    const query = codePreviewQuery(preview, hash.slice(1), signedIn);
    await queryClient.prefetchQuery({ ...query, gcTime: PREVIEW_KEPT_MS });
  } else if (id) {
    const tournament = queryClient.prefetchQuery(queryOf(api.getTournament, byId(id)));
    await Promise.all([tournament, prefetchLatestRound(id)]);
  } else if (path === "/" && signedIn) {
    await queryClient.prefetchQuery(queryOf(api.listRunningEvents));
  }
}

/**
 * On a device with no saved replies, asks for what the screen at this address shows first, before
 * that screen's code has arrived. The screen asks again, and says what went wrong.
 */
export const prefetchFirstScreen = (address: Address) => prefetch(address).catch(() => {});
