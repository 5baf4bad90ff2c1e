import type { User } from "../../core/contracts/accounts";
import { Refusal } from "../../core/contracts/errors";
import { listInWords } from "../../core/rounds/wording";
import type { Context } from "../context";
import { recordAction } from "../log/recordAction";
import { changeRound, moveTournament, saveRound, tellPlayers } from "./change";
import { withMatches } from "./queries";

const TABLES_NAMED = 12;

function blockedBy(tables: number[]) {
  const numbers = listInWords(tables, TABLES_NAMED);
  const subject = tables.length === 1 ? `Table ${numbers} has` : `Tables ${numbers} have`;
  return new Refusal("conflict", `${subject} no confirmed result yet.`);
}

export const closeRound = (context: Context, user: User, id: string) =>
  changeRound(context, id, user, async (change) => {
    const { work, tournament } = change;
    const round = await withMatches(work.db, change.round);
    if (round.state === "closed") return round;
    if (round.state === "draft") throw new Refusal("conflict", "Publish the round first.");
    const open = round.matches.filter(({ state }) => state !== "confirmed");
    if (open.length > 0) throw blockedBy(open.map(({ table }) => table));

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
