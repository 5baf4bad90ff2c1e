import assert from "node:assert/strict";
import { api } from "../../core/contracts/api";
import type { Round } from "../../core/contracts/rounds";
import { pairByBacktracking } from "../../core/pairing/testing/backtracking";
import { shuffled } from "../../core/pairing/testing/random";
import { assertRefused } from "../../server/testing/client";
import { byId } from "../../server/testing/events";
import { LARGEST_EXHAUSTIVE_POOL, asPairs, contenders, toRecordedGames } from "./checks";
import type { SimulatedEvent } from "./event";
import type { RecordedGame } from "./record";

const playersOf = ({ a, b }: RecordedGame) => (b ? [a, b] : [a]);

/** Checks that every other game is as it was, records the new ones, and returns them. */
function takeIn({ record }: SimulatedEvent, repaired: Round, opened: RecordedGame[]) {
  const round = record.rounds.at(-1)!;
  const kept = round.games.filter((game) => !opened.includes(game));
  const games = toRecordedGames(repaired);
  for (const { id, a, b, table } of kept.filter(({ b }) => b)) {
    const now = games.find((game) => game.id === id);
    assert.deepEqual(now, { id, a, b, table }, "nobody else's table moves");
  }
  assert.equal(new Set(games.map(({ table }) => table)).size, games.length, "no number twice");
  round.games = games.map((game) => ({
    ...game,
    ...kept.find(({ id }) => id === game.id),
    table: game.table,
  }));
  return games.filter(({ id }) => !kept.some((game) => game.id === id));
}

export async function repair(event: SimulatedEvent) {
  const { organizer, record, active, chance } = event;
  const { id, games } = record.rounds.at(-1)!;
  const played = games.find(({ b, result }) => b && result);
  const call = (matchIds: string[]) =>
    organizer.call(api.repairRound, { ...byId(id), body: { matchIds } });
  if (played && chance(20)) await assertRefused(call([played.id]), "conflict", /has a result/);
  if (active.length < 2) return;

  const open = games.filter(({ b, result }) => b && !result);
  const named = shuffled(open, event.draw).slice(0, event.draw(3));
  const isActive = (playerId: string) => active.some((player) => player.id === playerId);
  const opened = games.filter(
    (game) =>
      !game.b || named.includes(game) || (open.includes(game) && !playersOf(game).every(isActive)),
  );
  const everyone = contenders({ ...record, rounds: record.rounds.slice(0, -1) });
  const seatedElsewhere = everyone.flatMap((player) => {
    const game = games.find(
      (each) => !opened.includes(each) && playersOf(each).includes(player.id),
    );
    const opponent = game?.a === player.id ? game.b : game?.a;
    return opponent ? { ...player, opponents: [...player.opponents, opponent] } : [];
  });
  const players = everyone
    .filter((player) => !seatedElsewhere.some((other) => other.id === player.id))
    .sort((a, b) => a.place - b.place);

  const made = takeIn(event, await call(named.map((game) => game.id)), opened);
  assert.deepEqual(
    made.flatMap(playersOf).sort(),
    players.map((each) => each.id).sort(),
    "the pool is seated",
  );
  assert.equal(made.length, Math.ceil(players.length / 2), "one bye at most");
  const needsLot = new Set(players.map(({ place }) => place)).size < players.length;
  if (needsLot || players.length > LARGEST_EXHAUSTIVE_POOL) return event.did("repair");

  const lookAhead = { rounds: record.roundCount - record.rounds.length, seatedElsewhere };
  const best = pairByBacktracking({ players, rules: record.rules, lookAhead });
  assert.deepEqual(asPairs(made), asPairs(best.tables), "the pool has its one right pairing");
  await event.did("repair: exhaustive search agrees");
}

export async function exchange(event: SimulatedEvent) {
  const { organizer, record, active, pick } = event;
  const { id, games } = record.rounds.at(-1)!;
  const opened = shuffled(
    games.filter(({ b, result }) => !b || !result),
    event.draw,
  ).slice(0, 2);
  const [one, other] = opened.map(
    (game) => pick(active.filter((player) => playersOf(game).includes(player.id)))?.id,
  );
  if (!one || !other) return;

  const repaired = await organizer.call(api.repairRound, {
    ...byId(id),
    body: { exchange: [one, other] },
  });
  const moved = (player: string) => (player === one ? other : player === other ? one : player);
  const expected = opened.map(({ a, b }) => ({ a: moved(a), b: b && moved(b) }));
  assert.deepEqual(
    asPairs(takeIn(event, repaired, opened)),
    asPairs(expected),
    "two seats changed",
  );
  await event.did("exchange");
}
