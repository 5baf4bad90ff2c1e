import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { type ImportChoices, importEndpoints } from "../../../core/contracts/imports";
import { listLimits } from "../../../core/contracts/lists";
import { findFaction, pointsOver } from "../../../core/lists";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { createTestListSource } from "../../testing/listSource";
import { editList, listBody, submit } from "../../testing/lists";
import { useServer } from "../../testing/useServer";

async function connectedPlayer(t: TestContext) {
  const { listImports, remote } = createTestListSource();
  const server = await useServer(t, { listImports });
  const ana = (await eventWithPlayers(server, ["Ana"])).player("Ana");
  await ana.call(api.connectListAccount);

  const run = async (body: Partial<ImportChoices> = {}) =>
    (await ana.call(api.importLists, { body })).items;
  const outcomes = async (body?: Partial<ImportChoices>) =>
    (await run(body)).map(({ outcome }) => outcome).join(" ");
  const lists = async () => (await ana.call(api.listLists, { query: { limit: 200 } })).items;
  const [remoteFirst] = remote.lists;
  assert.ok(remoteFirst);
  async function first() {
    const list = (await lists()).find(({ externalId }) => externalId === remoteFirst?.id);
    assert.ok(list);
    return list;
  }
  return { server, remote, remoteFirst, ana, run, outcomes, lists, first };
}

test("the samples arrive labelled, with faction and detachments, once", async (t) => {
  const { ana, outcomes, lists } = await connectedPlayer(t);
  assert.equal((await ana.call(api.getListAccount)).account?.sample, true);
  await Promise.all([outcomes(), outcomes()]);
  await ana.call(api.disconnectListAccount);
  await assertRefused(outcomes(), "conflict");
  await ana.call(api.connectListAccount);
  assert.equal(await outcomes(), "unchanged unchanged unchanged");

  const imported = await lists();
  assert.equal(imported.length, 3);
  for (const list of imported) {
    assert.match(list.name, /^Sample/);
    assert.ok(findFaction(list.faction));
    assert.deepEqual([list.source, list.detachments.length, pointsOver(list)], ["import", 1, 0]);
  }
});

test("importing again updates the same list, which raises the changed-list alert", async (t) => {
  const { ana, remoteFirst, outcomes, first } = await connectedPlayer(t);
  await outcomes();
  const list = await first();
  await submit(ana, list);

  remoteFirst.units.pop();
  assert.equal(await outcomes(), "updated unchanged unchanged");
  const { id, units } = await first();
  assert.deepEqual([id, units], [list.id, remoteFirst.units]);
  assert.equal((await ana.call(api.getRegistration, byId(ana.registrationId))).listChanged, true);
});

test("edits are overwritten only on request, and only the version that was seen", async (t) => {
  const { ana, remoteFirst, outcomes, first } = await connectedPlayer(t);
  await outcomes();
  const seen = await editList(ana, await first(), { name: "Mine" });
  remoteFirst.units.pop();
  assert.match(await outcomes(), /^edited/);

  const latest = await editList(ana, seen, { name: "Mine, again" });
  const replace = ({ id, contentHash }: typeof seen) => ({
    replace: [{ listId: id, contentHash }],
  });
  assert.match(await outcomes(replace(seen)), /^edited/);
  assert.equal((await first()).name, "Mine, again");
  assert.match(await outcomes(replace(latest)), /^updated/);
  assert.equal((await first()).name, remoteFirst.name);
});

test("a list with edits still on the device is left alone", async (t) => {
  const { remoteFirst, outcomes, first } = await connectedPlayer(t);
  await outcomes();
  const before = await first();
  remoteFirst.units.pop();
  assert.match(await outcomes({ unsent: [before.id] }), /^unsent/);
  assert.deepEqual(await first(), before);
});

test("a deleted list comes back with the next import", async (t) => {
  const { ana, outcomes, first } = await connectedPlayer(t);
  await outcomes();
  await ana.call(api.deleteList, { ...byId((await first()).id), query: {} });
  assert.equal(await outcomes(), "created unchanged unchanged");
});

test("a list that can't be taken is named with its reason, and the others arrive", async (t) => {
  const { ana, remoteFirst, run } = await connectedPlayer(t);
  remoteFirst.pointsLimit = -1;
  for (let made = 1; made < listLimits.listsPerAccount; made++) {
    await ana.call(api.createList, { body: listBody() });
  }
  const [unreadable, taken, noRoom] = await run();
  assert.match(unreadable?.reason ?? "", /pointsLimit/);
  assert.equal(taken?.outcome, "created");
  assert.match(noRoom?.reason ?? "", /Delete one to make room/);
});

test("a source that is down gives a refusal that points to pasting", async (t) => {
  const { server, remote, outcomes } = await connectedPlayer(t);
  const bo = await server.signUp();
  remote.down = true;
  await assertRefused(outcomes(), "unavailable", /paste/);
  await assertRefused(bo.call(api.connectListAccount), "unavailable", /paste/);
  assert.deepEqual(await bo.call(api.getListAccount), { account: null });
});

test("nobody reaches another's lists through an import, and visitors are refused", async (t) => {
  const { server, ana, outcomes, first } = await connectedPlayer(t);
  await outcomes();
  const edited = await editList(ana, await first(), { name: "Mine" });
  const bo = await server.signUp();
  await bo.call(api.connectListAccount);
  const replace = [{ listId: edited.id, contentHash: edited.contentHash }];
  await bo.call(api.importLists, { body: { replace } });
  assert.deepEqual(await first(), edited);

  for (const call of Object.values(importEndpoints)) {
    assert.equal((await server.visitor.send(call)).status, 401, call.path);
  }
});
