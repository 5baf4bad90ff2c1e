import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { byId, eventWithPlayers } from "../../testing/events";
import { matchAtTableOne } from "../../testing/matches";
import { publishNextRound } from "../../testing/rounds";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";

/** Who is notified of what, as a result of `action`. */
async function noticesFrom({ context: { db } }: TestServer, action: () => Promise<unknown>) {
  await db.deleteFrom("notifications").execute();
  await action();
  const notices = await db
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "userId")
    .select(["displayName", "type", "body"])
    .execute();
  return notices.map(({ displayName, type, body }) => `${displayName}, ${type}: ${body}`).sort();
}

test("each step notifies those who didn't take it, and a mismatch the organizer too", async (t) => {
  const server = await useServer(t);
  const { match, organizer, ana, bo, score } = await matchAtTableOne(server);
  const expectNotices = async (action: () => Promise<unknown>, ...expected: string[]) =>
    assert.deepEqual(await noticesFrom(server, action), expected);
  const start = () => ana.call(api.startMatch, byId(match.id));

  await expectNotices(start, "Bo, matchStarted: Ana against Bo.");
  await expectNotices(start);
  await expectNotices(
    () => bo.call(api.finishMatch, byId(match.id)),
    "Ana, matchFinished: Ana against Bo.",
  );
  await expectNotices(() => score(ana, 72, 60), "Bo, resultConfirmNeeded: Ana 72, Bo 60.");
  await expectNotices(
    () => score(bo, 60, 72),
    "Ana, resultConfirmNeeded: Ana and Bo entered different scores.",
    "Olivia Organizer, resultConfirmNeeded: Ana and Bo entered different scores.",
  );
  await expectNotices(
    () => score(organizer, 70, 70),
    "Ana, matchFinished: Ana 70, Bo 70.",
    "Bo, matchFinished: Ana 70, Bo 70.",
  );
});

test("a report against a walk-in asks the organizer to confirm", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ana"]);
  await event.organizer.call(api.addWalkIns, {
    ...byId(event.tournament.id),
    body: { walkIns: [{ displayName: "Wim" }] },
  });
  const { matches } = await publishNextRound(event);
  const request = { ...byId(matches[0]?.id ?? ""), body: { vpA: 50, vpB: 50 } };
  const notices = await noticesFrom(server, () =>
    event.player("Ana").call(api.scoreMatch, request),
  );
  assert.match(notices.join("\n"), /^Olivia Organizer, resultConfirmNeeded: .*$/);
});
