import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import type { Verdict } from "../../../core/contracts/review";
import { REVIEW_FILTERS, filterQueue } from "../../../core/submissions/review";
import { type Person, assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import {
  editList,
  noticesOf,
  passListDeadline,
  snapshotOf,
  submit,
  submitNewList,
} from "../../testing/lists";
import { publishNextRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

async function eventToReview(t: TestContext) {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["P", "Q", "R"]);
  const p = event.player("P");
  const { list, registration } = await submitNewList(p);
  /** A verdict on P's first version. */
  const judge = (given: Partial<Verdict> = {}, reviewer: Person = event.organizer) =>
    reviewer.call(api.reviewList, {
      ...byId(registration.id),
      body: { submissionId: registration.submissionId ?? "", verdict: "approved", ...given },
    });
  return { ...event, server, p, list, judge };
}

test("the queue has every player, in the state of their list", async (t) => {
  const { organizer, tournament, player, p, list, judge } = await eventToReview(t);
  await submitNewList(player("Q"), { pointsLimit: 500 });
  await judge();
  await editList(p, list, { name: "Renamed" });

  const { items } = await organizer.call(api.listReviewQueue, byId(tournament.id));
  const namesIn = REVIEW_FILTERS.map((filter) => [
    filter,
    filterQueue(items, filter)
      .map(({ displayName }) => displayName)
      .join(),
  ]);
  assert.deepEqual(Object.fromEntries(namesIn), {
    toReview: "Q",
    reopenRequested: "",
    changed: "P",
    missing: "R",
    approved: "P",
    rejected: "",
  });
  assert.deepEqual(items[0]?.list, { name: list.name, totalPoints: 590, pointsLimit: 500 });
});

test("a verdict is notified once, and outlasts the same list sent again", async (t) => {
  const { p, list, judge } = await eventToReview(t);
  await Promise.all([judge(), judge()]);
  assert.deepEqual(await noticesOf(p, "listReviewed"), ["Your list for Winter Open was approved"]);
  assert.equal((await submit(p, list)).listStatus, "approved");
});

test("a resubmission goes back for review, beside the version last reviewed", async (t) => {
  const event = await eventToReview(t);
  const { organizer, p, list, judge } = event;
  await assertRefused(judge({ verdict: "rejected", note: " " }), "invalid", /note/);
  assert.equal((await judge({ verdict: "rejected", note: "No Legends" })).reviewNote, "No Legends");

  for (const name of ["Second", "Third"]) {
    const { listStatus, reviewNote } = await submit(p, await editList(p, list, { name }));
    assert.deepEqual([listStatus, reviewNote], ["submitted", null]);
  }
  const { submission, lastReviewed } = await snapshotOf(p, organizer);
  assert.deepEqual(
    [submission?.name, lastReviewed?.name, lastReviewed?.note],
    ["Third", list.name, "No Legends"],
  );
  await publishNextRound(event);
  assert.equal((await snapshotOf(p, event.player("Q"))).lastReviewed, null);
});

test("a verdict never lands on a version that arrived meanwhile", async (t) => {
  const { p, list, judge } = await eventToReview(t);
  await submit(p, await editList(p, list, { name: "Second" }));
  await assertRefused(judge(), "stale");
});

test("a late rejection can reopen the list, so that it can be fixed", async (t) => {
  const { server, p, list, judge } = await eventToReview(t);
  passListDeadline(server);
  await judge({ verdict: "rejected", note: "Too many dragons", reopen: true });
  assert.equal((await submit(p, list)).listStatus, "submitted");
});

test("only the organizer reviews and reopens", async (t) => {
  const { tournament, p, judge } = await eventToReview(t);
  await assertRefused(p.call(api.listReviewQueue, byId(tournament.id)), "forbidden");
  await assertRefused(judge({}, p), "forbidden");
  await assertRefused(p.call(api.reopenList, byId(p.registrationId)), "forbidden");
});

test("lists are measured against the event's limit, and those that fail a check come first", async (t) => {
  const event = await eventWithPlayers(await useServer(t), ["A", "B", "C", "D"], {
    pointsLimit: 600,
  });
  const { organizer, tournament, player } = event;
  await submitNewList(player("A"), { pointsLimit: 500 });
  const dragons = [{ name: "Void Dragon", count: 2, points: 610 }];
  await submitNewList(player("B"), { pointsLimit: 3000, units: dragons });
  await submitNewList(player("C"), { units: [], detachments: [], disposition: "" });
  await submitNewList(player("D"), { rawText: "Overlord (85 points)\nVoid Dragon (605 points)" });

  const { items } = await organizer.call(api.listReviewQueue, byId(tournament.id));
  assert.deepEqual(
    items.map(({ displayName, problems }) => [displayName, ...problems]),
    [
      ["B", { code: "overLimit", over: 10, limit: 600 }],
      ["C", { code: "noUnits" }, { code: "noDetachment" }, { code: "noDisposition" }],
      ["D", { code: "totalMismatch", stated: 690, counted: 590 }],
      ["A"],
    ],
  );
});

test("one download holds every list that stands, by name", async (t) => {
  const { organizer, tournament, player, p, list } = await eventToReview(t);
  await submitNewList(player("Q"), { name: "Second Wave" });
  await editList(p, list, { name: "Unsubmitted" });
  const { fileName, content } = await organizer.call(api.downloadLists, byId(tournament.id));
  assert.equal(fileName, "winter-open-lists.txt");
  assert.match(content, /P · Necrons.*Silent Legion.*Void Dragon.*Q · Necrons.*Second Wave/s);
  assert.doesNotMatch(content, /Unsubmitted/);
});

test("an event that is cancelled before round 1 keeps its lists secret", async (t) => {
  const { server, organizer, tournament, player, p } = await eventToReview(t);
  await organizer.call(api.cancelTournament, byId(tournament.id));
  await assertRefused(snapshotOf(p, player("Q")), "forbidden");
  const { items } = await server.visitor.call(api.listPlayers, byId(tournament.id));
  assert.deepEqual([items[0]?.faction, items[0]?.detachments], ["Necrons", []]);
});
