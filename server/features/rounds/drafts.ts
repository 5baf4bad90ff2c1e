import type { api } from "../../../core/contracts/api";
import { type Draft, draftSchema } from "../../../core/contracts/drafts";
import { Refusal } from "../../../core/contracts/errors";
import type { LogAction } from "../../../core/contracts/log";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { assertNotOver } from "../../../core/events/entry";
import { assertOnRoster } from "../../../core/registrations/transitions";
import { matchesNotIn, planMatches } from "../../../core/rounds/seating";
import { whyStale } from "../../../core/rounds/staleness";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { type EventChange, record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import type { Write } from "../access/calls";
import { loadNames } from "../access/people";
import { loadRoundMatches } from "../matches/queries";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";
import { loadBasis } from "./basis";
import { loadRounds, withMatches } from "./queries";
import { insertMatches, updateRound } from "./save";

export async function findDraft(db: Db, roundId: string): Promise<Draft | undefined> {
  const row = await db
    .selectFrom("drafts")
    .selectAll()
    .where("roundId", "=", roundId)
    .executeTakeFirst();
  if (!row) return undefined;
  return draftSchema.parse({
    basis: JSON.parse(row.basis) as unknown,
    best: JSON.parse(row.best) as unknown,
    swaps: JSON.parse(row.swaps) as unknown,
  });
}

export async function loadFixedTables(db: Db, tournamentId: string) {
  const rows = await db
    .selectFrom("registrations")
    .select(["userId", "fixedTable"])
    .where("tournamentId", "=", tournamentId)
    .where("fixedTable", "is not", null)
    .$narrowType<{ fixedTable: number }>()
    .execute();
  return Object.fromEntries(rows.map(({ userId, fixedTable }) => [userId, fixedTable]));
}

/** Compares a draft with the tournament as it is now. */
export async function checkDraft(
  db: Db,
  tournament: TournamentRecord,
  round: RoundSummary,
  { basis }: Draft,
) {
  const current = await loadBasis(db, tournament, round);
  const mentioned = [...basis.players, ...current.players].flatMap(({ id, games }) => [
    id,
    ...games.flatMap(({ opponentId }) => opponentId ?? []),
  ]);
  const names = await loadNames(db, mentioned);
  return { current, names, staleReason: whyStale(basis, current, (id) => names.get(id) ?? "") };
}

/** Stores a draft, and rewrites the round's matches to agree with it. */
export async function saveDraft(
  change: EventChange,
  round: RoundSummary,
  draft: Draft,
  action?: LogAction,
) {
  const { work, tournament } = change;
  const replaced = await loadRoundMatches(work.db, round.id);
  const stored = {
    basis: JSON.stringify(draft.basis),
    best: JSON.stringify(draft.best),
    swaps: JSON.stringify(draft.swaps),
  };
  await work.db
    .insertInto("drafts")
    .values({ roundId: round.id, ...stored })
    .onConflict((conflict) => conflict.column("roundId").doUpdateSet(stored))
    .execute();

  const planned = planMatches(draft, await loadFixedTables(work.db, tournament.id));
  await work.db.deleteFrom("matches").where("roundId", "=", round.id).execute();
  await insertMatches(change, round, draft.basis, planned);

  const after = await updateRound(work.db, round.id);
  const saved = await withMatches(work.db, after);
  // A new pairing is logged whole, and a swap as the tables that it touched.
  const matches =
    action === "pairingsGenerated"
      ? { before: replaced, after: saved.matches }
      : {
          before: matchesNotIn(saved.matches, replaced),
          after: matchesNotIn(replaced, saved.matches),
        };
  record(change, { type: "round", id: round.id, before: round, after, matches }, action);
  return saved;
}

export function assertDraft({ state, number }: RoundSummary) {
  if (state !== "draft") throw new Refusal("conflict", `Round ${number} is already published.`);
}

export async function requireDraft(db: Db, roundId: string) {
  const draft = await findDraft(db, roundId);
  if (!draft) throw new Refusal("conflict", "Generate the pairings first.");
  return draft;
}

/** Numbering never changes who plays whom, so a draft keeps its pairs and its swaps. */
export async function fixTable(change: Write<typeof api.fixTable>) {
  const {
    work,
    tournament,
    body: { table, was },
  } = change;
  const registration = await theRegistration(change);
  assertOnRoster(registration);
  assertSeen(was, { table: registration.fixedTable }, { table });
  if (registration.fixedTable === table) return;
  assertNotOver(tournament);
  await saveDetails(change, registration, { fixedTable: table }, "tableFixed");

  const round = (await loadRounds(work.db, tournament.id)).at(-1);
  const draft = round && (await findDraft(work.db, round.id));
  if (round && draft) await saveDraft(change, round, draft);
}
