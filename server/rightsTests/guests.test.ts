import assert from "node:assert/strict";
import { test } from "node:test";
import type { Person } from "../testing/client";
import { publishEvent } from "../testing/events";
import { type Scene, useScenes } from "./scene";
import { calls } from "./table";
import { guestRights } from "./table/guests";

/** Turns an account into a guest with all that it holds, so that each row's scene serves as it is. */
const makeGuest = ({ server }: Scene, { id }: Person, guestOf: string) =>
  server.context.db
    .updateTable("users")
    .set({ kind: "walkIn", email: null, guestOf })
    .where("id", "=", id)
    .execute();

/** Each of these uses up what its request holds, so a second caller has to find it used. */
const once = ["signIn", "redeemPass", "joinAsGuest"];

test("a guest may do what their seat needs, and nothing beyond their event", async (t) => {
  const setScene = await useScenes(t, "open");
  for (const row of calls) {
    const { name, endpoint } = row;
    await t.test(name, async () => {
      const scene = await setScene(row.at === "none" ? "draft" : row.at);
      const { player, outsider, owner } = scene.cast;
      const request = await row.request(scene);
      await makeGuest(scene, player, scene.tournament.id);
      await makeGuest(scene, outsider, (await publishEvent(owner)).id);

      const { seated, elsewhere } = guestRights(name, row);
      for (const [guest, may] of [
        [outsider, elsewhere],
        [player, seated],
      ] as const) {
        const response = await guest.send(endpoint, request as object);
        const story = `${guest.name} got ${await response.text()}`;
        assert.ok(may ? response.ok : [403, 404].includes(response.status), story);
        if (once.includes(name)) break;
      }
    });
  }
});
