import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { type Person, assertRefused } from "../../testing/client";
import { byId } from "../../testing/events";
import { listBody } from "../../testing/lists";
import { matchAtTableOne } from "../../testing/matches";
import { finishRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

test("staff see the calls oldest first, and a table sees who is on the way", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  const { tournament, organizer, round, match, ana, bo } = event;
  const other = round.matches.find(({ id }) => id !== match.id)!;
  const callsFor = async (person: Person) =>
    (await person.call(api.listJudgeCalls, byId(tournament.id))).items.map(({ nameA, judgeId }) => [
      nameA,
      judgeId,
    ]);

  const first = await event.player("Cy").call(api.callJudge, byId(other.id));
  server.advanceClock(1000);
  await ana.call(api.callJudge, byId(match.id));
  assert.deepEqual(await event.player("Di").call(api.callJudge, byId(other.id)), first);
  await organizer.call(api.takeJudgeCall, byId(match.id));
  assert.deepEqual(await callsFor(organizer), [
    ["Cy", null],
    ["Ana", organizer.id],
  ]);
  assert.deepEqual(await callsFor(bo), [["Ana", organizer.id]]);

  await bo.call(api.endJudgeCall, byId(match.id));
  await assertRefused(organizer.call(api.takeJudgeCall, byId(match.id)), "conflict");
  await finishRound(event, round);
  assert.deepEqual(await callsFor(organizer), []);
  await assertRefused(ana.call(api.callJudge, byId(match.id)), "conflict");
});

test("accepting reports confirms only those that are still as previewed", async (t) => {
  const event = await matchAtTableOne(await useServer(t));
  const { tournament, organizer, round, match, ana, score } = event;
  const other = round.matches.find(({ id }) => id !== match.id)!;
  const previewed = { vpA: 72, vpB: 60 };
  await event.player("Cy").call(api.scoreMatch, { ...byId(other.id), body: previewed });
  await score(ana, 72, 61);
  const accept = async (...reports: object[]) => {
    const body = { reports: reports.map((each) => ({ ...previewed, matchId: other.id, ...each })) };
    const { matches } = await organizer.call(api.acceptReports, { ...byId(round.id), body });
    return matches.filter(({ state }) => state === "confirmed").map(({ nameA }) => nameA);
  };
  assert.deepEqual(await accept({}, { matchId: match.id }), ["Cy"]);
  await score(event.bo, 0, 61);
  assert.deepEqual(await accept({ matchId: match.id, vpB: 61 }), ["Cy"]);
  const { items } = await organizer.call(api.listLog, { ...byId(tournament.id), query: {} });
  assert.equal(items.filter(({ action }) => action === "reportsAccepted").length, 1);
});

test("a round's plan, a table's extra minutes and the announcement reach visitors", async (t) => {
  const server = await useServer(t);
  const { tournament, organizer, round, match } = await matchAtTableOne(server);
  const startsAt = "2031-05-01T07:30:00.000Z";
  await organizer.call(api.planRound, { ...byId(round.id), body: { startsAt } });
  await organizer.call(api.planRound, { ...byId(round.id), body: { layout: "C" } });
  const extend = (extraMinutes: number) =>
    organizer.call(api.setExtraTime, {
      ...byId(match.id),
      body: { extraMinutes, was: { extraMinutes: 0 } },
    });
  await Promise.all([extend(10), extend(10)]);
  await assertRefused(extend(5), "stale");
  await organizer.call(api.setAnnouncement, { ...byId(tournament.id), body: { text: " Lunch! " } });

  const seen = await server.visitor.call(api.getRound, byId(round.id));
  assert.deepEqual([seen.layout, seen.startsAt], ["C", startsAt]);
  assert.equal(seen.matches.find(({ id }) => id === match.id)?.extraMinutes, 10);
  assert.deepEqual(await server.visitor.call(api.getAnnouncement, byId(tournament.id)), {
    text: "Lunch!",
  });
});

test("missions follow the two lists until the game starts, and then stay", async (t) => {
  const { tournament, organizer, match, ana, bo, reload } = await matchAtTableOne(
    await useServer(t),
  );
  async function declare(player: Person, disposition: string) {
    const { myRegistration } = await player.call(api.getTournament, byId(tournament.id));
    const seat = byId(myRegistration!.id);
    const { id: listId } = await player.call(api.createList, { body: listBody({ disposition }) });
    await organizer.call(api.reopenList, seat);
    await player.call(api.submitList, { ...seat, body: { listId } });
    const { missionA, missionB } = await reload();
    return [missionA, missionB];
  }
  assert.deepEqual(await declare(ana, "Disruption"), [null, null]);
  assert.deepEqual(await declare(bo, "Take and Hold"), ["Death Trap", "Determined Acquisition"]);
  assert.deepEqual(await declare(bo, "Disruption"), ["Outmanoeuvre", "Outmanoeuvre"]);
  await ana.call(api.startMatch, byId(match.id));
  assert.deepEqual(await declare(bo, "Priority Assets"), ["Outmanoeuvre", "Outmanoeuvre"]);
});
