import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import { answer, signInAs } from "../testing/calls";
import { call } from "./api";
import { createOutbox } from "./outbox";
import { session } from "./session";

const openOutbox = () =>
  createOutbox({
    name: "names",
    schema: z.string(),
    subjectOf: (name) => name.split(":")[0] ?? "",
    send: ({ item }, options) => call(api.updateMe, { body: { displayName: item } }, options),
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("what is queued offline survives a restart, and leaves in order", async () => {
  const user = await signInAs();
  const before = openOutbox();
  await before.add("a:first");
  await before.add("a:second");
  await before.flush();

  const server = answer(api.updateMe, () => user);
  const after = openOutbox();
  await after.flush();
  expect(server.mock.calls.map(([{ body }]) => body.displayName)).toEqual(["a:first", "a:second"]);
  expect(after.own()).toEqual([]);
});

test("an entry waits out an expired sign-in, and never goes under another account", async () => {
  const ada = await signInAs();
  answer(api.updateMe, () => Promise.reject(new Refusal("unauthorized", "Sign in again.")));
  const outbox = openOutbox();
  await outbox.add("Ada's");
  await outbox.flush();
  expect(session.get()).toEqual({ token: null, user: ada });

  const server = answer(api.updateMe, () => ada);
  await signInAs({ id: "bob" });
  await outbox.flush();
  expect(server).not.toHaveBeenCalled();

  await signInAs();
  await outbox.flush();
  expect(server.mock.calls.map(([{ token }]) => token)).toEqual(["token-of-ada"]);
});

test("a refused entry is kept with its reason, and holds up no other", async () => {
  const user = await signInAs();
  answer(api.updateMe, ({ body }) => {
    if (body.displayName === "bad") throw new Refusal("conflict", "Too late.");
    return user;
  });
  const outbox = openOutbox();
  await outbox.add("bad");
  await outbox.add("good");
  await outbox.flush();
  expect(outbox.own()).toMatchObject([{ item: "bad", refusal: { message: "Too late." } }]);
});

test("stored data that can't be read is set aside, not overwritten", async () => {
  await signInAs();
  await AsyncStorage.setItem("unsent/names", "{torn");
  await openOutbox().add("new");
  expect(await AsyncStorage.getItem("unsent/names.unreadable")).toBe("{torn");
});

test.each([
  ["a server error", new Refusal("internal", "Broken.")],
  ["silence", new Error("No answer")],
])("an entry that keeps getting %s holds up only its own subject", async (_, failure) => {
  const user = await signInAs();
  const outbox = openOutbox();
  for (const name of ["a:stuck", "a:behind", "b:other"]) await outbox.add(name);
  await outbox.flush();

  const server = answer(api.updateMe, ({ body }) => {
    if (body.displayName === "a:stuck") throw failure;
    return user;
  });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(outbox.own().map(({ item }) => item)).toEqual(["a:stuck", "a:behind"]);
  expect(server.mock.calls.map(([{ body }]) => body.displayName)).not.toContain("a:behind");

  answer(api.updateMe, () => user);
  await jest.advanceTimersByTimeAsync(5000);
  expect(outbox.own()).toEqual([]);
});
