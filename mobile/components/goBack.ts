import { type Href, router } from "expo-router";

/** Goes back, or to `parent` when the screen was opened by a link and has nothing behind it. */
export function goBack(parent: Href = "/") {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
