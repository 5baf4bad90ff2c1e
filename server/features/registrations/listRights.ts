import type { User } from "../../../core/contracts/accounts";
import { isUnstarted } from "../../../core/events/entry";
import { grants } from "../../../core/rights";
import { listRights } from "../../../core/submissions/secrecy";
import { hasSeat } from "../../../core/tickets/price";
import type { Db } from "../../db/database";
import type { Access } from "../access/rights";
import { findRegistrationOf } from "./queries";

type Reader = Access & { db: Db; user: User | null };

async function isRoundOneOut({ db, tournament }: Reader) {
  if (tournament.state !== "cancelled") return !isUnstarted(tournament);
  const round = await db
    .selectFrom("rounds")
    .select("id")
    .where("tournamentId", "=", tournament.id)
    .where("state", "!=", "draft")
    .executeTakeFirst();
  return round !== undefined;
}

/** What this reader may know of other players' lists. */
export async function findListRights(reader: Reader) {
  const { db, tournament, role, user } = reader;
  const seat = user && (await findRegistrationOf(db, tournament.id, user.id));
  const plays = !!seat && hasSeat(seat);
  const reviewsLists = grants(role, "listReview");
  return { plays, ...listRights(tournament, await isRoundOneOut(reader), { reviewsLists, plays }) };
}
