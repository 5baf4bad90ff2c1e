import type { LogEntry } from "../../../core/contracts/log";
import { tournamentWith } from "../../../core/events/testing";
import { aMatch } from "../../../core/testing/aMatch";
import { describeSide, summaryOf, titleOf } from "./describeEntry";

const names = { ana: "Ana", bo: "Bo" };

const entryWith = (parts: Pick<LogEntry, "action" | "before" | "after">): LogEntry => ({
  id: "entry",
  actorId: "olivia",
  createdAt: "2027-01-01T10:00:00.000Z",
  names,
  ...parts,
});

test("a correction shows the score before and after, beside the names", () => {
  const scored = (vpA: number, vpB: number) => ({
    matches: [aMatch({ state: "confirmed", vpA, vpB })],
  });
  const entry = entryWith({
    action: "resultCorrected",
    before: scored(80, 40),
    after: scored(40, 80),
  });
  expect(titleOf(entry)).toBe("Round 1 result corrected");
  expect(summaryOf(entry)).toBe("Table 7: Ana 40, Bo 80");
  expect(describeSide(entry.before, entry.after, names)).toEqual(["Table 7: Ana 80, Bo 40"]);
});

test("a round that was taken back keeps even an unconfirmed report", () => {
  const matches = [aMatch({ state: "reported", reportB: { vpA: 1, vpB: 2 } })];
  expect(summaryOf(entryWith({ action: "roundTakenBack", before: { matches }, after: {} }))).toBe(
    "Table 7: Ana against Bo · Bo says: Ana 1, Bo 2",
  );
});

test("of the settings, only those that changed are shown", () => {
  const before = { tournament: tournamentWith({ roundCount: 3 }) };
  const after = { tournament: tournamentWith({ roundCount: 5 }) };
  expect(describeSide(before, after, names)).toEqual(["3 rounds"]);
  expect(describeSide(after, before, names)).toEqual(["5 rounds"]);
});
