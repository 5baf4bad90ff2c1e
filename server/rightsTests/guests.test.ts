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

test("a guest may do what their seat needs, and nothing beyond their event", async (t) => {
  const setScene = await useScenes(t, "open");
  for (const row of calls) {
    await t.test(row.name, async () => {
      const { seated, elsewhere } = guestRights(row.name, row);
      for (const [role, may] of [
        ["outsider", elsewhere],
        ["player", seated],
      ] as const) {
        const scene = await setScene(row.at === "none" ? "draft" : row.at);
        const request = await row.request(scene);
        const guest = scene.cast[role];
        const own = role === "player" ? scene.tournament : await publishEvent(scene.cast.owner);
        await makeGuest(scene, guest, own.id);

        const response = await guest.send(row.endpoint, request as object);
        const story = `${guest.name} got ${await response.text()}`;
        assert.ok(may ? response.ok : [403, 404].includes(response.status), story);
      }
    });
  }
});
