import assert from "node:assert/strict";
import { test } from "node:test";
import { nextToReview } from "./review";
import { submissionWindow } from "./rules";

test("the deadline's own instant is in time, and the next is not", () => {
  const event = { state: "published", listDeadline: "2027-03-01T09:00:00.000Z" } as const;
  const seat = { status: "registered", dropped: false, submittedHash: null } as const;
  const at = (now: string, listReopened = false) =>
    submissionWindow(event, { ...seat, listReopened }, now);
  assert.equal(at("2027-03-01T09:00:00.000Z"), "open");
  assert.equal(at("2027-03-01T09:00:00.001Z"), "closed");
  assert.equal(at("2027-03-01T09:00:00.001Z", true), "reopened");
});

test("the next list to review follows this one, goes round, and is never this one", () => {
  const queue = (["submitted", "approved", "submitted", "none"] as const).map((listStatus, at) => ({
    registration: { id: `r${at}`, listStatus, listChanged: false, reopenRequested: false },
  }));
  assert.equal(nextToReview(queue, "r0")?.registration.id, "r2");
  assert.equal(nextToReview(queue, "r2")?.registration.id, "r0");
  assert.equal(nextToReview(queue.slice(0, 2), "r0"), undefined);
});
