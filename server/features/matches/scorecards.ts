import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import type { Scorecard, Sheet } from "../../../core/contracts/scorecards";
import { asRunningScores } from "../../../core/live/runningScores";
import { afterEntry, blankSheet, valueAt, withTotals } from "../../../core/matches/scorecard";
import { afterStart, assertHasOpponent } from "../../../core/matches/transitions";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { record } from "../../happenings";
import { type Read, type Write, read, writeAside } from "../access/calls";
import { lockTournament } from "../access/records";
import { findPlayableMatch } from "./play";
import { findMatch } from "./queries";
import { saveMatch } from "./save";

const readSheet = (cells: string) => withTotals(JSON.parse(cells) as Sheet);

const selectScorecard = prepared((db, matchId: string) =>
  db.selectFrom("scorecards").selectAll().where("matchId", "=", matchId),
);

const saveScorecard = prepared((db, matchId: string, row: { cells: string; version: number }) =>
  db
    .insertInto("scorecards")
    .values({ ...row, matchId })
    .onConflict((conflict) => conflict.column("matchId").doUpdateSet(row)),
);

async function loadScorecard(db: Db, match: Match): Promise<Scorecard> {
  const { id: matchId, roundId, tournamentId } = match;
  const [row] = await selectScorecard(db, matchId);
  const sheet = row ? readSheet(row.cells) : withTotals(blankSheet);
  return { matchId, roundId, tournamentId, ...sheet, version: row?.version ?? 0 };
}

async function loadRunningScores(db: Db, roundId: string) {
  const rows = await db
    .selectFrom("scorecards")
    .innerJoin("matches", "matches.id", "matchId")
    .selectAll("scorecards")
    .where("roundId", "=", roundId)
    .execute();
  return asRunningScores(rows.map(({ cells, ...row }) => ({ ...row, ...readSheet(cells) })));
}

const countEntries = prepared((db, roundId: string) =>
  db
    .selectFrom("scorecards")
    .innerJoin("matches", "matches.id", "matchId")
    .select((eb) => eb.fn.sum<number | null>("scorecards.version").as("entries"))
    .where("roundId", "=", roundId),
);

/** Entries leave the tournament's version alone, so the reply is shared until the next of either. */
async function readRunningScores({
  context,
  db,
  params,
  tournament,
}: Read<typeof api.getRunningScores>) {
  const [counted] = await countEntries(db, params.id);
  const version = `${tournament.version} ${counted?.entries}`;
  return context.shared.get(api.getRunningScores, params.id, { version }, async () => ({
    tournamentId: tournament.id,
    scores: await loadRunningScores(db, params.id),
  }));
}

async function enterCell(change: Write<typeof api.enterCell>) {
  const { work, body: entry } = change;
  const match = await findPlayableMatch(change);
  assertHasOpponent(match);
  const before = await loadScorecard(work.db, match);
  if (before.version > 0 && valueAt(before, entry) === entry.vp) return before;
  if (match.state === "confirmed") {
    throw new Refusal("alreadyConfirmed", "The result is confirmed, so the scorecard is closed.");
  }

  const { a, b } = afterEntry(before, entry);
  const row = { cells: JSON.stringify({ a, b }), version: before.version + 1 };
  await saveScorecard(work.db, match.id, row);
  if (match.state === "waiting") {
    // The one entry that changes what the hall's shared replies hold.
    await lockTournament(work, match.tournamentId);
    await saveMatch(change, match, afterStart(match, work.now));
  }
  const scorecard = { ...before, ...withTotals({ a, b }), version: row.version };
  record(change, { type: "scorecard", match, scorecard });
  return scorecard;
}

export const scorecardRoutes = [
  read(api.getScorecard, async ({ db, params }) =>
    loadScorecard(db, await findMatch(db, params.id)),
  ),
  read(api.getRunningScores, readRunningScores),
  writeAside(api.enterCell, enterCell),
];
