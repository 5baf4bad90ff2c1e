import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { asStaff, registrationWith, tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { Unreachable } from "../../utils/api";
import { RosterScreen } from "./RosterScreen";

const ann: RosterPlayer = {
  playerId: "ann",
  registrationId: "seat-of-ann",
  displayName: "Ann",
  nationality: "DE",
  faction: "Orks",
  detachments: [],
  disposition: null,
  dropped: false,
  walkIn: false,
  fixedTable: null,
  club: null,
  hasPlayed: true,
  owesTicket: false,
  checkedIn: false,
  leftOut: false,
  noteCount: 0,
};

const button = (name: string | RegExp) => screen.getByRole("button", { name });

async function open(players: RosterPlayer[]) {
  await signInAs({ id: "olivia" });
  answer(api.getTournament, () => tournamentWith({ state: "running", ...asStaff("owner") }));
  answer(api.getRoster, () => ({ players, applicants: [] }));
  answer(api.getDoor, () => ({ link: null }));
  renderScreen(<RosterScreen />, { params: { id: "open" } });
  await screen.findByText("Paste names");
}

test("a pasted list is added only once every line is understood, and outlives the sheet", async () => {
  const add = answer(api.addWalkIns, () => ({ items: [] }));
  await open([ann]);
  const field = () => screen.getByLabelText("Players, one a line");
  fireEvent.press(button("Paste names"));
  fireEvent.changeText(field(), "1. Bo Smith, tau, England\n2. ann");
  expect(await screen.findByText(/ann is there already/)).toBeOnTheScreen();
  expect(button("Add 1 player")).toBeDisabled();

  fireEvent.changeText(field(), "1. Bo Smith, tau, England");
  fireEvent.press(button("Close"));
  fireEvent.press(button("Paste names"));
  fireEvent.press(button("Add 1 player"));
  await screen.findByText("1 player added.");
  expect(add.mock.calls[0]?.[0].body.walkIns).toEqual([
    { displayName: "Bo Smith", faction: "T'au Empire", nationality: "GB" },
  ]);
});

test("a walk-in who is refused stays in the form", async () => {
  answer(api.addWalkIns, () => {
    throw new Refusal("full", "Tournament full.");
  });
  await open([]);
  fireEvent.press(button("Add a walk-in"));
  fireEvent.changeText(screen.getByLabelText("Name"), "Cy");
  fireEvent.press(button("Add player"));
  expect(await screen.findByText("Tournament full.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Cy")).toBeOnTheScreen();
});

test("cash at the door is recorded from the player's row", async () => {
  const ticket = {
    registration: registrationWith({ id: ann.registrationId, paymentStatus: "pending" }),
    displayName: "Ann",
    payment: null,
    reference: "",
    due: {
      priceMinor: 2000,
      currency: "USD",
      totalMinor: 1000,
      couponCode: "HALF",
      percentOff: 50,
    },
  };
  answer(api.getTicket, () => ticket);
  const markPaid = answer(api.markTicketPaid, () => ticket);
  await open([{ ...ann, owesTicket: true }]);
  fireEvent.press(screen.getByText("Owes ticket"));
  await waitFor(() => expect(button("Mark paid")).toBeEnabled());
  fireEvent.press(button("Mark paid"));
  await screen.findByText("Records that you have received $10.00.");
  fireEvent.press(screen.getAllByRole("button", { name: "Mark paid" }).at(-1)!);
  await waitFor(() => expect(screen.queryByText("Mark paid")).not.toBeOnTheScreen());
  expect(markPaid.mock.calls).toMatchObject([[{ params: { id: ann.registrationId } }]]);
});

test("a player who has played can be dropped but not removed, and a table is checked", async () => {
  await open([ann]);
  fireEvent.press(button(/^Ann/));
  expect(button("Drop player")).toBeOnTheScreen();
  expect(screen.queryByText("Remove from the event")).toBeNull();
  fireEvent.changeText(screen.getByLabelText("Fixed table"), "0");
  fireEvent.press(await screen.findByRole("button", { name: "Save table" }));
  expect(await screen.findByText("Enter a whole number from 1 to 999.")).toBeOnTheScreen();
});

test("a tick that fails says so on its row, unless only its reply was lost", async () => {
  const players = [ann];
  await open(players);
  const tick = () => screen.getByRole("checkbox", { name: "Ann is here" });
  answer(api.setCheckIn, () => {
    throw new Unreachable(false);
  });
  fireEvent.press(tick());
  await screen.findByText("You're offline.");
  expect(tick()).not.toBeChecked();

  players[0] = { ...ann, checkedIn: true };
  fireEvent.press(tick());
  await waitFor(() => expect(tick()).toBeChecked());
  expect(screen.queryByText("You're offline.")).toBeNull();
});
