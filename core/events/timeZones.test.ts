import assert from "node:assert/strict";
import { test } from "node:test";
import { clockAt, instantAt, isTimeZone, keepClockTime } from "./timeZones";

const HOUR = 3_600_000;
const eventZones = ["Australia/Sydney", "Australia/Lord_Howe", "Europe/London", "America/Santiago"];
const deviceZones = ["Europe/London", "America/Los_Angeles", "Pacific/Auckland", "Asia/Kolkata"];

/** What a device standing in the zone would show, by Date's own getters. */
function clocksOfAYear(timeZone: string) {
  process.env.TZ = timeZone;
  const hours = Array.from({ length: 365 * 24 }, (_, n) => new Date(Date.UTC(2027, 0, 1, n)));
  return hours
    .filter((hour) => [0, 6].includes(hour.getDay()))
    .map((hour) => ({
      instant: hour.toISOString(),
      clock: new Date(+hour - hour.getTimezoneOffset() * 60_000).toISOString().slice(0, 16),
    }));
}

test("every weekend hour of a year converts both ways, wherever the device is", (t) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  t.after(() => void (process.env.TZ = timeZone));
  for (const zone of eventZones) {
    const hours = clocksOfAYear(zone);
    for (const device of deviceZones) {
      process.env.TZ = device;
      for (const { instant, clock } of hours) {
        const where = `${clock} in ${zone} from ${device}`;
        assert.equal(clockAt(instant, zone), clock, where);
        const back = instantAt(clock, zone);
        if (back === instant) continue;
        assert.equal(clockAt(back, zone), clock, where);
        assert.ok(back < instant && Date.parse(instant) - Date.parse(back) <= HOUR, where);
      }
    }
  }
});

test("a skipped time moves on with the clocks, and a repeated one is its first coming", () => {
  assert.equal(instantAt("2027-03-28T01:30", "Europe/London"), "2027-03-28T01:30:00.000Z");
  assert.equal(instantAt("2027-03-14T02:30", "America/New_York"), "2027-03-14T07:30:00.000Z");
  assert.equal(instantAt("2027-10-31T01:30", "Europe/London"), "2027-10-31T00:30:00.000Z");
});

test("a phone that insists on a 12-hour clock converts alike", ({ mock }) => {
  const twelveHours = new Intl.DateTimeFormat("en-US", {
    timeZone: "Australia/Sydney",
    dateStyle: "short",
    timeStyle: "short",
  });
  for (const hour of ["00", "09", "12", "21"]) {
    const clock = `2027-03-28T${hour}:00`;
    const instant = instantAt(clock, "Australia/Sydney");
    const parts = twelveHours
      .formatToParts(Date.parse(instant))
      .map((part) => (part.type === "year" ? { ...part, value: "2027" } : part));
    mock.method(Intl.DateTimeFormat.prototype, "formatToParts", () => parts);
    assert.equal(clockAt(instant, "Australia/Sydney"), clock);
    mock.restoreAll();
  }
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
