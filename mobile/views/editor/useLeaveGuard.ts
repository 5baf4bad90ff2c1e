import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";

/** Holds a screen back from closing while it has unsaved changes, until the user has answered. */
export function useLeaveGuard(unsaved: boolean, onLeave: () => void) {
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

  function leave(go = heldBack) {
    released.current = true;
    setHeldBack(undefined);
    onLeave();
    go?.();
  }

  return { asking: heldBack !== undefined, stay: () => setHeldBack(undefined), leave };
}
