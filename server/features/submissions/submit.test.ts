import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import {
  editList,
  noticesOf,
  passListDeadline,
  registrationOf,
  snapshotOf,
  submit,
  submitNewList,
} from "../../testing/lists";
import { generateNextRound, publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

test("submitting fills in the registration, and resubmitting replaces it", async (t) => {
  const server = await useServer(t);
  const p = (await eventWithPlayers(server, ["P"])).player("P");
  const { list, registration } = await submitNewList(p, { faction: "t’au empire" });
  assert.deepEqual(
    [registration.faction, registration.detachments, registration.disposition],
    ["T'au Empire", list.detachments, list.disposition],
  );
  assert.deepEqual(
    [registration.listStatus, registration.submittedHash, registration.listChanged],
    ["submitted", list.contentHash, false],
  );

  await editList(p, list, { faction: "", detachments: ["A", "B"], pointsLimit: 100 });
  const again = await submit(p, list);
  assert.deepEqual(
    [again.faction, again.detachments, again.listChanged],
    [null, ["A", "B"], false],
  );
  assert.equal(
    (await server.context.db.selectFrom("submissions").select("id").execute()).length,
    2,
  );
});

test("only the version that the player saw is submitted, and a replay acts once", async (t) => {
  const server = await useServer(t);
  const p = (await eventWithPlayers(server, ["P"])).player("P");
  const { list } = await submitNewList(p);
  const send = (expectedHash: string) =>
    p.call(api.submitList, {
      ...byId(p.registrationId),
      body: { listId: list.id, expectedHash, submissionId: "tap" },
    });

  const second = await editList(p, list, { name: "Second" });
  await assertRefused(send(list.contentHash), "stale");
  await Promise.all([send(second.contentHash), send(second.contentHash)]);

  await editList(p, list, { name: "Third" });
  passListDeadline(server);
  const replayed = await send(second.contentHash);
  assert.deepEqual([replayed.submittedHash, replayed.listChanged], [second.contentHash, true]);
});

test("a reopened list is taken once, and only from that player", async (t) => {
  const server = await useServer(t);
  const { organizer, player } = await eventWithPlayers(server, ["P", "Q"]);
  const [p, q] = [player("P"), player("Q")];
  const [{ list }, { list: listOfQ }] = [await submitNewList(p), await submitNewList(q)];
  passListDeadline(server);
  await editList(p, list, { name: "Late" });
  await editList(q, listOfQ, { name: "Late" });
  await assertRefused(submit(p, list), "deadline");

  const withoutBody = { ...byId(p.registrationId), body: undefined };
  await p.call(api.requestReopen, withoutBody);
  assert.ok((await p.call(api.requestReopen, withoutBody)).reopenRequested);
  assert.deepEqual(await noticesOf(organizer, "listChangedAfterSubmit"), [
    "P asks you to reopen their list",
  ]);

  const reopened = await organizer.call(api.reopenList, byId(p.registrationId));
  assert.deepEqual([reopened.listReopened, reopened.reopenRequested], [true, false]);
  assert.deepEqual(await noticesOf(p, "listReviewed"), ["Your list for Winter Open is open again"]);
  await assertRefused(submit(q, listOfQ), "deadline");
  assert.equal((await submit(p, list)).listChanged, false);

  await editList(p, list, { name: "Later" });
  await assertRefused(submit(p, list), "deadline");
  assert.equal((await snapshotOf(p)).submission?.name, "Late");
});

test("nobody acts for another player, or with another's list", async (t) => {
  const server = await useServer(t);
  const { organizer, player } = await eventWithPlayers(server, ["P", "Q"]);
  const [p, q] = [player("P"), player("Q")];
  const { list } = await submitNewList(q);
  const forP = byId(p.registrationId);

  await assertRefused(submit(p, list), "notFound");
  for (const other of [q, organizer]) {
    await assertRefused(
      other.call(api.submitList, { ...forP, body: { listId: list.id } }),
      "forbidden",
    );
    await assertRefused(other.call(api.requestReopen, { ...forP, body: {} }), "forbidden");
  }
  await assertRefused(server.visitor.call(api.listEventEntries), "unauthorized");
  assert.equal((await registrationOf(p)).listStatus, "none");
});

test("the event's players read snapshots from round 1, and nobody else does", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["P", "Q"]);
  const [p, q] = [event.player("P"), event.player("Q")];
  const { list } = await submitNewList(p);
  await editList(p, list, { name: "Unsubmitted" });

  await generateNextRound(event);
  await assertRefused(snapshotOf(p, q), "forbidden", /until round 1/);
  await publishNextRound(event);
  assert.equal((await snapshotOf(p, q)).submission?.name, list.name);
  await assertRefused(snapshotOf(p, await server.signUp()), "forbidden");
  await assertRefused(snapshotOf(p, server.visitor), "forbidden");
});

test("a match takes a new faction until it starts, and then keeps it", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["P", "Q"]);
  const p = event.player("P");
  const [match] = (await publishNextRound(event)).matches;
  const ofMatch = byId(match?.id ?? "");
  const faction = async () => {
    const { factionA, factionB } = await p.call(api.getMatch, ofMatch);
    return factionA ?? factionB;
  };

  await submitNewList(p, { faction: "Orks" });
  assert.equal(await faction(), "Orks");
  await p.call(api.startMatch, ofMatch);
  await submitNewList(p, { faction: "Necrons" });
  assert.equal(await faction(), "Orks");
});
