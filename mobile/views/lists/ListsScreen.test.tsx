import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { UNITS } from "../../../core/lists/testing/exports";
import { listOutbox } from "../../models/listOutbox";
import { saveList } from "../../models/lists";
import { answer, goOffline, signInAs } from "../../testing/calls";
import { aList, anEntry, serveLists } from "../../testing/lists";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ListsScreen } from "./ListsScreen";

const submitted = aList();
const edited = aList({ units: UNITS.slice(0, 2) });
const ALERT = "List changed for Winter Open";

const isGone = (words: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(words)).not.toBeOnTheScreen());

/** Shows the submitted list, loses the connection, then edits and resubmits it. */
async function resubmitOffline() {
  serveLists([submitted], [anEntry(submitted)]);
  renderScreen(<ListsScreen />);
  await screen.findByText("Winter Open · Awaiting review");
  goOffline();
  await act(() => saveList(edited.id, edited, submitted.contentHash));
  expect(screen.getByText("Tin Parade: 1 unit removed, −320 points.")).toBeOnTheScreen();
  expect(screen.getByText("Lists close in 3 hours.")).toBeOnTheScreen();
  await press("Resubmit");
  await screen.findByText("Submission pending for Winter Open");
}

beforeEach(() => signInAs());

test("a new account is asked for its first list", async () => {
  serveLists([]);
  renderScreen(<ListsScreen />);
  expect(await screen.findByText("Build or import your first list.")).toBeOnTheScreen();
});

test("a resubmission made offline follows its edit, and names that version", async () => {
  await resubmitOffline();
  const { held } = serveLists([submitted], [anEntry(submitted)]);
  const submit = answer(api.submitList, ({ body }) => {
    if (body.expectedHash !== held.lists[0]?.contentHash) throw new Refusal("stale", "Stale.");
    const entry = anEntry(edited, { submissionId: body.submissionId });
    held.entries = [entry];
    return entry.registration;
  });

  await act(() => listOutbox.flush());
  await isGone(/Submission pending/);
  expect(submit).toHaveBeenCalledTimes(1);
  expect(held.entries[0]?.registration.submittedHash).toBe(edited.contentHash);
  expect(screen.queryByText(ALERT)).not.toBeOnTheScreen();
});

test("taking back a pending resubmission brings the alert back", async () => {
  await resubmitOffline();
  await press("Don't send");
  expect(await screen.findByText(ALERT)).toBeOnTheScreen();
});

test("a resubmission that outlived its event is explained, not dropped", async () => {
  await resubmitOffline();
  serveLists([submitted], []);
  answer(api.submitList, () => {
    throw new Refusal("conflict", "This tournament is over.");
  });
  await act(() => listOutbox.flush());
  expect(await screen.findByText("This tournament is over.")).toBeOnTheScreen();
  await press("Dismiss");
  await isGone("Not submitted to Winter Open");
  expect(listOutbox.own()).toEqual([]);
});

test("after the deadline the alert says what stands, and offers to ask", async () => {
  const { held } = serveLists([edited], [anEntry(submitted, { hoursLeft: -2 })]);
  answer(api.requestReopen, () => {
    const entry = anEntry(submitted, { hoursLeft: -2, reopenRequested: true });
    held.entries = [entry];
    return entry.registration;
  });
  renderScreen(<ListsScreen />);
  await screen.findByText(/passed 2 hours ago. The version that you submitted a day ago stands./);
  expect(screen.queryByRole("button", { name: "Resubmit" })).not.toBeOnTheScreen();
  await press("Ask to reopen");
  await press("Send request");
  expect(await screen.findByText("Say why your list comes late.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Reason"), "A model broke");
  await press("Send request");
  expect(await screen.findByText(/You've asked the organizer/)).toBeOnTheScreen();
});

test("the comparison restores the submitted version", async () => {
  const { held } = serveLists([edited], [anEntry(submitted)]);
  renderScreen(<ListsScreen />);
  await press("Compare");
  expect(screen.getByText("Removed: 1 model, 320 points")).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText("Restore submitted version")));
  await press("Undo my edits");
  await isGone(ALERT);
  await waitFor(() => expect(held.lists[0]?.contentHash).toBe(submitted.contentHash));
});
