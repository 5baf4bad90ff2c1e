import type { LogAction } from "../../../core/contracts/log";
import type { Match, Score } from "../../../core/contracts/matches";
import { type EventChange, record } from "../../happenings";

const writeReport = (report: Score | null) => report && JSON.stringify(report);

/** Stores what a rule of `core/matches` made of the match. */
export async function saveMatch(
  change: EventChange,
  before: Match,
  changed: Match,
  ruling?: { action: LogAction; reason?: string },
) {
  if (changed === before) return before;
  const after = { ...changed, version: before.version + 1 };
  const { state, vpA, vpB, forfeit, factionA, factionB, startedAt, finishedAt, version } = after;
  await change.work.db
    .updateTable("matches")
    .set({ state, vpA, vpB, forfeit, factionA, factionB, startedAt, finishedAt, version })
    .set({ extraMinutes: after.extraMinutes })
    .set({ reportA: writeReport(after.reportA), reportB: writeReport(after.reportB) })
    .where("id", "=", after.id)
    .execute();
  record(change, { type: "match", before, after, reason: ruling?.reason }, ruling?.action);
  return after;
}
