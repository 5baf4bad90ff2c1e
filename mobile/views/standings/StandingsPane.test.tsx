import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import type { Ledger } from "../../../core/contracts/standings";
import { historyH, ledgerOf, rosterOf } from "../../../core/standings/testing";
import { aMatch } from "../../../core/testing/aMatch";
import { hear } from "../../models/live";
import { answer, goOffline } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { StandingsPane } from "./StandingsPane";

const field = rosterOf("ABCDEF");
const inRoundThree = ledgerOf(field, historyH, { number: 3, open: true, matchCount: 3 });
const match = aMatch({
  ...{ roundNumber: 3, playerAId: "A", playerBId: "E" },
  ...{ state: "confirmed", vpA: 60, vpB: 72 },
});
const { tournamentId } = match;

const row = (name: RegExp) => screen.findByRole("button", { name });
const hearResult = () =>
  act(() => {
    hear({ type: "resultConfirmed", match });
    const playerIds = ["A", "E"];
    hear({ type: "standingsUpdated", tournamentId, playerIds });
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function show(reply: () => Ledger | Promise<Ledger>, state: "running" | "completed" = "running") {
  const fetched = answer(api.getLedger, reply);
  renderScreen(<StandingsPane tournament={{ id: tournamentId, state }} />);
  return fetched;
}

test("a confirmed result moves the standings without another request", async () => {
  const fetched = show(() => inRoundThree);
  await row(/^Rank 1, A, 6 points/);
  expect(screen.getByText("Provisional")).toBeTruthy();

  hearResult();
  await row(/^Rank 1, E, 9 points.*up 1 place/);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(fetched).toHaveBeenCalledTimes(1);
});

test("a reply that set out before a result doesn't undo it", async () => {
  let deliver = (_: Ledger) => {};
  const fetched = show(() => new Promise((resolve) => (deliver = resolve)));
  await waitFor(() => expect(fetched).toHaveBeenCalled());
  hearResult();
  deliver(inRoundThree);
  await row(/^Rank 1, E, 9 points/);
});

test("the last known standings stay when a refresh fails, marked with their age", async () => {
  show(() => inRoundThree);
  await row(/^Rank 1, A/);
  goOffline();
  hear({ type: "standingsUpdated", tournamentId });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByText(/^As of/)).toBeTruthy();
  await row(/^Rank 1, A/);
});

test("a player's sheet explains their rank, and leads on to their opponents", async () => {
  show(() => inRoundThree);
  fireEvent.press(await row(/^Rank 3, C/));
  await screen.findByText("Level on points; schedule 9 against 3.");
  expect(screen.getByText("Points 3 against 6.")).toBeTruthy();

  fireEvent.press(screen.getByText("against 75"));
  await screen.findByText("Above E");
});

test("a finished tournament has a podium", async () => {
  show(() => ledgerOf(field, historyH, { number: 2, open: false, matchCount: 3 }), "completed");
  await screen.findByText("Final");
  expect(screen.getByLabelText("Rank 3, C, 3 points")).toBeTruthy();
  expect(screen.queryByLabelText("Rank 4, D, 3 points")).toBeNull();
});

test("before round 1 there is nothing to rank", async () => {
  show(() => ledgerOf(field, [], null));
  await screen.findByText("No standings yet");
});
