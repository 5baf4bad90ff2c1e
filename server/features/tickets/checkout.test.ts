import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { createLocalPayments } from "../../gateways/payment";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { noticesOf } from "../../testing/lists";
import { tally } from "../../testing/race";
import { publishNextRound } from "../../testing/rounds";
import { paidEvent, pay } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { MINUTE_MS } from "../../time";

test("a seat counts once it is paid, at the server's total", async (t) => {
  const { player, addCoupon, bank, playerCount } = await paidEvent(t, ["Ann"]);
  const ann = player("Ann");
  await addCoupon("Half", 50);
  assert.equal(await playerCount(), 0);

  const quote = await ann.call(api.quoteTicket, {
    ...byId(ann.registrationId),
    body: { couponCode: " hALF " },
  });
  assert.equal(quote.totalMinor, 1000);
  await assertRefused(pay(ann, { totalMinor: 1000 }), "stale");
  await assertRefused(pay(ann, { couponCode: "whole" }), "couponUnknown");

  const { registration, payment } = await pay(ann, { couponCode: "half", method: "wallet" });
  assert.equal(registration.paymentStatus, "paid");
  assert.equal(payment?.method, "wallet");
  assert.deepEqual(bank.intents, [1000]);
  assert.equal(await playerCount(), 1);
});

test("a total of 0 never reaches the gateway", async (t) => {
  const { player, addCoupon, bank } = await paidEvent(t, ["Ann"]);
  await addCoupon("GUEST", 100);
  assert.equal(
    (await pay(player("Ann"), { couponCode: "guest" })).registration.paymentStatus,
    "paid",
  );
  assert.deepEqual(bank.intents, []);
});

test("a failed payment gives back its coupon use, and can be tried again", async (t) => {
  const { player, addCoupon, bank } = await paidEvent(t, ["Ann"]);
  await addCoupon("HALF", 50);
  bank.answer = "failed";
  assert.equal((await pay(player("Ann"), { couponCode: "HALF" })).payment?.status, "failed");
  bank.answer = "succeeded";
  bank.down = true;
  assert.equal((await pay(player("Ann"), { couponCode: "HALF" })).payment?.status, "failed");
  bank.down = false;
  assert.equal((await pay(player("Ann"), { couponCode: "HALF" })).payment?.status, "succeeded");
});

test("a seat and its coupon use are held for 15 minutes, across a restart", async (t) => {
  const { server, at, player, addCoupon, bank } = await paidEvent(t, ["Ann", "Bob"], 2);
  const cat = await server.signUp("Cat");
  await addCoupon("HALF", 50);
  bank.answer = "pending";
  await pay(player("Ann"), { couponCode: "HALF" });
  await server.stop();
  await server.resume();

  server.advanceClock(13 * MINUTE_MS);
  await eventually(() => assertRefused(cat.call(api.join, at), "full"));
  await assertRefused(pay(player("Bob"), { couponCode: "HALF" }), "couponExhausted");

  server.advanceClock(2 * MINUTE_MS);
  assert.equal((await cat.call(api.join, at)).paymentStatus, "pending");
  assert.equal((await pay(player("Bob"), { couponCode: "HALF" })).payment?.amountMinor, 1000);
});

test("of twenty who use the last coupon at once, one gets it", async (t) => {
  const { players, organizer, at, addCoupon } = await paidEvent(t, 20);
  await addCoupon("LAST", 50);
  const endings = await tally(players.map((each) => pay(each, { couponCode: "LAST" })));
  assert.deepEqual(endings, { ok: 1, couponExhausted: 19 });
  assert.equal((await organizer.call(api.listCoupons, at)).items[0]?.uses, 1);
});

test("several taps on Pay make one payment", async (t) => {
  const { player, bank, addCoupon } = await paidEvent(t, ["Ann"]);
  await addCoupon("HALF", 50);
  const tap = () => pay(player("Ann"), { couponCode: "HALF" });
  assert.deepEqual(await tally([tap(), tap(), tap()]), { ok: 3 });
  assert.equal((await tap()).registration.paymentStatus, "paid");
  assert.deepEqual(bank.intents, [1000]);
  assert.deepEqual(bank.refunds, []);
});

