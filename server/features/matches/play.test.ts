import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { matchAtTableOne } from "../../testing/matches";
import { generateNextRound, takeBack } from "../../testing/rounds";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { findTournament } from "../access/records";
import { loadStandings } from "../standings/queries";

async function leaderOf({ context: { db } }: TestServer, tournamentId: string) {
  const [leader] = await loadStandings(db, await findTournament(db, tournamentId));
  return [leader?.displayName, leader?.points];
}

test("followers hear each step of a match once, however often it is tapped", async (t) => {
  const server = await useServer(t);
  const { match, round, ana, bo, score, reload } = await matchAtTableOne(server);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ roundId: round.id });

  await Promise.all([ana, bo].map((player) => player.call(api.startMatch, byId(match.id))));
  await Promise.all([ana, bo].map((player) => player.call(api.finishMatch, byId(match.id))));
  await Promise.all([score(ana, 72, 60), score(ana, 72, 60)]);
  const [confirmed] = await Promise.all([score(bo, 72, 60), score(bo, 72, 60)]);
  assert.deepEqual(await ana.call(api.startMatch, byId(match.id)), confirmed);
  assert.deepEqual(await reload(), confirmed);

  const steps = [];
  for (let count = 0; count < 4; count++) {
    const { type, match: heard } = await socket.next(
      "matchStarted",
      "matchFinished",
      "matchUpdated",
      "resultConfirmed",
    );
    steps.push([type, heard.state, heard.version - match.version]);
  }
  assert.deepEqual(steps, [
    ["matchStarted", "inPlay", 1],
    ["matchFinished", "reported", 2],
    ["matchUpdated", "reported", 3],
    ["resultConfirmed", "confirmed", 4],
  ]);
  await socket.next("standingsUpdated");
});

test("the second-listed player's 72 to 60 is their win", async (t) => {
  const server = await useServer(t);
  const { tournament, ana, bo, score } = await matchAtTableOne(server);
  await score(bo, 60, 72);
  assert.equal((await leaderOf(server, tournament.id))[1], 0, "one report counts for nothing");
  await score(ana, 60, 72);
  assert.deepEqual(await leaderOf(server, tournament.id), ["Bo", 3]);
});

test("a report sent again after a lost reply is applied once", async (t) => {
  const server = await useServer(t);
  const { ana, bo, score } = await matchAtTableOne(server);
  const first = await score(ana, 72, 60, "queued");
  await server.stop();
  await server.resume();
  assert.deepEqual(await score(ana, 72, 60, "queued"), first);

  const changed = await score(ana, 75, 60, "later");
  assert.deepEqual(await score(ana, 72, 60, "queued"), changed, "a replay undoes nothing");
  const confirmed = await score(bo, 75, 60, "queued");
  assert.equal(confirmed.state, "confirmed", "another account's id is another report");
  assert.deepEqual(await score(ana, 72, 60, "queued"), confirmed);
});

test("a queued score never overwrites the organizer's result", async (t) => {
  const { organizer, ana, score, reload } = await matchAtTableOne(await useServer(t));
  const ruled = await score(organizer, 50, 55);
  for (const person of [ana, ana, organizer]) {
    await assertRefused(score(person, 72, 60, "queued"), "alreadyConfirmed");
  }
  await assertRefused(score(ana, 72, 60), "alreadyConfirmed");
  assert.deepEqual(await score(ana, 50, 55, "agrees"), ruled);
  assert.deepEqual(await reload(), ruled);
});

test("reports sent at the same moment are both kept", async (t) => {
  const { ana, bo, score, reload } = await matchAtTableOne(await useServer(t));
  await Promise.all([score(ana, 72, 60), score(bo, 60, 72)]);
  const { state, mismatch, reportA, reportB, vpA } = await reload();
  assert.deepEqual(
    { state, mismatch, reportA, reportB, vpA },
    {
      state: "reported",
      mismatch: true,
      reportA: { vpA: 72, vpB: 60 },
      reportB: { vpA: 60, vpB: 72 },
      vpA: null,
    },
  );
  assert.equal((await score(bo, 72, 60)).state, "confirmed");
});

test("a score is two whole numbers from 0 to 100", async (t) => {
  const { match, ana, score } = await matchAtTableOne(await useServer(t));
  for (const vpB of [-1, 101, 60.5, "60", null, undefined]) {
    const response = await ana.send(api.scoreMatch, { ...byId(match.id), body: { vpA: 72, vpB } });
    assert.equal(response.status, 400);
    assert.match(await response.text(), /vpB/);
  }
  assert.deepEqual((await score(ana, 100, 0)).reportA, { vpA: 100, vpB: 0 });
});

test("a visitor or another table's player changes nothing", async (t) => {
  const server = await useServer(t);
  const { match, player, reload } = await matchAtTableOne(server);
  const request = { ...byId(match.id), body: { vpA: 1, vpB: 0 } };
  for (const endpoint of [api.startMatch, api.finishMatch, api.scoreMatch]) {
    await assertRefused(server.visitor.call(endpoint, request), "unauthorized");
    await assertRefused(player("Cy").call(endpoint, request), "forbidden");
  }
  assert.deepEqual(await reload(), match);
  assert.deepEqual(await server.visitor.call(api.getMatch, byId(match.id)), match);
});

test("a draft's matches are hidden from their players and take no result", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["Ana", "Bo"]);
  const { matches } = await generateNextRound(event);
  const request = { ...byId(matches[0]?.id ?? ""), body: { vpA: 1, vpB: 0 } };
  await assertRefused(event.player("Ana").call(api.getMatch, byId(request.params.id)), "notFound");
  await assertRefused(event.player("Ana").call(api.scoreMatch, request), "notFound");
  await assertRefused(event.organizer.call(api.scoreMatch, request), "conflict", /Publish/);
});

test("a private event's match is hidden from outsiders", async (t) => {
  const server = await useServer(t);
  const { match, ana } = await matchAtTableOne(server);
  await server.context.db.updateTable("tournaments").set({ access: "invite" }).execute();
  const outsider = await server.signUp();
  await assertRefused(outsider.call(api.getMatch, byId(match.id)), "notFound");
  await assertRefused(outsider.call(api.startMatch, byId(match.id)), "notFound");
  assert.equal((await ana.call(api.getMatch, byId(match.id))).id, match.id);
});

test("a round taken back, or a cancelled event, takes no score", async (t) => {
  const server = await useServer(t);
  const takenBack = await matchAtTableOne(server);
  await takenBack.score(takenBack.ana, 72, 60, "queued");
  await takeBack(takenBack, takenBack.round);
  await assertRefused(takenBack.score(takenBack.bo, 72, 60, "queued"), "notFound", /taken back/);

  const { tournament, organizer, ana, score } = await matchAtTableOne(server);
  await organizer.call(api.cancelTournament, byId(tournament.id));
  for (const person of [ana, organizer])
    await assertRefused(score(person, 72, 60), "conflict", /cancelled/);
});
