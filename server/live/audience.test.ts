import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import type { Topic } from "../../core/contracts/live";
import { Client } from "../testing/client";
import { byId, eventWithPlayers, publishEvent, tournamentBody } from "../testing/events";
import { generateNextRound, playRound, publishNextRound } from "../testing/rounds";
import type { TestSocket } from "../testing/socket";
import { useServer } from "../testing/useServer";
import { transact } from "../work";

async function following(client: Client, ...topics: Topic[]) {
  const socket = await client.openSocket();
  for (const topic of topics) assert.equal((await socket.subscribe(topic)).type, "subscribed");
  return socket;
}

async function refusalOf(client: Client, topic: Topic) {
  const answer = await (await client.openSocket()).subscribe(topic);
  return answer.type === "error" ? answer.error.code : null;
}

const unreadTypes = async (socket: TestSocket) => (await socket.drain()).map(({ type }) => type);

test("a visitor follows a round from Start to the standings", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const round = await publishNextRound(event);
  const socket = await following(server.visitor, { roundId: round.id });
  const { id } = round.matches[0]!;

  const started = await event.player("Player 1").call(api.startMatch, byId(id));
  assert.deepEqual((await socket.next("matchStarted")).match, started);
  for (const player of event.players) {
    await player.call(api.scoreMatch, { ...byId(id), body: { vpA: 72, vpB: 60 } });
  }
  assert.equal((await socket.next("matchFinished")).match.state, "reported");
  assert.equal((await socket.next("resultConfirmed")).match.vpA, 72);
  await socket.next("standingsUpdated");
});

test("broadcasts are numbered without gaps, and come once however often they are followed", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 12);
  const round = await publishNextRound(event);
  const socket = await following(server.visitor, { roundId: round.id });
  const { sequence = NaN } = await socket.subscribe({ tournamentId: event.tournament.id });

  await Promise.all(round.matches.map(({ id }) => event.organizer.call(api.startMatch, byId(id))));
  for (let count = 1; count <= round.matches.length; count++) {
    assert.equal((await socket.next("matchStarted")).sequence, sequence + count);
  }
  assert.ok(!(await unreadTypes(socket)).includes("matchStarted"));
});

test("a follower of one round hears no other round's matches, and no other tournament", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const elsewhere = await publishEvent(event.organizer);
  const stranger = await following(server.visitor, { tournamentId: elsewhere.id });
  const first = await playRound(event);
  const socket = await following(server.visitor, { roundId: first.id });

  const second = await playRound(event);
  while ((await socket.next("roundChanged")).round.id !== second.id);
  const heardRounds = socket.frames.flatMap((frame) =>
    "match" in frame ? frame.match.roundId : [],
  );
  assert.ok(!heardRounds.includes(second.id));
  assert.ok((await stranger.drain()).every((frame) => frame.tournamentId === elsewhere.id));
});

test("drafts and invite-only events can be followed only by those who may see them", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const { organizer, tournament } = event;
  const [player, stranger] = [event.player("Player 1"), await server.signUp()];
  const draftEvent = await organizer.call(api.createTournament, { body: tournamentBody() });
  const draftRound = await generateNextRound(event);
  await organizer.call(api.editTournament, { ...byId(tournament.id), body: { access: "invite" } });

  const refusals = (topic: Topic) =>
    Promise.all([organizer, player, stranger, server.visitor].map((who) => refusalOf(who, topic)));
  const hidden = "notFound";
  assert.deepEqual(await refusals({ tournamentId: draftEvent.id }), [null, hidden, hidden, hidden]);
  assert.deepEqual(await refusals({ roundId: draftRound.id }), [null, hidden, hidden, hidden]);
  assert.deepEqual(await refusals({ tournamentId: tournament.id }), [null, null, hidden, hidden]);
  assert.deepEqual(await refusals({ account: true }), [null, null, null, "unauthorized"]);
  const impostor = new Client(server.url, "made-up");
  assert.equal(await refusalOf(impostor, { tournamentId: tournament.id }), "unauthorized");
});

test("a draft round is news to the organizer alone", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const topic = { tournamentId: event.tournament.id };
  const organizer = await following(event.organizer, topic);
  const player = await following(event.player("Player 1"), topic, { account: true });

  await generateNextRound(event);
  await organizer.next("roundChanged");
  assert.ok((await player.drain()).every((frame) => !("round" in frame)));
});

test("a message for one user reaches their sockets and nobody else's", async (t) => {
  const server = await useServer(t);
  const { tournament, players } = await eventWithPlayers(server, 2);
  const topic = { tournamentId: tournament.id };
  const [owner, other] = [players[0]!, players[1]!];
  const own = [await following(owner, topic), await following(owner, { account: true })];
  const others = [
    await following(other, topic, { account: true }),
    await following(server.visitor, topic),
  ];

  const message = { type: "listChanged", registrationId: "r", listChanged: true } as const;
  await transact(server.context, async (work) => work.sendTo([owner.id], message, tournament.id));
  for (const socket of own) await socket.next("listChanged");
  for (const socket of others) assert.ok(!(await unreadTypes(socket)).includes("listChanged"));
});

test("a follower who loses the right hears nothing more, not even from the same transaction", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 2);
  const topic = { tournamentId: event.tournament.id };
  const visitor = await following(server.visitor, topic);
  const player = await following(event.player("Player 1"), topic);

  const body = { access: "invite" } as const;
  await event.organizer.call(api.editTournament, { ...byId(event.tournament.id), body });
  await publishNextRound(event);

  await player.next("tournamentChanged");
  await player.next("roundPublished");
  assert.equal((await visitor.next("error")).error.code, "notFound");
  const heard = await unreadTypes(visitor);
  assert.ok(!heard.includes("tournamentChanged") && !heard.includes("roundPublished"));
});

test("signing out ends what that token followed", async (t) => {
  const person = await (await useServer(t)).signUp();
  const socket = await following(person, { account: true });
  await person.call(api.signOut);
  assert.equal((await socket.next("error")).error.code, "unauthorized");
});

test("nothing leaves a transaction that fails, and nothing after unsubscribing", async (t) => {
  const server = await useServer(t);
  const { id: tournamentId } = await publishEvent(await server.signUp());
  const socket = await following(server.visitor, { tournamentId });
  const gone = await following(server.visitor, { tournamentId });
  gone.socket.send(JSON.stringify({ type: "unsubscribe", tournamentId }));
  await gone.drain();

  const failing = transact(server.context, async (work) => {
    work.broadcast(tournamentId, { type: "roundTakenBack", roundId: "rolled-back" });
    throw new Error("No.");
  });
  await assert.rejects(failing, /No\./);
  await transact(server.context, async (work) =>
    work.broadcast(tournamentId, { type: "roundTakenBack", roundId: "committed" }),
  );
  assert.equal((await socket.next("roundTakenBack")).roundId, "committed");
  assert.ok(!(await unreadTypes(gone)).includes("roundTakenBack"));
});
