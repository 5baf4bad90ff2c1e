import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { refresh } from "../../models/refresh";

const EVERY_MS = 30_000;

export const refreshOtherEvents = () => refresh({ changes: ["otherEvents"] });

/** For a screen that any event can change, which no live message covers. */
export function useRefreshWhileShown() {
  useFocusEffect(
    useCallback(() => {
      void refreshOtherEvents();
      const timer = setInterval(() => void refreshOtherEvents(), EVERY_MS);
      return () => clearInterval(timer);
    }, []),
  );
}
