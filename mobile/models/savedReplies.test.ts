import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "../../core/contracts/api";
import type { ArmyList } from "../../core/contracts/lists";
import { aMatch } from "../../core/testing/aMatch";
import { aRound } from "../testing/aRound";
import { signInAs } from "../testing/calls";
import { fillDisk } from "../testing/disk";
import { aList, anEntry } from "../testing/lists";
import { byId, getCached, keyOf, queryClient } from "./cache";
import { entriesQuery, listsQuery } from "./listQueries";
import { restoreReplies, saveReplies } from "./savedReplies";
import { queueScore } from "./scores";
import { adoptUnsavedSettings, unsavedSettings } from "./typed";

const largeList = (id: string) => aList({ id, rawText: "x".repeat(160_000) });
const onDisk = async (key: string) => (await AsyncStorage.getItem(key)) ?? "";
const cachedLists = () => queryClient.getQueryData(listsQuery.queryKey)?.items;
const holdLists = (items: ArmyList[]) =>
  queryClient.setQueryData(listsQuery.queryKey, { items, nextCursor: null });

async function restart() {
  await saveReplies();
  queryClient.clear();
  await restoreReplies();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await signInAs();
});
afterEach(() => jest.useRealTimers());

test("of large lists, the latest that fit go to the disk", async () => {
  const lists = [...["a", "b", "c", "d"].map(largeList), aList({ id: "small" })];
  holdLists(lists);
  await restart();
  expect(cachedLists()).toEqual([lists[0], lists[1], lists[4]]);
});

test("the current round, its map and the lists outrank whatever was opened since", async () => {
  const hold = (key: unknown[], reply: unknown) => {
    jest.advanceTimersByTime(1000);
    queryClient.setQueryData(key, reply);
  };
  const round = aRound([aMatch()]);
  const event = byId(round.tournamentId);
  holdLists([aList()]);
  hold(keyOf(api.getTournament, event), { state: "running" });
  hold(keyOf(api.listRounds, event), { items: [round] });
  hold(keyOf(api.getRound, byId(round.id)), round);
  hold(keyOf(api.listTerrain, event), { items: [] });
  // Of ever smaller sizes, so that together they leave no room.
  for (let size = 600_000; size > 10; size = Math.floor(size * 0.8)) {
    hold([...keyOf(api.listLog, { ...event, size }), "pages"], { pages: ["x".repeat(size)] });
  }
  await restart();
  expect(getCached(api.getRound, byId(round.id))).toEqual(round);
  expect(getCached(api.listTerrain, event)).toEqual({ items: [] });
  expect(cachedLists()).toHaveLength(1);
});

test("saved replies open for their own account alone", async () => {
  holdLists([aList()]);
  await saveReplies();
  queryClient.clear();
  await signInAs({ id: "ben" });
  await restoreReplies();
  expect(cachedLists()).toBeUndefined();
});

test("the lists, entries and unsaved settings that 0.1.0 stored are taken over", async () => {
  const store = (key: string, state: unknown) =>
    AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));
  const list = aList();
  await store("lists", { userId: "ada", items: [list] });
  await store("eventEntries", { userId: "ada", items: [anEntry(list)] });
  await store("unsavedSettings", { new: { name: "Winter Open" } });
  await Promise.all([restoreReplies(), adoptUnsavedSettings()]);
  queryClient.clear();
  await restoreReplies();

  expect(cachedLists()).toEqual([list]);
  expect(queryClient.getQueryData(entriesQuery.queryKey)?.items).toHaveLength(1);
  expect(unsavedSettings.get("new")).toEqual({ name: "Winter Open" });
  await signInAs({ id: "ben" });
  expect(unsavedSettings.get("new")).toBeUndefined();
});

test("on a full disk, saved replies make room for a score", async () => {
  holdLists([largeList("a")]);
  await saveReplies();
  await fillDisk();
  await queueScore(aMatch(), { vpA: 72, vpB: 60 }, "report");
  expect(await onDisk("unsent/scores")).toContain('"vpA":72');
  expect(await onDisk("cache")).toBe("");
  expect(cachedLists()).toHaveLength(1);
});

test("replies never take the room of unsent work, and a write with no room says so", async () => {
  await queueScore(aMatch(), { vpA: 72, vpB: 60 }, "report");
  await fillDisk();
  holdLists([aList()]);
  await saveReplies();
  await expect(queueScore(aMatch({ id: "next" }), { vpA: 1, vpB: 2 }, "report")).rejects.toThrow(
    "Free some space",
  );
  expect(await onDisk("unsent/scores")).toContain('"vpA":72');
});
