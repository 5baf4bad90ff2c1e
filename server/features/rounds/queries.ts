import { api } from "../../../core/contracts/api";
import type { Round, RoundSummary } from "../../../core/contracts/rounds";
import { isDisputed, mayReadDispute, withoutDispute } from "../../../core/matches/disputes";
import type { Db, Row } from "../../db/database";
import type { Read } from "../access/calls";
import { noSuchPart } from "../access/subjects";
import { loadRoundMatches } from "../matches/queries";

export const toRoundSummary = (row: Row<"rounds">): RoundSummary => ({
  clock:
    row.clockRemainingMs === null
      ? null
      : {
          remainingMs: row.clockRemainingMs,
          runningSince: row.clockRunningSince,
          lengthMs: row.clockLengthMs ?? undefined,
        },
  ...row,
});

/** Checks no right. */
export async function findRound(db: Db, id: string) {
  const row = await db.selectFrom("rounds").selectAll().where("id", "=", id).executeTakeFirst();
  if (!row) throw noSuchPart("rounds");
  return toRoundSummary(row);
}

export async function loadRounds(db: Db, tournamentId: string) {
  const rows = await db
    .selectFrom("rounds")
    .selectAll()
    .where("tournamentId", "=", tournamentId)
    .orderBy("number")
    .execute();
  return rows.map(toRoundSummary);
}

export const withMatches = async (db: Db, round: RoundSummary): Promise<Round> => ({
  ...round,
  matches: await loadRoundMatches(db, round.id),
});

/** The whole hall shares one reply. Only those who may read a dispute get one of their own. */
export async function readRound({
  context,
  db,
  tournament,
  params: { id },
  user,
  role,
}: Read<typeof api.getRound>) {
  const round = await context.shared.get(api.getRound, id, tournament, async () => {
    const { matches, ...summary } = await withMatches(db, await findRound(db, id));
    return {
      ...summary,
      matches: matches.map(withoutDispute),
      disputes: matches.filter(isDisputed),
    };
  });
  const readable = round.disputes.filter((match) => mayReadDispute(match, user?.id, role));
  if (readable.length === 0) return round;
  const whole = new Map(readable.map((match) => [match.id, match]));
  return { ...round, matches: round.matches.map((match) => whole.get(match.id) ?? match) };
}
