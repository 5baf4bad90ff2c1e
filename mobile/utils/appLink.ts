import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { z } from "zod";
import { inAppPath } from "./inAppPath";
import { serverAddress } from "./serverAddress";
import { createStoredState } from "./storage";

// A web address opens an installed app only if the app was built for that host, and every club has
// its own. So the web page offers a link in the app's own scheme.

export const APP_SCHEME = "tournaments";

const ORIGIN = /^https?:\/\/([a-z\d._-]+|\[[a-f\d:]+\])(:\d{1,5})?$/;

/** A pass or the door, whose code has to reach the app. Neither acts without a tap. */
const CODE_PATH = /^\/(pass|door)#[a-f\d]+$/;

export const appLink = (server: string, path: string) =>
  `${APP_SCHEME}://open?${new URLSearchParams({ server, path })}`;

export function openInApp(path: string) {
  const withCode = path + (globalThis.location?.hash ?? "");
  void openURL(appLink(serverAddress() ?? "", CODE_PATH.test(withCode) ? withCode : path));
}

export const appOfferDeclined = createStoredState({
  key: "device/appOfferDeclined",
  schema: z.boolean(),
  initial: false,
});

/** Anybody can write such a link. `server` is null unless it is a bare address, safe to show. */
export const readAppLink = ({ server, path }: Record<string, unknown>) => ({
  server: typeof server === "string" && ORIGIN.test(server) ? server : null,
  path: typeof path === "string" && CODE_PATH.test(path) ? path : inAppPath(path),
});

/** An iPad calls itself a Mac. */
export const isPhoneBrowser = () =>
  Platform.OS === "web" &&
  /Android|iPhone|iPad|Macintosh/.test(navigator.userAgent) &&
  navigator.maxTouchPoints > 0;
