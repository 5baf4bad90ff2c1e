import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** True while another screen covers this one, and for a moment after that screen has closed. */
export function useJustReturned() {
  const focused = useIsFocused();
  const [covered, setCovered] = useState(!focused);
  useEffect(() => {
    const timer = setTimeout(() => setCovered(!focused), focused ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [focused]);
  return covered;
}
