import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderScreen } from "../../testing/renderScreen";
import { CrashScreen } from "./CrashScreen";

async function crashAndCopy() {
  await AsyncStorage.multiSet([
    ["unsent/scores", "87–60"],
    ["session", "secret"],
  ]);
  renderScreen(<CrashScreen error={new Error("Broke")} resetError={jest.fn()} />);
  fireEvent.press(await screen.findByRole("button", { name: "Copy unsent lists and scores" }));
}

test("copies what is unsent, and nothing else", async () => {
  await crashAndCopy();
  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("unsent/scores\n87–60");
});

test("shows the text when the clipboard refuses it", async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Denied"));
  await crashAndCopy();
  expect(await screen.findByText(/87–60/)).toBeOnTheScreen();
});
