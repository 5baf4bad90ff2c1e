import assert from "node:assert/strict";
import { eventWithPlayers } from "./events";
import { publishNextRound } from "./rounds";

/** An event of two, whose first round is published. */
export async function runningTable(server: Parameters<typeof eventWithPlayers>[0]) {
  const event = await eventWithPlayers(server, 2);
  const { id: roundId, matches } = await publishNextRound(event);
  const [match] = matches;
  assert.ok(match);
  return { event, roundId, match, player: event.player(match.playerAId) };
}
