import { api } from "../../../core/contracts/api";
import { assertNotCancelled } from "../../../core/events/entry";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import { type Write, read, writeAside } from "../access/calls";

const loadAnnouncement = async (db: Db, tournamentId: string) =>
  (await db
    .selectFrom("announcements")
    .select("text")
    .where("tournamentId", "=", tournamentId)
    .executeTakeFirst()) ?? { text: "" };

async function setAnnouncement(change: Write<typeof api.setAnnouncement>) {
  const { work, tournament } = change;
  const { text, was } = change.body;
  if (text) assertNotCancelled(tournament);
  assertSeen(was, await loadAnnouncement(work.db, tournament.id), { text });
  await work.db
    .insertInto("announcements")
    .values({ tournamentId: tournament.id, text })
    .onConflict((conflict) => conflict.column("tournamentId").doUpdateSet({ text }))
    .execute();
  record(change, { type: "announcement" });
  return { text };
}

export const announcementRoutes = [
  read(api.getAnnouncement, ({ db, tournament }) => loadAnnouncement(db, tournament.id)),
  writeAside(api.setAnnouncement, setAnnouncement),
];
