import assert from "node:assert/strict";
import type { Tournament } from "../../../core/contracts/tournaments";
import type { Crowd, Seat } from "./crowd";

// These read the stored rows, and share no code with the rules that wrote them.

export interface Moment {
  tournament: Tournament;
  seats: Seat[];
  now: string;
}

const isOnRoster = ({ status, paymentStatus, holdExpiresAt }: Seat) =>
  status === "registered" && (paymentStatus !== "pending" || holdExpiresAt === null);

const isInLine = (seat: Seat) => seat.status === "waitlisted" && seat.holdExpiresAt === null;

const playing = ({ seats }: Moment) => seats.filter((seat) => isOnRoster(seat) && !seat.dropped);

const holding = ({ seats, now }: Moment) =>
  seats.filter((seat) => (seat.holdExpiresAt ?? "") > now);

const taken = (moment: Moment) => [...playing(moment), ...holding(moment)].map(({ id }) => id);

export function checkSeats(moment: Moment) {
  const { tournament, seats } = moment;
  const line = seats.filter(isInLine);
  assert.ok(taken(moment).length <= tournament.playerLimit, "no more seats than the limit");
  assert.equal(new Set(taken(moment)).size, taken(moment).length, "a seat is played or held");
  assert.deepEqual(
    [tournament.playerCount, tournament.heldCount, tournament.waitingCount],
    [playing(moment).length, holding(moment).length, line.length],
    "the event's page counts rightly",
  );
  if (tournament.state !== "published") {
    assert.deepEqual(holding(moment), [], "round 1 ends every hold");
  } else if (line.length > 0) {
    assert.equal(taken(moment).length, tournament.playerLimit, "no seat is free while any wait");
  }
}

/** Of one move before round 1: nobody gets a seat past somebody who was waiting, and still is. */
export function checkTurns(before: Moment, after: Moment) {
  if (before.tournament.state !== "published" || after.tournament.state !== "published") return;
  const turnOf = (id: string) =>
    before.seats.find((seat) => seat.id === id && isInLine(seat))?.waitTurn;
  const passedOver = after.seats.filter(isInLine).flatMap(({ id }) => turnOf(id) ?? []);
  for (const id of taken(after).filter((id) => !taken(before).includes(id))) {
    assert.ok(
      passedOver.every((turn) => turn > (turnOf(id) ?? Infinity)),
      `${id} has passed the line`,
    );
  }
}

export async function checkMoney({ server, bank }: Crowd, { tournament, seats }: Moment) {
  const { db } = server.context;
  const standing = await db
    .selectFrom("payments")
    .selectAll()
    .where("status", "=", "succeeded")
    .where("refund", "=", "none")
    .execute();
  assert.deepEqual(
    standing.map(({ registrationId }) => registrationId).sort(),
    seats.flatMap(({ id, paymentStatus }) => (paymentStatus === "paid" ? [id] : [])).sort(),
    "a paid ticket has one payment that stands, and no other ticket has any",
  );
  const byCard = standing.filter(({ providerRef }) => providerRef !== null);
  assert.deepEqual(
    bank.held().sort(),
    byCard.map(({ providerRef }) => providerRef).sort(),
    "the gateway holds what the tickets say",
  );
  for (const { registrationId } of byCard) {
    assert.ok(isOnRoster(seats.find(({ id }) => id === registrationId)!), "money buys a seat");
    assert.notEqual(tournament.state, "cancelled", "a cancellation refunds");
  }
  const coupons = standing.flatMap(({ couponId }) => couponId ?? []);
  assert.equal(new Set(coupons).size, coupons.length, "a coupon for one ticket pays one");
}

/** A guest's sign-in lasts no longer than their seat. */
export async function checkGuests({ server }: Crowd, { seats }: Moment) {
  const guests = await server.context.db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "userId")
    .select("userId")
    .where("kind", "=", "walkIn")
    .execute();
  const seated = seats.filter(isOnRoster).map(({ userId }) => userId);
  assert.equal(new Set(guests.map(({ userId }) => userId)).size, guests.length, "one phone a pass");
  for (const { userId } of guests) assert.ok(seated.includes(userId), "a guest has a seat");
}
