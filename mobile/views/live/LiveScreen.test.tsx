import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { asStaff, tournamentWith } from "../../../core/events/testing";
import { asRunningScores } from "../../../core/live/runningScores";
import { aMatch } from "../../../core/testing/aMatch";
import { FadingTint } from "../../components";
import { t } from "../../i18n";
import { hear, useConnection } from "../../models/live";
import { queueScore } from "../../models/scores";
import { aRound } from "../../testing/aRound";
import { answer, goOffline, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { useStranger } from "../../utils/serverTrust";
import { LiveScreen } from "./LiveScreen";
import { SETTLE_MS } from "./useTouchHold";

const seated = (table: number, nameA: string, nameB: string) =>
  aMatch({ id: `match-${table}`, table, nameA, nameB, playerAId: nameA, playerBId: nameB });
const [one, two, three] = [seated(1, "Ana", "Bo"), seated(2, "Cy", "Di"), seated(3, "Ed", "Flo")];
const first = aRound([one, two, three]);
const second = aRound([{ ...seated(9, "Ana", "Flo"), roundId: "round-2", roundNumber: 2 }], {
  id: "round-2",
  number: 2,
});

let rounds: Round[];

const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name: string | RegExp) => screen.getByRole("button", { name });
const listedTables = () =>
  screen
    .queryAllByLabelText(/^Table \d+,/)
    .map((row) => Number(/\d+/.exec(String(row.props.accessibilityLabel))?.[0]));

async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await wait();
}

async function change(match: Match, changes: Partial<Match>) {
  const changed = { ...match, version: match.version + 1, ...changes };
  act(() => hear({ type: "matchUpdated", match: changed }));
  await wait();
}

async function publish({ matches, ...round }: Round) {
  rounds.push({ ...round, matches });
  act(() => hear({ type: "roundPublished", round }));
  await wait();
  await wait();
}

async function openAs(id: string | null, published = [first]) {
  rounds = [...published];
  if (id) await signInAs({ id });
  answer(api.getTournament, () =>
    tournamentWith({
      id: "event-1",
      ...asStaff(id === "olivia" ? "owner" : null),
      state: "running",
      roundCount: 3,
    }),
  );
  answer(api.listRounds, () => ({ items: rounds }));
  answer(api.getRound, ({ params }) => rounds.find((round) => round.id === params.id)!);
  renderScreen(<LiveScreen />, { params: { id: "event-1" } });
  await wait();
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers();
  useConnection.setState("live", true);
});
afterEach(() => jest.useRealTimers());

test("a player's own table leads, with its next action", async () => {
  await openAs("Di");
  expect(button("Start game")).toBeTruthy();
  await press("Your table: 2, against Cy");
  expect(router.push).toHaveBeenCalledWith("/matches/match-2");
});

test("a changed table is highlighted, and its score is unconfirmed until it is final", async () => {
  await openAs(null);
  expect(screen.UNSAFE_queryAllByType(FadingTint)).toHaveLength(0);

  const reported = {
    state: "reported",
    vpA: 60,
    vpB: 72,
    finishedAt: new Date().toISOString(),
  } as const;
  await change(two, reported);
  expect(button("Table 2, Cy 60 against Di 72, Finished, unconfirmed")).toBeTruthy();
  expect(screen.UNSAFE_queryAllByType(FadingTint)).toHaveLength(1);

  await change(two, { ...reported, state: "confirmed", version: 2 });
  expect(button("Table 2, Cy 60 against Di 72, Final")).toBeTruthy();
  expect(screen.getByRole("progressbar", { name: "1 of 3 finished" })).toBeTruthy();
});

test("a row tells its battle round and running score, until there is a report", async () => {
  answer(api.getRunningScores, () => ({ tournamentId: "event-1", scores: {} }));
  await openAs(null);
  await change(two, { state: "inPlay" });
  await wait();
  const scores = asRunningScores([
    { matchId: two.id, battleRound: 3, vpA: 41, vpB: 28, version: 9 },
  ]);
  act(() => hear({ type: "runningScores", roundId: first.id, scores }));
  await wait();
  expect(
    button(/^Table 2, Cy against Di, In play, Battle round 3, running score 41 to 28$/),
  ).toBeTruthy();

  await change(two, { state: "reported", vpA: 60, vpB: 72, version: 2 });
  expect(button("Table 2, Cy 60 against Di 72, Finished, unconfirmed")).toBeTruthy();
});

