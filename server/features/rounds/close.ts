import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { whatBlocksClosing } from "../../../core/rounds/closing";
import type { Context } from "../../context";
import { recordAction } from "../log/recordAction";
import { changeRound, moveTournament, saveRound, tellPlayers } from "./change";
import { withMatches } from "./queries";

export const closeRound = (context: Context, user: User, id: string) =>
  changeRound(context, id, user, async (change) => {
    const { work, tournament } = change;
    const round = await withMatches(work.db, change.round);
    if (round.state === "closed") return round;
    if (round.state === "draft") throw new Refusal("conflict", "Publish the round first.");
    const blocker = whatBlocksClosing(round.matches);
    if (blocker) throw new Refusal("conflict", blocker);

    const closed = await saveRound(change, {
      state: "closed",
      clockRemainingMs: null,
      clockRunningSince: null,
    });
    work.broadcast(tournament.id, { type: "roundChanged", round: closed });
    const isLast = round.number >= tournament.roundCount;
    const after = await moveTournament(change, isLast ? "completed" : "running");
    if (isLast) tellPlayers(change, round.matches);
    await recordAction(work, tournament, user, {
      action: "roundClosed",
      before: { round, tournament },
      after: { round: closed, tournament: after },
    });
    return { ...closed, matches: round.matches };
  });
