import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers, inDays } from "../../testing/events";
import { editList, passListDeadline, submitNewList } from "../../testing/lists";
import { useServer } from "../../testing/useServer";
import { HOUR_MS } from "../../time";

const REMINDERS = [
  "Changed: Resubmit your list for Winter Open",
  "Missing: Winter Open is waiting for your list",
  "Rejected: Your list for Winter Open needs fixing",
];

/** Lists are due in 144 hours. */
async function eventWithUnreadyLists(t: TestContext) {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Missing", "Rejected", "Changed", "Ready"]);
  const { organizer, player, players } = event;
  await submitNewList(player("Ready"));
  const { list } = await submitNewList(player("Changed"));
  await editList(player("Changed"), list, { name: "Edited" });
  const { registration } = await submitNewList(player("Rejected"));
  await organizer.call(api.reviewList, {
    ...byId(registration.id),
    body: {
      submissionId: registration.submissionId ?? "",
      verdict: "rejected",
      note: "No Legends",
    },
  });
  await server.settle();
  const rejection = server.mailbox.splice(0).at(-1);

  async function mailAfter(hours: number) {
    server.advanceClock(hours * HOUR_MS);
    await server.settle();
    return server.mailbox
      .splice(0)
      .map(({ to, subject }) => `${players.find(({ email }) => email === to)?.name}: ${subject}`)
      .sort();
  }
  return { ...event, server, rejection, mailAfter };
}

test("a rejection goes by mail, and the unready are reminded at 48 and at 6 hours", async (t) => {
  const { player, rejection, mailAfter } = await eventWithUnreadyLists(t);
  assert.equal(rejection?.to, player("Rejected").email);
  assert.match(rejection.text, /^No Legends/);
  assert.deepEqual(await mailAfter(95), []);
  assert.deepEqual(await mailAfter(1), REMINDERS);
  assert.deepEqual(await mailAfter(41), []);
  assert.deepEqual(await mailAfter(1), REMINDERS);
  assert.deepEqual(await mailAfter(24), []);
});

test("reminders follow a moved deadline, and two that are overdue make one", async (t) => {
  const { organizer, tournament, mailAfter } = await eventWithUnreadyLists(t);
  const body = { listDeadline: inDays(10) };
  await organizer.call(api.editTournament, { ...byId(tournament.id), body });
  await mailAfter(0);
  assert.deepEqual(await mailAfter(140), []);
  assert.deepEqual(await mailAfter(96), REMINDERS);
});

test("a cancelled event reminds nobody", async (t) => {
  const { organizer, tournament, mailAfter } = await eventWithUnreadyLists(t);
  await organizer.call(api.cancelTournament, byId(tournament.id));
  await mailAfter(0);
  assert.deepEqual(await mailAfter(140), []);
});

test("staff remind by hand, once an hour, until the deadline", async (t) => {
  const { server, organizer, tournament, mailAfter } = await eventWithUnreadyLists(t);
  const remind = () => organizer.call(api.remindOfLists, byId(tournament.id));
  assert.deepEqual(await remind(), { reminded: 3 });
  await assert.rejects(remind(), /within the last hour/);
  assert.deepEqual(await mailAfter(0), REMINDERS);
  passListDeadline(server);
  await assertRefused(remind(), "conflict");
});
