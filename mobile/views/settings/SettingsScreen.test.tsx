import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { type NotificationPermissionsStatus, getPermissionsAsync } from "expo-notifications";
import { api } from "../../../core/contracts/api";
import { notificationSwitchSchema } from "../../../core/contracts/notifications";
import { aMatch } from "../../../core/testing/aMatch";
import { queueScore } from "../../models/scores";
import { pastedText, rejectionNotes } from "../../models/typed";
import { answer, goOffline, signInAs } from "../../testing/calls";
import { fillDisk } from "../../testing/disk";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { serverAddress } from "../../utils/serverAddress";
import { session } from "../../utils/session";
import { SettingsScreen } from "./SettingsScreen";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const matchStarted = () => screen.getByRole("switch", { name: "Match started" });

async function openSignedIn() {
  const user = await signInAs();
  answer(api.listNotificationPrefs, () => ({
    items: notificationSwitchSchema.options.map((type) => ({ type, enabled: true })),
  }));
  answer(api.getListAccount, () => ({ account: null }));
  renderScreen(<SettingsScreen />);
  expect(await screen.findAllByRole("switch")).toHaveLength(
    notificationSwitchSchema.options.length,
  );
  return user;
}

test("a switch is saved, and moves back when it can't be", async () => {
  const saved = answer(api.setNotificationPref, ({ params, body }) => {
    const pref = { ...params, ...body };
    answer(api.listNotificationPrefs, () => ({ items: [pref] }));
    return pref;
  });
  await openSignedIn();
  fireEvent(matchStarted(), "valueChange", false);
  await waitFor(() => expect(matchStarted()).not.toBeChecked());
  await waitFor(() =>
    expect(saved.mock.calls).toMatchObject([
      [{ params: { type: "matchStarted" }, body: { enabled: false } }],
    ]),
  );

  goOffline();
  fireEvent(matchStarted(), "valueChange", true);
  await screen.findByText("Not saved. You're offline.");
  await waitFor(() => expect(matchStarted()).not.toBeChecked());
});

test("with permission denied, a banner links to the system settings", async () => {
  const denied = { granted: false, canAskAgain: false } as NotificationPermissionsStatus;
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce(denied);
  await openSignedIn();
  await press("Open system settings");
  expect(openSettings).toHaveBeenCalled();
});

test("a new name is saved and shown", async () => {
  const user = await openSignedIn();
  const saved = answer(api.updateMe, ({ body }) => ({ ...user, ...body }));
  await press(/^Ada/);
  fireEvent.changeText(await screen.findByLabelText("Display name"), "Ada L.");
  await press("Save");
  expect(await screen.findByText("Ada L.")).toBeOnTheScreen();
  expect(saved.mock.calls[0]?.[0].body.was).toEqual({ displayName: "Ada", nationality: "GB" });
});

test("a visitor's theme is kept on the device, with no network", async () => {
  renderScreen(<SettingsScreen />);
  await press("Dark");
  await waitFor(async () => expect(await AsyncStorage.getItem("device/theme")).toContain("dark"));
  expect(screen.queryByRole("button", { name: "Sign out" })).toBeNull();
});

test("signing out offline warns of unsent work, then leaves nothing of the account", async () => {
  await signInAs();
  await queueScore(aMatch(), { vpA: 72, vpB: 60 }, "report");
  await openSignedIn();
  goOffline();
  await press("Sign out");
  await screen.findByText(/1 score, list or edit is only on this device/);
  await press("Sign out and lose unsent work");
  await screen.findByText("Signed out");
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => !key.startsWith("device/"))).toEqual([]);
});

test("signing out counts pasted text but no unused note, and keeps what an earlier account left unsent", async () => {
  await signInAs({ id: "bob" });
  await queueScore(aMatch(), { vpA: 72, vpB: 60 }, "report");
  await pastedText.keep("new", "Bob's army");
  await openSignedIn();
  await act(() => pastedText.keep("new", "Ada's army"));
  await act(() => rejectionNotes.keep("seat", "No wagons"));
  await press("Sign out");
  await screen.findByText(/1 score, list or edit is only on this device/);
  await press("Sign out and lose unsent work");
  await screen.findByText("Signed out");

  expect(await AsyncStorage.getItem("unsent/scores")).toContain('"vpA":72');
  const pasted = await AsyncStorage.getItem("unsent/pastedTexts");
  expect(pasted).toContain("Bob's army");
  expect(pasted).not.toContain("Ada's army");
});

test("a choice that the device can't store says so", async () => {
  await AsyncStorage.clear();
  await fillDisk();
  renderScreen(<SettingsScreen />);
  await press("Light");
  expect(await screen.findByText(/couldn't store the change/)).toBeOnTheScreen();
});

test("an account stays when its deletion doesn't reach the server", async () => {
  await openSignedIn();
  await press("Delete account");
  await press("Delete my account");
  await screen.findByText("You're offline.");
  expect(session.get().token).not.toBeNull();
});

test("changing the server signs out of the old one", async () => {
  const ended = answer(api.signOut, () => {});
  await openSignedIn();
  await press(/^Change server/);
  fireEvent.changeText(await screen.findByLabelText("Server address"), "http://127.0.0.1:3001");
  fireEvent(screen.getByLabelText("Server address"), "submitEditing");
  await press("Sign out and connect");
  await screen.findByText("http://127.0.0.1:3001");
  expect(serverAddress()).toBe("http://127.0.0.1:3001");
  expect(ended.mock.calls).toMatchObject([[{ token: "token-of-ada" }]]);
  expect(session.get()).toEqual({ token: null, user: null });
});
