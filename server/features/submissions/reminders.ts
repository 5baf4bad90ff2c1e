import { Refusal } from "../../../core/contracts/errors";
import { REMINDER_HOURS, isListUnready, takesLists } from "../../../core/submissions/review";
import { instantAfter } from "../../context";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { type EventChange, record } from "../../happenings";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { DAY_MS, HOUR_MS } from "../../time";
import { transact } from "../../work";
import { lockTournament } from "../access/records";
import { type Allowance, type Quota, countUse, spendAllowance } from "../accounts/allowances";
import { loadReviewQueue } from "./reviewQueue";

/** A job may run twice, and its reminder must not. */
const oncePerMark: Quota = { name: "listReminder", limit: 1, periodMs: 3 * DAY_MS };

const byHand: Allowance = {
  name: "listReminderByHand",
  limit: 1,
  periodMs: HOUR_MS,
  refusal: "Staff have sent a reminder within the last hour.",
};

const hoursBefore = ({ listDeadline }: TournamentRecord, hours: number) =>
  instantAfter(listDeadline, -hours * HOUR_MS);

async function remind(change: EventChange) {
  const queue = await loadReviewQueue(change.work.db, change.tournament);
  const registrations = queue.map(({ registration }) => registration).filter(isListUnready);
  if (registrations.length > 0) {
    const action = change.user ? "listsReminded" : undefined;
    record(change, { type: "listReminder", registrations }, action);
  }
  return registrations.length;
}

const reminderJob = defineJob<{ tournamentId: string; hours: number }>({
  name: "listReminder",
  run: (context, { tournamentId, hours }) =>
    transact(context, async (work) => {
      const exists = await work.db
        .selectFrom("tournaments")
        .select("id")
        .where("id", "=", tournamentId)
        .executeTakeFirst();
      if (!exists) return;
      const tournament = await lockTournament(work, tournamentId, { aside: true });
      // A server that was off through both marks sends the later reminder alone.
      const latestMark = REMINDER_HOURS.findLast(
        (mark) => hoursBefore(tournament, mark) <= work.now,
      );
      if (latestMark !== hours || !takesLists(tournament, work.now)) return;
      const mark = `${tournamentId}:${tournament.listDeadline}:${hours}`;
      if ((await countUse(work, oncePerMark, mark)).left < 0) return;
      await remind({ work, tournament, user: null });
    }),
});

/** Call it whenever the deadline or the state has changed. A mark that has passed is left out. */
export async function scheduleListReminders({ work, tournament }: EventChange) {
  for (const hours of REMINDER_HOURS) {
    const key = `${tournament.id}:${hours}`;
    const at = hoursBefore(tournament, hours);
    if (at > work.now && takesLists(tournament, at)) {
      await enqueue(work, reminderJob, { tournamentId: tournament.id, hours }, { at, key });
    } else await cancelJob(work.db, reminderJob, key);
  }
}

export async function remindByHand(change: EventChange) {
  const { work, tournament } = change;
  if (!takesLists(tournament, work.now)) {
    throw new Refusal("conflict", "Lists are closed, so a reminder would come too late.");
  }
  const reminded = await remind(change);
  if (reminded > 0) await spendAllowance(work, byHand, tournament.id);
  return { reminded };
}
