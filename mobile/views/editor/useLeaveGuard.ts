import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { askBeforeUnload } from "./askBeforeUnload";

/** Holds a screen back from closing while it has unsaved changes, until the user has answered. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [heldBack, setHeldBack] = useState<() => void>();

  useEffect(() => {
    // A swipe back on iOS has finished before it can be stopped.
    navigation.setOptions({ gestureEnabled: !unsaved });
    if (!unsaved) return;
    return navigation.addListener("beforeRemove", (event) => {
      if (released.current) return;
      event.preventDefault();
      setHeldBack(() => () => navigation.dispatch(event.data.action));
    });
  }, [navigation, unsaved]);

  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);

  function leave(go = heldBack) {
    released.current = true;
    setHeldBack(undefined);
    go?.();
  }

  return { asking: heldBack !== undefined, stay: () => setHeldBack(undefined), leave };
}
