import { screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import type { Match } from "../../../core/contracts/matches";
import { defaultScoring } from "../../../core/contracts/tournaments";
import { capabilitiesOf } from "../../../core/rights";
import { aMatch } from "../../../core/testing/aMatch";
import { findPendingScore } from "../../models/scores";
import { answer, signInAs } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { SettleSheet } from "./SettleSheet";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openAs(id: string, match: Match) {
  await signInAs({ id });
  const onClose = jest.fn();
  renderScreen(
    <SettleSheet
      match={match}
      tournament={{ scoring: defaultScoring, myCapabilities: capabilitiesOf("owner") }}
      onClose={onClose}
    />,
  );
  await screen.findByLabelText("VP for Ana");
  return onClose;
}

const reported = aMatch({ state: "reported", reportA: { vpA: 72, vpB: 60 }, vpA: 72, vpB: 60 });

test.each([
  ["a first result", "organizer", reported, "Confirm result"],
  ["a correction", "organizer", { ...reported, state: "confirmed" as const }, "Save correction"],
  ["an override of one's own match", "ana", reported, "Confirm result"],
])("offline, %s waits on the device", async (_what, userId, match, save) => {
  const onClose = await openAs(userId, match);
  await press(save);
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(findPendingScore(match.id)?.item).toMatchObject({ kind: "ruling", score: { vpA: 72 } });
});

test("a forfeit names who gives up and who wins", async () => {
  const server = answer(api.forfeitMatch, () => aMatch());
  const onClose = await openAs("organizer", aMatch());
  await press("Record a forfeit");
  expect(screen.getByText("Ana wins at 60 VP")).toBeOnTheScreen();
  await press(/Bo forfeits/);
  await press("Confirm forfeit");
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(server.mock.calls[0]?.[0].body).toEqual({
    forfeit: "b",
    seen: { reports: [], results: [] },
  });
});
