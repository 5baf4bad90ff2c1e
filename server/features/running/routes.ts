import { expressionBuilder } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import { api } from "../../../core/contracts/api";
import type { RunningEvent } from "../../../core/contracts/running";
import type { Db, Tables } from "../../db/database";
import { prepared } from "../../db/prepared";
import { handle } from "../../http/route";
import { write } from "../access/calls";
import { isRunBy } from "../access/people";
import { findMatch } from "../matches/queries";
import { toRoundSummary } from "../rounds/queries";
import { announcementRoutes } from "./announcement";
import { judgeCallRoutes } from "./judgeCalls";
import { acceptReports } from "./unopposedReports";

/** The app follows each of them, and events that nobody finished would otherwise pile up. */
const MOST_EVENTS = 10;

const selectLatestRounds = prepared((db, user: User) => {
  const userId = user.id;
  const playedIn = db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("userId", "=", userId)
    .where("status", "=", "registered");
  const matchAs = (seat: "playerAId" | "playerBId") =>
    expressionBuilder<Tables, "rounds">()
      .selectFrom("matches")
      .select("matches.id")
      .where(seat, "=", userId)
      .whereRef("matches.tournamentId", "=", "rounds.tournamentId")
      .whereRef("matches.roundId", "=", "rounds.id");
  return db
    .selectFrom("tournaments")
    .innerJoin("rounds", "rounds.tournamentId", "tournaments.id")
    .selectAll("rounds")
    .select((eb) => [
      "tournaments.name",
      eb.fn.coalesce(matchAs("playerAId"), matchAs("playerBId")).as("matchId"),
    ])
    .where("tournaments.state", "=", "running")
    .where(isRunBy(db, user).or("tournaments.id", "in", playedIn))
    .where("rounds.number", "=", (eb) =>
      eb
        .selectFrom("rounds as shown")
        .select((latest) => latest.fn.max("shown.number").as("number"))
        .whereRef("shown.tournamentId", "=", "tournaments.id")
        .where("shown.state", "!=", "draft"),
    )
    .orderBy("tournaments.startAt", "desc")
    .orderBy("tournaments.id")
    .limit(MOST_EVENTS);
});

async function loadRunningEvents(db: Db, user: User): Promise<RunningEvent[]> {
  const rows = await selectLatestRounds(db, user);
  return Promise.all(
    rows.map(async ({ name, matchId, ...round }) => ({
      id: round.tournamentId,
      name,
      round: toRoundSummary(round),
      match: matchId ? await findMatch(db, matchId) : null,
    })),
  );
}

export const runningRoutes = [
  handle(api.listRunningEvents, async ({ context, user }) => ({
    items: await loadRunningEvents(context.db, user),
  })),
  write(api.acceptReports, acceptReports),
  ...judgeCallRoutes,
  ...announcementRoutes,
];
