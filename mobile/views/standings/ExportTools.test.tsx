import { screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { api } from "../../../core/contracts/api";
import { answer } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ExportTools } from "./ExportTools";

const mockWrite = jest.fn();
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (folder: string, name: string) {
    return { uri: `${folder}/${name}`, create() {}, write: mockWrite };
  },
}));

test("a round's pairings go to the printer", async () => {
  const asked = answer(api.getPrintout, () => ({ fileName: "a.html", content: "<table>" }));
  renderScreen(<ExportTools tournament={{ id: "open" }} round={{ id: "second", number: 2 }} />);
  await press("Print");
  await press(/^Pairings by name/);
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: "<table>" }));
  const query = { kind: "pairingsByName", format: "html", roundId: "second" };
  expect(asked).toHaveBeenCalledWith(expect.objectContaining({ query }));
});

test("an export says when it is offline, and reaches the share sheet once it is not", async () => {
  renderScreen(<ExportTools tournament={{ id: "open" }} />);
  await press("Export CSV");
  await press(/^Standings/);
  await screen.findByText("You're offline.");

  answer(api.getPrintout, () => ({ fileName: "standings.csv", content: "Rank" }));
  await press("Export CSV");
  await press(/^Standings/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/standings.csv", expect.anything()),
  );
  expect(mockWrite).toHaveBeenCalledWith("Rank");
});
