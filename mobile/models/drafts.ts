import { useMutation } from "@tanstack/react-query";
import { useMemo, useRef, useState } from "react";
import { api } from "../../core/contracts/api";
import type { Swap } from "../../core/contracts/drafts";
import { byId } from "./cache";
import { useApi } from "./query";
import { refresh } from "./refresh";
import { write } from "./write";

const JUST_MADE_MS = 2000;

/**
 * A draft that shows each swap at once and saves it behind the scenes, one call at a time.
 * Swaps that fail to save leave the screen again, so what it shows is what would be published.
 */
export function useDraft(roundId: string, isBeingGenerated: boolean) {
  // Generating replies with the preview, so a fetch beside it would only delay the screen.
  const query = useApi(api.getPreview, byId(roundId), {
    enabled: !isBeingGenerated,
    staleTime: JUST_MADE_MS,
  });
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
          version = (await write(api.setSwaps, { ...byId(roundId), body })).reply.version;
          if (wanted.current === swaps) return;
        }
      } finally {
        want(null);
      }
    },
    onError: () => void refresh({ changes: ["seating"] }),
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
