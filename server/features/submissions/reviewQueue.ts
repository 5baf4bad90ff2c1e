import type { ReviewItem } from "../../../core/contracts/review";
import type { Db } from "../../db/database";
import { isActive, toRegistration } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";

/** By name. Walk-ins have no account to submit from, so they owe no list. */
export async function loadReviewQueue(db: Db, tournamentId: string): Promise<ReviewItem[]> {
  const rows = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .leftJoin("submissions", "submissions.id", "registrations.submissionId")
    .selectAll("registrations")
    .select(["displayName", "submissions.name", "totalPoints", "pointsLimit"])
    .where("tournamentId", "=", tournamentId)
    .where("users.kind", "=", "account")
    .where(isActive)
    .orderBy("registrations.id")
    .execute();
  return inOrderOfNames(
    rows.map(({ displayName, name, totalPoints, pointsLimit, ...row }) => ({
      displayName,
      registration: toRegistration(row),
      list:
        name === null || totalPoints === null || pointsLimit === null
          ? null
          : { name, totalPoints, pointsLimit },
    })),
  );
}
