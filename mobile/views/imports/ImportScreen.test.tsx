import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import type { ImportedList } from "../../../core/contracts/imports";
import { saveList } from "../../models/lists";
import { answer, signInAs } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ImportScreen } from "./ImportScreen";

const list = { id: "l1", faction: "Orks", detachments: ["War Horde"], contentHash: "a".repeat(64) };

const report: ImportedList[] = [
  { externalId: "1", name: "Fresh", outcome: "created", reason: null, list },
  { externalId: "2", name: "Tuned", outcome: "edited", reason: null, list },
  { externalId: "3", name: "Broken", outcome: "refused", reason: "It can't be read.", list: null },
];

beforeEach(async () => {
  await signInAs();
  answer(api.getListAccount, () => ({ account: { accountName: "Sample account", sample: true } }));
});

test("it says what it took and skipped, and replaces edits only after asking", async () => {
  const imported = answer(api.importLists, () => ({ items: report }));
  renderScreen(<ImportScreen />);
  await press("Import lists");
  await screen.findByText("Orks · War Horde");
  expect(screen.getByText("It can't be read.")).toBeOnTheScreen();

  await press("Replace my edits");
  expect(imported).toHaveBeenCalledTimes(1);
  await press("Replace");
  await waitFor(() =>
    expect(imported.mock.calls[1]?.[0].body.replace).toEqual([
      { listId: "l1", contentHash: list.contentHash },
    ]),
  );
});

test("it names the lists whose edits have not left the device", async () => {
  const imported = answer(api.importLists, () => ({ items: [] }));
  await saveList(
    "l1",
    { ...list, name: "Mine", disposition: "", pointsLimit: 500, units: [] },
    null,
  );
  renderScreen(<ImportScreen />);
  await press("Import lists");
  await screen.findByText("The account has no lists");
  expect(imported.mock.calls[0]?.[0].body.unsent).toEqual(["l1"]);
});

test("a failure leaves pasting open", async () => {
  renderScreen(<ImportScreen />);
  await press("Import lists");
  await screen.findByText("You're offline.");
  await press("Paste a list instead");
  expect(router.replace).toHaveBeenCalledWith("/lists/paste");
});
