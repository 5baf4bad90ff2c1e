import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a button that is there, and waits for nothing. */
export const pressNow = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole("button", { name }));

/** Waits for a button, presses it, and lets the screen take in what follows at once. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}
