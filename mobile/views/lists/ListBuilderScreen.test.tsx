import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { EXPORTS, UNITS } from "../../../core/lists/testing/exports";
import { palettes } from "../../components";
import { refresh } from "../../models/refresh";
import { findUnsaved } from "../../models/unsavedLists";
import { signInAs } from "../../testing/calls";
import { aList, anEntry, serveLists } from "../../testing/lists";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ListBuilderScreen } from "./ListBuilderScreen";
import { PasteScreen } from "./PasteScreen";

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const openBuilder = () => renderScreen(<ListBuilderScreen />, { params: { id: "tin" } });

beforeEach(() => signInAs());

test("a list over its limit turns red, and is saved without its empty rows", async () => {
  const { held } = serveLists([aList()]);
  openBuilder();
  await press("Duplicate Gun Wagon");
  await press("Add a unit");
  expect(screen.getByText("1,315 / 1,000")).toHaveStyle({ color: palettes.light.tones.bad.text });
  expect(screen.getByText("315 over the limit")).toBeOnTheScreen();

  await press("Save");
  await waitFor(() => expect(held.lists[0]?.units).toEqual([...UNITS, UNITS[2]]));
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(findUnsaved("tin")).toBeUndefined();
});

test("an untouched form follows another device; an edited one keeps the version it began on", async () => {
  const { held, update } = serveLists([aList()]);
  const editElsewhere = (name: string) => {
    held.lists = [aList({ name })];
    return act(() => refresh());
  };
  openBuilder();
  await screen.findByDisplayValue("Tin Parade");
  await editElsewhere("Second");
  await screen.findByDisplayValue("Second");
  expect(findUnsaved("tin")).toBeUndefined();

  await type("List name", "Mine");
  await editElsewhere("Third");
  await press("Save");
  await waitFor(() => expect(update).toHaveBeenCalled());
  expect(update.mock.calls[0]?.[0].body).toMatchObject({
    name: "Mine",
    baseHash: aList({ name: "Second" }).contentHash,
  });
});

test("Resubmit waits while the form shows something other than the saved list", async () => {
  serveLists([aList({ name: "Second" })], [anEntry(aList())]);
  openBuilder();
  expect(await screen.findByRole("button", { name: "Resubmit" })).toBeEnabled();
  await type("List name", "Third");
  expect(screen.getByRole("button", { name: "Resubmit" })).toBeDisabled();
  await type("List name", "Second");
  expect(screen.getByRole("button", { name: "Resubmit" })).toBeEnabled();
});

test("a list from the clipboard is saved with its original text", async () => {
  const { held } = serveLists([]);
  const { text } = EXPORTS["official app"];
  jest.mocked(getStringAsync).mockResolvedValueOnce(text);
  renderScreen(<PasteScreen />);
  await press("Paste from clipboard");
  await screen.findByText("995 / 1,000 points");
  await press("Save");
  await waitFor(() => expect(held.lists).toMatchObject([{ units: UNITS, rawText: text }]));
});

test("a duplicate of a pasted list has each unit's wargear", async () => {
  serveLists([aList({ rawText: EXPORTS["official app"].text })]);
  openBuilder();
  await press("Duplicate list");
  const [, id = ""] =
    /lists\/([^?]+)/.exec(String(jest.mocked(router.replace).mock.lastCall)) ?? [];
  renderScreen(<ListBuilderScreen />, { params: { id } });
  fireEvent.press(await screen.findByText("Gun Wagon"));
  // In the unit and in the pasted text.
  expect(screen.getAllByText(/Spiked wheels/)).toHaveLength(2);
});
