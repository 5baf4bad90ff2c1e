import type { Registration } from "../../../core/contracts/registrations";
import { isOver } from "../../../core/events/entry";
import { UNTIL_ROUND_ONE } from "../../../core/registrations/holds";
import { afterHoldEnd } from "../../../core/registrations/waitlist";
import { awaitsPayment, holdsSeat } from "../../../core/tickets/price";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { type Work, transact } from "../../work";
import { lockTournament } from "../access/records";
import { toRegistration } from "../registrations/queries";
import { moveSeat } from "../registrations/save";

const findRow = (db: Db, id: string) =>
  db.selectFrom("registrations").selectAll().where("id", "=", id).executeTakeFirst();

const holdJob = defineJob<{ registrationId: string }>({
  name: "holdEnd",
  patienceMs: Infinity,
  run: (context, { registrationId }) =>
    transact(context, async (work) => {
      const unlocked = await findRow(work.db, registrationId);
      if (!unlocked) return;
      const tournament = await lockTournament(work, unlocked.tournamentId);
      const row = await findRow(work.db, registrationId);
      if (!row || isOver(tournament) || holdsSeat(row, work.now)) return;
      const change = { work, tournament, user: null };
      const registration = await moveSeat(change, toRegistration(row), afterHoldEnd);
      if (awaitsPayment(registration)) record(change, { type: "holdEnded", registration });
    }),
});

/** A hold runs out by the clock alone. This is so that its player hears of it, and the seat passes on. */
export async function watchHold(work: Work, { id, holdExpiresAt: at }: Registration) {
  if (at === null || at === UNTIL_ROUND_ONE) await cancelJob(work.db, holdJob, id);
  else await enqueue(work, holdJob, { registrationId: id }, { at, key: id });
}
