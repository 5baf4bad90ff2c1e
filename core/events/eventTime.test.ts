import assert from "node:assert/strict";
import { test } from "node:test";
import { formatEventDay, formatEventTime } from "./eventTime";
import { isTimeZone, keepClockTime } from "./timeZones";

const start = "2027-03-06T22:30:00.000Z";
const london = { timeZone: "Europe/London", locale: "en-GB" };
const inSydney = { format: "inPerson", timeZone: "Australia/Sydney" } as const;

test("an in-person event keeps its own clock, and names the zone for a viewer elsewhere", () => {
  assert.match(formatEventTime(start, inSydney, london), /^Sun,? 7 Mar 2027, 0?9:30 GMT\+11$/);
  assert.equal(formatEventDay(start, inSydney, london), "7 Mar 2027");
});

test("an online event takes the viewer's clock", () => {
  const online = { ...inSydney, format: "online" } as const;
  assert.match(formatEventTime(start, online, london), /^Sat,? 6 Mar 2027, 22:30 GMT$/);
});

test("no zone is named where the clocks agree", () => {
  assert.match(
    formatEventTime(start, { ...inSydney, timeZone: "Europe/Lisbon" }, london),
    /22:30$/,
  );
});

test("changing the zone keeps the time on the clock, around a clock change too", () => {
  assert.equal(
    keepClockTime("2027-07-03T08:00:00.000Z", "Europe/London", "Asia/Kolkata"),
    "2027-07-03T03:30:00.000Z",
  );
  assert.equal(
    keepClockTime("2027-03-14T04:00:00.000Z", "UTC", "America/New_York"),
    "2027-03-14T08:00:00.000Z",
  );
  assert.equal(
    keepClockTime("2027-01-09T00:00:00.000Z", "UTC", "Europe/Berlin"),
    "2027-01-08T23:00:00.000Z",
  );
});

test("only named zones pass", () => {
  assert.deepEqual(["Europe/Kyiv", "UTC", "Mars/Olympus", "+02:00", ""].filter(isTimeZone), [
    "Europe/Kyiv",
    "UTC",
  ]);
});
