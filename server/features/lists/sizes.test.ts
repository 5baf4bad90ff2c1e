import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { listLimits } from "../../../core/contracts/lists";
import { MAX_LIST_TEXT_BYTES } from "../../../core/lists/limits";
import { type Person, assertRefused } from "../../testing/client";
import { dumpOf } from "../../testing/dump";
import { byId, publishEvent } from "../../testing/events";
import { editList, listBody } from "../../testing/lists";
import { lower, useServer } from "../../testing/useServer";
import { EVENTS_AT_ONCE } from "../access/sweep";

const largeList = listBody({ rawText: "x".repeat(MAX_LIST_TEXT_BYTES) });

async function allPages<Item>(
  read: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
) {
  const pages: Item[][] = [];
  for (let cursor: string | undefined | null; cursor !== null;) {
    const page = await read(cursor);
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}

const pagesOfEntries = (person: Person) =>
  allPages((cursor) => person.call(api.listEventEntries, { query: { cursor } }));

async function submitToNewEvent(player: Person, listId: string, organizer = player) {
  const { id } = await publishEvent(organizer);
  const seat = await player.call(api.join, byId(id));
  return player.call(api.submitList, { ...byId(seat.id), body: { listId } });
}

test("an account that is past the limit on lists reads them all, and may only shrink", async (t) => {
  const person = await (await useServer(t)).signUp();
  const lists = [];
  for (let count = 0; count < 7; count++) {
    lists.push(await person.call(api.createList, { body: largeList }));
  }
  lower(t, listLimits, { bytesPerAccount: 1024 * 1024 });
  const pages = await allPages((cursor) => person.call(api.listLists, { query: { cursor } }));
  assert.deepEqual(
    pages.map(({ length }) => length),
    [3, 3, 1],
  );
  assert.deepEqual(new Set(pages.flat()), new Set(lists));

  await assertRefused(person.call(api.createList, { body: listBody() }), "conflict", /1 MB/);
  const [first, ...others] = lists;
  assert.ok(first);
  const shortened = await editList(person, first, { rawText: "Short" });
  await assertRefused(editList(person, shortened, { rawText: "Longer again" }), "conflict");
  for (const { id } of others) await person.call(api.deleteList, { ...byId(id), query: {} });
  await editList(person, shortened, largeList);
});

test("a large list goes to a limited number of events, which are read page by page", async (t) => {
  lower(t, listLimits, { submittedBytesPerAccount: 1024 * 1024 });
  const person = await (await useServer(t)).signUp();
  const { id } = await person.call(api.createList, { body: largeList });
  for (let count = 0; count < 5; count++) await submitToNewEvent(person, id);
  await assertRefused(submitToNewEvent(person, id), "conflict", /1 MB/);

  const pages = await pagesOfEntries(person);
  assert.deepEqual(
    pages.map((page) => page.map(({ submission }) => submission?.rawText.length ?? 0)),
    [Array(3).fill(MAX_LIST_TEXT_BYTES), [MAX_LIST_TEXT_BYTES, MAX_LIST_TEXT_BYTES, 0]],
  );
});

test("a deleted account's lists all go, however many transactions that takes", async (t) => {
  const server = await useServer(t);
  const [organizer, person] = [await server.signUp(), await server.signUp()];
  for (let count = 0; count < 12; count++) {
    const { id } = await person.call(api.createList, { body: largeList });
    await submitToNewEvent(person, id, organizer);
  }
  await person.call(api.deleteMe);
  await server.settle();
  const { lists, submissions } = await dumpOf(server.context.db);
  assert.deepEqual([lists, submissions], [[], []]);
});

test("an edit, a new name and a deletion reach more events than one transaction takes", async (t) => {
  const server = await useServer(t);
  const [organizer, player] = [await server.signUp(), await server.signUp("Ana")];
  const list = await player.call(api.createList, { body: listBody() });
  const events: string[] = [];
  for (let count = 0; count < 2 * EVENTS_AT_ONCE + 1; count++) {
    events.push((await submitToNewEvent(player, list.id, organizer)).tournamentId);
  }
  async function assertEachField(names: string[]) {
    await server.settle();
    for (const id of events) {
      const { items } = await server.visitor.call(api.listPlayers, byId(id));
      assert.deepEqual(
        items.map(({ displayName }) => displayName),
        names,
      );
    }
  }
  await editList(player, list, { pointsLimit: 1000 });
  await assertEachField(["Ana"]);
  assert.deepEqual(
    (await pagesOfEntries(player)).flat().map(({ registration }) => registration.listChanged),
    events.map(() => true),
  );
  await player.call(api.updateMe, { body: { displayName: "Anna" } });
  await assertEachField(["Anna"]);
  await player.call(api.deleteMe);
  await assertEachField([]);
});
