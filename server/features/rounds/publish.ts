import { sql } from "kysely";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { whatBlocksClosing } from "../../../core/rounds/closing";
import { type EventChange, record } from "../../happenings";
import type { CallerChange, Write } from "../access/calls";
import { loadRoundMatches } from "../matches/queries";
import { saveTournament } from "../tournaments/save";
import { checkDraft, requireDraft } from "./drafts";
import { assertVersion } from "./preview";
import { withMatches } from "./queries";
import { findChangeableRound, updateRound } from "./save";

/** A list or the bye's VP may have changed under the draft without making it stale. */
async function settleMatches({ work: { db, now }, tournament }: EventChange, round: RoundSummary) {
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

export async function publishRound(change: Write<typeof api.publishRound>) {
  const {
    work: { db },
    tournament,
    body,
  } = change;
  const before = await findChangeableRound(change);
  if (before.state !== "draft") return withMatches(db, before);
  const { id } = before;
  const { staleReason } = await checkDraft(db, tournament, before, await requireDraft(db, id));
  if (staleReason) throw new Refusal("stale", `${staleReason} Generate the pairings again.`);
  assertVersion(before, body.version ?? before.version);

  await settleMatches(change, before);
  await db.deleteFrom("drafts").where("roundId", "=", id).execute();
  const after = await updateRound(db, id, { state: "published" });
  const matches = await loadRoundMatches(db, id);
  record(
    change,
    { type: "round", id, before, after, matches: { after: matches } },
    "roundPublished",
  );
  await saveTournament(change, { state: "running" });
  return { ...after, matches };
}

export async function closeRound(change: CallerChange) {
  const {
    work: { db },
    tournament,
  } = change;
  const before = await findChangeableRound(change);
  const { id, state, number } = before;
  const matches = await loadRoundMatches(db, id);
  if (state === "closed") return { ...before, matches };
  if (state === "draft") throw new Refusal("conflict", "Publish the round first.");
  const blocker = whatBlocksClosing(matches);
  if (blocker) throw new Refusal("conflict", blocker);

  const after = await updateRound(db, id, {
    state: "closed",
    clockRemainingMs: null,
    clockRunningSince: null,
  });
  record(change, { type: "round", id, before, after }, "roundClosed");
  const isLast = number >= tournament.roundCount;
  await saveTournament(change, { state: isLast ? "completed" : "running" }, "roundClosed");
  return { ...after, matches };
}
