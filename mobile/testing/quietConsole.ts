// A test fails if anything is logged as an error or a warning, React's notes on `act` included.
import { format } from "node:util";

const logged: Error[] = [];

/** The banner library spreads a key into JSX, which does no harm and is not ours to mend. */
const isBannerKey = (parts: unknown[]) =>
  String(parts[0]).includes('"key" prop') && parts.includes("ToastBanner");

console.error = console.warn = (...parts: unknown[]) => {
  const text = format(...parts.map((part) => (part instanceof Error ? part.stack : part)));
  if (!isBannerKey(parts)) logged.push(new Error(`Logged to the console: ${text}`));
};

// The first hook to run, so that nothing is left mounted to be updated during the others.
afterEach(() => {
  require("@testing-library/react-native/pure").cleanup();
  const [first] = logged.splice(0);
  if (first) throw first;
});
