import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { Person, assertRefused } from "../../testing/client";
import { dumpOf } from "../../testing/dump";
import { byId, eventWithPlayers, publishEvent, tournamentBody } from "../../testing/events";
import { submitNewList } from "../../testing/lists";
import { causeEveryNotification, signUpThree } from "../../testing/notifications";
import { playHistory, publishNextRound, tablesOf } from "../../testing/rounds";
import type { TestServer } from "../../testing/testServer";
import { useServer } from "../../testing/useServer";
import { DAY_MS } from "../../time";

/** Every stored row, of any table, that holds one of these texts. */
async function rowsHolding({ context: { db } }: TestServer, texts: string[]) {
  return Object.entries(await dumpOf(db))
    .flatMap(([table, rows]) => rows.map((row) => `${table}: ${row}`))
    .filter((row) => texts.some((text) => row.includes(text)));
}

for (const who of ["ana", "bo", "organizer"] as const) {
  test(`no table keeps the name or address of a deleted account (${who})`, async (t) => {
    const server = await useServer(t);
    const people = await signUpThree(server);
    const person = people[who];
    await person.call(api.connectListAccount);
    await person.call(api.importLists, { body: {} });
    await causeEveryNotification(people);
    await person.call(api.updateMe, { body: { displayName: "Later Name" } });
    await server.visitor.call(api.requestCode, { body: { email: person.email } });

    await person.call(api.deleteMe);
    const personal = [person.name, "Later Name", person.email, "Sample"];
    if (who === "ana") personal.push("Silent Legion");
    assert.deepEqual(await rowsHolding(server, personal), []);
    const tables = (await rowsHolding(server, [person.id])).map((row) => row.split(":")[0]);
    for (const table of ["sessions", "notifications", "lists", "listAccounts", "syncedResults"]) {
      assert.ok(!tables.includes(table), table);
    }
  });
}

test("requests to reopen a list or to enter late lose the name too", async (t) => {
  const server = await useServer(t);
  const { tournament, player } = await eventWithPlayers(server, ["Ana Alvarez"]);
  const [ana, late] = [player("Ana Alvarez"), await server.signUp("Lars Late")];
  await submitNewList(ana);
  server.advanceClock(6.5 * DAY_MS);
  await ana.call(api.requestReopen, { ...byId(ana.registrationId), body: {} });
  await late.call(api.requestLateEntry, byId(tournament.id));

  await Promise.all([ana, late].map((person) => person.call(api.deleteMe)));
  assert.deepEqual(await rowsHolding(server, [ana.name, late.name]), []);
});

test("results stay under “Deleted player”, and nobody's standing moves", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  await playHistory(event);
  const standings = async () =>
    (await server.visitor.call(api.getStandings, byId(event.tournament.id))).items;
  const before = await standings();

  const leaver = event.player("C");
  await leaver.call(api.deleteMe);
  const anonymous = { displayName: "Deleted player", dropped: true };
  assert.deepEqual(
    await standings(),
    before.map((row) => (row.playerId === leaver.id ? { ...row, ...anonymous } : row)),
  );
  assert.deepEqual(tablesOf(await publishNextRound(event)), ["A–E", "D–B", "F"]);
});

test("deleting ends every token and socket, frees the seat, and frees the address", async (t) => {
  const server = await useServer(t);
  const { tournament, player } = await eventWithPlayers(server, ["Ana", "Bo"], { playerLimit: 2 });
  const ana = player("Ana");
  const signInAgain = async () => {
    await server.visitor.call(api.requestCode, { body: { email: ana.email } });
    const body = { email: ana.email, code: server.codeFor(ana.email) };
    return server.visitor.call(api.signIn, { body });
  };
  const laptop = new Person(server.url, await signInAgain());
  const socket = await laptop.openSocket();
  await socket.subscribe({ account: true });

  await ana.call(api.deleteMe);
  assert.equal((await socket.next("error")).error.code, "unauthorized");
  for (const caller of [ana, laptop, server.visitor]) {
    await assertRefused(caller.call(api.deleteMe), "unauthorized");
  }

  const afresh = new Person(server.url, await signInAgain());
  assert.notEqual(afresh.id, ana.id);
  assert.equal(afresh.session.user.named, false);
  assert.equal((await afresh.call(api.join, byId(tournament.id))).status, "registered");
});

test("an organizer first ends, cancels or deletes every unfinished event", async (t) => {
  const server = await useServer(t);
  const organizer = await server.signUp();
  const published = await publishEvent(organizer);
  await assertRefused(organizer.call(api.deleteMe), "conflict", /Winter Open.*End or cancel/);
  await organizer.call(api.cancelTournament, byId(published.id));

  const draft = await organizer.call(api.createTournament, { body: tournamentBody() });
  await assertRefused(organizer.call(api.deleteMe), "conflict", /Delete that draft/);
  await organizer.call(api.deleteDraftTournament, byId(draft.id));
  await organizer.call(api.deleteMe);
  await assertRefused(organizer.call(api.getMe), "unauthorized");
});
