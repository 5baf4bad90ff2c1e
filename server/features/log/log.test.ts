import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { playRound, publishNextRound, takeBack } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

test("an entry says who did what and when, with before and after, under today's names", async (t) => {
  const { organizer, tournament, player } = await eventWithPlayers(await useServer(t), ["Ann"]);
  const ann = player("Ann");
  await organizer.call(api.fixTable, { ...byId(ann.registrationId), body: { table: 4 } });
  await ann.call(api.updateMe, { body: { displayName: "Anna" } });

  const [entry] = (await organizer.call(api.listLog, { ...byId(tournament.id), query: {} })).items;
  assert.ok(entry);
  assert.deepEqual([entry.action, entry.actorId], ["tableFixed", organizer.id]);
  assert.ok(Math.abs(Date.parse(entry.createdAt) - Date.now()) < 600_000);
  assert.equal(entry.before.registrations?.[0]?.fixedTable, null);
  assert.equal(entry.after.registrations?.[0]?.fixedTable, 4);
  assert.deepEqual(entry.names, { [organizer.id]: organizer.name, [ann.id]: "Anna" });
});

test("the log comes in pages, latest first", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 2);
  await playRound(event);
  const page = (cursor?: string | null) =>
    event.organizer.call(api.listLog, {
      ...byId(event.tournament.id),
      query: { limit: 3, cursor: cursor ?? undefined },
    });
  const first = await page();
  const second = await page(first.nextCursor);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ action }) => action),
    ["roundClosed", "resultEntered", "roundPublished", "pairingsGenerated"],
  );
  assert.equal(second.nextCursor, null);
  await assertRefused(page("x~y"), "invalid");
});

test("a page of large entries stays small, and none is skipped", async (t) => {
  const event = await eventWithPlayers(await useServer(t), 0);
  const { organizer } = event;
  const at = byId(event.tournament.id);
  const walkIns = Array.from({ length: 256 }, (_, index) => ({ displayName: `Walk-in ${index}` }));
  await organizer.call(api.addWalkIns, { ...at, body: { walkIns } });
  for (let attempt = 0; attempt < 3; attempt++)
    await takeBack(event, await publishNextRound(event));

  let entries = 0;
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await organizer.call(api.listLog, { ...at, query: { cursor } });
    assert.ok(JSON.stringify(page).length < 200_000);
    entries += page.items.length;
    cursor = page.nextCursor;
  }
  assert.equal(entries, 10);
});
