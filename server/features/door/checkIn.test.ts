import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Round } from "../../../core/contracts/rounds";
import { assertRefused } from "../../testing/client";
import { addWalkIn } from "../../testing/door";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { registrationOf } from "../../testing/lists";
import { bare, finishRound, generateNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

async function checkIn({ organizer, player }: TestEvent, ...names: string[]) {
  for (const name of names) {
    await organizer.call(api.setCheckIn, {
      ...byId(player(name).registrationId),
      body: { checkedIn: true },
    });
  }
}

async function pair({ organizer, tournament }: TestEvent, presentOnly?: boolean) {
  const { round } = await organizer.call(api.pairNextRound, {
    ...byId(tournament.id),
    body: { presentOnly },
  });
  return organizer.call(api.getRound, byId(round.id));
}

const seatedIn = ({ matches }: Round) =>
  matches
    .flatMap(({ nameA, nameB }) => [nameA, nameB ?? ""])
    .sort()
    .join("");

test("a draft pairs those present, follows the marks, and can take everyone again", async (t) => {
  const event = await eventWithPlayers(await useServer(t), [..."ABCDE"]);
  await checkIn(event, "A");
  await assertRefused(pair(event, true), "conflict", /only one is checked in/);
  await checkIn(event, "B");
  const draft = await pair(event, true);
  assert.equal(seatedIn(draft), "AB");

  await checkIn(event, "C");
  await assertRefused(
    event.organizer.call(api.publishRound, bare(draft.id)),
    "stale",
    /C checked in/,
  );
  assert.equal(seatedIn(await pair(event)), "ABC");
  assert.equal(seatedIn(await pair(event, false)), "ABCDE");
});

test("an absentee keeps their seat, and a repair brings them in once they are there", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, [..."ABCDE"]);
  const { organizer, tournament } = event;
  await checkIn(event, ..."ABC");
  const round = await organizer.call(api.publishRound, bare((await pair(event, true)).id));
  const repair = async () => seatedIn(await organizer.call(api.repairRound, bare(round.id)));
  const { players } = await organizer.call(api.getRoster, byId(tournament.id));
  assert.deepEqual(
    players.filter(({ leftOut }) => leftOut).map(({ displayName }) => displayName),
    ["D", "E"],
  );
  assert.equal(await repair(), "ABC");

  await checkIn(event, "D");
  assert.equal(await repair(), "ABCD");
  await addWalkIn(event, "F");
  const late = await (await server.signUp("G")).call(api.requestLateEntry, byId(tournament.id));
  await organizer.call(api.admitLateEntry, byId(late.id));
  assert.equal(await repair(), "ABCDFG");

  await organizer.call(api.clearCheckIns, byId(tournament.id));
  assert.equal((await registrationOf(event.player("A"))).checkedIn, false);
  assert.equal(await repair(), "ABCDFG");
  await finishRound(event, round);
  assert.equal(seatedIn(await generateNextRound(event)), "ABCDEFG");
});

test("a mark goes with the seat", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["A"]);
  const player = event.player("A");
  await checkIn(event, "A");
  await player.call(api.withdraw, byId(player.registrationId));
  await assertRefused(checkIn(event, "A"), "conflict");
  assert.equal((await player.call(api.join, byId(event.tournament.id))).checkedIn, false);
});
