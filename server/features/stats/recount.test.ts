import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { seededDraw } from "../../../core/pairing/testing/random";
import type { Person } from "../../testing/client";
import { byId } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import { finishRound, publishNextRound, takeBack } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { defineSeason } from "./defineSeason";
import { assertStatsMatchRecount } from "./testing/recount";
import { eventAmong } from "./testing/seasons";

const EVENTS = 5;
const STEPS = 10;
const FACTIONS = ["Orks", "Necrons", "Tyranids"];
const STARTS = ["2031-02-01T09:00:00Z", "2031-07-01T09:00:00Z", "2032-02-01T09:00:00Z"];

/** An event of some of these people and a walk-in, whose `step` does one thing at random. */
async function simulatedEvent(organizer: Person, people: Person[], seed: number) {
  const draw = seededDraw(seed);
  const pick = <Item>(items: readonly Item[]) => items[draw(items.length)]!;
  const roster = people.filter((_, index) => index < 3 || draw(3) > 0);
  const event = await eventAmong(organizer, roster, { startAt: pick(STARTS), roundCount: 10 });
  const request = byId(event.tournament.id);
  for (const player of event.players.slice(1)) {
    await submitNewList(player, { faction: pick(FACTIONS) });
  }
  const walkIns = [{ displayName: "Walk-in", faction: "Orks", nationality: null }];
  await organizer.call(api.addWalkIns, { ...request, body: { walkIns } });

  const score = () => ({ vpA: pick([20, 50, 85]), vpB: pick([20, 50, 85]) });
  const rounds = async () => (await organizer.call(api.listRounds, request)).items;
  async function play() {
    const latest = (await rounds()).at(-1);
    if (latest?.state !== "published") return publishNextRound(event);
    await finishRound(event, await organizer.call(api.getRound, byId(latest.id)), score);
    return publishNextRound(event);
  }
  async function anyTable() {
    const { matches } = await organizer.call(api.getRound, byId(pick(await rounds()).id));
    return byId(pick(matches.filter(({ playerBId }) => playerBId)).id);
  }
  const edit = (body: object) => organizer.call(api.editTournament, { ...request, body });
  const steps = [
    ...[play, play, play, play],
    async () => organizer.call(api.overrideResult, { ...(await anyTable()), body: score() }),
    async () => {
      const body = { forfeit: pick(["a", "b", "both"] as const) };
      await organizer.call(api.forfeitMatch, { ...(await anyTable()), body });
    },
    async () => {
      await takeBack(event, (await rounds()).at(-1)!);
      if ((await rounds()).length === 0) await play();
    },
    () => edit({ startAt: pick(STARTS) }),
    () => edit({ scoring: { win: 20, draw: 10, loss: 0, byeVp: pick([0, 75, 100]) } }),
  ];
  await play();
  return { id: event.tournament.id, step: () => pick(steps)() };
}

for (const seed of [1, 2]) {
  test(`stats equal a recount while events that share players run at once (${seed})`, async (t) => {
    const server = await useServer(t);
    const organizer = await server.signUp();
    const people: Person[] = [];
    while (people.length < 10) people.push(await server.signUp());
    const events = [];
    for (let index = 0; index < EVENTS; index++) {
      events.push(await simulatedEvent(organizer, people, seed * 100 + index));
    }
    const ids = events.map(({ id }) => id);

    for (let step = 0; step < STEPS; step++) {
      await Promise.all(events.map((event) => event.step()));
      await assertStatsMatchRecount(people, ids);
    }
    const season = { name: "Summer to spring", startDate: "2031-06-01", endDate: "2032-03-31" };
    await Promise.all([
      defineSeason(server.context.db, season),
      ...events.map((event) => event.step()),
    ]);
    await assertStatsMatchRecount(people, ids);
    await organizer.call(api.cancelTournament, byId(ids[0]!));
    assert.ok((await assertStatsMatchRecount(people, ids)) >= 3);
  });
}
