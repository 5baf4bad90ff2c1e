import {
  IsRestoringProvider,
  focusManager,
  onlineManager,
  useIsRestoring,
} from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { onForegroundChange, onNetworkChange } from "../utils/network";
import { flushOutboxes } from "../utils/outbox";
import { useServerAddress } from "../utils/serverAddress";
import { session } from "../utils/session";
import { loadStoredState } from "../utils/storage";
import { startLiveUpdates } from "./live";
import { liveHandlers } from "./liveHandlers";
import { persistOptions } from "./persistence";
import { queryClient } from "./query";

focusManager.setEventListener(onForegroundChange);
onlineManager.setEventListener(onNetworkChange);

/** What one account has seen is never shown to the next. */
const followAccountChanges = () =>
  session.subscribe((current, previous) => {
    if (current.user?.id !== previous.user?.id) void queryClient.resetQueries();
    else if (current.token !== previous.token) void queryClient.invalidateQueries();
    if (current.token !== previous.token) void flushOutboxes();
  });

/**
 * Draws the first screen once, from the saved replies. Queries don't fetch while they count as
 * restoring, so they are left so a moment longer, and their calls don't hold up the first paint.
 */
function SavedRepliesFirst({ children }: { children: ReactNode }) {
  const restoring = useIsRestoring();
  const holdCalls = useDeferredValue(restoring);
  return !restoring && <IsRestoringProvider value={holdCalls}>{children}</IsRestoringProvider>;
}

/** Reads the device's storage, then shows the app and keeps its data fresh. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [loaded, setLoaded] = useState(false);
  const address = useServerAddress();

  useEffect(() => void loadStoredState().then(() => setLoaded(true)), []);

  useEffect(() => {
    if (!loaded || !address) return;
    void flushOutboxes();
    const stops = [followAccountChanges(), startLiveUpdates(liveHandlers)];
    return () => stops.forEach((stop) => stop());
  }, [loaded, address]);

  if (!loaded) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SavedRepliesFirst>{children}</SavedRepliesFirst>
    </PersistQueryClientProvider>
  );
}
