import { sql } from "kysely";
import type { ReviewItem } from "../../../core/contracts/review";
import { checkSummary, withEventLimit } from "../../../core/submissions/checks";
import { inReviewOrder } from "../../../core/submissions/review";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { isActive, toRegistration } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";

/** Walk-ins have no account to submit from, so they owe no list. */
export async function loadReviewQueue(db: Db, tournament: TournamentRecord) {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .leftJoin("submissions", "submissions.id", "registrations.submissionId")
    .selectAll("registrations")
    .select(["displayName", "submissions.name", "totalPoints", "pointsLimit", "textTotal"])
    .select(sql<number | null>`octet_length(submissions.units)`.as("unitBytes"))
    .where("tournamentId", "=", tournament.id)
    .where("users.kind", "=", "account")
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
