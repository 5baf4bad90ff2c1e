import { useId, useLayoutEffect } from "react";
import { create } from "zustand";

const useLayers = create<string[]>(() => []);

/** Whether this is the newest open sheet. Banners are drawn there, so that nothing covers them. */
export function useIsTopLayer(open = true) {
  const id = useId();
  useLayoutEffect(() => {
    if (!open) return;
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== id), true);
  }, [id, open]);
  return useLayers((layers) => layers.at(-1) === id);
}

export const useIsAnySheetOpen = () => useLayers((layers) => layers.length > 0);
