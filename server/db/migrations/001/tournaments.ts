import { type Kysely, sql } from "kysely";
import { belongsTo, defaultsTo, primary, required } from "../columns";

export async function createTournamentTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("tournaments")
    .addColumn("id", "text", primary)
    .addColumn("organizerId", "text", belongsTo("users"))
    .addColumn("seasonId", "text", required)
    .addColumn("name", "text", required)
    .addColumn("description", "text", required)
    .addColumn("access", "text", required)
    .addColumn("format", "text", required)
    .addColumn("venue", "text")
    .addColumn("timeZone", "text", required)
    .addColumn("startAt", "text", required)
    .addColumn("registrationDeadline", "text", required)
    .addColumn("listDeadline", "text", required)
    .addColumn("playerLimit", "integer", required)
    .addColumn("roundCount", "integer", required)
    .addColumn("scoring", "text", required)
    .addColumn("pairingRules", "text", required)
    .addColumn("priceMinor", "integer")
    .addColumn("currency", "text")
    .addColumn("state", "text", required)
    .addColumn("version", "integer", defaultsTo(0))
    .addColumn("sequence", "integer", defaultsTo(0))
    .addColumn("searchKey", "text", defaultsTo(""))
    .addColumn("publishedAt", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await schema
    .createIndex("tournamentsByStart")
    .on("tournaments")
    .columns(["startAt", "id"])
    .execute();
  await schema
    .createIndex("tournamentsByPublication")
    .on("tournaments")
    .expression(sql`coalesce("publishedAt", "createdAt"), id`)
    .execute();
  await schema
    .createIndex("tournamentsByOrganizer")
    .on("tournaments")
    .column("organizerId")
    .execute();

  await schema
    .createTable("registrations")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("status", "text", required)
    .addColumn("paymentStatus", "text", defaultsTo("none"))
    .addColumn("holdExpiresAt", "text")
    .addColumn("dropped", "integer", defaultsTo(0))
    .addColumn("fixedTable", "integer")
    .addColumn("lot", "integer", required)
    .addColumn("listId", "text")
    .addColumn("submissionId", "text")
    .addColumn("reviewedSubmissionId", "text")
    .addColumn("submittedHash", "text")
    .addColumn("listStatus", "text", defaultsTo("none"))
    .addColumn("listChanged", "integer", defaultsTo(0))
    .addColumn("listReopened", "integer", defaultsTo(0))
    .addColumn("reopenRequested", "integer", defaultsTo(0))
    .addColumn("reviewNote", "text")
    .addColumn("faction", "text")
    .addColumn("detachments", "text", defaultsTo("[]"))
    .addColumn("disposition", "text")
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("oneRegistrationEach", ["tournamentId", "userId"])
    .execute();
  await schema.createIndex("registrationsByUser").on("registrations").column("userId").execute();

  await schema
    .createTable("invitations")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("email", "text", required)
    .addColumn("token", "text", required)
    .addColumn("status", "text", required)
    .addColumn("mail", "text", defaultsTo("sending"))
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("oneInvitationEach", ["tournamentId", "email"])
    .execute();
  await schema.createIndex("invitationsByEmail").on("invitations").column("email").execute();
}
