import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { type LiveMessage, parseServerFrame } from "../../core/contracts/live";
import { byId } from "../testing/events";
import {
  type Audience,
  type Role,
  accesses,
  onlookers,
  only,
  organizers,
  owner,
  player,
  playerAndStaff,
  roles,
  staff,
  tableAndStaff,
} from "./roles";
import type { Scene } from "./scene";
import { useScenes } from "./scene";
import { leakCheck } from "./secrets";
import { type CallName, callOf, make } from "./table";
import { calls } from "./table/index";
import { wiretap } from "./wiretap";

interface Row {
  hear: Audience;
  /** Made as its row in the table of calls says. */
  after: CallName;
  by?: Role;
  prepare?(scene: Scene): Promise<unknown>;
}

/** A type of message without a row does not compile. */
const table: Record<LiveMessage["type"], Row> = {
  matchStarted: { hear: onlookers, after: "startMatch" },
  matchFinished: { hear: onlookers, after: "finishMatch" },
  matchUpdated: {
    hear: onlookers,
    after: "scoreMatch",
    by: "player",
    prepare: (scene) => make(scene, "finishMatch"),
  },
  resultConfirmed: { hear: onlookers, after: "overrideResult" },
  scorecardChanged: { hear: only("opponent", "player"), after: "enterCell", by: "player" },
  runningScores: { hear: onlookers, after: "enterCell" },
  judgeCallsChanged: { hear: tableAndStaff, after: "callJudge" },
  announcementChanged: { hear: onlookers, after: "setAnnouncement" },
  standingsUpdated: { hear: onlookers, after: "overrideResult" },
  roundPublished: { hear: onlookers, after: "publishRound" },
  roundChanged: { hear: onlookers, after: "startClock" },
  roundTakenBack: { hear: onlookers, after: "takeBackRound" },
  tournamentChanged: { hear: onlookers, after: "editTournament" },
  playersChanged: { hear: onlookers, after: "addWalkIns" },
  terrainChanged: { hear: onlookers, after: "addTerrainPiece" },
  invitationsChanged: { hear: organizers, after: "invite" },
  registrationChanged: { hear: playerAndStaff, after: "reviewList" },
  listChanged: { hear: playerAndStaff, after: "updateList" },
  listSaved: { hear: player, after: "updateList" },
  staffChanged: { hear: owner, after: "addStaff" },
  doorChanged: { hear: staff, after: "openDoor" },
  notesChanged: { hear: staff, after: "addPlayerNote" },
  ticketsChanged: { hear: organizers, after: "createCoupon" },
  logChanged: { hear: staff, after: "overrideResult" },
  accountChanged: { hear: player, after: "setNotificationPref", by: "player" },
  notificationsRemoved: { hear: only("otherPlayer", "opponent", "player"), after: "takeBackRound" },
  notification: { hear: only("opponent", "player"), after: "startMatch" },
};

async function whoHears(scene: Scene, type: string, cause: () => Promise<unknown>) {
  const tap = await wiretap(scene);
  await cause();
  const heard = await tap.take();
  tap.close();
  const assertNoLeak = await leakCheck(scene);
  for (const role of roles) heard[role].forEach((text) => assertNoLeak(role, text));
  return roles.filter((role) =>
    heard[role].some((text) => parseServerFrame(JSON.parse(text)).type === type),
  );
}

for (const access of accesses) {
  test(`each live message of an ${access} event reaches those who may hear it`, async (t) => {
    const setScene = await useScenes(t, access);

    for (const [type, { hear, after, by, prepare }] of Object.entries(table)) {
      await t.test(type, async () => {
        const scene = await setScene(callOf(after).at);
        await prepare?.(scene);
        const heard = await whoHears(scene, type, async () => {
          await make(scene, after, by);
          if (after === "publishRound") scene.draftIds = [];
        });
        assert.deepEqual(heard, hear[access]);
      });
    }
  });
}

test("of a draft round, only the organizers hear", async (t) => {
  const scene = await (await useScenes(t, "open"))("paired");
  const swap = () => make(scene, "setSwaps");
  assert.deepEqual(await whoHears(scene, "roundChanged", swap), organizers.open);
  const discard = () => make(scene, "takeBackRound");
  assert.deepEqual(await whoHears(scene, "roundTakenBack", discard), organizers.open);
});

test("a follower who loses the right hears nothing more", async (t) => {
  const scene = await (await useScenes(t, "open"))("playing");
  const heard = await whoHears(scene, "matchStarted", async () => {
    await scene.edit({ access: "invite" });
    await make(scene, "revokeInvitation");
    await scene.cast.otherPlayer.call(api.signOut);
    const { items } = await scene.organizer.call(api.listStaff, byId(scene.tournament.id));
    await scene.organizer.call(
      api.removeStaff,
      byId(items.find(({ role }) => role === "judge")?.id ?? ""),
    );
    await scene.cast.player.call(api.startMatch, byId(scene.matchId));
  });
  assert.deepEqual(heard, ["opponent", "player", "organizer", "owner"]);
});

/** These store nothing that a screen shows, or what they store is its sender's alone to watch. */
const silent: CallName[] = [
  "requestCode",
  "signIn",
  "signOut",
  "registerDevice",
  "quoteTicket",
  "previewPass",
  "previewDoor",
  "connectListAccount",
  "disconnectListAccount",
  "retrySyncedResults",
];

test("every write reaches its author's other devices", async (t) => {
  const setScene = await useScenes(t, "open");
  for (const { name, endpoint, may, at, request } of calls) {
    if (endpoint.method === "GET" || silent.includes(name)) continue;
    await t.test(name, async () => {
      const scene = await setScene(at);
      const author = may.open.at(-1) ?? "visitor";
      const prepared = await request(scene);
      const tap = await wiretap(scene, [author]);
      await scene.as(author).send(endpoint, prepared as object);
      assert.notDeepEqual((await tap.take())[author], []);
      tap.close();
    });
  }
});
