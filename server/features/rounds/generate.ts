import { randomInt, randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Generation, RoundSummary } from "../../../core/contracts/rounds";
import { assertNotOver } from "../../../core/events/entry";
import { pairPlayers } from "../../../core/pairing/pair";
import { toPairingInput } from "../../../core/rounds/pairingInput";
import { flag } from "../../db/tables/columns";
import { type EventChange, record } from "../../happenings";
import { HOUR_MS } from "../../time";
import type { CallerChange, Write } from "../access/calls";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { loadBasis } from "./basis";
import { assertDraft, checkDraft, findDraft, saveDraft } from "./drafts";
import { loadPreview } from "./preview";
import { loadRounds, toRoundSummary, withMatches } from "./queries";

/** The draft that exists, or else a new and empty one. */
export async function openNextRound(change: EventChange) {
  const { work, tournament } = change;
  assertNotOver(tournament);
  if (tournament.state === "draft") {
    throw new Refusal("conflict", "Publish the tournament before its first round.");
  }
  const latest = (await loadRounds(work.db, tournament.id)).at(-1);
  if (latest?.state === "draft") return latest;
  if (latest?.state === "published") {
    throw new Refusal("conflict", `Round ${latest.number} is still open. Close it first.`);
  }
  const number = (latest?.number ?? 0) + 1;
  if (number > tournament.roundCount) throw new Refusal("conflict", "Every round has been played.");

  const round = toRoundSummary(
    await work.db
      .insertInto("rounds")
      .values({ id: randomUUID(), tournamentId: tournament.id, number, state: "draft" })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  record(change, { type: "round", id: round.id, after: round });
  return round;
}

/** Each pairing goes into the log whole, so this bounds the log's growth. */
export const pairingsPerOrganizer: Allowance = {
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
export async function pairRound(
  change: CallerChange,
  round: RoundSummary,
  { replaces, presentOnly }: Generation,
) {
  const { work, tournament, user } = change;
  assertDraft(round);
  if (presentOnly !== undefined) {
    await work.db
      .updateTable("rounds")
      .set({ presentOnly: flag(presentOnly) })
      .where("id", "=", round.id)
      .execute();
  }
  const earlier = replaces === round.version ? undefined : await findDraft(work.db, round.id);
  if (earlier && !(await checkDraft(work.db, tournament, round, earlier)).staleReason) {
    return withMatches(work.db, round);
  }

  await spendAllowance(work, pairingsPerOrganizer, user.id);
  const current = await loadBasis(work.db, tournament, round);
  const { players, pairingOrder } = current;
  if (players.length < 2) {
    const wayOut = round.number === 1 ? "Add players first." : "Add one, or end the tournament.";
    const found = players.length === 1 ? "only one is" : "none are";
    const lack = current.presentOnly ? "checked in." : `active. ${wayOut}`;
    throw new Refusal("conflict", `A round needs two players, and ${found} ${lack}`);
  }
  // The other orders have drawn a lot for this round, which holds unless a new draw is asked for.
  const isDrawn =
    round.number === 1 && (pairingOrder === "standings" || replaces === round.version);
  const basis = isDrawn ? { ...current, players: shuffled(players) } : current;
  const { tables, bye } = pairPlayers(toPairingInput(basis));
  const best = { tables: tables.map(({ a, b }) => ({ a, b })), bye };

  return saveDraft(change, round, { basis, best, swaps: [] }, "pairingsGenerated");
}

/** Three steps in one call, because every round trip counts on a hall's Wi-Fi. */
export async function pairNextRound(change: Write<typeof api.pairNextRound>) {
  const { work, tournament, body } = change;
  const round = await pairRound(change, await openNextRound(change), body);
  return { round, preview: await loadPreview(work.db, tournament, round) };
}
