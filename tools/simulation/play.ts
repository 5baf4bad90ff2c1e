import assert from "node:assert/strict";
import { api } from "../../core/contracts/api";
import { presetOf } from "../../core/contracts/formats";
import type { Round } from "../../core/contracts/rounds";
import { shuffled } from "../../core/pairing/testing/random";
import { assertRefused } from "../../server/testing/client";
import { byId } from "../../server/testing/events";
import { bare, generateNextRound, previewOf } from "../../server/testing/rounds";
import { addAccount, addWalkIns, correct, drop, incident, settle, takeBackLatest } from "./actions";
import { checkPairing, checkRotation, checkSeating, toRecordedGames } from "./checks";
import type { SimulatedEvent } from "./event";
import { exchange, repair } from "./repairs";

/** Most events are small enough for an exhaustive search. Seats stay free for late entries. */
function drawPlayerCount({ chance, draw }: SimulatedEvent) {
  if (chance(1)) return 120 + draw(100);
  return chance(10) ? 13 + draw(30) : 2 + draw(11);
}

async function swapTwo(event: SimulatedEvent, { id, version }: Round) {
  const [one, other] = shuffled(event.active, event.draw);
  await event.organizer.call(api.setSwaps, {
    ...byId(id),
    body: { swaps: [[one!.id, other!.id]], version },
  });
  await event.did("swap");
}

/** Returns the published round's record, or nothing if the draft was spoiled first. */
async function openRound(event: SimulatedEvent) {
  const { organizer, record, chance } = event;
  const { id, version } = await organizer.call(api.createRound, byId(event.tournament.id));
  const draft = await organizer.call(api.generateRound, {
    ...byId(id),
    body: { replaces: version },
  });
  checkSeating(record, draft);
  const order = (await previewOf(event, id)).basis.players.map((player) => player.id);
  event.steps.push(`format: ${presetOf(record)}`);
  await event.did(`pairing: ${checkPairing(record, order, draft)}`);
  if (chance(10)) await swapTwo(event, draft);
  if (chance(8)) {
    await (chance(50) ? drop(event) : addWalkIns(event, 1));
    await assertRefused(organizer.call(api.publishRound, bare(draft.id)), "stale");
    return void (await event.did("stale draft refused"));
  }

  const round = await organizer.call(api.publishRound, bare(draft.id));
  checkSeating(record, round);
  if (record.rotateTables) {
    checkRotation(record, round);
    event.steps.push("rotation");
  }
  record.rounds.push({ id: round.id, games: toRecordedGames(round) });
  await event.did("publish");
  return record.rounds.at(-1);
}

async function playRound(event: SimulatedEvent) {
  const { organizer, chance, draw } = event;
  const round = await openRound(event);
  if (!round) return;
  const mishapAt = chance(6) ? draw(round.games.length) : -1;
  const incidentAt = draw(round.games.length * 2);
  for (let step = 0; ; step++) {
    if (step === mishapAt) return takeBackLatest(event);
    if (step === incidentAt) {
      await incident(event);
      if (chance(40)) await drop(event);
      if (chance(70)) await repair(event);
      if (chance(25)) await exchange(event);
    }
    const game = event.pick(round.games.filter(({ result }) => !result));
    if (!game) break;
    await event.did(await settle(event, game));
  }
  await organizer.call(api.closeRound, byId(round.id));
  await event.did("close");
  if (chance(5)) await takeBackLatest(event);
}

export async function playEvent(event: SimulatedEvent) {
  const { organizer, tournament, record, chance } = event;
  const size = drawPlayerCount(event);
  const accounts = event.draw(Math.min(size, 7));
  for (let joined = 0; joined < accounts; joined++) await addAccount(event);
  await addWalkIns(event, size - accounts);

  while (record.rounds.length < tournament.roundCount) {
    while (chance(35)) await incident(event);
    if (event.active.length >= 2) await playRound(event);
    else if (record.rounds.length === 0) await addWalkIns(event, 2);
    else {
      await assertRefused(generateNextRound(event), "conflict", /two players/);
      await organizer.call(api.endEarly, byId(tournament.id));
      await event.did("early end");
      break;
    }
  }

  await correct(event);
  assert.equal((await organizer.call(api.getTournament, byId(tournament.id))).state, "completed");
}
