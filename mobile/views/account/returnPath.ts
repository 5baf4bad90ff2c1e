/** Anyone can write a link to the sign-in screen, so only a path of this app is followed. */
export function returnPath(from: unknown) {
  const isOurs = typeof from === "string" && /^(\/[\w-]+)+$/.test(from);
  return isOurs && from !== "/sign-in" ? from : "/";
}
