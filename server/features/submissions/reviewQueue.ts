import { sql } from "kysely";
import type { ReviewItem } from "../../../core/contracts/review";
import { checkSummary, withEventLimit } from "../../../core/submissions/checks";
import { inReviewOrder } from "../../../core/submissions/review";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { usesTheApp } from "../accounts/users";
import { isActive, toRegistration } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";

/** A walk-in owes no list until a pass has given them a way to submit one. */
export async function loadReviewQueue(db: Db, tournament: TournamentRecord) {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .leftJoin("submissions", "submissions.id", "registrations.submissionId")
    .selectAll("registrations")
    .select(["displayName", "submissions.name", "totalPoints", "pointsLimit", "textTotal"])
    .select(sql<number | null>`octet_length(submissions.units)`.as("unitBytes"))
    .where("tournamentId", "=", tournament.id)
    .where((eb) => eb.or([usesTheApp, eb("submissionId", "is not", null)]))
    .where(isActive)
    .orderBy("registrations.id")
    .execute();
  const items = rows.map((row): ReviewItem => {
    const { displayName, name, totalPoints, pointsLimit, textTotal, unitBytes } = row;
    const registration = toRegistration(row);
    if (name === null || totalPoints === null || pointsLimit === null) {
      return { displayName, registration, list: null, problems: [] };
    }
    const list = withEventLimit({ name, totalPoints, pointsLimit }, tournament.pointsLimit);
    const summary = {
      ...list,
      textTotal,
      hasUnits: unitBytes !== "[]".length,
      detachments: registration.detachments,
      disposition: registration.disposition ?? "",
    };
    return { displayName, registration, list, problems: checkSummary(summary, null) };
  });
  return inReviewOrder(inOrderOfNames(items));
}
