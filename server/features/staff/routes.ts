import { randomUUID } from "node:crypto";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { MAX_STAFF } from "../../../core/contracts/staff";
import { assertNotCancelled } from "../../../core/events/entry";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import { DAY_MS } from "../../time";
import { type CallerChange, type Write, read, write } from "../access/calls";
import { type Allowance, spendAllowance } from "../accounts/allowances";

const appointmentsPerAccount: Allowance = {
  name: "appointments",
  limit: 500,
  periodMs: DAY_MS,
  refusal: "You can name staff 500 times a day. Go on tomorrow.",
};

const listStaff = (db: Db, tournamentId: string) =>
  db
    .selectFrom("staff")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .orderBy("email")
    .execute();

async function addStaff(change: Write<typeof api.addStaff>) {
  const {
    work,
    tournament,
    user,
    body: { email, role },
  } = change;
  assertNotCancelled(tournament);
  if (email === user.email) throw new Refusal("conflict", "You own this event already.", "email");
  const staff = await listStaff(work.db, tournament.id);
  const earlier = staff.find((member) => member.email === email);
  if (earlier?.role === role) return earlier;
  if (!earlier && staff.length >= MAX_STAFF) {
    throw new Refusal("conflict", `An event can have ${MAX_STAFF} staff. Remove somebody first.`);
  }

  await spendAllowance(work, appointmentsPerAccount, user.id);
  const member = { id: earlier?.id ?? randomUUID(), tournamentId: tournament.id, email, role };
  await work.db
    .insertInto("staff")
    .values(member)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ role }))
    .execute();
  record(change, { type: "staff", email, after: role });
  return member;
}

async function removeStaff(change: CallerChange) {
  const removed = await change.work.db
    .deleteFrom("staff")
    .where("id", "=", change.params.id)
    .returning("email")
    .executeTakeFirst();
  if (removed) record(change, { type: "staff", email: removed.email });
}

export const staffRoutes = [
  read(api.listStaff, async ({ db, tournament }) => ({
    items: await listStaff(db, tournament.id),
  })),
  write(api.addStaff, addStaff),
  write(api.removeStaff, removeStaff),
];
