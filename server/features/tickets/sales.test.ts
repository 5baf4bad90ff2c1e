import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { awaitsPayment } from "../../../core/tickets/price";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { logOf, mailsOf } from "../../testing/notifications";
import { playRound, publishNextRound, tablesOf } from "../../testing/rounds";
import { paidEvent, pay } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { HOUR_MS, MINUTE_MS } from "../../time";

test("the organizer sees who has paid, and takes payment at the door", async (t) => {
  const { organizer, at, player, bank } = await paidEvent(t, ["Ann", "Bob", "Cat"]);
  await pay(player("Ann"));
  await organizer.call(api.markTicketPaid, byId(player("Bob").registrationId));
  await organizer.call(api.markTicketPaid, byId(player("Bob").registrationId));
  const { items } = await organizer.call(api.listTickets, at);
  assert.deepEqual(
    items.map((each) => [each.displayName, each.registration.paymentStatus, each.payment?.method]),
    [
      ["Ann", "paid", "card"],
      ["Bob", "paid", "door"],
      ["Cat", "pending", undefined],
    ],
  );
  assert.equal(bank.intents.length, 1);
});

test("a refund frees the seat before the start, and leaves it afterwards", async (t) => {
  const event = await paidEvent(t, ["Ann", "Bob", "Cat"]);
  const refund = (name: string) =>
    event.organizer.call(api.refundTicket, byId(event.player(name).registrationId));
  await assertRefused(refund("Ann"), "conflict");
  for (const each of event.players) await pay(each);

  assert.equal((await refund("Ann")).registration.status, "withdrawn");
  await refund("Ann");
  await publishNextRound(event);
  assert.equal((await refund("Bob")).registration.paymentStatus, "refunded");
  assert.equal(await event.playerCount(), 2);
  await eventually(() => assert.equal(event.bank.refunds.length, 2));
});

test("withdrawing refunds the ticket, even if the gateway is down at first", async (t) => {
  const { server, player, bank } = await paidEvent(t, ["Ann"]);
  await pay(player("Ann"));
  bank.down = true;
  const left = await player("Ann").call(api.withdraw, byId(player("Ann").registrationId));
  assert.equal(left.paymentStatus, "refunded");
  await server.settle();
  await server.stop();
  bank.down = false;
  await server.resume();
  server.advanceClock(MINUTE_MS);
  await server.settle();
  assert.equal(bank.refunds.length, 1);
});

test("cancelling refunds every ticket and mails every player, once", async (t) => {
  const { server, organizer, at, player, bank } = await paidEvent(t, ["Ann", "Bob"]);
  await pay(player("Ann"));
  await organizer.call(api.cancelTournament, at);
  assert.equal((await organizer.call(api.cancelTournament, at)).state, "cancelled");

  const told = () => server.mailbox.filter(({ subject }) => subject === "Winter Open is cancelled");
  await eventually(() => assert.deepEqual([told().length, bank.refunds.length], [2, 1]));
  const refunded = told().filter(({ text }) => text.includes("refunded"));
  assert.deepEqual(
    refunded.map(({ to }) => to),
    [player("Ann").email],
  );
  await assertRefused(pay(player("Bob")), "deadline", /cancelled/);
});

test("the currency is fixed by the first sale, and a free event admits those who still owed", async (t) => {
  const { organizer, at, player, playerCount } = await paidEvent(t, ["Ann", "Bob"]);
  await pay(player("Ann"));
  await assertRefused(
    organizer.call(api.editTournament, { ...at, body: { currency: "JPY" } }),
    "conflict",
  );
  await organizer.call(api.editTournament, { ...at, body: { priceMinor: null } });
  assert.equal(await playerCount(), 2);
});

test("a coupon's code is taken once, and removing it leaves its tickets", async (t) => {
  const { organizer, at, player, addCoupon } = await paidEvent(t, ["Ann", "Bob"]);
  const coupon = await addCoupon("early", 25, 5);
  await assertRefused(addCoupon(" EARLY ", 10), "conflict");
  await assertRefused(addCoupon("MORE", 101), "invalid");
  await pay(player("Ann"), { couponCode: "early" });
  await organizer.call(api.removeCoupon, byId(coupon.id));

  await assertRefused(pay(player("Bob"), { couponCode: "early" }), "couponUnknown");
  const [ticket] = (await organizer.call(api.listTickets, at)).items;
  assert.deepEqual([ticket?.payment?.amountMinor, ticket?.payment?.couponCode], [1500, "EARLY"]);
});

test("tickets and coupons are closed to the wrong person", async (t) => {
  const { at, player, addCoupon } = await paidEvent(t, ["Ann", "Bob"]);
  const coupon = await addCoupon("HALF", 50);
  const bob = player("Bob");
  const anns = byId(player("Ann").registrationId);
  for (const call of [
    () => bob.call(api.getTicket, anns),
    () => bob.call(api.quoteTicket, { ...anns, body: {} }),
    () => bob.call(api.payTicket, { ...anns, body: {} }),
    () => bob.call(api.markTicketPaid, byId(bob.registrationId)),
    () => bob.call(api.refundTicket, anns),
    () => bob.call(api.listTickets, at),
    () => bob.call(api.listCoupons, at),
    () =>
      bob.call(api.createCoupon, { ...at, body: { code: "MINE", percentOff: 100, maxUses: 1 } }),
    () => bob.call(api.removeCoupon, byId(coupon.id)),
  ]) {
    await assertRefused(call(), "forbidden");
  }
});

test("Admit and Approve both ask for payment while the checkout is open", async (t) => {
  const server = await useServer(t);
  const priced = { access: "request", priceMinor: 2000, currency: "EUR" } as const;
  const { organizer, player } = await eventWithPlayers(server, ["Ann", "Bob"], priced);
  for (const [name, call] of [
    ["Ann", api.admitLateEntry],
    ["Bob", api.approveJoinRequest],
  ] as const) {
    assert.ok(awaitsPayment(await organizer.call(call, byId(player(name).registrationId))), name);
    assert.match(
      (await mailsOf(server, player(name)))[0]?.text ?? "",
      /Pay for your ticket of €20\.00/,
    );
  }
});

test("a late entrant plays at once, is told what they owe, and pays at the door", async (t) => {
  const event = await paidEvent(t, ["Ann", "Bob"]);
  const { server, organizer, at } = event;
  for (const player of event.players) await pay(player);
  await playRound(event);
  const cat = await server.signUp("Cat");
  const seat = byId((await cat.call(api.requestLateEntry, at)).id);
  assert.equal((await organizer.call(api.admitLateEntry, seat)).paymentStatus, "pending");
  assert.match((await logOf(cat))[0]?.body ?? "", /Pay €20\.00 for your ticket to the organizer/);

  server.advanceClock(HOUR_MS);
  assert.match(tablesOf(await publishNextRound(event)).join(), /Cat/);
  const owing = async () =>
    (await organizer.call(api.getRoster, at)).players.map(({ owesTicket }) => owesTicket);
  assert.deepEqual(await owing(), [false, false, true]);
  await organizer.call(api.markTicketPaid, seat);
  assert.deepEqual(await owing(), [false, false, false]);
});
