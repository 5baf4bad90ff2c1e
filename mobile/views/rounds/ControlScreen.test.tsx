import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import type { Preview } from "../../../core/contracts/drafts";
import { Refusal } from "../../../core/contracts/errors";
import type { Round } from "../../../core/contracts/rounds";
import { asStaff, tournamentWith } from "../../../core/events/testing";
import { aMatch } from "../../../core/testing/aMatch";
import { aPreview } from "../../../core/testing/aPreview";
import { getCached } from "../../models/cache";
import { aRound } from "../../testing/aRound";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { ControlScreen } from "./ControlScreen";

const button = (name: string | RegExp) => screen.getByRole("button", { name });
const press = (...names: string[]) => names.forEach((name) => fireEvent.press(button(name)));

async function open(rounds: Round[], userId = "olivia") {
  await signInAs({ id: userId });
  const state = rounds.length > 0 ? "running" : "published";
  answer(api.getTournament, () =>
    tournamentWith({
      id: "event-1",
      ...asStaff(userId === "olivia" ? "owner" : null),
      state,
      playerCount: 5,
    }),
  );
  answer(api.listRounds, () => ({ items: rounds }));
  answer(api.getRound, () => rounds.at(-1)!);
  renderScreen(<ControlScreen />, { params: { id: "event-1" } });
}

const draft = aRound([], { id: "round3", number: 3, state: "draft" });

async function openDraft(changes: Partial<Preview> = {}) {
  answer(api.getPreview, () => ({ preview: aPreview(changes) }));
  await open([draft]);
  await screen.findByText("No rule broken");
}

test("a player is turned away", async () => {
  await open([], "ada");
  expect(await screen.findByText(/staff/i)).toBeOnTheScreen();
  expect(screen.queryByText("Generate pairings")).toBeNull();
});

