import { randomId } from "./randomId";

// Tabs share their outboxes. If two sent one at once, an edit could arrive again after a later one.
// Web Locks would do, but plain http has none.

/** Longer than a call may take. After this, a tab that is frozen or gone loses its turn. */
const TURN_MS = 15_000;

const thisTab = randomId();
const held = new Set<string>();
const keyOf = (name: string) => `device/turn/${name}`;
const readTurn = (name: string) => localStorage.getItem(keyOf(name))?.split(" ") ?? [];

/** Whether this tab may send now. It keeps the turn by asking again. */
export function takeTurn(name: string) {
  try {
    const [tab, since] = readTurn(name);
    if (tab !== thisTab && Math.abs(Date.now() - Number(since)) < TURN_MS) return false;
    localStorage.setItem(keyOf(name), `${thisTab} ${Date.now()}`);
    held.add(name);
  } catch {
    // With no storage to agree through, sending matters more than taking turns.
  }
  return true;
}

export function endTurn(name: string) {
  if (held.delete(name) && readTurn(name)[0] === thisTab) localStorage.removeItem(keyOf(name));
}

window.addEventListener("pagehide", () => held.forEach(endTurn));
