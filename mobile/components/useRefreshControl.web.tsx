/** Browsers have no pull to refresh inside a page. */
export function useRefreshControl() {
  return undefined;
}
