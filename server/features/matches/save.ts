import type { LogAction } from "../../../core/contracts/log";
import type { Match, Score } from "../../../core/contracts/matches";
import type { Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import { type EventChange, record } from "../../happenings";

const writeReport = (report: Score | null) => report && JSON.stringify(report);

const updateMatch = prepared((db, id: string, values: Partial<Row<"matches">>) =>
  db.updateTable("matches").set(values).where("id", "=", id),
);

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
  await updateMatch(change.work.db, after.id, {
    ...{ state, vpA, vpB, forfeit, factionA, factionB, startedAt, finishedAt, version },
    extraMinutes: after.extraMinutes,
    reportA: writeReport(after.reportA),
    reportB: writeReport(after.reportB),
  });
  record(change, { type: "match", before, after, reason: ruling?.reason }, ruling?.action);
  return after;
}
