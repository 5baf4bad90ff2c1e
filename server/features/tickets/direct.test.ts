import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { countTakings } from "../../../core/tickets/takings";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers, inDays } from "../../testing/events";
import { logOf, mailsOf } from "../../testing/notifications";
import { tally } from "../../testing/race";
import { publishNextRound } from "../../testing/rounds";
import { paidEvent, pay } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { DAY_MS, HOUR_MS } from "../../time";

const paymentInstructions = "Transfer to DE02 1203 0000 0000 2020 51";

async function directEvent(
  t: TestContext,
  roster: number | string[],
  limit?: number,
  settings = {},
) {
  const event = await paidEvent(t, roster, limit, {
    payment: undefined,
    paymentInstructions,
    ...settings,
  });
  const { organizer, at, player } = event;
  const seatOf = (name: string) => byId(player(name).registrationId);
  return {
    ...event,
    seatOf,
    markPaid: (name: string) => organizer.call(api.markTicketPaid, seatOf(name)),
    edit: (body: object) => organizer.call(api.editTournament, { ...at, body }),
    heldCount: async () => (await organizer.call(api.getTournament, at)).heldCount,
    lastMailOf: async (name: string) =>
      (await mailsOf(event.server, player(name))).at(-1)?.text ?? "",
    /** Takings, then what the organizer owes. */
    async books() {
      const { items } = await organizer.call(api.listTickets, at);
      const books = countTakings(await organizer.call(api.getTournament, at), items);
      return [books?.takings.amountMinor, books?.owed.amountMinor];
    },
  };
}

test("where nobody chose, only Mark paid pays a ticket, at the total after its coupon", async (t) => {
  const { tournament, player, seatOf, addCoupon, markPaid, bank, books } = await directEvent(t, [
    "Ann",
  ]);
  const ann = player("Ann");
  assert.equal(tournament.payment, "direct");
  await addCoupon("HALF", 50);
  await assertRefused(pay(ann, { method: "card" }), "conflict", /to the organizer/);
  await pay(ann, { couponCode: "half" });
  const { registration, due, reference } = await pay(ann, { couponCode: "half" });
  assert.deepEqual([registration.paymentStatus, due?.totalMinor], ["pending", 1000]);
  assert.match(reference, /^[0-9A-F]{8}$/);
  await assertRefused(pay(ann, { couponCode: "whole" }), "couponUnknown");
  assert.deepEqual(await books(), [0, 0]);

  assert.deepEqual(await tally([markPaid("Ann"), markPaid("Ann")]), { ok: 2 });
  assert.equal((await ann.call(api.getTicket, seatOf("Ann"))).registration.paymentStatus, "paid");
  assert.deepEqual([await books(), bank.intents], [[1000, 0], []]);
});

test("the instructions are for organizers and for those who owe", async (t) => {
  const { server, organizer, at, player } = await directEvent(t, ["Ann"]);
  const read = [];
  for (const reader of [organizer, player("Ann"), await server.signUp("Eve"), server.visitor]) {
    read.push((await reader.call(api.getTournament, at)).paymentInstructions);
  }
  assert.deepEqual(read, [paymentInstructions, paymentInstructions, "", ""]);
});

test("a seat is reserved until round 1, and counts once it is paid", async (t) => {
  const event = await directEvent(t, ["Ann", "Bob", "Cat"], 3);
  const { server, at, markPaid, heldCount, playerCount } = event;
  server.advanceClock(4 * DAY_MS);
  await server.settle();
  await assertRefused((await server.signUp("Eve")).call(api.join, at), "full");
  await markPaid("Ann");
  await markPaid("Bob");
  assert.deepEqual([await playerCount(), await heldCount()], [2, 1]);

  assert.equal((await publishNextRound(event)).matches.length, 1);
  assert.equal(await heldCount(), 0);
  await markPaid("Cat");
  assert.equal(await playerCount(), 3);
});

test("a reservation follows the organizer's day, and its coupon use goes with it", async (t) => {
  const event = await directEvent(t, ["Ann", "Bob"], 32, { payBy: inDays(1) });
  const { server, at, player, seatOf, addCoupon, edit, heldCount, lastMailOf } = event;
  await addCoupon("HALF", 50);
  await pay(player("Ann"), { couponCode: "HALF" });
  await assertRefused(pay(player("Bob"), { couponCode: "HALF" }), "couponExhausted");
  await edit({ payBy: inDays(3) });
  assert.match(await lastMailOf("Ann"), /held until \w+,? \d+ \w+ \d{4}/);
  server.advanceClock(2 * DAY_MS);
  assert.equal(await heldCount(), 2);

  server.advanceClock(DAY_MS + HOUR_MS);
  assert.match(await lastMailOf("Ann"), /not paid in time/);
  assert.equal(await heldCount(), 0);
  await player("Bob").call(api.join, at);
  await pay(player("Bob"), { couponCode: "HALF" });
  await player("Ann").call(api.join, at);
  assert.equal((await player("Ann").call(api.getTicket, seatOf("Ann"))).due?.totalMinor, 2000);
  assert.equal(await heldCount(), 2);
});

