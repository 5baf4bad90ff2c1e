/** A path from a link or a message is followed only if it stays in this app; any other leads home. */
export const inAppPath = (path: unknown) =>
  typeof path === "string" && /^(\/[\w-]+)+$/.test(path) ? path : "/";
