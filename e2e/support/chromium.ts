import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** A name that the browser resolves to loopback, but treats as any plain-http site. */
export const VENUE_HOST = "venue.test";

export const phone = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};

const BROWSERS = ["chromium", "chromium-browser", "google-chrome"];

function findProgram(names: string[]) {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const found = names.flatMap((name) => folders.map((each) => join(each, name))).find(existsSync);
  if (!found) throw new Error("Chromium was not found. Put it on the PATH, or set CHROMIUM.");
  return found;
}

/** The browser as people run it, for whatever is timed. */
export const chromiumOptions = (names = BROWSERS) => ({
  executablePath: process.env.CHROMIUM ?? findProgram(names),
  args: [
    "--disable-quic",
    "--no-proxy-server",
    `--host-resolver-rules=MAP ${VENUE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
  ],
});

/**
 * A test's page lives for seconds, too short to repay optimized code. The headless shell, where it
 * is installed, also spares each device a window with its toolbar.
 */
export function frugalChromiumOptions() {
  const { executablePath, args } = chromiumOptions(["chromium-headless-shell", ...BROWSERS]);
  const v8 = "--no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=16";
  return { executablePath, args: [...args, "--disable-gpu", `--js-flags=${v8}`] };
}
