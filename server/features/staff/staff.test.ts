import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { MAX_NOTES_PER_PLAYER } from "../../../core/contracts/playerNotes";
import { may } from "../../../core/rights";
import type { Client } from "../../testing/client";
import { assertRefused, signUpThrough } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { noticesOf, submitNewList } from "../../testing/lists";
import { matchAtTableOne } from "../../testing/matches";
import { logOf, mailsOf } from "../../testing/notifications";
import { generateNextRound } from "../../testing/rounds";
import { appoint } from "../../testing/staff";
import { useServer } from "../../testing/useServer";

const organizing = async (person: Client) =>
  (await person.call(api.listTournaments, { query: { scope: "organizing" } })).items.map(
    ({ myRole }) => myRole,
  );

test("staff are named by address, and the reply is the same without an account", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann"], {
    access: "request",
  });
  const add = (email: string) =>
    organizer.call(api.addStaff, { ...byId(tournament.id), body: { email, role: "judge" } });
  const [known, unknown] = [await add(player("Ann").email), await add(" New@Example.com ")];
  assert.deepEqual(unknown, { ...known, id: unknown.id, email: "new@example.com" });
  assert.match((await mailsOf(server, unknown))[0]?.subject ?? "", /a judge at Winter Open/);
  await assertRefused(add(organizer.email), "conflict");

  const profile = { displayName: "Newcomer", nationality: "GB" };
  assert.deepEqual(
    await organizing(await signUpThrough(server.visitor, unknown.email, server.codeFor, profile)),
    ["judge"],
  );
});

test("a role changes and ends at once, and its holder's devices hear of it", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const at = byId(event.tournament.id);
  const oscar = await appoint(server, event, "organizer");
  const draft = await generateNextRound({ ...event, organizer: oscar });
  const socket = await oscar.openSocket();
  await socket.subscribe({ account: true });
  await socket.subscribe({ roundId: draft.id });

  const { staffId } = oscar;
  assert.equal((await appoint(server, event, "judge", oscar)).staffId, staffId);
  assert.equal((await socket.next("error")).roundId, draft.id);
  assert.equal((await socket.next("tournamentChanged")).tournamentId, at.params.id);
  const asJudge = await oscar.call(api.getTournament, at);
  assert.deepEqual([may(asJudge, "results"), may(asJudge, "tickets")], [true, false]);

  await event.organizer.call(api.removeStaff, byId(staffId));
  await socket.next("tournamentChanged");
  assert.deepEqual(await organizing(oscar), []);
  await assertRefused(oscar.call(api.getRoster, at), "forbidden");
});

test("staff who play are players in their own game, list and notes", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  const { ana, match, organizer } = event;
  await appoint(server, event, "organizer", ana);
  const seat = byId(ana.registrationId);
  const { submissionId } = (await submitNewList(ana)).registration;
  const note = await organizer.call(api.addPlayerNote, { ...seat, body: { text: "Warned" } });

  assert.equal((await event.score(ana, 90, 10)).state, "reported");
  for (const own of [
    () => ana.call(api.overrideResult, { ...byId(match.id), body: { vpA: 90, vpB: 10 } }),
    () => ana.call(api.forfeitMatch, { ...byId(match.id), body: { forfeit: "b" } }),
    () =>
      ana.call(api.reviewList, {
        ...seat,
        body: { submissionId: submissionId ?? "", verdict: "approved" },
      }),
    () => ana.call(api.reopenList, seat),
    () => ana.call(api.removePlayerNote, byId(note.id)),
  ]) {
    await assertRefused(own(), "forbidden", /as a player/);
  }
  const other = event.round.matches.find(({ id }) => id !== match.id);
  assert.equal(
    (await ana.call(api.scoreMatch, { ...byId(other?.id ?? ""), body: { vpA: 1, vpB: 2 } })).state,
    "confirmed",
  );
});

test("a judge is called to a dispute, settles it with a reason, and is named in the log", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  const { ana, bo, match } = event;
  const judge = await appoint(server, event, "judge");
  assert.equal((await judge.call(api.listRunningEvents)).items.length, 1);
  await event.score(ana, 80, 20);
  await event.score(bo, 20, 80);
  assert.deepEqual(await noticesOf(judge, "resultConfirmNeeded"), [
    `Table ${match.table}: scores differ`,
  ]);

  await judge.call(api.overrideResult, {
    ...byId(match.id),
    body: { vpA: 70, vpB: 20, reason: "10 VP for slow play" },
  });
  const { items } = await judge.call(api.listLog, { ...byId(event.tournament.id), query: {} });
  assert.deepEqual(
    items.map(({ action }) => action),
    ["resultEntered", "roundPublished"],
  );
  assert.deepEqual(
    [items[0]?.names[items[0].actorId], items[0]?.after.reason],
    ["Jude", "10 VP for slow play"],
  );
  assert.ok((await logOf(ana)).some(({ body }) => body.endsWith("Reason: 10 VP for slow play")));
});

test("notes on a player are counted in the roster, and go with the account", async (t) => {
  const server = await useServer(t);
  const event = await matchAtTableOne(server);
  const judge = await appoint(server, event, "judge");
  const seat = byId(event.ana.registrationId);
  const note = (text: string) => judge.call(api.addPlayerNote, { ...seat, body: { text } });
  const notes = async () => (await event.organizer.call(api.listPlayerNotes, seat)).items;

  await judge.call(api.removePlayerNote, byId((await note("A mistake")).id));
  await note("Yellow card");
  assert.deepEqual(
    (await notes()).map(({ text, authorName }) => [text, authorName]),
    [["Yellow card", "Jude"]],
  );
  const { players } = await judge.call(api.getRoster, byId(event.tournament.id));
  assert.deepEqual(
    players.map(({ noteCount }) => noteCount),
    [1, 0, 0, 0],
  );
  for (let count = 1; count < MAX_NOTES_PER_PLAYER; count++) await note("Again");
  await assertRefused(note("One too many"), "conflict");

  await event.ana.call(api.deleteMe);
  assert.deepEqual(await notes(), []);
});

test("a deleted account leaves the staff, so its address brings no rights back", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0);
  const judge = await appoint(server, event, "judge");
  await judge.call(api.deleteMe);
  const again = await server.openAccount(judge.email, { displayName: "Jude" });
  await assertRefused(again.call(api.getRoster, byId(event.tournament.id)), "forbidden");
  assert.deepEqual(
    (await event.organizer.call(api.listStaff, byId(event.tournament.id))).items,
    [],
  );
});
