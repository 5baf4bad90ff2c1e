import { type Kysely, sql } from "kysely";
import { belongsTo, primary, required } from "../columns";

export async function createStaffTables(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .createTable("staff")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("email", "text", required)
    .addColumn("role", "text", required)
    .addUniqueConstraint("oneRoleEach", ["tournamentId", "email"])
    .execute();
  await schema.createIndex("staffByEmail").on("staff").column("email").execute();

  await schema
    .createTable("playerNotes")
    .addColumn("id", "text", primary)
    .addColumn("registrationId", "text", belongsTo("registrations"))
    .addColumn("authorId", "text", belongsTo("users"))
    .addColumn("text", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await schema
    .createIndex("notesByRegistration")
    .on("playerNotes")
    .column("registrationId")
    .execute();

  await schema.alterTable("registrations").addColumn("seatLoss", "text").execute();

  // These mails were cut off when the server stopped. As failures, they can be sent again.
  await sql`update invitations set mail = 'failed' where mail = 'sending'`.execute(db);

  // Pending payments and due refunds were found by a sweep, and now each needs its job.
  for (const [kind, column, value] of [
    ["payment", "status", "pending"],
    ["refund", "refund", "due"],
  ] as const) {
    await sql`
      insert into jobs (id, kind, payload, revision, attempts, "dueAt", "runAt")
      select ${sql.lit(`${kind}:`)} || id, ${sql.lit(kind)}, '{"paymentId":"' || id || '"}', id, 0, "createdAt", "createdAt"
      from payments where ${sql.ref(column)} = ${value}
    `.execute(db);
  }
}
