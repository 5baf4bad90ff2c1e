import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Picks `value` in the `SelectField` with this label, the way each platform does it. */
export function chooseOption(label: string, value: string | number) {
  const inSheet = Platform.OS === "ios";
  if (inSheet) fireEvent.press(screen.getByRole("button", { name: new RegExp(`^${label}, `) }));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  if (!picker) throw new Error(`No select is labelled "${label}".`);
  fireEvent(picker, "valueChange", String(value));
  if (inSheet) fireEvent.press(screen.getByRole("button", { name: "Done" }));
}
