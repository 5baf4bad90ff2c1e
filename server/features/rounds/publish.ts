import { sql } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import { screenPaths } from "../../../core/screenPaths";
import type { Context } from "../../context";
import { recordAction } from "../log/recordAction";
import { type Notice, notify } from "../notifications/notify";
import { type RoundChange, changeRound, moveTournament, saveRound, tellPlayers } from "./change";
import { checkDraft } from "./drafts";
import { assertVersion, requireDraft } from "./preview";
import { withMatches } from "./queries";

/** A list or the bye's VP may have changed under the draft without making it stale. */
async function settleMatches({ work: { db, now }, tournament, round }: RoundChange) {
  const factionOf = (player: "matches.playerAId" | "matches.playerBId") =>
    db
      .selectFrom("registrations")
      .select("faction")
      .where("registrations.tournamentId", "=", tournament.id)
      .where("registrations.userId", "=", sql.ref<string>(player));
  const matches = db.updateTable("matches").where("roundId", "=", round.id);
  await matches
    .set({ factionA: factionOf("matches.playerAId"), factionB: factionOf("matches.playerBId") })
    .execute();
  await matches
    .set({ vpA: tournament.scoring.byeVp, finishedAt: now })
    .where("playerBId", "is", null)
    .execute();
}

function noticesFor(eventName: string, match: Match): Notice[] {
  const notice = (userId: string, news: string) => ({
    userId,
    title: `Round ${match.roundNumber}: ${news}`,
    body: eventName,
    mentions: [match.playerAId, match.playerBId],
    path: screenPaths.match(match.id),
  });
  if (!match.playerBId) return [notice(match.playerAId, "you have the bye")];
  return [
    notice(match.playerAId, `table ${match.table} against ${match.nameB}`),
    notice(match.playerBId, `table ${match.table} against ${match.nameA}`),
  ];
}

export const publishRound = (context: Context, user: User, id: string, version?: number) =>
  changeRound(context, id, user, async (change) => {
    const { work, tournament, round } = change;
    if (round.state !== "draft") return withMatches(work.db, round);
    const { staleReason } = await checkDraft(work.db, tournament, await requireDraft(change));
    if (staleReason) throw new Refusal("stale", `${staleReason} Generate the pairings again.`);
    assertVersion(round, version ?? round.version);

    await settleMatches(change);
    await work.db.deleteFrom("drafts").where("roundId", "=", id).execute();
    const summary = await saveRound(change, { state: "published" });
    const published = await withMatches(work.db, summary);

    await recordAction(work, tournament, user, {
      action: "roundPublished",
      before: { round },
      after: { round: summary, matches: published.matches },
    });
    work.broadcast(tournament.id, { type: "roundPublished", round: summary });
    await moveTournament(change, "running");
    tellPlayers(change, published.matches);
    await notify(
      work,
      "pairingsPublished",
      published.matches.flatMap((match) => noticesFor(tournament.name, match)),
    );
    return published;
  });
