import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

const appName = document.title;

/** Names the browser's tab and history entry after the screen in front. */
export function usePageTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = title ? `${title} · ${appName}` : appName;
    }, [title]),
  );
}
