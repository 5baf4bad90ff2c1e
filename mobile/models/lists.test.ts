import fc from "fast-check";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import { SEEDED, anyTypedList, listWith } from "../../core/lists/testing/lists";
import { answer, signInAs } from "../testing/calls";
import { serveLists } from "../testing/lists";
import { followAccountChanges } from "./accountChanges";
import { queryClient } from "./cache";
import { listOutbox } from "./listOutbox";
import { listsQuery } from "./listQueries";
import { saveList } from "./lists";
import { hear } from "./live";
import { findUnsaved, keepUnsaved } from "./unsavedLists";

test("the hash made by expo-crypto is the one that the server makes of what was sent", async () => {
  await signInAs();
  const { held } = serveLists([]);
  await fc.assert(
    fc.asyncProperty(anyTypedList, async (typed) => {
      const onDevice = await saveList("tin", typed, null);
      await listOutbox.flush();
      expect(held.lists.map(({ contentHash }) => contentHash)).toEqual([onDevice.contentHash]);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("a save's own echo outdates nothing, but the same news from another device does", async () => {
  await signInAs();
  serveLists([]);
  const { contentHash } = await saveList("tin", listWith(), null);
  await listOutbox.flush();
  const isOutdatedByNews = () => {
    hear({ type: "listSaved", listId: "tin", contentHash });
    return queryClient.getQueryState(listsQuery.queryKey)?.isInvalidated;
  };
  expect([isOutdatedByNews(), isOutdatedByNews()]).toEqual([false, true]);
});

test("one account's lists, unsaved or unsent ones too, never reach another", async () => {
  const cachedLists = () => queryClient.getQueryData(listsQuery.queryKey)?.items;
  const stop = followAccountChanges();
  await signInAs({ id: "ada" });
  await saveList("tin", listWith(), null);
  await keepUnsaved({
    listId: "tin",
    baseHash: null,
    values: { ...listWith(), source: "builder" },
  });
  await listOutbox.flush();

  await signInAs({ id: "ben" });
  const { create } = serveLists([]);
  await listOutbox.flush();
  expect(create).not.toHaveBeenCalled();
  expect(findUnsaved("tin")).toBeUndefined();

  await signInAs({ id: "ada" });
  await listOutbox.flush();
  expect(create.mock.calls.map(([{ token }]) => token)).toEqual(["token-of-ada"]);
  expect(cachedLists()).toHaveLength(1);
  await signInAs({ id: "ben" });
  expect(cachedLists()).toBeUndefined();
  stop();
});

test("a save that was refused stays on the device, and the next takes its place", async () => {
  await signInAs();
  answer(api.createList, () => {
    throw new Refusal("conflict", "No room.");
  });
  const refused = await saveList("tin", listWith(), null);
  await listOutbox.flush();
  expect(listOutbox.own()).toMatchObject([{ refusal: { message: "No room." } }]);

  const { create } = serveLists([]);
  await saveList("tin", listWith({ name: "Second" }), refused.contentHash);
  await listOutbox.flush();
  expect(create.mock.calls.map(([{ body }]) => body.name)).toEqual(["Second"]);
  expect(listOutbox.own()).toEqual([]);
});
