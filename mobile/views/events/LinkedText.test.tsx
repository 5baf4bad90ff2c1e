import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderScreen } from "../../testing/renderScreen";
import { LinkedText } from "./LinkedText";

test("a tap on a web address opens it", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  renderScreen(<LinkedText text="The pack is at www.example.com/pack." />);
  fireEvent.press(await screen.findByRole("link"));
  expect(open).toHaveBeenCalledWith("https://www.example.com/pack");
});
