import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Tournament } from "../../../core/contracts/tournaments";
import { asStaff, registrationWith, tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { EventScreen } from "./EventScreen";

async function show(overrides?: Partial<Tournament>) {
  answer(api.getTournament, () => tournamentWith(overrides));
  answer(api.listPlayers, () => ({ items: [] }));
  renderScreen(<EventScreen />, { params: { id: "open" } });
  await screen.findByText("No players yet");
}

test("a visitor who taps Join is led to sign in", async () => {
  await show();
  await press("Join");
  expect(router.push).toHaveBeenCalledWith(expect.objectContaining({ pathname: "/sign-in" }));
  expect(screen.queryByText("Invite")).toBeNull();
});

test("a request to submit late counts on List review", async () => {
  await signInAs({ id: "olivia" });
  const registration = registrationWith({ reopenRequested: true });
  answer(api.listReviewQueue, () => ({
    items: [{ displayName: "Ada", registration, list: null, problems: [] }],
  }));
  await show(asStaff("owner"));
  await waitFor(() =>
    expect(screen.getByRole("button", { name: /^List review/ })).toHaveTextContent("List review1"),
  );
});

test("a refusal shows inline", async () => {
  await signInAs();
  answer(api.join, () => {
    throw new Refusal("full", "Tournament full.");
  });
  await show();
  await press("Join");
  expect(await screen.findByText("Tournament full.")).toBeOnTheScreen();
});

test("joining a paid event leads to checkout", async () => {
  await signInAs();
  const price = { priceMinor: 2000, currency: "USD", payment: "gateway" } as const;
  const held = registrationWith({
    paymentStatus: "pending",
    holdExpiresAt: "2100-01-01T00:00:00Z",
  });
  answer(api.join, () => {
    answer(api.getTournament, () => tournamentWith({ ...price, myRegistration: held }));
    return held;
  });
  await show(price);
  await press("Join");
  await screen.findByText("Payment due");
  await waitFor(() => expect(router.push).toHaveBeenCalledWith("/events/open/checkout"));
});

async function publishDraft(overrides?: Partial<Tournament>) {
  await signInAs({ id: "olivia" });
  const published = tournamentWith({ ...asStaff("owner"), ...overrides });
  answer(api.publishTournament, () => {
    answer(api.getTournament, () => published);
    return published;
  });
  await show({ ...published, state: "draft" });
  await press("Publish");
}

test("publishing a draft brings the organizer's other tools", async () => {
  await publishDraft();
  await screen.findByText("Published. Players can join now.");
  await press("Round control");
  expect(router.navigate).toHaveBeenCalledWith("/events/open/control");
});

test("publishing after the registration deadline says that nobody can join", async () => {
  await publishDraft({ registrationDeadline: "2020-01-01T00:00:00.000Z" });
  expect(await screen.findByText(/^Published, but registration has closed/)).toBeOnTheScreen();
});

test("a judge can't publish a draft, and is told why there is nothing to do", async () => {
  await signInAs();
  await show({ state: "draft", ...asStaff("judge") });
  expect(screen.getByText(/isn't published yet/)).toBeOnTheScreen();
  expect(screen.queryByText("Publish")).toBeNull();
});
