import type { Kysely } from "kysely";
import { belongsTo, defaultsTo, required } from "../columns";

export async function createDoorTables({ schema }: Kysely<unknown>) {
  await schema.alterTable("users").addColumn("guestOf", "text").execute();
  await schema
    .alterTable("registrations")
    .addColumn("checkedIn", "integer", defaultsTo(0))
    .execute();
  await schema.alterTable("rounds").addColumn("presentOnly", "integer", defaultsTo(0)).execute();

  await schema
    .createTable("passes")
    .addColumn("registrationId", "text", (column) =>
      belongsTo("registrations")(column).primaryKey(),
    )
    .addColumn("salt", "text", required)
    .addColumn("used", "integer", required)
    .addColumn("issuedWith", "text")
    .execute();

  await schema
    .createTable("passDeadlines")
    .addColumn("tournamentId", "text", (column) => belongsTo("tournaments")(column).primaryKey())
    .addColumn("expiresAt", "text", required)
    .execute();

  await schema
    .createTable("openDoors")
    .addColumn("tournamentId", "text", (column) => belongsTo("tournaments")(column).primaryKey())
    .addColumn("salt", "text", required)
    .execute();
}
