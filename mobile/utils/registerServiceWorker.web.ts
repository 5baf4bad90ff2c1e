/** Browsers offer service workers only on https and localhost. Elsewhere, opening needs the server. */
export function registerServiceWorker() {
  if (!__DEV__) navigator.serviceWorker?.register("/serviceWorker.js").catch(() => {});
}
