import { useMutation } from "@tanstack/react-query";
import { useMemo, useRef, useState } from "react";
import { api } from "../../core/contracts/api";
import type { Preview, Swap } from "../../core/contracts/drafts";
import { call } from "../utils/api";
import { liveResource } from "./liveResource";
import { getCached, invalidateSoon, setCached } from "./query";

const previews = liveResource(api.getPreview);

export const refreshPreviews = () => invalidateSoon(api.getPreview);

export function storePreview(preview: Preview) {
  const request = { params: { id: preview.roundId } };
  if (!getCached(api.getPreview, request)) setCached(api.getPreview, request, { preview });
  previews.update(preview.roundId, (kept) =>
    kept.preview && kept.preview.version > preview.version ? kept : { preview },
  );
}

/**
 * A draft that shows each swap at once and saves it behind the scenes, one call at a time.
 * Swaps that fail to save leave the screen again, so what it shows is what would be published.
 */
export function useDraft(roundId: string) {
  const query = previews.useReply(roundId);
  const stored = query.data?.preview;
  const [unsaved, setUnsaved] = useState<Swap[] | null>(null);
  const wanted = useRef(unsaved);
  const want = (swaps: Swap[] | null) => setUnsaved((wanted.current = swaps));

  const save = useMutation({
    async mutationFn(version: number) {
      try {
        while (wanted.current) {
          const swaps = wanted.current;
          const body = { swaps, version };
          const saved = await call(api.setSwaps, { params: { id: roundId }, body });
          storePreview(saved);
          version = saved.version;
          if (wanted.current === swaps) return;
        }
      } finally {
        want(null);
      }
    },
    onError: refreshPreviews,
  });

  function changeSwaps(change: (swaps: Swap[]) => Swap[]) {
    if (!stored) return;
    const isSaving = wanted.current !== null;
    want(change(wanted.current ?? stored.swaps));
    if (!isSaving) save.mutate(stored.version);
  }

  return {
    query,
    preview: useMemo(
      () => (stored && unsaved ? { ...stored, swaps: unsaved } : stored),
      [stored, unsaved],
    ),
    swap: (players: Swap) => changeSwaps((swaps) => [...swaps, players]),
    undo: () => changeSwaps((swaps) => swaps.slice(0, -1)),
    isSaving: unsaved !== null,
    error: save.error,
    clearError: save.reset,
  };
}

export type DraftEditor = ReturnType<typeof useDraft>;
