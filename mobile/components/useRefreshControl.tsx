import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "./theme";

/** Pull to refresh. The spinner stays until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { mark } = useTheme().tones.accent;
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={mark} colors={[mark]} />
  );
}
