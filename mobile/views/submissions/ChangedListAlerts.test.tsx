import { act, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { UNITS } from "../../../core/lists/testing/exports";
import { listOutbox, ofKind } from "../../models/listOutbox";
import { saveList } from "../../models/lists";
import { refresh } from "../../models/refresh";
import { findUnsaved, keepUnsaved } from "../../models/unsavedLists";
import { answer, goOffline, signInAs } from "../../testing/calls";
import { aList, anEntry, serveLists } from "../../testing/lists";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ChangedListAlerts } from "./ChangedListAlerts";
import { SubmissionDelivery } from "./SubmissionDelivery";

const submitted = aList();
const edited = aList({ units: UNITS.slice(0, 2) });

const show = (listId?: string) =>
  renderScreen(
    <>
      <ChangedListAlerts listId={listId} />
      <SubmissionDelivery />
    </>,
  );

/** Resolves to the id of the submission that waits. */
async function resubmitOffline() {
  serveLists([edited], [anEntry(submitted)]);
  show();
  await screen.findByText("List changed for Winter Open");
  goOffline();
  await press("Resubmit");
  await screen.findByText("Submission pending for Winter Open");
  return listOutbox.own()[0]?.id;
}

async function restore() {
  await press("Restore submitted version");
  await press("Undo my edits");
  await screen.findByText("Restored the submitted version.");
}

beforeEach(() => signInAs());

test("the alert measures the edited list against the event's limit", async () => {
  const entry = anEntry(submitted);
  serveLists([edited], [{ ...entry, tournament: { ...entry.tournament, pointsLimit: 500 } }]);
  show();
  expect(await screen.findByText("It is 175 points over the limit of 500.")).toBeOnTheScreen();
});

test("a rejection's note shows with its list", async () => {
  serveLists(
    [submitted],
    [anEntry(submitted, { listStatus: "rejected", reviewNote: "No wagons" })],
  );
  show(submitted.id);
  expect(await screen.findByText("No wagons")).toBeOnTheScreen();
});

test("a resubmission that had to wait is confirmed when it arrives", async () => {
  const submissionId = await resubmitOffline();
  const { held } = serveLists([edited], [anEntry(submitted)]);
  answer(api.submitList, () => {
    const entry = anEntry(edited, { submissionId });
    held.entries = [entry];
    return entry.registration;
  });
  await act(() => listOutbox.flush());
  expect(await screen.findByText("Submitted to Winter Open.")).toBeOnTheScreen();
});

test("a resubmission that is taken back after it has got through says so", async () => {
  const submissionId = await resubmitOffline();
  await press("Don't send");
  serveLists([edited], [anEntry(edited, { submissionId })]);
  await act(() => refresh());
  expect(await screen.findByText(/had already reached Winter Open/)).toBeOnTheScreen();
});

test("Restore takes back a waiting submission of the edits that it discards", async () => {
  await resubmitOffline();
  await act(() => saveList(edited.id, { ...edited, name: "Third" }, edited.contentHash));
  await restore();
  expect(ofKind(listOutbox.own(), "submit")).toEqual([]);
});

test("Restore drops unsaved edits, and its Undo brings both kinds back", async () => {
  const { held } = serveLists([edited], [anEntry(submitted)]);
  const values = { ...edited, name: "Half typed" };
  await keepUnsaved({ listId: edited.id, baseHash: edited.contentHash, values });
  show();
  await restore();
  expect(findUnsaved(edited.id)).toBeUndefined();
  await press("Undo");
  await waitFor(() => expect(findUnsaved(edited.id)?.values.name).toBe("Half typed"));
  await waitFor(() => expect(listOutbox.own()).toEqual([]));
  expect(held.lists.map(({ contentHash }) => contentHash)).toEqual([edited.contentHash]);
});
