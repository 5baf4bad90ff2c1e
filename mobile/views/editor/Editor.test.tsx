import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import { tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { chooseOption } from "../../testing/chooseOption";
import { renderScreen } from "../../testing/renderScreen";
import { Editor } from "./Editor";

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const save = () => fireEvent.press(screen.getByRole("button", { name: "Save" }));

beforeEach(() => signInAs({ id: "olivia" }));

test("a price is saved in its currency's minor unit, and a finer one is refused", async () => {
  const create = answer(api.createTournament, () => tournamentWith());
  renderScreen(<Editor />);
  type("Name", "Winter Open");
  type("Ticket price", "19.99");
  chooseOption("Currency", "JPY");
  save();
  await screen.findByText("Enter an amount that can be paid in this currency.");

  chooseOption("Currency", "EUR");
  save();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith("/events/open"));
  expect(create.mock.calls.map(([{ body }]) => [body.priceMinor, body.currency])).toEqual([
    [1999, "EUR"],
  ]);
});

test("an edit sends only what changed, and keeps it while offline", async () => {
  renderScreen(<Editor tournament={tournamentWith()} />);
  type("Rounds", "5");
  save();
  await screen.findByText("You're offline.");

  const edit = answer(api.editTournament, () => tournamentWith({ roundCount: 5 }));
  save();
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(edit.mock.calls[0]?.[0].body).toEqual({ roundCount: 5, was: { roundCount: 3 } });
});

test("changes outlive the screen until they are saved", async () => {
  const edit = answer(api.editTournament, () => tournamentWith({ roundCount: 5 }));
  const openEditor = () => renderScreen(<Editor tournament={tournamentWith()} />);
  openEditor();
  type("Rounds", "5");
  screen.unmount();

  openEditor();
  expect(screen.getByText("Your unsaved changes are still here.")).toBeOnTheScreen();
  save();
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(edit.mock.calls[0]?.[0].body).toEqual({ roundCount: 5, was: { roundCount: 3 } });
  screen.unmount();

  openEditor();
  expect(screen.queryByText("Your unsaved changes are still here.")).toBeNull();
});
