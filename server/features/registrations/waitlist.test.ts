import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { api } from "../../../core/contracts/api";
import { type Person, assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { eventually } from "../../testing/eventually";
import { mailsOf, setPref } from "../../testing/notifications";
import { tally } from "../../testing/race";
import { publishNextRound, takeBack } from "../../testing/rounds";
import { pay } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";

const OFFER = "A seat at Winter Open is held for you";

/** Ann and Bob have its two seats. Cat waits first, and Dan second. */
async function fullEvent(t: TestContext, settings: Parameters<typeof eventWithPlayers>[2] = {}) {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Ann", "Bob"], { playerLimit: 2, ...settings });
  const at = byId(event.tournament.id);
  const seatOf = (name: string) => byId(event.player(name).registrationId);
  if (settings.access === "request") {
    for (const name of ["Ann", "Bob"])
      await event.organizer.call(api.approveJoinRequest, seatOf(name));
  }
  async function wait(name: string) {
    const person = await server.signUp(name);
    const { id } = await person.call(api.joinWaitlist, at);
    return Object.assign(person, { registrationId: id });
  }
  /** A place in line, "offered", or the registration's status. */
  async function standing(person: Person) {
    const { myRegistration: own, myWaitlistPlace } = await person.call(api.getTournament, at);
    return myWaitlistPlace ?? (own?.status === "waitlisted" ? "offered" : own?.status);
  }
  const [cat, dan] = [await wait("Cat"), await wait("Dan")];
  return {
    ...event,
    server,
    at,
    cat,
    dan,
    seatOf,
    line: async () => [await standing(cat), await standing(dan)],
    freeSeat: () => event.player("Ann").call(api.withdraw, seatOf("Ann")),
    subjectsOf: async (person: Person) =>
      (await mailsOf(server, person)).map(({ subject }) => subject),
  };
}
type FullEvent = Awaited<ReturnType<typeof fullEvent>>;

const direct = { priceMinor: 2000, currency: "EUR" };

const waysToFreeASeat: [string, (event: FullEvent) => Promise<unknown>, object?][] = [
  ["a withdrawal", (event) => event.freeSeat()],
  ["a removal", ({ organizer, seatOf }) => organizer.call(api.removePlayer, seatOf("Ann"))],
  ["a drop", ({ organizer, seatOf }) => organizer.call(api.dropPlayer, seatOf("Ann"))],
  ["a deleted account", ({ player }) => player("Ann").call(api.deleteMe)],
  [
    "a raised limit",
    ({ organizer, at }) => organizer.call(api.editTournament, { ...at, body: { playerLimit: 3 } }),
  ],
  [
    "a refund",
    async ({ organizer, seatOf }) => {
      await organizer.call(api.markTicketPaid, seatOf("Ann"));
      await organizer.call(api.refundTicket, seatOf("Ann"));
    },
    direct,
  ],
  [
    "a hold that ran out",
    async ({ server, player }) => {
      await pay(player("Bob"));
      server.advanceClock(16 * MINUTE_MS);
      // Not even before the job has run.
      await assertRefused(pay(player("Ann")), "full");
    },
    { ...direct, payment: "gateway" },
  ],
];

for (const [way, free, settings] of waysToFreeASeat) {
  test(`a seat freed by ${way} is offered to the first in line`, async (t) => {
    const event = await fullEvent(t, settings);
    assert.deepEqual(await event.line(), [1, 2]);
    await free(event);
    assert.deepEqual(await event.subjectsOf(event.cat), [OFFER]);
    assert.deepEqual(await event.line(), ["offered", 1]);
    assert.equal((await event.cat.call(api.join, event.at)).status, "registered");
  });
}

test("waiting twice keeps one's place, and coming back does not", async (t) => {
  const { at, cat, line, organizer } = await fullEvent(t);
  assert.equal((await cat.call(api.joinWaitlist, at)).waitlistPlace, 1);
  await cat.call(api.withdraw, byId(cat.registrationId));
  await cat.call(api.joinWaitlist, at);
  assert.deepEqual(await line(), [2, 1]);
  const { items } = await organizer.call(api.listJoinRequests, at);
  assert.deepEqual(
    items.map(({ displayName, waitlistPlace }) => `${waitlistPlace} ${displayName}`),
    ["1 Dan", "2 Cat"],
  );
  const mine = await cat.call(api.listTournaments, { query: { scope: "mine" } });
  assert.equal(mine.items[0]?.myWaitlistPlace, 2);
});

test("with a seat free, the waitlist gives it at once, and after the deadline nothing", async (t) => {
  const server = await useServer(t);
  const { tournament } = await eventWithPlayers(server, 1, { playerLimit: 2 });
  const [bob, cat] = [await server.signUp("Bob"), await server.signUp("Cat")];
  assert.equal((await bob.call(api.joinWaitlist, byId(tournament.id))).status, "registered");
  server.advanceClock(6 * DAY_MS);
  await assertRefused(cat.call(api.joinWaitlist, byId(tournament.id)), "deadline");
});

test("of all who reach for an offered seat at once, only the first in line gets it", async (t) => {
  const { server, organizer, at, cat, dan, freeSeat, player } = await fullEvent(t);
  const [eve, invitee] = [await server.signUp("Eve"), await server.signUp("Ivy")];
  await organizer.call(api.invite, { ...at, body: { addresses: invitee.email } });
  await freeSeat();
  const { heldCount, waitingCount } = await eve.call(api.getTournament, at);
  assert.deepEqual([heldCount, waitingCount], [1, 1]);

  const endings = await tally([
    ...[eve, invitee, dan, player("Ann"), organizer, cat, cat].map((each) =>
      each.call(api.join, at),
    ),
    organizer.call(api.approveJoinRequest, byId(dan.registrationId)),
    organizer.call(api.addWalkIns, { ...at, body: { walkIns: [{ displayName: "Walk-in" }] } }),
  ]);
  assert.deepEqual(endings, { ok: 2, full: 7 });
  const { items } = await eve.call(api.listPlayers, at);
  assert.deepEqual(
    items.map(({ displayName }) => displayName),
    ["Bob", "Cat"],
  );
});

test("of ten who wait at once for the last seat, one has it and each other a place of their own", async (t) => {
  const server = await useServer(t);
  const { tournament } = await eventWithPlayers(server, 1, { playerLimit: 2 });
  const people = await Promise.all(Array.from({ length: 10 }, (_, n) => server.signUp(`P${n}`)));
  const seats = await Promise.all(
    people.map((each) => each.call(api.joinWaitlist, byId(tournament.id))),
  );
  assert.deepEqual(
    seats.map(({ waitlistPlace }) => waitlistPlace ?? 0).sort(),
    [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
  );
});

test("an offer is mailed whatever the switch, and passes on after 48 hours, across a restart", async (t) => {
  const { server, at, cat, dan, freeSeat, line, subjectsOf } = await fullEvent(t);
  await setPref(dan, "seatChanged", false);
  await freeSeat();
  await server.settle();
  await server.stop();
  await server.resume();
  server.advanceClock(47 * HOUR_MS);
  await server.settle();
  await eventually(async () => assert.deepEqual(await line(), ["offered", 1]));

  server.advanceClock(HOUR_MS);
  await assertRefused(cat.call(api.join, at), "full");
  assert.deepEqual(await subjectsOf(dan), [OFFER]);
  assert.deepEqual(await subjectsOf(cat), [OFFER, "The seat at Winter Open has passed on"]);
  assert.deepEqual(await line(), ["withdrawn", "offered"]);
});

test("an offer that is turned down passes on, and can be taken after the deadline", async (t) => {
  const { server, at, cat, dan, freeSeat } = await fullEvent(t);
  server.advanceClock(6 * DAY_MS);
  await freeSeat();
  await cat.call(api.withdraw, byId(cat.registrationId));
  assert.equal((await dan.call(api.join, at)).status, "registered");
});

test("round 1 ends an offer, and taking the round back renews it", async (t) => {
  const event = await fullEvent(t);
  const { organizer, at, cat, dan, line, subjectsOf } = event;
  await organizer.call(api.editTournament, { ...at, body: { playerLimit: 3 } });
  const round = await publishNextRound(event);
  await assertRefused(cat.call(api.join, at), "deadline");
  assert.deepEqual(await subjectsOf(cat), [OFFER, "Your seat at Winter Open is no longer held"]);

  await takeBack(event, round);
  assert.deepEqual(await line(), ["offered", 1]);
  await publishNextRound(event);
  await organizer.call(api.admitLateEntry, byId(dan.registrationId));
  assert.deepEqual(await line(), [1, "registered"]);
});

test("where the organizer approves, an offered seat is kept for their answer", async (t) => {
  const { server, organizer, at, cat, dan, freeSeat, line } = await fullEvent(t, {
    access: "request",
  });
  const eve = await server.signUp("Eve");
  await freeSeat();
  assert.equal((await cat.call(api.join, at)).status, "requested");
  await assertRefused(eve.call(api.join, at), "full");
  await organizer.call(api.rejectJoinRequest, byId(cat.registrationId));
  await assertRefused(cat.call(api.joinWaitlist, at), "forbidden");

  await dan.call(api.join, at);
  await organizer.call(api.approveJoinRequest, byId(dan.registrationId));
  assert.deepEqual(await line(), ["rejected", "registered"]);
});

test("a private event's line is for the invited, for as long as they are", async (t) => {
  const { server, organizer, at, cat, dan, freeSeat } = await fullEvent(t);
  await organizer.call(api.editTournament, { ...at, body: { access: "invite" } });
  await assertRefused((await server.signUp("Eve")).call(api.joinWaitlist, at), "invalidInvite");
  await organizer.call(api.invite, { ...at, body: { addresses: cat.email } });
  await freeSeat();
  const { items } = await organizer.call(api.listInvitations, at);
  await organizer.call(api.revokeInvitation, byId(items[0]?.id ?? ""));

  await assertRefused(cat.call(api.join, at), "invalidInvite");
  // He was in line before the event went private.
  assert.equal((await dan.call(api.getTournament, at)).heldCount, 1);
  assert.equal((await dan.call(api.join, at)).status, "registered");
});

test("an offered seat is held for its 48 hours at the checkout too", async (t) => {
  const { server, at, cat, freeSeat, player } = await fullEvent(t, {
    ...direct,
    payment: "gateway",
  });
  await pay(player("Bob"));
  await freeSeat();
  await cat.call(api.join, at);
  server.advanceClock(DAY_MS);
  await server.settle();
  assert.equal((await pay(cat)).registration.paymentStatus, "paid");
});

test("a cancellation is mailed to those who wait, and offers nothing", async (t) => {
  const { organizer, at, cat, subjectsOf } = await fullEvent(t);
  await organizer.call(api.cancelTournament, at);
  assert.deepEqual(await subjectsOf(cat), ["Winter Open is cancelled"]);
});
