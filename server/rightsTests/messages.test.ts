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
  organizer,
  owner,
  ownerAndOrganizer,
  roles,
} from "./roles";
import { type Scene, useScenes } from "./scene";
import { leakCheck } from "./secrets";
import { type CallName, callOf, make } from "./table";
import { wiretap } from "./wiretap";

interface Row {
  hear: Audience;
  /** Made as its row in the table of calls says. */
  after: CallName;
  by?: Role;
  prepare?(scene: Scene): Promise<unknown>;
}

/** A type of message without a row does not compile. */
const table: Partial<Record<LiveMessage["type"], Row>> = {
  matchStarted: { hear: onlookers, after: "startMatch" },
  matchFinished: { hear: onlookers, after: "finishMatch" },
  matchUpdated: {
    hear: onlookers,
    after: "scoreMatch",
    by: "owner",
    prepare: (scene) => make(scene, "finishMatch"),
  },
  resultConfirmed: { hear: onlookers, after: "overrideResult" },
  standingsUpdated: { hear: onlookers, after: "overrideResult" },
  roundPublished: { hear: onlookers, after: "publishRound" },
  roundChanged: { hear: onlookers, after: "startClock" },
  roundTakenBack: { hear: onlookers, after: "takeBackRound" },
  tournamentChanged: { hear: onlookers, after: "editTournament" },
  playersChanged: { hear: onlookers, after: "addWalkIns" },
  terrainChanged: { hear: onlookers, after: "addTerrainPiece" },
  invitationsChanged: { hear: organizer, after: "invite" },
  registrationChanged: { hear: ownerAndOrganizer, after: "reviewList" },
  listChanged: { hear: ownerAndOrganizer, after: "updateList" },
  listSaved: { hear: owner, after: "updateList" },
  notification: { hear: only("opponent", "owner"), after: "startMatch" },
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

test("of a draft round, only the organizer hears", async (t) => {
  const scene = await (await useScenes(t, "open"))("paired");
  const swap = () => make(scene, "setSwaps");
  assert.deepEqual(await whoHears(scene, "roundChanged", swap), ["organizer"]);
  const discard = () => make(scene, "takeBackRound");
  assert.deepEqual(await whoHears(scene, "roundTakenBack", discard), ["organizer"]);
});

test("a follower who loses the right hears nothing more", async (t) => {
  const scene = await (await useScenes(t, "open"))("playing");
  const heard = await whoHears(scene, "matchStarted", async () => {
    await scene.edit({ access: "invite" });
    await make(scene, "revokeInvitation");
    await scene.cast.otherPlayer.call(api.signOut);
    await scene.cast.owner.call(api.startMatch, byId(scene.matchId));
  });
  assert.deepEqual(heard, ["opponent", "owner", "organizer"]);
});
