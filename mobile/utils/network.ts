import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// A hall's Wi-Fi may reach our server and nothing else, so nobody is asked about the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: (connected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export function onForegroundChange(listener: (inForeground: boolean) => void) {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}
