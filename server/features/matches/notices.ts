import type { Match } from "../../../core/contracts/matches";
import type { NotificationType } from "../../../core/contracts/notifications";
import { screenPaths } from "../../../core/screenPaths";
import type { Db } from "../../db/database";
import { notify } from "../notifications/notify";
import type { MatchChange } from "./change";

function describeResult({ nameA, nameB, vpA, vpB, forfeit }: Match) {
  if (forfeit === "both") return `${nameA} and ${nameB} both forfeited.`;
  if (forfeit) return `${forfeit === "a" ? nameA : nameB} forfeited.`;
  return `${nameA} ${vpA}, ${nameB} ${vpB}.`;
}

async function hasWalkIn(db: Db, playerIds: string[]) {
  const walkIn = await db
    .selectFrom("users")
    .select("id")
    .where("id", "in", playerIds)
    .where("kind", "=", "walkIn")
    .executeTakeFirst();
  return walkIn !== undefined;
}

/** One notification for each change, and none for the person who made it. */
export async function notifyOfChange(change: MatchChange, match: Match) {
  const { work, tournament, user, match: before } = change;
  const players = [match.playerAId, match.playerBId].filter((id) => id !== null);
  const withOrganizer = [...new Set([...players, tournament.organizerId])];
  const pairing = `${match.nameA} against ${match.nameB}.`;

  const tell = (type: NotificationType, userIds: string[], news: string, body: string) =>
    notify(
      work,
      type,
      userIds
        .filter((userId) => userId !== user.id)
        .map((userId) => ({
          userId,
          title: `Table ${match.table}: ${news}`,
          body,
          mentions: players,
          path: screenPaths.match(match.id),
        })),
    );

  if (match.state === "inPlay") return tell("matchStarted", players, "game started", pairing);
  if (match.state === "confirmed") {
    const news = before.state === "confirmed" ? "result corrected" : "result confirmed";
    return tell("matchFinished", players, news, describeResult(match));
  }
  if (match.mismatch) {
    const body = `${match.nameA} and ${match.nameB} entered different scores.`;
    return tell(
      "resultConfirmNeeded",
      before.mismatch ? players : withOrganizer,
      "scores differ",
      body,
    );
  }
  if (match.vpA === null) return tell("matchFinished", players, "game finished", pairing);

  // A walk-in has no phone to confirm on, so the organizer does it for them.
  const confirmers = (await hasWalkIn(work.db, players)) ? withOrganizer : players;
  return tell("resultConfirmNeeded", confirmers, "confirm the score", describeResult(match));
}
