import type { CallName } from "./index";
import type { Row } from "./row";

// A guest has no column of their own. They have a visitor's rights, those of their seat, and these.

const ofEveryGuest: CallName[] = [
  "getMe",
  "signOut",
  "listRunningEvents",
  "listEventEntries",
  "listLists",
  "createList",
  "listNotifications",
  "listNotificationPrefs",
  "setNotificationPref",
  "registerDevice",
  "listJudgeCalls",
];

const inTheirOwnEvent: CallName[] = ["arrive"];

/** For a guest who holds the seat of the `player`, and for one whose pass is for another event. */
export function guestRights(name: CallName, { may: { open } }: Row) {
  const elsewhere = open.includes("visitor") || ofEveryGuest.includes(name);
  const comesWithSeat = open.includes("player") && !open.includes("outsider");
  return { seated: elsewhere || comesWithSeat || inTheirOwnEvent.includes(name), elsewhere };
}
