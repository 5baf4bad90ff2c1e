import type { Match } from "../../../core/contracts/matches";
import { type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
import { outcomeOf } from "../../../core/standings/result";
import type { Context } from "../../context";
import type { Row } from "../../db/database";
import type { ExternalResult } from "../../gateways/listImport";
import type { Work } from "../../work";
import { findAccount } from "./connection";
import { hasFailed } from "./syncQueries";

const resultFor = (match: Match, side: Side): ExternalResult => ({
  outcome: outcomeOf(match, side),
  vp: vpOf(match, side),
  opponentVp: vpOf(match, otherSide(side)),
  faction: seatOf(match, side).faction,
  opponentFaction: seatOf(match, otherSide(side)).faction,
});

async function push(context: Context, accountRef: string, row: Row<"syncedResults">) {
  let state: "sent" | "failed" = "sent";
  try {
    const result = JSON.parse(row.result) as ExternalResult;
    await context.listImports.pushResult(row.matchId, accountRef, result);
  } catch (error) {
    context.log.warn(error, "A result could not be sent to a list account");
    state = "failed";
  }
  await context.db
    .updateTable("syncedResults")
    .set({ state })
    .where("userId", "=", row.userId)
    .where("matchId", "=", row.matchId)
    // A correction made meanwhile has an attempt of its own.
    .where("result", "=", row.result)
    .execute();
}

/** Sends a confirmed match to its players' connected accounts: once, and again if it is corrected. */
export async function syncResult(work: Work, match: Match) {
  const accounts = await work.db
    .selectFrom("listAccounts")
    .selectAll()
    .where(
      "userId",
      "in",
      [match.playerAId, match.playerBId].filter((id) => id !== null),
    )
    .execute();
  for (const { userId, accountRef } of accounts) {
    const result = JSON.stringify(resultFor(match, userId === match.playerAId ? "a" : "b"));
    const attempt = { result, state: "pending", attemptedAt: work.now } as const;
    const due = await work.db
      .insertInto("syncedResults")
      .values({ userId, matchId: match.id, createdAt: work.now, ...attempt })
      .onConflict((conflict) =>
        conflict
          .columns(["userId", "matchId"])
          .doUpdateSet(attempt)
          .where("syncedResults.result", "!=", result),
      )
      .returningAll()
      .executeTakeFirst();
    if (due) work.afterCommit((context) => push(context, accountRef, due));
  }
}

/** One statement claims the failures, so that two taps don't both send them. */
export async function retryFailedResults(context: Context, userId: string) {
  const { accountRef } = await findAccount(context.db, userId);
  const now = context.clock.now().toISOString();
  const claimed = await context.db
    .updateTable("syncedResults")
    .set({ state: "pending", attemptedAt: now })
    .where("userId", "=", userId)
    .where(hasFailed(now))
    .returningAll()
    .execute();
  await Promise.all(claimed.map((row) => push(context, accountRef, row)));
}
