import type { Match } from "../../../core/contracts/matches";
import { type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
import { playersAt } from "../../../core/rounds/seating";
import { outcomeOf } from "../../../core/standings/result";
import type { Context } from "../../context";
import type { Row } from "../../db/database";
import { prepared } from "../../db/prepared";
import type { ExternalResult } from "../../gateways/listImport";
import { enqueue } from "../../jobs/enqueue";
import { defineJob } from "../../jobs/job";
import { type Work, transact } from "../../work";
import { findAccount } from "./connection";

const resultFor = (match: Match, side: Side): ExternalResult => ({
  outcome: outcomeOf(match, side),
  vp: vpOf(match, side),
  opponentVp: vpOf(match, otherSide(side)),
  faction: seatOf(match, side).faction,
  opponentFaction: seatOf(match, otherSide(side)).faction,
});

/** Retry waits this long, so that the list which the app then reads shows how it went. */
const RETRY_WAIT_MS = 5000;

type ResultKey = Pick<Row<"syncedResults">, "userId" | "matchId">;

const resultJob = defineJob<ResultKey>({
  name: "resultSync",
  async run({ db, listImports }, { userId, matchId }) {
    const due = await db
      .selectFrom("syncedResults")
      .innerJoin("listAccounts", "listAccounts.userId", "syncedResults.userId")
      .select(["accountRef", "result"])
      .where("syncedResults.userId", "=", userId)
      .where("matchId", "=", matchId)
      .where("state", "!=", "sent")
      .executeTakeFirst();
    if (!due) return;
    // A correction made meanwhile has an attempt of its own.
    const row = db
      .updateTable("syncedResults")
      .where((eb) => eb.and({ userId, matchId, result: due.result }));
    try {
      await listImports.pushResult(matchId, due.accountRef, JSON.parse(due.result));
    } catch (error) {
      await row.set({ state: "failed" }).execute();
      throw error;
    }
    await row.set({ state: "sent" }).execute();
  },
  // A source that never answers has not passed through the catch above.
  giveUp: ({ db }, key) =>
    db
      .updateTable("syncedResults")
      .set({ state: "failed" })
      .where((eb) => eb.and({ ...key, state: "pending" }))
      .execute(),
});

const queueResult = (work: Work, { userId, matchId }: ResultKey) =>
  enqueue(work, resultJob, { userId, matchId }, { key: `${userId} ${matchId}`, about: userId });

const selectConnected = prepared((db, userIds: string[]) =>
  db.selectFrom("listAccounts").select("userId").where("userId", "in", userIds),
);

/** Sends a confirmed match to its players' connected accounts: once, and again if it is corrected. */
export async function syncResult(work: Work, match: Match) {
  for (const { userId } of await selectConnected(work.db, playersAt(match))) {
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
    if (due) await queueResult(work, due);
  }
}

/** Failures are tried again by themselves for a day. This doesn't wait for their turn. */
export async function retryFailedResults(context: Context, userId: string) {
  const attempts: Promise<unknown>[] = [];
  await transact(context, async (work) => {
    await findAccount(work.db, userId);
    const failed = await work.db
      .updateTable("syncedResults")
      .set({ state: "pending", attemptedAt: work.now })
      .where((eb) => eb.and({ userId, state: "failed" }))
      .returning(["userId", "matchId"])
      .execute();
    for (const key of failed) {
      attempts.push(context.jobs.nextAttempt(await queueResult(work, key), RETRY_WAIT_MS));
    }
  });
  await Promise.all(attempts);
}
