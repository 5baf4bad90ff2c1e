import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import { asStaff, tournamentWith } from "../../../core/events/testing";
import { EXPORTS, UNITS } from "../../../core/lists/testing/exports";
import { palettes } from "../../components";
import { rejectionNotes } from "../../models/typed";
import { answer, signInAs } from "../../testing/calls";
import { aList, anEntry } from "../../testing/lists";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ReviewListScreen } from "./ReviewListScreen";

const rawText = EXPORTS["official app"].text;

/** Opens the first of two lists that wait for a verdict. */
async function review(list = aList({ rawText }), lastReviewed?: typeof list) {
  const organizer = await signInAs({ id: "olivia" });
  const { registration, submission } = anEntry(list);
  const items = [registration, { ...registration, id: "next" }].map((each) => ({
    displayName: "Ada",
    registration: each,
    list: null,
    problems: [],
  }));
  answer(api.getTournament, () =>
    tournamentWith({ id: "winter", organizerId: organizer.id, ...asStaff("owner") }),
  );
  answer(api.listReviewQueue, () => ({ items }));
  answer(api.getSubmittedList, () => ({
    displayName: "Ada",
    submission,
    lastReviewed: lastReviewed
      ? { ...anEntry(lastReviewed).submission, verdict: "approved" as const, note: null }
      : null,
    wanted: null,
    eventPointsLimit: 900,
  }));
  renderScreen(<ReviewListScreen />, { params: { id: "winter", registrationId: registration.id } });
  await screen.findByText("List text");
  return answer(api.reviewList, ({ body }) => ({ ...registration, listStatus: body.verdict }));
}

test("a verdict names the snapshot on screen, and leads to the next list", async () => {
  const judge = await review();
  expect(screen.getByText("It is 95 points over the limit of 900.")).toBeOnTheScreen();
  expect(screen.getByText(/Big wrench/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole("button", { name: "Approve" })).toBeEnabled());
  await press("Approve");
  await waitFor(() => expect(router.setParams).toHaveBeenCalledWith({ registrationId: "next" }));
  expect(judge.mock.calls[0]?.[0].body).toEqual({
    submissionId: "first",
    verdict: "approved",
    was: { listStatus: "submitted", reviewNote: null },
  });
});

test("a rejection needs a note, which outlasts a second look at the list", async () => {
  const judge = await review();
  await press("Reject");
  await press("Reject list");
  expect(await screen.findByText("Say what the player has to fix.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Note to the player"), "No wagons");
  await press("Close");
  await press("Reject");
  await press("Reject list");
  await waitFor(() => expect(judge.mock.calls[0]?.[0].body.note).toBe("No wagons"));
});

test("a pasted text that the units contradict is shown nowhere", async () => {
  const outgrown = aList({ rawText: `${rawText}\n  • 1x Flag`, units: UNITS.slice(0, 2) });
  await review(outgrown, aList({ rawText }));
  expect(screen.getByText("Removed: 1 model, 320 points")).toBeOnTheScreen();
  expect(screen.queryByText(/Spiked wheels/)).not.toBeOnTheScreen();
});

test("a sent note is forgotten, though the reviewer has left before the reply", async () => {
  await review();
  let reply = () => {};
  const rejected = anEntry(aList(), { listStatus: "rejected" }).registration;
  answer(api.reviewList, () => new Promise((resolve) => (reply = () => resolve(rejected))));
  await press("Reject");
  fireEvent.changeText(await screen.findByLabelText("Note to the player"), "No wagons");
  await press("Reject list");
  screen.unmount();
  await act(async () => reply());
  await waitFor(() => expect(rejectionNotes.get(rejected.id)).toBeUndefined());
});

test("a changed total is measured against the event's limit", async () => {
  await review(aList(), aList({ units: UNITS.slice(0, 2) }));
  expect(screen.getByText(/→ 995$/)).toHaveStyle({ color: palettes.light.tones.bad.text });
});