test("a payment that arrives after its seat was taken is refunded", async (t) => {
  const { server, at, player, bank, playerCount } = await paidEvent(t, ["Ann", "Bob"], 2);
  await pay(player("Bob"));
  bank.answer = "pending";
  await pay(player("Ann"));
  server.advanceClock(16 * MINUTE_MS);

  const cat = await server.signUp("Cat");
  const catsSeat = await cat.call(api.join, at);
  await server.settle();
  bank.answer = "succeeded";
  await pay(Object.assign(cat, { registrationId: catsSeat.id }));
  server.advanceClock(MINUTE_MS);
  await server.settle();
  const ann = player("Ann");
  const { registration, payment } = await ann.call(api.getTicket, byId(ann.registrationId));

  assert.deepEqual([registration.status, registration.paymentStatus], ["withdrawn", "refunded"]);
  assert.equal(registration.seatLoss, "lapsed");
  assert.deepEqual(await noticesOf(ann, "seatChanged"), [
    "You have lost your seat at Winter Open",
    "Your seat at Winter Open is no longer held",
  ]);
  assert.equal(payment?.refunded, true);
  assert.equal(await playerCount(), 2);
  await eventually(() => assert.equal(bank.refunds.length, 1));
});

test("a late payment keeps a seat that is still free, but not a coupon that has gone", async (t) => {
  const { server, player, bank, addCoupon } = await paidEvent(t, ["Ann", "Bob", "Cat"]);
  await addCoupon("HALF", 50);
  bank.answer = "pending";
  await pay(player("Ann"));
  await pay(player("Bob"), { couponCode: "HALF" });
  server.advanceClock(16 * MINUTE_MS);
  await pay(player("Cat"), { couponCode: "HALF" });
  await server.settle();

  bank.answer = "succeeded";
  server.advanceClock(MINUTE_MS);
  await server.settle();
  const statusOf = async (name: string) =>
    (await player(name).call(api.getRegistration, byId(player(name).registrationId))).paymentStatus;
  assert.deepEqual([await statusOf("Ann"), await statusOf("Bob")], ["paid", "refunded"]);
});

test("a payment that arrives after a withdrawal, a payment at the door or the start is refunded", async (t) => {
  const event = await paidEvent(t, ["Ann", "Bob", "Cat", "Dan"]);
  const { server, organizer, player, bank } = event;
  await pay(player("Dan"));
  bank.answer = "pending";
  for (const name of ["Ann", "Bob", "Cat"]) await pay(player(name));
  await player("Ann").call(api.withdraw, byId(player("Ann").registrationId));
  await organizer.call(api.markTicketPaid, byId(player("Bob").registrationId));
  await publishNextRound(event);

  bank.answer = "succeeded";
  server.advanceClock(MINUTE_MS);
  await server.settle();
  assert.equal(bank.refunds.length, 3);
  assert.equal(await event.playerCount(), 2);
  const { payment } = await player("Bob").call(api.getTicket, byId(player("Bob").registrationId));
  assert.deepEqual([payment?.method, payment?.refunded], ["door", false]);
});

test("only the demo lets the payer choose the outcome", async (t) => {
  const statuses = [];
  for (const demoRoutes of [undefined, []]) {
    const server = await useServer(t, { payments: createLocalPayments("fail"), demoRoutes });
    const { player } = await eventWithPlayers(server, ["Ann"], {
      priceMinor: 500,
      currency: "JPY",
      payment: "gateway",
    });
    statuses.push((await pay(player("Ann"), { demoOutcome: "succeed" })).payment?.status);
  }
  assert.deepEqual(statuses, ["failed", "succeeded"]);
});

test("coupon codes can't be found by trying", async (t) => {
  const { player } = await paidEvent(t, ["Ann"]);
  const tries = Array.from({ length: 61 }, (_, index) =>
    pay(player("Ann"), { couponCode: `C${index}` }),
  );
  assert.deepEqual(await tally(tries), { couponUnknown: 60, rateLimited: 1 });
});
