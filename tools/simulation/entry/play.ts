import assert from "node:assert/strict";
import { Refusal, statusOfError } from "../../../core/contracts/errors";
import { type Moment, checkGuests, checkMoney, checkSeats, checkTurns } from "./checks";
import type { Crowd, Seat } from "./crowd";
import { moves } from "./moves";

const BEATS = 100;

const urn = Object.entries(moves).flatMap(([name, [weight]]) =>
  Array<string>(weight * 10).fill(name),
);

/** Refusals are passed over, so a move that never works would otherwise go unnoticed. */
export function checkCommonMovesWorked(totals: Record<string, number>, crowds: number) {
  for (const [name, [weight]] of Object.entries(moves)) {
    if (weight * crowds >= 60) assert.ok(totals[name], `"${name}" was refused every time`);
  }
}

async function tryMove(crowd: Crowd, seats: Seat[]) {
  const name = crowd.pick(urn)!;
  try {
    const trying = moves[name]![1](crowd, seats);
    await trying;
    if (trying) crowd.steps.push(name);
  } catch (error) {
    if (error instanceof Refusal && statusOfError[error.code] < 500) return;
    crowd.steps.push(name);
    throw error;
  }
}

async function settle(crowd: Crowd): Promise<Moment> {
  await crowd.server.settle();
  return { tournament: await crowd.read(), seats: await crowd.loadSeats(), now: crowd.now() };
}

/** People come, wait, pay and leave at random, at times three at once. Any of it may be refused. */
export async function playEntry(crowd: Crowd) {
  let before = await settle(crowd);
  for (let beat = 0; beat < BEATS; beat++) {
    const atOnce = crowd.draw(5) ? 1 : 3;
    await Promise.all(Array.from({ length: atOnce }, () => tryMove(crowd, before.seats)));
    const after = await settle(crowd);
    checkSeats(after);
    if (atOnce === 1) checkTurns(before, after);
    await checkMoney(crowd, after);
    await checkGuests(crowd, after);
    assert.deepEqual(crowd.logged, [], "the server logs no fault");
    before = after;
  }
}
