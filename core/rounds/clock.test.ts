import assert from "node:assert/strict";
import { test } from "node:test";
import {
  MAX_ROUND_MINUTES,
  MINUTE_MS,
  extendClock,
  pauseClock,
  startClock,
  timeLeftMs,
} from "./clock";

const at = (minutes: number) => new Date(Date.UTC(2027, 2, 1, 9, minutes)).toISOString();
const minutesLeft = (clock: Parameters<typeof timeLeftMs>[0], minutes: number) =>
  timeLeftMs(clock, Date.parse(at(minutes))) / MINUTE_MS;

const running = startClock(null, 180, at(0));

test("a clock counts down from its start, and stops at zero", () => {
  assert.deepEqual(
    [-1, 0, 30, 180, 500].map((minutes) => minutesLeft(running, minutes)),
    [180, 180, 150, 0, 0],
  );
});

test("a pause costs no time, however often it is tapped", () => {
  const paused = pauseClock(pauseClock(running, at(30)), at(40));
  assert.equal(minutesLeft(paused, 50), 150);
  assert.equal(minutesLeft(startClock(paused, 5, at(60)), 70), 140);
});

test("starting a running clock changes nothing", () => {
  assert.deepEqual(startClock(running, 60, at(20)), running);
});

test("added minutes count from now once time has run out", () => {
  assert.equal(minutesLeft(extendClock(running, 10, at(30)), 30), 160);
  assert.equal(minutesLeft(extendClock(running, 10, at(200)), 204), 6);
});

test("a paused clock stays paused when its time is changed", () => {
  assert.equal(minutesLeft(extendClock(pauseClock(running, at(30)), -20, at(35)), 90), 130);
});

test("changed time stays between nothing and a day", () => {
  assert.equal(extendClock(running, -999, at(0)).remainingMs, 0);
  assert.equal(minutesLeft(extendClock(running, MAX_ROUND_MINUTES, at(0)), 0), MAX_ROUND_MINUTES);
});