test("offline, Generate says so", async () => {
  await open([]);
  expect(await screen.findByText("2 tables and a bye")).toBeOnTheScreen();
  press("Generate pairings");
  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test("swaps show before they are saved, and Publish waits for the last one", async () => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const setSwaps = answer(api.setSwaps, async ({ body: { swaps, version } }) => {
    await released;
    return aPreview({ swaps, version: version + 1 });
  });
  const publish = answer(api.publishRound, () => {
    const published = { ...draft, state: "published" as const, version: 4 };
    answer(api.listRounds, () => ({ items: [published] }));
    answer(api.getRound, () => published);
    return published;
  });
  await openDraft();

  press("Finn", "Dev");
  expect(screen.getByText("Penalty 10,000; the best is 0")).toBeOnTheScreen();
  await waitFor(() => expect(setSwaps).toHaveBeenCalled());
  press("Ada", "Eve");
  expect(button("Publish round 3")).toBeDisabled();

  await act(async () => release());
  await waitFor(() => expect(button("Publish round 3")).toBeEnabled());
  expect(setSwaps.mock.calls.map(([{ body }]) => [body.swaps.length, body.version])).toEqual([
    [1, 1],
    [2, 2],
  ]);
  press("Publish round 3");
  await screen.findByText("Round 3 is published.");
  await screen.findByRole("button", { name: "Close round 3 and finish" });
  expect(publish.mock.calls[0]?.[0].body).toEqual({ version: 3 });
});

test("one call shows a draft, whose matches are not cached to outlive a swap", async () => {
  await open([]);
  answer(api.pairNextRound, () => ({ round: draft, preview: aPreview() }));
  fireEvent.press(await screen.findByRole("button", { name: "Generate pairings" }));
  await screen.findByText("No rule broken");
  expect(getCached(api.getRound, { params: { id: draft.id } })).toBeUndefined();
});

test("held seats are still pointed out above the draft, whose publication ends them", async () => {
  await signInAs({ id: "olivia" });
  const price = { priceMinor: 2000, currency: "USD" };
  answer(api.getTournament, () =>
    tournamentWith({ id: "event-1", ...asStaff("owner"), ...price, heldCount: 2 }),
  );
  const offered = {
    registrationId: "hal",
    displayName: "Hal",
    nationality: null,
    rejected: false,
    waitlisted: true,
    waitlistPlace: null,
    holdExpiresAt: "2100-01-01T00:00:00.000Z",
  };
  answer(api.listJoinRequests, () => ({ items: [offered] }));
  answer(api.listRounds, () => ({ items: [{ ...draft, number: 1 }] }));
  answer(api.getPreview, () => ({ preview: aPreview() }));
  renderScreen(<ControlScreen />, { params: { id: "event-1" } });
  await screen.findByText("No rule broken");
  expect(screen.getByText("2 seats held")).toBeOnTheScreen();
  expect(button("See who hasn't paid")).toBeOnTheScreen();
  expect(await screen.findByText("See the waitlist")).toBeOnTheScreen();
});

test("a swap that is refused leaves the screen, with the reason", async () => {
  answer(api.setSwaps, () => {
    throw new Refusal("stale", "Changed on another device.");
  });
  await openDraft();
  press("Finn", "Dev");
  expect(await screen.findByText("Changed on another device.")).toBeOnTheScreen();
  expect(screen.getByText("No rule broken")).toBeOnTheScreen();
});

test("a pair-down is explained in words, and a player is found by name", async () => {
  await openDraft({ rulesSplittingLeaders: ["faction"] });
  expect(screen.getByText("The “Same faction” rule splits the leaders")).toBeOnTheScreen();
  press("Paired down. Why table 2?");
  expect(await screen.findByText(/Cleo would break a rule .* on 3 points: Dev/)).toBeOnTheScreen();
  press("Close", "Find a player");
  fireEvent.changeText(screen.getByLabelText("Name, faction or table"), "finn");
  expect(button("Cleo")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Ada" })).toBeNull();
});

test("a stale draft says why, and can't be published", async () => {
  await openDraft({ staleReason: "The standings have changed." });
  expect(screen.getByText("The standings have changed.")).toBeOnTheScreen();
  expect(button("Publish round 3")).toBeDisabled();
});

const openRound = aRound([
  aMatch({ id: "done", table: 1, state: "confirmed", vpA: 10, vpB: 20 }),
  aMatch({ id: "waiting", table: 2, nameA: "Cy", nameB: "Di" }),
  aMatch({
    id: "disputed",
    table: 3,
    state: "reported",
    mismatch: true,
    reportA: { vpA: 70, vpB: 60 },
    reportB: { vpA: 60, vpB: 70 },
  }),
]);

test("a round that is published ahead shows its start", async () => {
  await open([aRound([aMatch()], { startsAt: "2100-01-01T09:30:00.000Z" })]);
  expect(await screen.findByText(/^Starts /)).toBeOnTheScreen();
});

test("mismatches come first, and the tables that block closing are named", async () => {
  await open([openRound]);
  expect(await screen.findByText("Tables 2 and 3 have no confirmed result yet.")).toBeOnTheScreen();
  const rows = screen.getAllByRole("button", { name: /^Table \d/ });
  expect(rows).toEqual([/^Table 3/, /^Table 2/, /^Table 1/].map((name) => button(name)));
  expect(screen.getByText("Bo says: Ana 60, Bo 70")).toBeOnTheScreen();
  expect(button("Close round 1")).toBeDisabled();
});

test("a slip typed offline waits, and one for an unknown table is set aside", async () => {
  async function typeSlip(table: string, first: string, second: string) {
    fireEvent.changeText(screen.getByLabelText("Table"), table);
    fireEvent.changeText(screen.getByLabelText(`VP for ${first}`), "55");
    fireEvent.changeText(screen.getByLabelText(`VP for ${second}`), "0");
    await act(async () => press("Save slip"));
  }
  await open([openRound]);
  fireEvent.press(await screen.findByRole("button", { name: "Type in paper slips" }));
  await typeSlip("9", "First player", "Second player");
  await typeSlip("2", "Cy", "Di");
  expect(await screen.findByText("Waiting to be sent: Cy 55, Di 0")).toBeOnTheScreen();
  expect(screen.getByText(/55 and 0 VP for table “9”/)).toBeOnTheScreen();
});
