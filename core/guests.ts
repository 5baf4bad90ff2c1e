import { api } from "./contracts/api";
import type { Endpoint } from "./contracts/endpoint";

// A guest is a walk-in who has signed in with a pass. They have a seat in one event and no role,
// so the usual rights make them a player there and a visitor everywhere else.

export const PASS_DAYS = 3;

/** What playing needs, of the calls that concern no one event. */
const ownAffairs = new Set<Endpoint>([
  api.getMe,
  api.signOut,
  api.arrive,
  api.listRunningEvents,
  api.listEventEntries,
  api.listLists,
  api.getList,
  api.createList,
  api.updateList,
  api.deleteList,
  api.listNotifications,
  api.listNotificationPrefs,
  api.setNotificationPref,
  api.registerDevice,
]);

/** A new call is closed to guests unless it is a visitor's, a player's, or named above. */
export function isOpenToGuests(endpoint: Endpoint) {
  const { auth, allowed, method } = endpoint;
  if (auth !== "required" || ownAffairs.has(endpoint)) return true;
  return !!allowed && (method === "GET" || allowed.includes("player"));
}
