import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { defaultPairingRules } from "../../../core/contracts/tournaments";
import { renderScreen } from "../../testing/renderScreen";
import { RulePriorityField } from "./RulePriorityField";

const [repeat, faction, nationality] = defaultPairingRules;

function open() {
  const onChange = jest.fn();
  renderScreen(<RulePriorityField value={defaultPairingRules} onChange={onChange} />);
  return onChange;
}

const drag = (rule: string, translationY: number, end: State = State.END) =>
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${rule}`), [
      { state: State.ACTIVE, translationY },
      { state: end, translationY },
    ]),
  );

test("a rule dragged past the end lands last", () => {
  const onChange = open();
  drag("repeat", 500);
  expect(onChange).toHaveBeenCalledWith([faction, nationality, repeat]);
});

test("a short or cancelled drag changes nothing", () => {
  const onChange = open();
  drag("faction", 20);
  drag("faction", 70, State.CANCELLED);
  expect(onChange).not.toHaveBeenCalled();
});

test("the arrows and the switch work without dragging", () => {
  const onChange = open();
  fireEvent.press(screen.getByRole("button", { name: "Move Same nation up" }));
  expect(onChange).toHaveBeenLastCalledWith([repeat, nationality, faction]);
  fireEvent(screen.getByRole("switch", { name: "Same faction" }), "valueChange", true);
  expect(onChange).toHaveBeenLastCalledWith([repeat, { ...faction, enabled: true }, nationality]);
});
