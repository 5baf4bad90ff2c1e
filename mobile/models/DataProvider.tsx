import {
  IsRestoringProvider,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from "@tanstack/react-query";
import { type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { onForegroundChange, onNetworkChange } from "../utils/network";
import { flushOutboxes } from "../utils/outbox";
import { useServerAddress } from "../utils/serverAddress";
import { loadStoredState } from "../utils/storage";
import { followAccountChanges } from "./accountChanges";
import { queryClient } from "./cache";
import { startLiveUpdates } from "./live";
import { keepSavingReplies, restoreReplies } from "./savedReplies";
import { adoptUnsavedSettings } from "./typed";

focusManager.setEventListener(onForegroundChange);
onlineManager.setEventListener(onNetworkChange);

async function readDevice() {
  await loadStoredState();
  await Promise.all([restoreReplies(), adoptUnsavedSettings()]);
}

/**
 * Draws the first screen once, from the saved replies. Queries don't fetch while they count as
 * restoring, so they are left so for a moment, and their calls don't hold up the first paint.
 */
function SavedRepliesFirst({ children }: { children: ReactNode }) {
  const holdCalls = useDeferredValue(false, true);
  return <IsRestoringProvider value={holdCalls}>{children}</IsRestoringProvider>;
}

/** Reads the device's storage, then shows the app and keeps its data fresh. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [loaded, setLoaded] = useState(false);
  const address = useServerAddress();

  useEffect(() => void readDevice().then(() => setLoaded(true)), []);

  useEffect(() => {
    if (!loaded || !address) return;
    void flushOutboxes();
    const stops = [followAccountChanges(), startLiveUpdates(), keepSavingReplies()];
    return () => stops.forEach((stop) => stop());
  }, [loaded, address]);

  if (!loaded) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SavedRepliesFirst>{children}</SavedRepliesFirst>
    </QueryClientProvider>
  );
}
