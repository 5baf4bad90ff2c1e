import { setImmediate as nextTurn } from "node:timers/promises";

let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs reads of stats one at a time, each in a turn of the event loop of its own. SQLite blocks the
 * process while it reads, so this way a live update waits for one read and never for a crowd's.
 */
export function oneReadAtATime<Reply>(read: () => Promise<Reply>) {
  const reply = queue.then(() => nextTurn()).then(read);
  queue = reply.catch(() => {});
  return reply;
}
