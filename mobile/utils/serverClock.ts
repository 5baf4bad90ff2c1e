import { useEffect, useState } from "react";
import { z } from "zod";
import { createStoredState } from "./storage";

/** How far the server's clock is ahead of this device's. Stored, for a start with no connection. */
const offset = createStoredState({ key: "device/clockOffset", schema: z.number(), initial: 0 });

/** The server's time in milliseconds, whatever this device's own clock says. */
export const serverNow = () => Date.now() + offset.get();

/**
 * The server read its clock between our asking and now, which bounds the offset on both sides.
 * Moving it only as far as those bounds demand keeps a slow answer from spoiling a good estimate.
 */
export function noteServerTime(serverTime: string, askedAt: number) {
  const serverMs = Date.parse(serverTime);
  const bounded = Math.min(Math.max(offset.get(), serverMs - Date.now()), serverMs - askedAt);
  if (bounded !== offset.get()) offset.update(() => bounded).catch(() => {});
}

/** The server's time, redrawn at each whole `stepMs` since `originMs`. */
export function useServerTime(stepMs: number, originMs = 0) {
  const offsetMs = offset.use();
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    const intoStepMs = (((serverNow() - originMs) % stepMs) + stepMs) % stepMs;
    const timer = setTimeout(() => setTicks(ticks + 1), stepMs - intoStepMs);
    return () => clearTimeout(timer);
  }, [ticks, stepMs, originMs, offsetMs]);
  return serverNow();
}
