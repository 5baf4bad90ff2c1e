import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { type TestEvent, byId, eventWithPlayers } from "../../testing/events";
import { matchAtTableOne } from "../../testing/matches";
import { finishRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

/** The results in the log, earliest first: the action, and player A's VP before and after. */
async function loggedResults({ organizer, tournament }: TestEvent) {
  const { items } = await organizer.call(api.listLog, { ...byId(tournament.id), query: {} });
  return items
    .filter(({ action }) => /result|forfeit/i.test(action))
    .map(({ action, before, after }) => [action, before.matches?.[0]?.vpA, after.matches?.[0]?.vpA])
    .reverse();
}

test("the organizer settles a mismatch, and corrects it after the event has completed", async (t) => {
  const event = await matchAtTableOne(await useServer(t), { roundCount: 1 });
  const { organizer, ana, bo, score } = event;
  await score(ana, 80, 40);
  await score(bo, 40, 80);
  const settled = await score(organizer, 80, 45);
  assert.deepEqual([settled.state, settled.mismatch, settled.vpB], ["confirmed", false, 45]);
  await finishRound(event, event.round);

  const corrected = await score(organizer, 40, 80);
  assert.deepEqual(await score(organizer, 40, 80), corrected);
  assert.deepEqual(await loggedResults(event), [
    ["resultEntered", null, 80],
    ["resultEntered", null, 72],
    ["resultCorrected", 80, 40],
  ]);
});

test("an organizer who plays reports like a player, and overrides only by a logged call", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 1);
  const { organizer, tournament } = event;
  await organizer.call(api.join, byId(tournament.id));
  const { matches } = await publishNextRound(event);
  const request = { ...byId(matches[0]?.id ?? ""), body: { vpA: 90, vpB: 10 } };

  assert.equal((await organizer.call(api.scoreMatch, request)).state, "reported");
  assert.deepEqual(await loggedResults(event), []);
  assert.equal((await organizer.call(api.overrideResult, request)).state, "confirmed");
  assert.deepEqual(await loggedResults(event), [["ownResultOverridden", 90, 90]]);
  await assertRefused(
    organizer.call(api.scoreMatch, { ...request, body: { vpA: 1, vpB: 0 } }),
    "alreadyConfirmed",
  );
});

test("a forfeit is stored at the event's byeVp, and logged", async (t) => {
  const scoring = { win: 3, draw: 1, loss: 0, byeVp: 75 };
  const event = await matchAtTableOne(await useServer(t), { scoring });
  const forfeit = (who: "a" | "b" | "both") =>
    event.organizer.call(api.forfeitMatch, { ...byId(event.match.id), body: { forfeit: who } });
  const { state, vpA, vpB } = await forfeit("b");
  assert.deepEqual([state, vpA, vpB], ["confirmed", 75, 0]);
  await forfeit("both");
  assert.deepEqual(await loggedResults(event), [
    ["forfeitEntered", null, 75],
    ["forfeitEntered", 75, 0],
  ]);
});

test("a player can't override or forfeit, in their own match or another", async (t) => {
  const { match, ana, player, reload } = await matchAtTableOne(await useServer(t));
  const request = { ...byId(match.id), body: { vpA: 100, vpB: 0, forfeit: "b" as const } };
  for (const person of [ana, player("Cy")]) {
    await assertRefused(person.call(api.overrideResult, request), "forbidden");
    await assertRefused(person.call(api.forfeitMatch, request), "forbidden");
  }
  assert.deepEqual(await reload(), match);
});
