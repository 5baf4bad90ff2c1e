import assert from "node:assert/strict";
import { test } from "node:test";
import type { Endpoint } from "../../core/contracts/endpoint";
import { dumpOf } from "../testing/dump";
import { tableNames } from "../testing/testStore";
import { type Role, accesses, roles } from "./roles";
import { type Scene, useScenes } from "./scene";
import { leakCheck } from "./secrets";
import { calls, make } from "./table";

/** Allowances are left out: they count attempts, refused ones too. */
const storedData = async ({ server }: Scene) => ({
  ...(await dumpOf(server.context.db, await tableNames())),
  allowances: [],
});

async function assertAllRefused(
  scene: Scene,
  refused: Role[],
  endpoint: Endpoint,
  request: object,
) {
  await scene.settled();
  const before = await storedData(scene);
  const assertNoLeak = await leakCheck(scene);
  for (const role of refused) {
    const response = await scene.as(role).send(endpoint, request);
    const mustSignIn = role === "visitor" && endpoint.auth === "required";
    const expected = mustSignIn ? [401] : [403, 404];
    assert.ok(expected.includes(response.status), `${role} got ${response.status}`);
    assertNoLeak(role, await response.text());
  }
  assert.deepEqual(await storedData(scene), before);
}

for (const access of accesses) {
  test(`each call of an ${access} event is for those who have the right`, async (t) => {
    const setScene = await useScenes(t, access);

    for (const { name, endpoint, may, at, request } of calls) {
      await t.test(name, async () => {
        let scene = await setScene(at);
        const refused = roles.filter((role) => !may[access].includes(role));
        await assertAllRefused(scene, refused, endpoint, await request(scene));

        for (const role of may[access]) {
          if (endpoint.method !== "GET") scene = await setScene(at);
          const { status, text } = await make(scene, name, role);
          assert.equal(status, endpoint.reply ? 200 : 204, `${role} got ${text}`);
          (await leakCheck(scene))(role, text);
        }
      });
    }
  });
}
