import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "./Touchable";

let start = 0;
let pressed: string[];

beforeEach(() => {
  start += 10_000;
  pressed = [];
  render(
    <>
      {["Resubmit", "Don't send", "Next"].map((label) => (
        <Touchable
          key={label}
          label={label}
          repeatable={label === "Next"}
          onPress={() => pressed.push(label)}
        />
      ))}
    </>,
  );
});

const tap = (label: string, after: number, pageX = 100) =>
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { pageX, pageY: 300, timestamp: start + after },
  });

test("the second half of a double tap presses nothing, whatever has come under the finger", () => {
  tap("Resubmit", 0);
  tap("Resubmit", 100);
  tap("Don't send", 200, 110);
  tap("Next", 300);
  expect(pressed).toEqual(["Resubmit"]);
});

test("a tap elsewhere counts at once, and one on the same spot after half a second", () => {
  tap("Resubmit", 0);
  tap("Don't send", 50, 144);
  tap("Resubmit", 400, 144);
  tap("Next", 550, 144);
  expect(pressed).toEqual(["Resubmit", "Don't send", "Next"]);
});

test("every tap on a stepper counts", () => {
  [0, 100, 200].forEach((after) => tap("Next", after));
  expect(pressed).toHaveLength(3);
});

test("a keyboard or a screen reader is never held up", () => {
  tap("Resubmit", 0);
  fireEvent.press(screen.getByLabelText("Resubmit"), { nativeEvent: {} });
  fireEvent.press(screen.getByLabelText("Resubmit"), { nativeEvent: { pageX: 0, pageY: 0 } });
  expect(pressed).toHaveLength(3);
});
