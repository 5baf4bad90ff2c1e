import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

/** A browser allows it only over HTTPS or on localhost, and lets go whenever its tab is hidden. */
export function useScreenAwake() {
  useEffect(() => {
    const hold = () => activateKeepAwakeAsync().catch(() => {});
    let holding = hold();
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "active") holding = hold();
    });
    return () => {
      watch.remove();
      holding.then(() => deactivateKeepAwake()).catch(() => {});
    };
  }, []);
}
