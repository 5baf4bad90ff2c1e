import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import { assertRefused } from "../../testing/client";
import { type EventPlayer, byId, eventWithPlayers } from "../../testing/events";
import {
  editList,
  listBody,
  noticesOf,
  passListDeadline,
  snapshotOf,
  submit,
  submitNewList,
} from "../../testing/lists";
import { useServer } from "../../testing/useServer";

const ask = (player: EventPlayer, listId: string) =>
  player.call(api.requestReopen, {
    ...byId(player.registrationId),
    body: { listId, reason: "A model broke" },
  });

/** The deadline has passed with P's list in, and none from Q. */
async function closedEvent(t: TestContext) {
  const server = await useServer(t);
  const { organizer, player } = await eventWithPlayers(server, ["P", "Q"]);
  const p = player("P");
  const { list } = await submitNewList(p);
  passListDeadline(server);
  const answer = ({ id, wantedSubmissionId }: Registration, given: "accepted" | "declined") =>
    organizer.call(api.answerReopenRequest, {
      ...byId(id),
      body: { answer: given, wantedSubmissionId, note: "Just so you know" },
    });
  return { server, organizer, p, q: player("Q"), list, answer };
}

test("accepting submits exactly the version that was asked for, marked late", async (t) => {
  const { organizer, p, list, answer } = await closedEvent(t);
  await assertRefused(ask(p, list.id), "conflict", /already has/);
  await editList(p, list, { name: "Wanted" });
  const request = await ask(p, list.id);
  assert.deepEqual(await ask(p, list.id), request);
  await editList(p, list, { name: "Sneaked in" });
  const { submission, wanted } = await snapshotOf(p, organizer);
  assert.deepEqual([submission?.name, wanted?.name], [list.name, "Wanted"]);

  const [seat] = await Promise.all([answer(request, "accepted"), answer(request, "accepted")]);
  assert.deepEqual(
    [seat.listLate, seat.listChanged, seat.reopenRequested, seat.listReopened],
    [true, true, false, false],
  );
  assert.equal((await snapshotOf(p)).submission?.name, "Wanted");
  assert.deepEqual(await noticesOf(p, "listReviewed"), [
    "Your late list for Winter Open was accepted",
  ]);
  await assertRefused(answer(request, "declined"), "stale");
});

test("keeping the old list tells the player why, by mail too", async (t) => {
  const { server, p, list, answer } = await closedEvent(t);
  await editList(p, list, { name: "Wanted" });
  const seat = await answer(await ask(p, list.id), "declined");
  assert.deepEqual([seat.submittedHash, seat.reopenAnswer], [list.contentHash, "declined"]);
  await server.settle();
  assert.match(server.mailbox.at(-1)?.text ?? "", /Your earlier list stands. Just so you know/);
});

test("an answer never lands on a request that was replaced or taken back", async (t) => {
  const { p, list, answer } = await closedEvent(t);
  await editList(p, list, { name: "First" });
  const first = await ask(p, list.id);
  await editList(p, list, { name: "Second" });
  const second = await ask(p, list.id);
  await assertRefused(answer(first, "accepted"), "stale", /another version/);
  await p.call(api.withdrawReopenRequest, byId(p.registrationId));
  await assertRefused(answer(second, "accepted"), "stale", /taken back/);
});

test("a late first list goes the same way", async (t) => {
  const { q, answer } = await closedEvent(t);
  const list = await q.call(api.createList, { body: listBody() });
  const request = await ask(q, list.id);
  assert.deepEqual([request.listStatus, request.faction], ["none", null]);
  const seat = await answer(request, "accepted");
  assert.deepEqual([seat.listId, seat.faction, seat.listLate], [list.id, "Necrons", true]);
});

test("a reopening can be taken back, and a list that uses one is marked late", async (t) => {
  const { organizer, p, list } = await closedEvent(t);
  await editList(p, list, { name: "Late" });
  await organizer.call(api.reopenList, byId(p.registrationId));
  await organizer.call(api.closeList, byId(p.registrationId));
  await assertRefused(submit(p, list), "deadline");
  await organizer.call(api.reopenList, byId(p.registrationId));
  assert.equal((await submit(p, list)).listLate, true);
});
