import type { Browser, BrowserContextOptions } from "@playwright/test";
import { fileURLToPath } from "node:url";
import type { Session } from "../../core/contracts/accounts";

export const webFolder = fileURLToPath(new URL("../../dist/web", import.meta.url));

/** For benchmarks and fixtures: a context that is signed in from the start. Tests sign in by taps. */
export function openDevice(
  browser: Browser,
  origin: string,
  session: Session | undefined,
  options?: BrowserContextOptions,
) {
  const localStorage = session
    ? [{ name: "session", value: JSON.stringify({ version: 1, state: session }) }]
    : [];
  return browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
}
