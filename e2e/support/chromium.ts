import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** A name that the browser resolves to loopback, but treats as any plain-http site. */
export const VENUE_HOST = "venue.test";

export const phone = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};

function findChromium() {
  const found = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
    )
    .find(existsSync);
  if (!found) throw new Error("Chromium was not found. Put it on the PATH, or set CHROMIUM.");
  return found;
}

export const chromiumOptions = () => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: [
    "--disable-quic",
    "--no-proxy-server",
    `--host-resolver-rules=MAP ${VENUE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
  ],
});