test("a filtered list keeps its rows while a finger is on it", async () => {
  await openAs(null);
  const [chip] = screen.getAllByText("Waiting");
  fireEvent.press(chip!);
  const row = button(/^Table 3,/);
  fireEvent(row, "touchStart");
  await change(one, { state: "inPlay" });
  expect(button("Table 1, Ana against Bo, In play")).toBeTruthy();

  fireEvent(row, "touchEnd");
  await wait(SETTLE_MS);
  expect(listedTables().sort()).toEqual([2, 3]);
});

test("search narrows the tables, and a miss leads back to all of them", async () => {
  await openAs(null);
  await press("Search tables");
  fireEvent.changeText(screen.getByLabelText("Name, faction or table"), "flo");
  expect(listedTables()).toEqual([3]);
  fireEvent.changeText(screen.getByLabelText("Name, faction or table"), "zed");
  await press("Show all tables");
  expect(listedTables()).toHaveLength(3);
});

test("following a player gives their table a section of its own", async () => {
  await openAs(null);
  await press(/^Table 3,/);
  await press("Follow Flo");
  expect(button("Stop following Flo")).toBeTruthy();
  await press("Close");
  expect(screen.getByText("Following")).toBeTruthy();
});

test("a new round takes over from an earlier one, marked for the player", async () => {
  await openAs("Ana");
  await publish(second);
  expect(button("Your table: 9, against Flo")).toBeTruthy();
  expect(screen.getByText("New: round 2")).toBeTruthy();
  expect(screen.queryByText("Round 2 is paired.")).toBeNull();

  await press(/^Round 1/);
  expect(listedTables()).toHaveLength(3);
  expect(button("Your table: 9, against Flo")).toBeTruthy();
});

test("a visitor waits for round 1, gets a banner, and sees it go if it is taken back", async () => {
  await openAs(null, []);
  expect(screen.getByText("No rounds yet")).toBeTruthy();
  await publish(first);
  expect(screen.getByText("Round 1 is paired.")).toBeTruthy();

  rounds.pop();
  goOffline();
  act(() => hear({ type: "roundTakenBack", tournamentId: "event-1", roundId: first.id }));
  await wait();
  expect(screen.getByText("No rounds yet")).toBeTruthy();
});

test("without a connection the round stays, marked with its age", async () => {
  await openAs("Ana");
  goOffline();
  act(() => useConnection.setState("offline", true));
  await wait(5 * 60_000);
  expect(screen.getByLabelText("Connection: Offline")).toBeTruthy();
  expect(screen.getByText(/^As of [45] minutes ago$/)).toBeTruthy();
  expect(listedTables()).toHaveLength(3);
});

test("only the organizer can settle, and only tables that hold the round up", async () => {
  await openAs("olivia");
  await change(one, { state: "inPlay" });
  await change(two, { state: "reported", mismatch: true });
  expect(screen.queryByLabelText("Settle table 1")).toBeNull();
  expect(button("Settle table 3")).toBeTruthy();
  expect(button(/^Table 2,.*Mismatch$/)).toBeTruthy();
});

test("another table's player can't settle, and sees no mismatch", async () => {
  await openAs("Ana");
  await change(two, { state: "reported", mismatch: true });
  expect(screen.queryByLabelText(/^Settle/)).toBeNull();
  expect(screen.queryByText("Mismatch")).toBeNull();
});

test("a result that the organizer entered offline shows on its row until it is delivered", async () => {
  await openAs("olivia");
  await act(() => queueScore(two, { vpA: 72, vpB: 60 }, "report"));
  expect(screen.getByText("Waiting to be sent: Cy 72, Di 60")).toBeTruthy();

  answer(api.scoreMatch, () => ({
    ...two,
    state: "confirmed" as const,
    vpA: 72,
    vpB: 60,
    version: 9,
  }));
  await wait(5000);
  await wait();
  expect(screen.queryByText(/^Waiting to be sent/)).toBeNull();
  expect(button(/^Table 2, Cy 72 against Di 60/)).toBeTruthy();
});

test("a player is told when another server answers at the address", async () => {
  await openAs("Di");
  const server = {
    key: { id: "other", secret: "" },
    ownAddress: true,
    epoch: "other",
    demo: false,
  };
  act(() => useStranger.setState({ verdict: "other", server }, true));
  expect(screen.getByText(t("connection.stranger.title"))).toBeTruthy();
  act(() => useStranger.setState(null, true));
});
