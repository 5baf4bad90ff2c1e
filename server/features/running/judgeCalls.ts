import { api } from "../../../core/contracts/api";
import type { JudgeCall } from "../../../core/contracts/desk";
import { Refusal } from "../../../core/contracts/errors";
import { grants } from "../../../core/rights";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import { type CallerChange, read, writeAside } from "../access/calls";
import { findMatch, findMatchInRound } from "../matches/queries";

/** Closing a round ends its calls. */
const selectCalls = (db: Db) =>
  db
    .selectFrom("judgeCalls")
    .innerJoin("matches", "matches.id", "matchId")
    .innerJoin("rounds", "rounds.id", "matches.roundId")
    .innerJoin("users as a", "a.id", "playerAId")
    .innerJoin("users as b", "b.id", "playerBId")
    .leftJoin("users as judge", "judge.id", "judgeId")
    .selectAll("judgeCalls")
    .select(["matches.tournamentId", "table", "judge.displayName as judgeName"])
    .select(["a.displayName as nameA", "b.displayName as nameB"])
    .where("rounds.state", "=", "published");

const findCall = ({ work, params }: CallerChange): Promise<JudgeCall> =>
  selectCalls(work.db)
    .where("matchId", "=", params.id)
    .executeTakeFirstOrThrow(() => new Refusal("conflict", "This table is no longer calling."));

async function callJudge(change: CallerChange) {
  const { work, params, tournament } = change;
  const { match, roundState } = await findMatchInRound(work.db, params.id);
  if (roundState !== "published" || tournament.state !== "running" || !match.playerBId) {
    throw new Refusal("conflict", "Only a table of the round being played can call a judge.");
  }
  const added = await work.db
    .insertInto("judgeCalls")
    .values({ matchId: match.id, calledAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("matchId")
    .executeTakeFirst();
  if (added) record(change, { type: "judgeCall", match, step: "called" });
  return findCall(change);
}

async function takeCall(change: CallerChange) {
  const { work, params, user } = change;
  const call = await findCall(change);
  if (call.judgeId === user.id) return call;
  if (call.judgeId)
    throw new Refusal("conflict", `${call.judgeName || "A judge"} is already on the way.`);
  await work.db
    .updateTable("judgeCalls")
    .set({ judgeId: user.id })
    .where("matchId", "=", params.id)
    .execute();
  record(change, { type: "judgeCall", match: await findMatch(work.db, params.id), step: "taken" });
  return findCall(change);
}

async function endCall(change: CallerChange) {
  const { work, params } = change;
  await work.db.deleteFrom("judgeCalls").where("matchId", "=", params.id).execute();
  record(change, { type: "judgeCall", match: await findMatch(work.db, params.id), step: "ended" });
}

export const judgeCallRoutes = [
  read(api.listJudgeCalls, async ({ db, tournament, role, user }) => {
    if (tournament.state !== "running") return { items: [] };
    const items = await selectCalls(db)
      .where("matches.tournamentId", "=", tournament.id)
      .$if(!grants(role, "results"), (query) =>
        query.where((eb) => eb("playerAId", "=", user.id).or("playerBId", "=", user.id)),
      )
      .orderBy("calledAt")
      .orderBy("table")
      .execute();
    return { items };
  }),
  writeAside(api.callJudge, callJudge),
  writeAside(api.takeJudgeCall, takeCall),
  writeAside(api.endJudgeCall, endCall),
];
