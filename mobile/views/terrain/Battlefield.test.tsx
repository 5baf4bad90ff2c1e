import { fireEvent, screen } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { answer } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { Battlefield } from "./Battlefield";

const piece = {
  tournamentId: "event",
  shape: "rect",
  width: 7,
  depth: 4,
  rotationDeg: 30,
} as const;

test("a table shows the shared pieces and its own, and a tap gives the measurements", async () => {
  answer(api.listTerrain, () => ({
    items: [
      { ...piece, id: "shared", table: null, x: 10, y: 6 },
      { ...piece, id: "here", table: 2, x: 20, y: 20 },
      { ...piece, id: "elsewhere", table: 3, x: 30, y: 30 },
    ],
  }));
  renderScreen(<Battlefield tournamentId="event" table={2} />);
  expect(await screen.findAllByRole("button", { name: /Rectangle/ })).toHaveLength(2);

  fireEvent.press(screen.getByRole("button", { name: /10 from the left, 6 from the top/ }));
  for (const value of ["10″", "50″", "6″", "38″", "7″", "4″", "30°"]) {
    expect(await screen.findByText(value)).toBeOnTheScreen();
  }
});

test("a double tap on a piece leaves its measurements open", async () => {
  answer(api.listTerrain, () => ({ items: [{ ...piece, id: "one", table: null, x: 10, y: 6 }] }));
  renderScreen(<Battlefield tournamentId="event" />);
  const tap = { nativeEvent: { pageX: 100, pageY: 300, timestamp: 1 } };
  fireEvent.press(await screen.findByRole("button", { name: /Rectangle/ }), tap);
  fireEvent.press(await screen.findByRole("button", { name: "Close" }), tap);
  expect(screen.getByText("30°")).toBeOnTheScreen();
});
