import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { type ListInput, listInputSchema, listLimits } from "../../../core/contracts/lists";
import { MAX_LIST_TEXT_BYTES, hashList } from "../../../core/lists";
import { SEEDED, anyTypedList } from "../../../core/lists/testing/lists";
import { type Person, assertRefused } from "../../testing/client";
import { byId } from "../../testing/events";
import { listBody } from "../../testing/lists";
import { useServer } from "../../testing/useServer";
import { transact } from "../../work";
import { createList } from "./save";

const create = (owner: Person, body: Partial<ListInput> & { id?: string } = {}) =>
  owner.call(api.createList, { body: { ...listBody(), ...body } });

const save = (owner: Person, id: string, body: Partial<ListInput> & { baseHash?: string }) =>
  owner.call(api.updateList, { ...byId(id), body: { ...listBody(), ...body } });

const namesOf = async (owner: Person) =>
  (await owner.call(api.listLists, { query: {} })).items.map(({ name }) => name).sort();

test("an edit that leaves out the text and its source keeps them", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const list = await create(ada, { rawText: "As exported", source: "import", externalId: "x1" });
  const edited = await save(ada, list.id, { name: "Renamed" });
  assert.deepEqual(
    [edited.name, edited.rawText, edited.source, edited.externalId],
    ["Renamed", "As exported", "import", "x1"],
  );
  assert.notEqual(edited.contentHash, list.contentHash);
  assert.equal((await create(ada)).source, "builder");
});

test("only its owner can read, edit or delete a list", async (t) => {
  const server = await useServer(t);
  const [ada, ben] = [await server.signUp(), await server.signUp()];
  const list = await create(ada);
  const { id, contentHash: baseHash } = list;

  await assertRefused(ben.call(api.getList, byId(id)), "notFound");
  await assertRefused(save(ben, id, { name: "Mine" }), "notFound");
  await assertRefused(save(ben, id, { name: "Mine", baseHash }), "notFound");
  await assertRefused(create(ben, { name: "Mine", id }), "notFound");
  await assertRefused(ben.call(api.deleteList, { ...byId(id), query: {} }), "notFound");
  await assertRefused(server.visitor.call(api.listLists, { query: {} }), "unauthorized");
  assert.deepEqual(await namesOf(ben), []);
  assert.deepEqual(await ada.call(api.getList, byId(id)), list);
});

test("a repeated save is harmless", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const [list] = await Promise.all([create(ada, { id: "a" }), create(ada, { id: "a" })]);
  const edit = { name: "Second", baseHash: list.contentHash };
  await save(ada, "a", edit);
  assert.equal((await save(ada, "a", edit)).id, "a");
  await create(ada, { id: "a" });
  assert.deepEqual(await namesOf(ada), ["Second"]);
});

test("edits on two devices are both kept, and the later run of them is one copy", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const { id, contentHash: baseHash } = await create(ada);
  await save(ada, id, { name: "Laptop", baseHash });

  const copy = await save(ada, id, { name: "Phone 1", baseHash });
  assert.equal(copy.copyOf, id);
  assert.equal((await save(ada, id, { name: "Phone 1", baseHash })).id, copy.id);
  assert.equal((await save(ada, id, { name: "Phone 2", baseHash: copy.contentHash })).id, copy.id);
  assert.deepEqual(await namesOf(ada), ["Laptop", "Phone 2"]);
  assert.equal((await save(ada, copy.id, { name: "Kept" })).copyOf, null);
});

test("of two edits at once, exactly one becomes a copy", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const { id, contentHash: baseHash } = await create(ada);
  await Promise.all(["A", "B"].map((name) => save(ada, id, { name, baseHash })));
  assert.deepEqual(await namesOf(ada), ["A", "B"]);
});

test("an edit outlives a deletion on another device, whichever comes first", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const { id, contentHash: baseHash } = await create(ada);
  const remove = () => ada.call(api.deleteList, { ...byId(id), query: { baseHash } });

  await remove();
  await assertRefused(save(ada, id, { name: "No base" }), "notFound");
  assert.equal((await save(ada, id, { name: "Edited", baseHash })).id, id);
  await assertRefused(remove(), "stale");
  assert.deepEqual(await namesOf(ada), ["Edited"]);
});

test("the hash is that of the checked input, and of what the database gives back", async (t) => {
  const ada = await (await useServer(t)).signUp();
  await fc.assert(
    fc.asyncProperty(anyTypedList, async (typed) => {
      const stored = await ada.call(api.getList, byId((await create(ada, typed)).id));
      assert.equal(stored.contentHash, hashList({ ...typed, ...listInputSchema.parse(typed) }));
      assert.equal(stored.contentHash, hashList(stored));
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test("text is taken up to its limit however it is encoded, and bad input names its field", async (t) => {
  const ada = await (await useServer(t)).signUp();
  const rawText = "\u0001".repeat(MAX_LIST_TEXT_BYTES);
  assert.equal((await create(ada, { rawText })).rawText, rawText);

  await assertRefused(create(ada, { rawText: `${rawText}x` }), "invalid", /rawText.*200 KB/);
  await assertRefused(create(ada, { name: " " }), "invalid", /name/);
  const units = [{ name: "Boyz", count: 10, points: -1 }];
  await assertRefused(create(ada, { units }), "invalid", /units\.0\.points/);
});

test("an account's lists come in pages, up to its limit", async (t) => {
  const server = await useServer(t);
  const ada = await server.signUp();
  const most = listLimits.listsPerAccount;
  await transact(server.context, async (work) => {
    for (let made = 0; made < most; made++) await createList(work, ada.id, listBody());
  });
  await assertRefused(create(ada), "conflict", /Delete one/);

  const first = await ada.call(api.listLists, { query: { limit: most - 50 } });
  const rest = await ada.call(api.listLists, { query: { cursor: first.nextCursor ?? "" } });
  assert.equal(new Set([...first.items, ...rest.items].map(({ id }) => id)).size, most);
  assert.equal(rest.nextCursor, null);
});
