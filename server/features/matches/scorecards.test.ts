import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Cell } from "../../../core/contracts/scorecards";
import { asItStands, runningScoreOf } from "../../../core/live/runningScores";
import { standingsOf } from "../../../core/standings";
import { type Person, assertRefused } from "../../testing/client";
import { byId } from "../../testing/events";
import { matchAtTableOne } from "../../testing/matches";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { findTournament } from "../access/records";

async function tableWithCard(server: TestServer) {
  const table = await matchAtTableOne(server);
  const enter = (person: Person, cell: Cell, vp: number, was: number | null = null) =>
    person.call(api.enterCell, { ...byId(table.match.id), body: { side: "a", cell, vp, was } });
  return { ...table, enter };
}

test("the first entry starts the game, and later ones leave the shared replies valid", async (t) => {
  const server = await useServer(t);
  const { tournament, round, match, ana, bo, enter } = await tableWithCard(server);
  const stateInRound = async () =>
    (await server.visitor.call(api.getRound, byId(round.id))).matches.find(
      ({ id }) => id === match.id,
    )?.state;
  assert.equal(await stateInRound(), "waiting");
  await enter(ana, "primary1", 0);
  assert.equal(await stateInRound(), "inPlay");

  const { version, sequence } = await findTournament(server.context.db, tournament.id);
  const card = await enter(bo, "secondary2", 8);
  assert.deepEqual(
    [card.a, card.vpA, card.vpB, card.battleRound],
    [{ battleReady: 10, primary1: 0, secondary2: 8 }, 18, 10, 2],
  );
  assert.deepEqual(await server.visitor.call(api.getScorecard, byId(match.id)), card);
  const after = await findTournament(server.context.db, tournament.id);
  assert.deepEqual([after.version, after.sequence], [version, sequence]);
});

test("the running scores hold each entry as soon as it is answered", async (t) => {
  const { round, match, ana, enter } = await tableWithCard(await useServer(t));
  const vpA = async () =>
    runningScoreOf((await ana.call(api.getRunningScores, byId(round.id))).scores, match.id)?.vpA;
  assert.equal(await vpA(), undefined);
  await enter(ana, "primary1", 5);
  assert.equal(await vpA(), 15);
  await enter(ana, "primary1", 3, 5);
  assert.equal(await vpA(), 13);
});

test("of two entries for one cell at the same moment, one is refused as stale", async (t) => {
  const { ana, bo, enter } = await tableWithCard(await useServer(t));
  const outcomes = await Promise.allSettled([enter(ana, "primary2", 5), enter(bo, "primary2", 10)]);
  const refusals = outcomes.flatMap((each) => (each.status === "rejected" ? each.reason.code : []));
  assert.deepEqual(refusals, ["stale"]);
});

test("the opponent hears every entry, and the hall the latest totals, gathered", async (t) => {
  const server = await useServer(t);
  const { round, match, ana, bo, enter } = await tableWithCard(server);
  const [opponent, hall] = [await bo.openSocket(), await server.visitor.openSocket()];
  for (const socket of [opponent, hall]) await socket.subscribe({ roundId: round.id });
  const cells = ["primary1", "primary2", "primary3"] as const;
  for (const cell of cells) await enter(ana, cell, 5);

  for (const vpA of [15, 20, 25]) {
    assert.equal((await opponent.next("scorecardChanged")).scorecard.vpA, vpA);
  }
  let heard;
  do heard = runningScoreOf((await hall.next("runningScores")).scores, match.id);
  while (heard?.version !== cells.length);
  assert.deepEqual(heard, { battleRound: 3, vpA: 25, vpB: 10, version: 3 });
  assert.ok((await hall.drain()).every(({ type }) => type !== "scorecardChanged"));
});

test("a card counts only as it stands, where a report outranks it", async (t) => {
  const server = await useServer(t);
  const { tournament, round, ana, bo, enter, score } = await tableWithCard(server);
  async function leaders() {
    const ledger = await ana.call(api.getLedger, byId(tournament.id));
    const { matches } = await ana.call(api.getRound, byId(round.id));
    const { scores } = await ana.call(api.getRunningScores, byId(round.id));
    return [ledger, asItStands(ledger, matches, scores).ledger].map(
      (each) => standingsOf(each).items.find(({ wins }) => wins > 0)?.displayName,
    );
  }
  await enter(ana, "primary1", 5);
  assert.deepEqual(await leaders(), [undefined, "Ana"]);
  await score(bo, 15, 40);
  assert.deepEqual(await leaders(), [undefined, "Bo"]);
});

test("a confirmed result closes the card and keeps it", async (t) => {
  const { ana, bo, enter, score } = await tableWithCard(await useServer(t));
  await enter(ana, "primary1", 5);
  await score(ana, 15, 10);
  const card = await enter(bo, "battleReady", 0, 10);
  await score(bo, 15, 10);
  await assertRefused(enter(ana, "primary2", 5), "alreadyConfirmed");
  assert.deepEqual(await enter(bo, "battleReady", 0, 10), card);
});
