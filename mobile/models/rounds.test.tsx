import { act, waitFor } from "@testing-library/react-native";
import { api } from "../../core/contracts/api";
import type { Round } from "../../core/contracts/rounds";
import { aMatch } from "../../core/testing/aMatch";
import { aRound } from "../testing/aRound";
import { answer, signInAs } from "../testing/calls";
import { FakeSocket } from "../testing/fakeSocket";
import { renderScreen } from "../testing/renderScreen";
import { getCached } from "./cache";
import { hear as hearMessage, startLiveUpdates, useConnection } from "./live";
import { applyMatch, applyRound } from "./patches";
import { refresh } from "./refresh";
import { useRound, useRounds } from "./rounds";
import { setAsideSlips } from "./typed";

const waiting = aMatch();
const inPlay = aMatch({ state: "inPlay", version: 1 });
const cached = () => getCached(api.getRound, { params: { id: "round-1" } });
const hear = (message: Parameters<typeof hearMessage>[0]) => act(async () => hearMessage(message));
const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

function Reader() {
  useRound("round-1");
  return null;
}

/** The server's reply is on its way until the returned function delivers it. */
function answerLate() {
  let deliver: (round: Round) => void;
  answer(api.getRound, () => new Promise<Round>((resolve) => (deliver = resolve)));
  return async (round: Round) => {
    deliver(round);
    await settle();
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a message that arrives during the first fetch is not lost", async () => {
  const deliver = answerLate();
  renderScreen(<Reader />);
  await settle();
  await hear({ type: "matchStarted", match: inPlay });
  await deliver(aRound([waiting]));
  expect(cached()?.matches).toEqual([inPlay]);
});

test("a late reply undoes nothing, but brings what else it knows", async () => {
  const other = aMatch({ id: "match-2" });
  applyRound(aRound([waiting, other]));
  const deliver = answerLate();
  renderScreen(<Reader />);
  await settle();
  await hear({ type: "matchStarted", match: inPlay });
  await deliver(aRound([waiting, { ...other, nameA: "Deleted player" }]));
  applyMatch(waiting);
  applyRound(aRound([], { state: "draft", version: 0 }));
  expect(cached()).toEqual(aRound([inPlay, { ...other, nameA: "Deleted player" }]));
});

test("catching up lets a first reply show, then fetches only that tournament's replies", async () => {
  const deliver = answerLate();
  renderScreen(<Reader />);
  await settle();
  void refresh({ tournamentId: "event-1" });
  const fetches = answer(api.getRound, () => aRound([inPlay]));
  await settle();
  expect(fetches).not.toHaveBeenCalled();

  await deliver(aRound([waiting]));
  expect(cached()?.matches).toEqual([inPlay]);
  await act(() => refresh({ tournamentId: "another-event" }));
  expect(fetches).toHaveBeenCalledTimes(1);
});

test.each([false, true])("a fetch that fails is repeated (a message between: %s)", async (news) => {
  useConnection.setState("live", true);
  applyRound(aRound([waiting]));
  renderScreen(<Reader />);
  await settle();

  const fetches = answer(api.getRound, () => aRound([inPlay]));
  if (news) await hear({ type: "matchStarted", match: inPlay });
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(fetches).toHaveBeenCalledTimes(1);
});

test("a server restored from a backup is believed", async () => {
  applyRound(aRound([inPlay], { version: 5 }));
  answer(api.getRound, () => aRound([waiting]));
  renderScreen(<Reader />);
  void refresh();
  await settle();
  expect(cached()).toEqual(aRound([waiting]));
});

test("results and the clock cost no fetch; any other change of the round does", async () => {
  const fetches = answer(api.getRound, () => aRound([waiting]));
  renderScreen(<Reader />);
  await settle();
  const clock = { remainingMs: 60_000, runningSince: null };
  const { matches, ...summary } = aRound([], { clock, version: 2 });

  await hear({ type: "resultConfirmed", match: aMatch({ state: "confirmed", version: 3 }) });
  await hear({ type: "roundChanged", round: summary });
  await settle();
  expect(cached()).toMatchObject({ clock, matches: [{ state: "confirmed" }] });
  expect(fetches).toHaveBeenCalledTimes(1);

  await hear({ type: "roundChanged", round: { ...summary, version: 3 } });
  await settle();
  expect(fetches).toHaveBeenCalledTimes(2);
});

test("signing in opens a socket for the account, and connecting fetches again", async () => {
  FakeSocket.install();
  const fetches = answer(api.getRound, () => aRound([waiting]));
  renderScreen(<Reader />);
  const stop = startLiveUpdates();
  await act(() => signInAs({ id: "ana" }));
  await settle();

  FakeSocket.latest.accept();
  expect(FakeSocket.made[0]?.readyState).toBe(3);
  const subscription = { type: "subscribe", account: true, token: "token-of-ana" };
  await waitFor(() => expect(FakeSocket.latest.sent).toContainEqual(subscription));
  for (const frame of FakeSocket.latest.sent.filter(({ type }) => type === "subscribe")) {
    FakeSocket.latest.say({ ...frame, type: "subscribed", serverTime: new Date().toISOString() });
  }
  await waitFor(() => expect(fetches).toHaveBeenCalledTimes(2));
  stop();
});

test("set-aside slips go with a round that is taken back, and no other", async () => {
  await signInAs();
  const slips = [{ id: "slip", table: "9", score: { vpA: 72, vpB: 60 } }];
  const rounds = [aRound([]), aRound([], { id: "round-2", number: 2 })];
  for (const round of [...rounds, aRound([], { id: "elsewhere", tournamentId: "event-2" })]) {
    applyRound(round);
    await setAsideSlips.keep(round.id, slips);
  }
  answer(api.listRounds, () => ({ items: rounds.slice(0, 1) }));
  const Control = () => void useRounds("event-1");
  renderScreen(<Control />);
  await settle();
  const kept = ["round-1", "round-2", "elsewhere"].map(setAsideSlips.get);
  expect(kept).toEqual([slips, undefined, slips]);
});
