import AsyncStorage from "@react-native-async-storage/async-storage";
import { aMatch } from "../../core/testing/aMatch";
import { syncedLists } from "../models/listMirror";
import { queueScore } from "../models/scores";
import { signInAs } from "../testing/calls";
import { fillDisk } from "../testing/disk";
import { aList } from "../testing/lists";

const largeList = (id: string) => aList({ id, rawText: "x".repeat(190_000) });
const onDisk = async (key: string) => (await AsyncStorage.getItem(key)) ?? "";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("large lists all show, but only those that fit go to the disk", async () => {
  const { id } = await signInAs();
  const lists = [...["a", "b", "c", "d"].map(largeList), aList({ id: "small" })];
  await syncedLists.change(id, () => lists);
  expect(syncedLists.get()).toEqual(lists);
  expect(JSON.parse(await onDisk("lists")).state.items).toEqual([lists[0], lists[1], lists[4]]);
});

test("on a full disk, the server's copies make room for a score", async () => {
  const { id } = await signInAs();
  await syncedLists.change(id, () => [largeList("a")]);
  await fillDisk();
  await queueScore(aMatch(), { vpA: 72, vpB: 60 });
  expect(await onDisk("unsent/scores")).toContain('"vpA":72');
  expect(await onDisk("lists")).toBe("");
  expect(syncedLists.get()).toHaveLength(1);
});

test("a copy never takes the room of unsent work, and a write with no room says so", async () => {
  const { id } = await signInAs();
  await queueScore(aMatch(), { vpA: 72, vpB: 60 });
  await fillDisk();
  await syncedLists.change(id, () => [aList()]);
  await expect(queueScore(aMatch({ id: "next" }), { vpA: 1, vpB: 2 })).rejects.toThrow(
    "Free some space",
  );
  expect(await onDisk("unsent/scores")).toContain('"vpA":72');
});
