import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import { tournamentWith } from "../../../core/events/testing";
import { afterReport, afterStart } from "../../../core/matches/transitions";
import { aMatch } from "../../../core/testing/aMatch";
import { applyMatch, applyRound } from "../../models/patches";
import { aRound } from "../../testing/aRound";
import { answer, signInAs } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { flushOutboxes } from "../../utils/outbox";
import { expireToken } from "../../utils/session";
import { MatchScreen } from "./MatchScreen";
import { ScoreDelivery } from "./ScoreDelivery";

const NOW = "2027-03-01T10:00:00.000Z";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const button = (name: string) => screen.getByRole("button", { name });

/** Opens the match from the cached round, with no connection. */
async function openAs(id: string, match: Match) {
  await signInAs({ id });
  const { roundId, tournamentId } = match;
  applyRound({
    id: roundId,
    tournamentId,
    number: 1,
    state: "published",
    clock: null,
    layout: null,
    startsAt: null,
    version: 1,
    matches: [match],
  });
  renderScreen(
    <>
      <MatchScreen />
      <ScoreDelivery />
    </>,
    { params: { id: match.id } },
  );
  await screen.findByText("Necrons");
}

async function typeScore(ana: string, bo: string) {
  await press("Report score");
  fireEvent.changeText(await screen.findByLabelText("VP for Ana"), ana);
  fireEvent.changeText(screen.getByLabelText("VP for Bo"), bo);
}

test("the second-listed player's 72 goes beside their own name", async () => {
  const server = answer(api.scoreMatch, ({ body }) => afterReport(aMatch(), "b", body, NOW));
  await openAs("bo", aMatch());
  await typeScore("60", "72");
  expect(screen.getByText("You win by 12 VP")).toBeOnTheScreen();
  await press("Send score");
  await screen.findByText(/Waiting for Ana/);
  expect(server.mock.calls[0]?.[0].body).toMatchObject({ vpA: 60, vpB: 72 });
});

test("a phone that is left on its last game points to the next round", async () => {
  const match = aMatch();
  await openAs("ana", match);
  const played = aRound([match], { state: "closed", version: 2 });
  answer(api.listRounds, () => ({ items: [played, aRound([], { id: "round-2", number: 2 })] }));
  await act(async () => applyRound(played));
  expect(await screen.findByRole("button", { name: "Go to round 2" })).toBeOnTheScreen();
});

test("an empty or impossible number is refused beside its field", async () => {
  await openAs("ana", aMatch());
  await typeScore("101", "");
  await press("Send score");
  expect(screen.getAllByText("Enter a whole number from 0 to 100.")).toHaveLength(2);
  expect(screen.queryByText("Score pending")).toBeNull();
});

test("Start says so when it fails, and moves on when it works", async () => {
  await openAs("ana", aMatch());
  await press("Start game");
  await screen.findByText("You're offline.");
  answer(api.startMatch, () => afterStart(aMatch(), NOW));
  await press("Start game");
  await screen.findByRole("button", { name: "Finish game" });
  expect(screen.queryByText("You're offline.")).toBeNull();
});

test("a report that arrives under the finger can't be confirmed until it has been seen", async () => {
  const reported = afterReport(aMatch(), "a", { vpA: 72, vpB: 60 }, NOW);
  answer(api.scoreMatch, ({ body }) => afterReport(reported, "b", body, NOW));
  await openAs("bo", aMatch());
  act(() => applyMatch(reported));
  expect(await screen.findByRole("button", { name: "Confirm score" })).toBeDisabled();
  await waitFor(() => expect(button("Confirm score")).toBeEnabled(), { timeout: 5000 });
  await press("Confirm score");
  await screen.findByText("Result confirmed");
  expect(screen.getByText("Ana wins by 12 VP")).toBeOnTheScreen();
});

test("a pending score can be changed, waits out an expired sign-in, and goes once", async () => {
  await openAs("ana", aMatch());
  await act(() => expireToken("token-of-ana"));
  await typeScore("7", "60");
  await press("Send score");
  await screen.findByText(/Sign in again to send it/);
  await press("Change my report");
  fireEvent.changeText(await screen.findByDisplayValue("7"), "72");
  await press("Send score");

  const server = answer(api.scoreMatch, ({ body }) => afterReport(aMatch(), "a", body, NOW));
  await act(() => signInAs({ id: "bo" }).then(flushOutboxes));
  expect(screen.queryByText("Score pending")).toBeNull();
  await act(() => signInAs({ id: "ana" }).then(flushOutboxes));
  expect(server.mock.calls.map(([{ token, body }]) => [token, body.vpA])).toEqual([
    ["token-of-ana", 72],
  ]);
});

test("a refused score is shown with its numbers until it is acknowledged", async () => {
  answer(api.scoreMatch, () =>
    Promise.reject(new Refusal("conflict", "This tournament was cancelled.")),
  );
  await openAs("ana", aMatch());
  await typeScore("72", "60");
  await press("Send score");
  await screen.findByText("This tournament was cancelled.");
  expect(screen.getByLabelText("Ana: 72 VP")).toBeOnTheScreen();
  await press("Got it");
  await waitFor(() =>
    expect(screen.queryByText("This tournament was cancelled.")).not.toBeOnTheScreen(),
  );
});

test("an onlooker sees both reports of a mismatch, and no action", async () => {
  const reports = { reportA: { vpA: 72, vpB: 60 }, reportB: { vpA: 60, vpB: 72 } };
  await openAs("cy", aMatch({ ...reports, state: "reported", mismatch: true }));
  expect(screen.getByText("Ana entered")).toBeOnTheScreen();
  expect(screen.getByText("Bo entered")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Change mine" })).toBeNull();
});

test.each([
  ["everyone", 1],
  ["players", 0],
] as const)("with lists open to %s, an onlooker is offered %i", async (listsPublishedTo, count) => {
  const match = aMatch();
  answer(api.getTournament, () => tournamentWith({ id: match.tournamentId, listsPublishedTo }));
  const ana = { playerId: "ana", registrationId: "seat", displayName: "Ana", hasList: true };
  const army = { faction: "Necrons", detachments: [], disposition: null };
  answer(api.listPlayers, () => ({
    items: [{ ...ana, ...army, nationality: null, dropped: false, walkIn: false }],
  }));
  await openAs("onlooker", match);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryAllByText("View list")).toHaveLength(count);
});
