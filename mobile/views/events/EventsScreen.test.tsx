import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Profiler } from "react";
import { api } from "../../../core/contracts/api";
import type { ListedTournament } from "../../../core/contracts/tournaments";
import { registrationWith, tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { refreshOtherEvents } from "../shared/useRefreshWhileShown";
import { EventsScreen } from "./EventsScreen";

// Its tick would be a redraw.
jest.mock("../shared/useNow", () => ({ useNow: () => new Date().toISOString() }));

const pageOf = (...items: ListedTournament[]) => ({ items, nextCursor: null });
const upcoming = (overrides?: Parameters<typeof tournamentWith>[0]): ListedTournament => ({
  ...tournamentWith(overrides),
  group: "upcoming",
});

test("an empty list offers Create", async () => {
  answer(api.listTournaments, () => pageOf());
  renderScreen(<EventsScreen />);
  await screen.findByText("No tournaments yet");
  fireEvent.press(screen.getByRole("button", { name: "Create" }));
  expect(router.navigate).toHaveBeenCalledWith("/events/new");
});

test("a filter asks the server, and a row opens its event", async () => {
  const league = upcoming({ id: "league", name: "Web League", format: "online" });
  answer(api.listTournaments, ({ query }) =>
    query.format === "online" ? pageOf(league) : pageOf(upcoming()),
  );
  renderScreen(<EventsScreen />);
  await screen.findByText("Winter Open");
  fireEvent.press(screen.getByRole("button", { name: "Online" }));
  fireEvent.press(await screen.findByText("Web League"));
  expect(router.navigate).toHaveBeenCalledWith("/events/league");
});

test("a refresh that brings nothing new redraws nothing", async () => {
  const server = answer(api.listTournaments, () => pageOf(upcoming()));
  const onRender = jest.fn();
  const refresh = () =>
    act(() => refreshOtherEvents().then(() => new Promise((done) => setTimeout(done, 50))));
  renderScreen(
    <Profiler id="events" onRender={onRender}>
      <EventsScreen />
    </Profiler>,
  );
  await screen.findByText("Winter Open");
  await refresh();
  jest.clearAllMocks();
  await refresh();
  expect(server).toHaveBeenCalled();
  expect(onRender).not.toHaveBeenCalled();
});

test("Mine shows where the player stands", async () => {
  await signInAs();
  const asked = upcoming({ myRegistration: registrationWith({ status: "requested" }) });
  answer(api.listTournaments, ({ query }) => (query.scope === "mine" ? pageOf(asked) : pageOf()));
  renderScreen(<EventsScreen />);
  fireEvent.press(screen.getByRole("button", { name: "Mine" }));
  expect(await screen.findByText("Requested")).toBeOnTheScreen();
});

test("offline, it says so and offers Retry", async () => {
  renderScreen(<EventsScreen />);
  const retry = await screen.findByRole("button", { name: "Retry" });
  answer(api.listTournaments, () => pageOf(upcoming()));
  fireEvent.press(retry);
  expect(await screen.findByText("Winter Open")).toBeOnTheScreen();
});
