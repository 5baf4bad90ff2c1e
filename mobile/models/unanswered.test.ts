import axios from "axios";
import { api } from "../../core/contracts/api";
import { aRound } from "../testing/aRound";
import { answer, goOffline, signInAs } from "../testing/calls";
import { useConnection } from "../utils/socket";
import { byId } from "./cache";
import { closeForm, writeOnce } from "./unanswered";

const sent = jest.spyOn(axios, "request");
const keysSent = () =>
  new Set(sent.mock.calls.map(([{ headers }]) => headers?.["Idempotency-Key"]).filter(Boolean))
    .size;

const addTime = (form: { isOpen: boolean }, version: number) =>
  writeOnce(api.extendClock, { ...byId("round-1"), body: { minutes: 5, version } }, form);
const pause = (form: { isOpen: boolean }) => writeOnce(api.pauseClock, byId("round-1"), form);

beforeEach(async () => {
  await signInAs();
  useConnection.setState("offline", true);
});
afterEach(() => useConnection.setState("live", true));

test("an open form repeats its unanswered call as it was, whatever it has heard since", async () => {
  const form = { isOpen: true };
  await expect(addTime(form, 1)).rejects.toThrow();
  useConnection.setState("live", true);
  const server = answer(api.extendClock, () => aRound([]));
  await addTime(form, 2);
  expect([keysSent(), server.mock.calls[0]?.[0].body.version]).toEqual([1, 1]);
  await addTime(form, 2);
  expect(keysSent()).toBe(2);
});

test("a form that was closed and opened offline still repeats it", async () => {
  const form = { isOpen: true };
  await expect(addTime(form, 1)).rejects.toThrow();
  closeForm(form);
  answer(api.extendClock, () => aRound([]));
  await addTime({ isOpen: true }, 1);
  expect(keysSent()).toBe(1);
});

test("once the device is live, a tap that sets a state is a new call", async () => {
  const form = { isOpen: true };
  goOffline();
  await expect(pause(form)).rejects.toThrow();
  await expect(pause(form)).rejects.toThrow();
  expect(keysSent()).toBe(1);
  useConnection.setState("live", true);
  answer(api.pauseClock, () => aRound([]));
  await pause(form);
  expect(keysSent()).toBe(2);
});
