import type { Locator } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";

const GAP_MS = 150;

/**
 * The app has time to draw between the two taps. Each carries the time at which a thumb would have
 * made it, so a busy machine can't stretch them into two separate taps.
 */
export async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const devTools = await target.page().context().newCDPSession(target.page());
  const spot = { x: x + width / 2, y: y + height / 2, button: "left", clickCount: 1 } as const;
  async function tapAt(ms: number) {
    for (const type of ["mousePressed", "mouseReleased"] as const) {
      await devTools.send("Input.dispatchMouseEvent", { ...spot, type, timestamp: ms / 1000 });
    }
  }
  const startMs = Date.now();
  await tapAt(startMs);
  await sleep(GAP_MS);
  await tapAt(startMs + GAP_MS);
  await devTools.detach();
}
