import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { createLocalPayments } from "../../gateways/payment";
import { assertRefused } from "../../testing/client";
import { dumpOf } from "../../testing/dump";
import { byId, eventWithPlayers, publishEvent, tournamentBody } from "../../testing/events";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { describeAccount, removeAccount, removeTournament } from "./remove";

test("a spammer goes with all their events, and nobody else's are touched", async (t) => {
  const server = await useServer(t);
  const spam = { name: "Cheap pills", roundCount: 1 };
  const played = await eventWithPlayers(server, ["Ana"], spam);
  const { organizer: spammer } = played;
  const ana = played.player("Ana");
  const walkIns = [{ displayName: "More pills" }];
  await spammer.call(api.addWalkIns, { ...byId(played.tournament.id), body: { walkIns } });
  await playRound(played);
  await spammer.call(api.createTournament, { body: tournamentBody(spam) });
  const inviting = await publishEvent(spammer, spam);
  await spammer.call(api.invite, { ...byId(inviting.id), body: { addresses: ana.email } });
  const honest = await publishEvent(ana);
  await spammer.call(api.join, byId(honest.id));
  await server.settle();
  assert.equal((await ana.call(api.getCareer)).overall.games, 1);
  assert.equal((await describeAccount(server.context.db, spammer.email)).tournaments.length, 3);

  await removeAccount(server.context, spammer.email);
  await server.settle();
  await assertRefused(spammer.call(api.getMe), "unauthorized");
  const { items } = await server.visitor.call(api.listTournaments, { query: {} });
  assert.deepEqual(
    items.map(({ id, playerCount }) => [id, playerCount]),
    [[honest.id, 0]],
  );
  assert.equal((await ana.call(api.getCareer)).overall.games, 0);
  // What stays is word to its players that an event is off.
  const { notifications, ...rest } = await dumpOf(server.context.db);
  assert.doesNotMatch(String(notifications), /invite/);
  assert.doesNotMatch(JSON.stringify(rest), new RegExp(`pills|${spammer.email}`));
  await assertRefused(removeAccount(server.context, spammer.email), "notFound");
});

test("a removed event's buyers are told and refunded, and its text is gone", async (t) => {
  const refunds: string[] = [];
  const payments = {
    ...createLocalPayments(),
    refund: async (ref: string) => void refunds.push(ref),
  };
  const server = await useServer(t, { payments });
  const scam = {
    name: "Scam Cup",
    description: "Scam",
    priceMinor: 2000,
    currency: "EUR",
    payment: "gateway",
  } as const;
  const event = await eventWithPlayers(server, ["Ana"], scam);
  const ana = event.player("Ana");
  await ana.call(api.payTicket, { ...byId(ana.registrationId), body: { method: "card" } });
  const body = { text: "Send more money" };
  await event.organizer.call(api.setAnnouncement, { ...byId(event.tournament.id), body });

  for (let run = 0; run < 2; run++) await removeTournament(server.context, event.tournament.id);
  await server.settle();
  assert.equal(refunds.length, 1);
  assert.equal(server.mailbox.at(-1)?.subject, "Scam Cup is cancelled");
  const left = await event.organizer.call(api.getTournament, byId(event.tournament.id));
  assert.deepEqual([left.name, left.description, left.state], ["Removed event", "", "cancelled"]);
  assert.deepEqual(await ana.call(api.getAnnouncement, byId(left.id)), { text: "" });
  await assertRefused(server.visitor.call(api.getTournament, byId(left.id)), "notFound");
});
