import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { Refusal } from "../contracts/errors";
import { isOver } from "../events/entry";
import { tournamentWith } from "../events/testing";
import { awaitsPayment, hasSeat, holdsSeat } from "../tickets/price";
import {
  afterCheckout,
  afterDirectPayment,
  afterNewTerms,
  afterPayment,
  afterPriceRemoval,
  afterRefund,
} from "./paying";
import {
  type Seat,
  type Situation,
  type Transition,
  afterAccountDeletion,
  afterAdmission,
  afterCancellation,
  afterDoorEntry,
  afterDrop,
  afterJoin,
  afterLateRequest,
  afterReinstatement,
  afterRejection,
  afterRemoval,
  afterWithdrawal,
  noSeat,
} from "./transitions";
import { afterEntryClosed, afterHoldEnd, afterOffer, afterWaitlisting } from "./waitlist";

const applicant = { email: "ada@example.com", decidesRequests: false };

const rules: Record<string, Transition> = {
  join: (seat, situation) => afterJoin(seat, situation, applicant),
  joinInvited: (seat, situation) =>
    afterJoin(seat, situation, { ...applicant, invitation: "sent" }),
  askLate: (seat, situation) => afterLateRequest(seat, situation, applicant),
  admit: afterAdmission,
  reject: afterRejection,
  withdraw: afterWithdrawal,
  remove: (seat, situation) => afterRemoval(seat, situation, false),
  drop: afterDrop,
  reinstate: (seat, situation) => afterReinstatement(seat, situation, false),
  checkOut: afterCheckout,
  pay: (seat, situation) => afterPayment(seat, situation, { via: "gateway", priceStands: true }),
  markPaid: afterDirectPayment,
  comeIn: afterDoorEntry,
  wait: (seat, situation) => afterWaitlisting(seat, situation, applicant),
  offer: afterOffer,
  endHold: afterHoldEnd,
  closeEntry: afterEntryClosed,
  changeTerms: afterNewTerms,
  refund: afterRefund,
  removePrice: afterPriceRemoval,
  cancel: afterCancellation,
  deleteAccount: afterAccountDeletion,
};

/** Registration closes after the fourth step, whether each takes ten minutes or two days. */
const timeOf = (step: number, minutes: number) =>
  new Date(Date.UTC(2099, 0, 8, 9, minutes * (step - 4))).toISOString();

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(rules)),
    state: fc.constantFrom(
      "published",
      "published",
      "published",
      "running",
      "completed",
      "cancelled",
    ),
    seatsTaken: fc.constantFrom(0, 0, 15, 16),
    waiting: fc.constantFrom(0, 0, 1),
    payment: fc.constantFrom("direct", "gateway"),
  }),
  { minLength: 8, maxLength: 20 },
);

const takesSeat = (seat: Seat, now: string) =>
  (hasSeat(seat) && !seat.dropped) || holdsSeat(seat, now);

function attempt(rule: Transition, seat: Seat, situation: Situation) {
  try {
    return rule(seat, situation);
  } catch (error) {
    if (error instanceof Refusal) return seat;
    throw error;
  }
}

test("whatever happens to a seat, the limit, the price and the money hold", () => {
  const seen = new Set<string>();
  const lives = fc.property(
    fc.constantFrom("open", "request", "invite"),
    fc.boolean(),
    fc.constantFrom(10, 3000),
    steps,
    (access, priced, pace, life) => {
      let seat = noSeat;
      for (const [step, { name, state, seatsTaken, waiting, payment }] of life.entries()) {
        const tournament = tournamentWith({
          access,
          state,
          payment,
          priceMinor: priced ? 2000 : null,
          currency: "EUR",
        });
        const situation = { tournament, now: timeOf(step, pace), seatsTaken, waiting };
        const rule = rules[name] as Transition;
        const after = attempt(rule, seat, situation);
        if (after !== seat) seen.add(name);

        assert.deepEqual(attempt(rule, after, situation), after, "a repeat changes nothing");
        if (
          takesSeat(after, situation.now) &&
          !takesSeat(seat, situation.now) &&
          name !== "removePrice"
        ) {
          const ahead = name === "offer" ? 0 : waiting;
          assert.ok(
            seatsTaken + ahead < tournament.playerLimit && !isOver(tournament),
            "there was room",
          );
        }
        if (hasSeat(after) && !hasSeat(seat) && name !== "removePrice") {
          assert.ok(seatsTaken < tournament.playerLimit, "not even a hold outweighs the limit");
        }
        if (priced && after.status === "registered" && seat.status !== "registered") {
          assert.equal(
            after.paymentStatus,
            seat.paymentStatus === "paid" ? "paid" : "pending",
            "every way in owes the ticket",
          );
        }
        if (seat.paymentStatus === "paid") assert.match(after.paymentStatus, /paid|refunded/);
        if (after.status !== "registered" && after.paidVia !== "direct") {
          assert.match(after.paymentStatus, /none|refunded/);
        }
        if (seat.paidVia === "direct" && seat.paymentStatus === "paid" && name !== "refund") {
          assert.equal(after.paymentStatus, "paid", "only the organizer returns their money");
        }
        if (after.seatLoss) assert.equal(after.status, "withdrawn");
        if (after.holdExpiresAt)
          assert.ok(awaitsPayment(after) || /waitlisted|requested/.test(after.status));
        seat = after;
      }
    },
  );
  fc.assert(lives, { seed: 1, numRuns: 6000 });
  assert.deepEqual([...seen].sort(), Object.keys(rules).sort());
});
