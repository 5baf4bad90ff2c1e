import { setTimeout as pause } from "node:timers/promises";

const PATIENCE_MS = 20_000;

/** Repeats assertions until they hold, for work that goes on after a reply, such as mail. */
export async function eventually(check: () => unknown) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return void (await check());
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await pause(20);
    }
  }
}
