import assert from "node:assert/strict";
import { test } from "node:test";
import { formatEventDay, formatEventTime } from "./eventTime";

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
