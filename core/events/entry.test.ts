import assert from "node:assert/strict";
import { test } from "node:test";
import type { Registration } from "../contracts/registrations";
import type { Tournament } from "../contracts/tournaments";
import { type EntryStep, nextEntryStep } from "./entry";
import { registrationWith, tournamentWith } from "./testing";

const now = "2050-01-01T00:00:00.000Z";
const closed = { registrationDeadline: "2049-12-31T00:00:00.000Z" };
const own = (overrides: Partial<Registration>) => ({ myRegistration: registrationWith(overrides) });
const unreserved = own({ paymentStatus: "pending", holdExpiresAt: now });
const unpaid = { ...unreserved, payment: "gateway" } as const;
const inLine = own({ status: "waitlisted" });
const offered = own({ status: "waitlisted", holdExpiresAt: "2050-01-02T00:00:00.000Z" });

const cases: [situation: string, Partial<Tournament>, EntryStep | null][] = [
  ["an open event", {}, "join"],
  ["a full event, whose server explains", { playerCount: 16 }, "join"],
  ["request-to-join", { access: "request" }, "request"],
  ["request-to-join with an invitation", { access: "request", invited: true }, "join"],
  ["a request that waits", { access: "request", ...own({ status: "requested" }) }, null],
  ["a request, after the event was opened to all", own({ status: "requested" }), "join"],
  ["a rejection", own({ status: "rejected" }), null],
  ["a seat", own({}), null],
  ["a withdrawal", own({ status: "withdrawn" }), "join"],
  ["a hold that ran out", unpaid, "pay"],
  ["a hold that ran out after the deadline", { ...unpaid, ...closed }, "lateEntry"],
  ["an approval after the deadline", { ...unpaid, ...closed, access: "request" }, "pay"],
  ["a reservation that ran out", unreserved, "join"],
  ["a hold that went to the waitlist", { ...unpaid, playerCount: 15, heldCount: 1 }, "waitlist"],
  ["a place in line", { ...inLine, ...closed }, null],
  ["a place in line once play has begun", { ...inLine, state: "running" }, "lateEntry"],
  ["an offer after the deadline", { ...offered, ...closed }, "takeSeat"],
  ["a running event", { state: "running" }, "lateEntry"],
  ["a draft", { state: "draft", invited: true }, null],
  ["a cancelled event", { state: "cancelled", ...unpaid }, null],
];

for (const [situation, overrides, step] of cases) {
  test(`the next step for ${situation} is ${step ?? "none"}`, () => {
    assert.equal(nextEntryStep(tournamentWith(overrides), "ada", now), step);
  });
}
