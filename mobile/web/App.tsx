import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";
import { useEffect } from "react";
import { fetchRoundedFont } from "../components/useRoundedFont.web";
import { loadLaterViews } from "./Awaited";

/** How long the first screen's replies may have the network to themselves. */
const HEAD_START_MS = 3000;
/** Lets that screen be drawn, and make its other calls. */
const SETTLING_MS = 300;

/** A link to any other screen needs the later views at once. */
const FIRST_SCREENS = /^\/(door|pass|events\/[^/]+(\/live|\/seat)?)?$/;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function fetchTheRest(firstReplies: Promise<void>) {
  await Promise.race([firstReplies, pause(HEAD_START_MS)]);
  await pause(SETTLING_MS);
  fetchRoundedFont();
  await loadLaterViews();
  // Browsers offer service workers only on https and localhost. Elsewhere, opening needs the server.
  if (!__DEV__) await navigator.serviceWorker?.register("/serviceWorker.js").catch(() => {});
}

export function showApp(firstReplies: Promise<void>) {
  if (!FIRST_SCREENS.test(location.pathname)) void loadLaterViews();
  registerRootComponent(function App() {
    useEffect(() => void fetchTheRest(firstReplies), []);
    return <ExpoRoot context={ctx} />;
  });
}
