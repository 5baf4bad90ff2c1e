import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import {
  type NotificationType,
  notificationTypeSchema,
} from "../../../core/contracts/notifications";
import { countOf } from "../../db/countOf";
import { ROWS_PER_STEP } from "../../db/inSteps";
import type { Person } from "../../testing/client";
import { assertRefused } from "../../testing/client";
import { causeEveryNotification, logOf, setPref, signUpThree } from "../../testing/notifications";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { transact } from "../../work";
import { logLimits, trimNotifications } from "./log";
import { notify } from "./notify";

const allTypes = notificationTypeSchema.options;

const sendMany = (server: TestServer, { id: userId }: Person, count: number, title = "News") =>
  transact(server.context, (work) =>
    notify(
      work,
      "matchStarted",
      Array.from({ length: count }, () => ({ userId, title, body: "", path: "/lists" })),
    ),
  );

async function serverWithGateway(t: TestContext) {
  const pushed = new Set<NotificationType>();
  const devices: string[][] = [];
  const server = await useServer(t, {
    push: {
      registerDevice: async (...device) => void devices.push(device),
      send: async (_userId, type) => void pushed.add(type),
    },
  });
  return { server, pushed, devices };
}

for (const off of [undefined, ...allTypes]) {
  test(off ? `with ${off} off, only the others are sent` : "every type is sent", async (t) => {
    const { server, pushed } = await serverWithGateway(t);
    const people = await signUpThree(server);
    const everyone = Object.values(people);
    if (off) await Promise.all(everyone.map((person) => setPref(person, off, false)));
    await causeEveryNotification(people);

    const expected = new Set(allTypes.filter((type) => type !== off));
    const logged = (await Promise.all(everyone.map(logOf))).flat();
    assert.deepEqual(new Set(logged.map(({ type }) => type)), expected);
    assert.deepEqual(pushed, expected);
  });
}

test("a switch is its owner's alone, and can go back on", async (t) => {
  const server = await useServer(t);
  const { ana, bo } = await signUpThree(server);
  const offFor = async (person: Person) =>
    (await person.call(api.listNotificationPrefs)).items
      .filter(({ enabled }) => !enabled)
      .map(({ type }) => type);

  await setPref(ana, "matchStarted", false);
  assert.deepEqual(await offFor(ana), ["matchStarted", "tableByMail"]);
  assert.deepEqual(await offFor(bo), ["tableByMail"]);
  await setPref(ana, "matchStarted", true);
  assert.deepEqual(await offFor(ana), ["tableByMail"]);
  await assertRefused(setPref(ana, "gossip" as NotificationType, true), "invalid");
});

test("a notification reaches its user's socket and log, and nobody else's", async (t) => {
  const server = await useServer(t);
  const { ana, bo } = await signUpThree(server);
  const [anas, bos] = [await ana.openSocket(), await bo.openSocket()];
  await Promise.all([anas, bos].map((socket) => socket.subscribe({ account: true })));
  await sendMany(server, ana, 1);
  assert.deepEqual([(await anas.next("notification")).notification], await logOf(ana));
  assert.deepEqual(await bos.drain(), []);
  assert.deepEqual(await logOf(bo), []);
});

test("the log pages without gaps or repeats, the latest first", async (t) => {
  const server = await useServer(t);
  const ana = await server.signUp();
  await sendMany(server, ana, 6);
  server.advanceClock(1000);
  await sendMany(server, ana, 1, "Latest");

  const seen = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await ana.call(api.listNotifications, { query: { limit: 3, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.equal(seen[0]?.title, "Latest");
  assert.deepEqual(seen, await logOf(ana));
  assert.equal(seen.length, 7);
});

test("the log keeps each user's latest entries, for a limited time", async (t) => {
  const server = await useServer(t);
  const { ana, bo } = await signUpThree(server);
  const titles = async () => {
    await trimNotifications(server.context);
    const rows = await server.context.db.selectFrom("notifications").select("title").execute();
    return new Set(rows.map(({ title }) => title));
  };
  await sendMany(server, ana, 5, "Ana's earliest");
  await sendMany(server, bo, 1, "Bo's");
  server.advanceClock(1000);
  await sendMany(server, ana, logLimits.entriesPerUser, "Ana's latest");

  assert.deepEqual(await titles(), new Set(["Bo's", "Ana's latest"]));
  server.advanceClock(logLimits.ageMs + 1000);
  assert.deepEqual(await titles(), new Set());
});

test("a large log is trimmed in small steps, and a stop ends the work after one", async (t) => {
  const server = await useServer(t);
  const { db } = server.context;
  const people = Object.values(await signUpThree(server));
  const count = () => countOf(db.selectFrom("notifications"));
  for (const person of people) await sendMany(server, person, ROWS_PER_STEP * 2, "Old");
  server.advanceClock(logLimits.ageMs + 1000);
  for (const person of people) await sendMany(server, person, logLimits.entriesPerUser + 1, "New");
  const before = await count();

  await assert.rejects(trimNotifications(server.context, AbortSignal.abort()));
  assert.equal(await count(), before - ROWS_PER_STEP);
  await trimNotifications(server.context);
  assert.equal(await count(), people.length * logLimits.entriesPerUser);
  assert.equal(await countOf(db.selectFrom("notifications").where("title", "=", "Old")), 0);
});

test("a device is named to the gateway with its user, and visitors are refused", async (t) => {
  const { server, devices } = await serverWithGateway(t);
  const ana = await server.signUp();
  await ana.call(api.registerDevice, { body: { token: "phone" } });
  assert.deepEqual(devices, [["phone", ana.id]]);

  const { listNotifications, listNotificationPrefs, setNotificationPref, registerDevice } = api;
  for (const call of [
    listNotifications,
    listNotificationPrefs,
    setNotificationPref,
    registerDevice,
  ]) {
    const response = await server.visitor.send(call, { params: { type: "joinRequest" } });
    assert.equal(response.status, 401, call.path);
  }
});
