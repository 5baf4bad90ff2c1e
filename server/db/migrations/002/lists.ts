import { type Kysely, sql } from "kysely";
import { randomUUID } from "node:crypto";
import { defaultsTo } from "../columns";

const HOUR_MS = 3_600_000;

/** Events that the earlier release published get the reminders that are still to come. */
async function scheduleReminders(db: Kysely<unknown>) {
  const now = new Date().toISOString();
  const { rows } = await sql<{ id: string; listDeadline: string }>`
    select "id", "listDeadline" from "tournaments"
    where "state" in ('published', 'running') and "listDeadline" > ${now}`.execute(db);
  for (const { id, listDeadline } of rows) {
    for (const hours of [48, 6]) {
      const at = new Date(Date.parse(listDeadline) - hours * HOUR_MS).toISOString();
      if (at <= now) continue;
      await sql`
        insert into "jobs" ("id", "kind", "payload", "revision", "attempts", "dueAt", "runAt")
        values (${`listReminder:${id}:${hours}`}, 'listReminder',
          ${JSON.stringify({ tournamentId: id, hours })}, ${randomUUID()}, 0, ${at}, ${at})
      `.execute(db);
    }
  }
}

export async function extendSubmissions(db: Kysely<unknown>) {
  const { schema } = db;
  await schema.alterTable("tournaments").addColumn("listsPublishedTo", "text").execute();
  await schema.alterTable("submissions").addColumn("textTotal", "integer").execute();
  const registrations = schema.alterTable("registrations");
  await registrations.addColumn("listLate", "integer", defaultsTo(0)).execute();
  await registrations.addColumn("reopenReason", "text").execute();
  await registrations.addColumn("wantedSubmissionId", "text").execute();
  await registrations.addColumn("wantedListId", "text").execute();
  await registrations.addColumn("reopenAnswer", "text").execute();
  await registrations.addColumn("answerNote", "text").execute();
  await scheduleReminders(db);
}
