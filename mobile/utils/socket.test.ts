import { FakeSocket } from "../testing/fakeSocket";
import { retryDelayMs } from "./liveChannel";
import { onForegroundChange, onNetworkChange } from "./network";
import { noteServerTime, serverNow } from "./serverClock";
import { follow, openSocket, useConnection } from "./socket";
import { ANSWER_WITHIN_MS, PING_EVERY_MS } from "./socketLine";

jest.mock("./network", () => ({
  onForegroundChange: jest.fn(() => () => {}),
  onNetworkChange: jest.fn(() => () => {}),
}));

const topic = { tournamentId: "event" };
const onMessage = jest.fn();
const onStale = jest.fn();
let stops: (() => void)[] = [];

const signal = (source: typeof onNetworkChange, value: boolean) =>
  jest.mocked(source).mock.lastCall?.[0](value);
const broadcast = (sequence: number) =>
  FakeSocket.latest.say({ type: "playersChanged", ...topic, sequence });
const pong = () => FakeSocket.latest.say({ type: "pong", serverTime: new Date().toISOString() });
const sentTypes = () => FakeSocket.latest.sent.map(({ type }) => type);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  FakeSocket.install();
  stops = [
    follow(topic),
    openSocket({ url: "ws://localhost", token: "secret", onMessage, onStale }),
  ];
  FakeSocket.latest.accept();
});

afterEach(() => {
  stops.forEach((stop) => stop());
  jest.useRealTimers();
});

test("it subscribes with the token, goes live, and has what was fetched before fetched again", () => {
  expect(FakeSocket.latest.sent).toContainEqual({ type: "subscribe", ...topic, token: "secret" });
  expect(useConnection.getState()).toBe("live");
  expect(onStale).toHaveBeenCalledTimes(1);
});

test("a topic is subscribed once, and until its last follower leaves", () => {
  const [first, second] = [follow({ tournamentId: "other" }), follow({ tournamentId: "other" })];
  first();
  expect(sentTypes()).toEqual(["ping", "subscribe", "subscribe"]);
  second();
  expect(sentTypes().at(-1)).toBe("unsubscribe");
});

test("a gap in the numbers asks for a fetch, and a repeat does not", () => {
  onStale.mockClear();
  [10, 11, 12, 11].forEach(broadcast);
  expect(onStale).not.toHaveBeenCalled();
  [14, 15].forEach(broadcast);
  expect(onStale.mock.calls).toEqual([["event"]]);
});

test("frames that don't fit the contract are not passed on", () => {
  for (const data of ["<html>", '{"type":"matchStarted","match":{}}', '{"type":"novelty"}']) {
    FakeSocket.latest.onmessage?.({ data });
  }
  broadcast(11);
  expect(onMessage.mock.calls).toEqual([[{ type: "playersChanged", ...topic, sequence: 11 }]]);
});

test("a socket that falls silent is replaced, and one that answers is kept", () => {
  jest.advanceTimersByTime(PING_EVERY_MS);
  pong();
  jest.advanceTimersByTime(PING_EVERY_MS + ANSWER_WITHIN_MS - 1);
  expect(useConnection.getState()).toBe("live");

  jest.advanceTimersByTime(1);
  expect(useConnection.getState()).toBe("reconnecting");
  jest.advanceTimersToNextTimer();
  expect(FakeSocket.made).toHaveLength(2);
  FakeSocket.latest.accept();
  expect(useConnection.getState()).toBe("live");
  expect(onStale).toHaveBeenCalledTimes(2);
});

test("retries slow down to a limit, with jitter, and soon count as offline", () => {
  const delays = Array.from({ length: 100 }, () => retryDelayMs(4));
  expect(Math.min(...delays)).toBeGreaterThanOrEqual(2000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(4000);
  expect(new Set(delays).size).toBeGreaterThan(1);
  expect(retryDelayMs(5000)).toBeLessThanOrEqual(8000);

  const statuses = [1, 2, 3].map(() => {
    FakeSocket.latest.close();
    jest.advanceTimersToNextTimer();
    return useConnection.getState();
  });
  expect(statuses).toEqual(["reconnecting", "reconnecting", "offline"]);
});

test("the network's return skips the wait, and the foreground checks the socket", () => {
  signal(onForegroundChange, true);
  expect(sentTypes().at(-1)).toBe("ping");
  signal(onNetworkChange, false);
  expect(useConnection.getState()).toBe("offline");
  signal(onNetworkChange, true);
  expect(FakeSocket.made).toHaveLength(2);
});

test("a refused topic is fetched once and asked for again; a failing server is left", () => {
  const refuse = (code: "notFound" | "internal") =>
    FakeSocket.latest.say({ type: "error", ...topic, error: { code, message: "No." } });
  refuse("notFound");
  pong();
  expect(sentTypes()).toEqual(["ping", "subscribe", "subscribe"]);
  refuse("notFound");
  expect(onStale).toHaveBeenCalledTimes(2);

  refuse("internal");
  expect(useConnection.getState()).toBe("reconnecting");
});

test("the server's time holds on a wrong clock, and a slow answer does not spoil it", async () => {
  const serverTime = (aheadMs: number) => new Date(Date.now() + aheadMs).toISOString();
  const hour = 3_600_000;
  await jest.advanceTimersByTimeAsync(0);
  noteServerTime(serverTime(hour), Date.now() - 20);
  noteServerTime(serverTime(hour - 4000), Date.now() - 5000);
  expect(serverNow() - Date.now()).toBe(hour);
});