test("of ten who claim the last coupon at once, one gets it, and a free ticket needs no organizer", async (t) => {
  const { players, addCoupon, playerCount } = await directEvent(t, 10);
  for (const [code, percentOff] of [
    ["LAST", 50],
    ["FREE", 100],
  ] as const) {
    await addCoupon(code, percentOff);
    const endings = await tally(players.map((each) => pay(each, { couponCode: code })));
    assert.deepEqual(endings, { ok: 1, couponExhausted: 9 });
  }
  assert.equal(await playerCount(), 1);
});

test("what the organizer was paid is owed, not refunded, until they mark it", async (t) => {
  const event = await directEvent(t, ["Ann", "Bob", "Cat", "Dan"]);
  const { organizer, at, player, seatOf, markPaid, books, lastMailOf } = event;
  for (const name of ["Ann", "Bob", "Cat"]) await markPaid(name);
  assert.equal((await player("Ann").call(api.withdraw, seatOf("Ann"))).paymentStatus, "paid");
  assert.equal((await logOf(organizer))[0]?.title, "Ann has left Winter Open");
  await organizer.call(api.removePlayer, seatOf("Bob"));
  assert.match(await lastMailOf("Bob"), /The organizer owes you/);
  assert.deepEqual(await books(), [2000, 4000]);

  await organizer.call(api.cancelTournament, at);
  assert.match(await lastMailOf("Cat"), /cancelled Winter Open\. The organizer owes you/);
  assert.doesNotMatch(await lastMailOf("Dan"), /owes|refund/);
  assert.deepEqual(await books(), [0, 6000]);
  assert.equal((await organizer.call(api.getTicket, seatOf("Cat"))).payment?.refunded, false);

  for (const name of ["Ann", "Cat", "Cat"]) {
    assert.equal((await organizer.call(api.refundTicket, seatOf(name))).payment?.refunded, true);
  }
  assert.deepEqual(await books(), [0, 2000]);
});

test("whoever comes back before their refund has their ticket still", async (t) => {
  const { at, player, seatOf, markPaid, books } = await directEvent(t, ["Ann"]);
  await markPaid("Ann");
  await player("Ann").call(api.withdraw, seatOf("Ann"));
  assert.equal((await player("Ann").call(api.join, at)).paymentStatus, "paid");
  assert.deepEqual(await books(), [2000, 0]);
});

test("the takings outlast the price", async (t) => {
  const { markPaid, edit, books } = await directEvent(t, ["Ann"]);
  await markPaid("Ann");
  await edit({ priceMinor: null, currency: null });
  assert.deepEqual(await books(), [2000, 0]);
});

test("a real gateway's payments are takings, and the bundled one's are tests", async (t) => {
  const real = await directEvent(t, ["Ann"], 32, { payment: "gateway" });
  assert.equal((await pay(real.player("Ann"))).payment?.test, false);
  assert.deepEqual(await real.books(), [2000, 0]);

  const server = await useServer(t);
  const priced = { priceMinor: 2000, currency: "EUR", payment: "gateway" } as const;
  const { tournament, player } = await eventWithPlayers(server, ["Ann"], priced);
  const ticket = await pay(player("Ann"));
  assert.deepEqual([ticket.payment?.test, ticket.registration.paidVia], [true, "test"]);
  const books = countTakings(tournament, [ticket]);
  assert.deepEqual([books?.takings.amountMinor, books?.testCount], [0, 1]);
});

test("an approved player has 48 hours to pay, and is told so", async (t) => {
  const event = await directEvent(t, ["Ann"], 32, { payment: "gateway", access: "request" });
  const { server, organizer, player, seatOf, bank, heldCount, lastMailOf } = event;
  await organizer.call(api.approveJoinRequest, seatOf("Ann"));
  assert.match(await lastMailOf("Ann"), /held until \w+,? \d+ \w+ \d{4}.*, or round 1/);
  bank.answer = "failed";
  await pay(player("Ann"));
  server.advanceClock(47 * HOUR_MS);
  assert.equal(await heldCount(), 1);
  server.advanceClock(HOUR_MS);
  assert.equal(await heldCount(), 0);
});
