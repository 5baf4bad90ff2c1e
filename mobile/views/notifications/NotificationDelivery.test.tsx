import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as System from "expo-notifications";
import { router } from "expo-router";
import { AppState, type AppStateStatus } from "react-native";
import { api } from "../../../core/contracts/api";
import type { Notification } from "../../../core/contracts/notifications";
import { hear } from "../../models/live";
import { offerNotificationsOnce } from "../../models/notificationDevice";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { NotificationDelivery } from "./NotificationDelivery";

const notification: Notification = {
  id: "n1",
  type: "pairingsPublished",
  title: "Round 2: table 7",
  body: "Winter Open",
  path: "/matches/m7",
  createdAt: "2027-01-01T10:00:00.000Z",
};

async function receiveWhile(state: AppStateStatus, path = notification.path) {
  Object.defineProperty(AppState, "currentState", { value: state, configurable: true });
  renderScreen(<NotificationDelivery />);
  await act(async () => hear({ type: "notification", notification: { ...notification, path } }));
}

const withholdPermission = (canAskAgain: boolean) =>
  jest
    .mocked(System.getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain } as System.NotificationPermissionsStatus);

beforeEach(() => jest.clearAllMocks());

test("in the open app it is a banner, which opens its subject", async () => {
  await receiveWhile("active");
  fireEvent.press(await screen.findByText(/Round 2: table 7/));
  expect(router.navigate).toHaveBeenCalledWith("/matches/m7");
  expect(System.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("on its subject's own screen there is no banner", async () => {
  await receiveWhile("active", "/");
  expect(screen.queryByText(/Round 2/)).toBeNull();
});

test("in the background the system shows it", async () => {
  await receiveWhile("background");
  expect(jest.mocked(System.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: notification.title, data: { path: "/matches/m7" } } }],
  ]);
  expect(screen.queryByText(/Round 2/)).toBeNull();
});

test("without permission it waits for the user's return", async () => {
  withholdPermission(false);
  await receiveWhile("background");
  expect(System.scheduleNotificationAsync).not.toHaveBeenCalled();
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, hear]) => hear("active")),
  );
  expect(await screen.findByText(/Round 2: table 7/)).toBeOnTheScreen();
});

test("a tap on a system notification opens its subject", () => {
  const tap = { notification: { request: { content: { data: { path: "/lists" } } } } };
  jest
    .mocked(System.useLastNotificationResponse)
    .mockReturnValueOnce(tap as unknown as System.NotificationResponse);
  renderScreen(<NotificationDelivery />);
  expect(router.navigate).toHaveBeenCalledWith("/lists");
});

test("a signed-in device registers itself", async () => {
  const registered = answer(api.registerDevice, () => {});
  await signInAs();
  renderScreen(<NotificationDelivery />);
  await waitFor(() => expect(registered).toHaveBeenCalledTimes(1));
});

test("the app asks for permission by itself only once", async () => {
  withholdPermission(true);
  await offerNotificationsOnce();
  await offerNotificationsOnce();
  expect(System.getPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(System.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
