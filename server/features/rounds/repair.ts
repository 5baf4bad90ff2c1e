import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RepairPreview, RepairRequest } from "../../../core/contracts/repairs";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { assertNotCancelled } from "../../../core/events/entry";
import { assessPairing } from "../../../core/pairing";
import { byesOf, toPairingInput } from "../../../core/rounds/pairingInput";
import { planRepair } from "../../../core/rounds/repair";
import { matchesNotIn, playersAt } from "../../../core/rounds/seating";
import type { Db } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { record } from "../../happenings";
import type { Read, Write } from "../access/calls";
import { loadNames } from "../access/people";
import { spendAllowance } from "../accounts/allowances";
import { loadRoundMatches } from "../matches/queries";
import { loadBasis } from "./basis";
import { loadFixedTables } from "./drafts";
import { pairingsPerOrganizer } from "./generate";
import { findRound, withMatches } from "./queries";
import { insertMatches, updateRound } from "./save";

async function findOpenRound(db: Db, tournament: TournamentRecord, id: string) {
  assertNotCancelled(tournament);
  const round = await findRound(db, id);
  if (round.state === "published") return round;
  const state = round.state === "draft" ? "still a draft. Swap players there" : "closed";
  throw new Refusal("conflict", `Round ${round.number} is ${state}.`);
}

async function loadPlan(
  db: Db,
  tournament: TournamentRecord,
  round: RoundSummary,
  request: RepairRequest,
) {
  const basis = await loadBasis(db, tournament, round);
  const matches = await loadRoundMatches(db, round.id);
  const fixedTables = await loadFixedTables(db, tournament.id);
  return { basis, ...planRepair(basis, matches, fixedTables, request) };
}

export async function previewRepair({
  db,
  tournament,
  params,
  query,
}: Read<typeof api.previewRepair>): Promise<RepairPreview> {
  const round = await findOpenRound(db, tournament, params.id);
  const { basis, dissolved, made } = await loadPlan(db, tournament, round, query);
  const names = await loadNames(db, made.flatMap(playersAt));
  const players = new Map(basis.players.map((player) => [player.id, player]));
  const violationsOf = (a: string, b: string) => {
    const two = [a, b].flatMap((id) => players.get(id) ?? []);
    if (two.length < 2) return [];
    const input = toPairingInput({ ...basis, players: two });
    return assessPairing(input, { tables: [{ a, b }], bye: null }).tables[0]!.violations;
  };
  const tables = made.map((seats) => {
    const { playerAId: a, playerBId: b } = seats;
    const first = players.get(a);
    return {
      ...seats,
      nameA: names.get(a) ?? "",
      nameB: b && (names.get(b) ?? ""),
      factionA: first?.faction ?? null,
      factionB: b && (players.get(b)?.faction ?? null),
      violations: b ? violationsOf(a, b) : [],
      secondBye: !b && !!first && byesOf(first) > 0,
    };
  });
  return { dissolved, tables };
}

export async function repairRound(change: Write<typeof api.repairRound>) {
  const { work, tournament, user, params, body } = change;
  const { db } = work;
  const { shown, exchange } = body;
  const before = await findOpenRound(db, tournament, params.id);
  const current = await withMatches(db, before);
  // Somebody else made these tables first. To go on would undo an exchange.
  if (shown?.length && matchesNotIn(current.matches, shown).length === 0) return current;

  const { basis, dissolved, made, byeTable } = await loadPlan(db, tournament, before, body);
  if (shown && (shown.length !== made.length || matchesNotIn(shown, made).length > 0)) {
    throw new Refusal("stale", "The round has changed meanwhile. Look the new tables over again.");
  }
  if (dissolved.length + made.length === 0) return current;
  await spendAllowance(work, pairingsPerOrganizer, user.id);

  const dissolvedIds = dissolved.map(({ id }) => id);
  if (dissolved.length > 0)
    await db.deleteFrom("matches").where("id", "in", dissolvedIds).execute();
  await db
    .updateTable("matches")
    .set((eb) => ({ table: byeTable, version: eb("version", "+", 1) }))
    .where("roundId", "=", before.id)
    .where("playerBId", "is", null)
    .where("table", "!=", byeTable)
    .execute();
  await insertMatches(change, before, basis, made);

  const after = await updateRound(db, before.id);
  const repaired = await withMatches(db, after);
  const known = new Set(current.matches.map(({ id }) => id));
  const matches = { before: dissolved, after: repaired.matches.filter(({ id }) => !known.has(id)) };
  const action = exchange ? "playersExchanged" : "roundRepaired";
  record(change, { type: "round", id: before.id, before, after, matches }, action);
  return repaired;
}
