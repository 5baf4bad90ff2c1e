import { randomInt, randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { pairPlayers } from "../../../core/pairing";
import { toPairingInput } from "../../../core/rounds/pairingInput";
import type { Context } from "../../context";
import { type Allowance, HOUR_MS, spendAllowance } from "../accounts/allowances";
import { recordAction } from "../log/recordAction";
import { loadRoundMatches } from "../matches/queries";
import { loadBasis } from "./basis";
import { announceDraft, assertNotOver, changeEvent, changeRound } from "./change";
import { checkDraft, findDraft, saveDraft } from "./drafts";
import { loadRounds, toRoundSummary, withMatches } from "./queries";

export const createRound = (context: Context, user: User, tournamentId: string) =>
  changeEvent(context, tournamentId, user, async (change) => {
    const { work, tournament } = change;
    assertNotOver(tournament);
    if (tournament.state === "draft") {
      throw new Refusal("conflict", "Publish the tournament before its first round.");
    }
    const latest = (await loadRounds(work.db, tournament.id)).at(-1);
    if (latest?.state === "draft") return withMatches(work.db, latest);
    if (latest?.state === "published") {
      throw new Refusal("conflict", `Round ${latest.number} is still open. Close it first.`);
    }
    const number = (latest?.number ?? 0) + 1;
    if (number > tournament.roundCount) {
      throw new Refusal("conflict", "Every round has been played.");
    }

    const round = toRoundSummary(
      await work.db
        .insertInto("rounds")
        .values({ id: randomUUID(), tournamentId, number, state: "draft" })
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
    announceDraft(change, round);
    return { ...round, matches: [] };
  });

export function assertDraft({ state, number }: RoundSummary) {
  if (state !== "draft") throw new Refusal("conflict", `Round ${number} is already published.`);
}

/** Each pairing goes into the log whole, so this bounds the log's growth. */
const pairingsPerOrganizer: Allowance = {
  name: "pairings",
  limit: 2000,
  periodMs: HOUR_MS,
  refusal: "You have generated 2,000 pairings within an hour. Try again later.",
};

function shuffled<Item>(items: readonly Item[]) {
  const result: Item[] = [];
  for (const item of items) result.splice(randomInt(result.length + 1), 0, item);
  return result;
}

/** A second tap finds an up-to-date draft that it does not name in `replaces`, and leaves it. */
export const generateRound = (context: Context, user: User, id: string, replaces?: number) =>
  changeRound(context, id, user, async (change) => {
    const { work, tournament, round } = change;
    assertDraft(round);
    const earlier = replaces === round.version ? undefined : await findDraft(work.db, id);
    if (earlier && !(await checkDraft(work.db, tournament, earlier)).staleReason) {
      return withMatches(work.db, round);
    }

    await spendAllowance(work, pairingsPerOrganizer, user.id);
    const { players, rules } = await loadBasis(work.db, tournament);
    if (players.length < 2) {
      const wayOut = round.number === 1 ? "Add players first." : "Add one, or end the tournament.";
      const found = players.length === 1 ? "only one is" : "none are";
      throw new Refusal("conflict", `A round needs two players, and ${found} active. ${wayOut}`);
    }
    const basis = { players: round.number === 1 ? shuffled(players) : players, rules };
    const { tables, bye } = pairPlayers(toPairingInput(basis));
    const best = { tables: tables.map(({ a, b }) => ({ a, b })), bye };

    const replaced = await loadRoundMatches(work.db, id);
    const generated = await saveDraft(change, { basis, best, swaps: [] });
    await recordAction(work, tournament, user, {
      action: "pairingsGenerated",
      before: { matches: replaced },
      after: { round, matches: generated.matches },
    });
    return generated;
  });
