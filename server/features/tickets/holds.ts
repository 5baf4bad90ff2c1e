import type { Registration } from "../../../core/contracts/registrations";
import { isOver } from "../../../core/events/entry";
import { awaitsPayment, holdsSeat } from "../../../core/tickets/price";
import { record } from "../../happenings";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { type Work, transact } from "../../work";
import { lockTournament } from "../access/records";
import { findRegistration } from "../registrations/queries";

const holdJob = defineJob<{ registrationId: string }>({
  name: "holdEnd",
  run: (context, { registrationId }) =>
    transact(context, async (work) => {
      const held = await work.db
        .selectFrom("registrations")
        .select("tournamentId")
        .where("id", "=", registrationId)
        .executeTakeFirst();
      if (!held) return;
      const tournament = await lockTournament(work, held.tournamentId);
      const registration = await findRegistration(work.db, registrationId);
      if (isOver(tournament) || !awaitsPayment(registration) || holdsSeat(registration, work.now))
        return;
      record({ work, tournament, user: null }, { type: "holdEnded", registration });
    }),
});

/** A hold runs out by the clock alone. This is so that its player hears of it. */
export async function watchHold(work: Work, { id, holdExpiresAt }: Registration) {
  if (holdExpiresAt)
    await enqueue(work, holdJob, { registrationId: id }, { at: holdExpiresAt, key: id });
  else await cancelJob(work.db, holdJob, id);
}
