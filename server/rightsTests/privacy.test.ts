import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { assertRefused } from "../testing/client";
import { byId, publishEvent } from "../testing/events";
import {
  type Role,
  accesses,
  fieldAndStaff,
  onlookers,
  organizers,
  playerAndStaff,
  roles,
  staff,
  tableAndStaff,
} from "./roles";
import type { Scene } from "./scene";
import { marks, stages, useScenes } from "./scene";
import { leakCheck } from "./secrets";
import { type CallName, callOf, calls, make } from "./table";
import { wiretap } from "./wiretap";

const reads = calls.filter(({ endpoint }) => endpoint.method === "GET");

/** Also the calls that are too early for the stage, since that is when a secret is at stake. */
async function readEverything(scene: Scene, role: Role) {
  const texts = [];
  for (const { name } of reads) texts.push((await make(scene, name, role)).text);
  for (const scope of ["mine", "organizing"]) {
    texts.push(await (await scene.as(role).send(api.listTournaments, { query: { scope } })).text());
  }
  return texts;
}

async function whoMay(scene: Scene, name: CallName) {
  const allowed = [];
  for (const role of roles) if ((await make(scene, name, role)).status === 200) allowed.push(role);
  return allowed;
}

for (const access of accesses) {
  test(`no reply or message of an ${access} event gives a secret away`, async (t) => {
    const scene = await (await useScenes(t, access))("none");
    const tap = await wiretap(scene);
    for (const stage of stages) {
      await scene.advanceTo(stage);
      if (stage === "joined") await make(scene, "reviewList");
      const assertNoLeak = await leakCheck(scene);
      const heard = await tap.take();
      for (const role of roles) {
        const texts = [...heard[role], ...(await readEverything(scene, role))];
        for (const text of texts) assertNoLeak(role, text);
      }
      await tap.followEvent();
    }
  });
}

test("a draft tournament is for its staff alone", async (t) => {
  const scene = await (await useScenes(t, "open"))("draft");
  const ofTournament = reads.filter(({ endpoint }) => endpoint.path.startsWith("/tournaments/:id"));
  for (const { name, may } of ofTournament.filter(({ name }) => name !== "getPrintout")) {
    assert.deepEqual(
      await whoMay(scene, name),
      may.open.filter((role) => staff.open.includes(role)),
      name,
    );
  }
  await assertRefused(scene.cast.outsider.call(api.join, byId(scene.tournament.id)), "notFound");
});

test("before round 1, the pairings and the lists are not for the players", async (t) => {
  const scene = await (await useScenes(t, "open"))("paired");
  assert.deepEqual(await whoMay(scene, "getRound"), organizers.open);
  assert.deepEqual(await whoMay(scene, "getMatch"), organizers.open);
  assert.deepEqual(await whoMay(scene, "getSubmittedList"), playerAndStaff.open);
  for (const name of ["startMatch", "finishMatch", "scoreMatch"] as const) {
    assert.deepEqual(await whoMay(scene, name), [], name);
  }
  const query = { kind: "pairingsByName", format: "html", roundId: scene.roundId } as const;
  const printout = scene.cast.player.call(api.getPrintout, { ...byId(scene.tournament.id), query });
  await assertRefused(printout, "notFound");
});

for (const access of accesses) {
  test(`the lists of an ${access} event reach those to whom they are published`, async (t) => {
    const scene = await (await useScenes(t, access))("joined");
    const tap = await wiretap(scene);
    await callOf("withdrawReopenRequest").request(scene);
    const audiences = [
      ["players", fieldAndStaff],
      ["everyone", onlookers],
      [null, playerAndStaff],
    ] as const;
    for (const [to, audience] of audiences) {
      await scene.organizer.call(api.publishLists, { ...byId(scene.tournament.id), body: { to } });
      const assertNoLeak = await leakCheck(scene);
      const heard = await tap.take();
      const known = new Map<Role, string>();
      for (const role of roles) {
        const names = ["listPlayers", "getSubmittedList", "downloadLists"] as const;
        const texts = await Promise.all(names.map((name) => make(scene, name, role)));
        known.set(role, texts.map(({ text }) => text).join());
        assertNoLeak(role, [...heard[role], known.get(role)].join());
      }
      for (const mark of [marks.unit, marks.detachment]) {
        const knowing = roles.filter((role) => known.get(role)?.includes(mark));
        assert.deepEqual(knowing, audience[access], `${mark}, published to ${to}`);
      }
    }
  });
}

test("an event of one's own is no way into the parts of another", async (t) => {
  const scene = await (await useScenes(t, "invite"))("playing");
  const { outsider, owner: organizer } = scene.cast;
  const { id } = await publishEvent(outsider);
  const terrain = () => organizer.call(api.listTerrain, byId(scene.tournament.id));
  const before = await terrain();
  const [piece] = before.items;
  assert.ok(piece);

  const params = { id, pieceId: piece.id, roundId: scene.roundId };
  const query = { kind: "pairingsByName", format: "csv", roundId: scene.roundId } as const;
  await assertRefused(outsider.call(api.getPrintout, { params, query }), "notFound");
  await assertRefused(outsider.call(api.updateTerrainPiece, { params, body: piece }), "notFound");
  await outsider.send(api.removeTerrainPiece, { params });
  await outsider.send(api.takeBackRound, { params });
  assert.deepEqual(await terrain(), before);
  assert.equal((await organizer.call(api.getRound, byId(scene.roundId))).state, "published");
});

test("another player's list can't be submitted or written over by its id", async (t) => {
  const scene = await (await useScenes(t, "open"))("joined");
  const { list, cast, tournament } = scene;
  const seat = await cast.opponent.call(api.join, byId(tournament.id));
  const body = { ...list, name: "Mine now", listId: list.id, baseHash: list.contentHash };
  await assertRefused(cast.opponent.call(api.submitList, { ...byId(seat.id), body }), "notFound");
  await assertRefused(cast.opponent.call(api.createList, { body }), "notFound");
  await assertRefused(cast.opponent.call(api.updateList, { ...byId(list.id), body }), "notFound");
  assert.deepEqual(await cast.player.call(api.getList, byId(list.id)), list);
});

for (const access of accesses) {
  test(`a dispute in an ${access} event stays with its table and the staff`, async (t) => {
    const scene = await (await useScenes(t, access))("playing");
    const tap = await wiretap(scene);
    const match = byId(scene.matchId);
    const whoReads = async (vp: number) => {
      const heard = await tap.take();
      const shows = (texts: string[]) => texts.some((text) => text.includes(`"vpA":${vp}`));
      const byCall = [];
      for (const role of roles) if (shows(await readEverything(scene, role))) byCall.push(role);
      return { byCall, bySocket: roles.filter((role) => shows(heard[role])) };
    };
    const insiders = { byCall: tableAndStaff.open, bySocket: tableAndStaff.open };

    await scene.cast.player.call(api.scoreMatch, { ...match, body: { vpA: 81, vpB: 20 } });
    await tap.take();
    await scene.cast.opponent.call(api.scoreMatch, { ...match, body: { vpA: 17, vpB: 80 } });
    assert.deepEqual(await whoReads(17), insiders);

    await scene.cast.judge.call(api.overrideResult, { ...match, body: { vpA: 50, vpB: 50 } });
    assert.deepEqual(await whoReads(17), insiders);
    assert.deepEqual((await whoReads(81)).byCall, insiders.byCall);
  });
}
