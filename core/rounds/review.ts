import type { Contender, Preview } from "../contracts/drafts";
import type { Measure } from "../contracts/formats";
import { type PairingRule, assessPairing, isDeadEnd } from "../pairing";
import { byesOf, clubKey, toPairingInput } from "./pairingInput";
import { planMatches } from "./seating";

export interface Seat extends Contender {
  name: string;
  /** What `points` counts. */
  measure?: Measure;
}

export interface ReviewedTable {
  table: number;
  a: Seat;
  /** Null for the bye. */
  b: Seat | null;
  violations: PairingRule[];
  clubmates: boolean;
  pairedDown: boolean;
  /** The best pairing does not have this game, or this bye. */
  swapped: boolean;
}

export type Reviewable = Pick<Preview, "basis" | "best" | "swaps" | "names" | "fixedTables">;
export type DraftReview = ReturnType<typeof reviewDraft>;

const areClubmates = (a: Seat, b: Seat) => !!a.club && clubKey(a.club) === clubKey(b.club);

/** Flags and costs a draft as it stands after its swaps. It is quick enough to run on every tap. */
export function reviewDraft(draft: Reviewable) {
  const { basis, best, names } = draft;
  const input = toPairingInput(basis);
  const seats = new Map(
    basis.players.map((p) => [p.id, { ...p, name: names[p.id] ?? "", measure: basis.ranking[0] }]),
  );
  const bestOpponents = new Map(
    best.tables.flatMap(({ a, b }) => [[a, b] as const, [b, a] as const]),
  );
  const planned = planMatches(draft, draft.fixedTables);
  const current = assessPairing(input, {
    tables: planned.flatMap(({ playerAId: a, playerBId: b }) => (b ? { a, b } : [])),
    bye: planned.find(({ playerBId }) => !playerBId)?.playerAId ?? null,
  });

  // The bye comes last, so the assessed tables line up with the planned ones.
  const tables = planned.map(({ table, playerAId, playerBId }, index): ReviewedTable => ({
    table,
    a: seats.get(playerAId)!,
    b: playerBId ? seats.get(playerBId)! : null,
    violations: current.tables[index]?.violations ?? [],
    clubmates: !!playerBId && areClubmates(seats.get(playerAId)!, seats.get(playerBId)!),
    pairedDown: !!current.tables[index]?.groupGap,
    swapped: (bestOpponents.get(playerAId) ?? null) !== playerBId,
  }));
  const broken = basis.rules
    .map(({ rule }) => ({
      rule,
      tables: tables.filter(({ violations }) => violations.includes(rule)).length,
    }))
    .filter(({ tables }) => tables > 0);
  const optimum = assessPairing(input, best);
  const sitter = current.bye && !current.byeFollowsRules ? seats.get(current.bye) : undefined;

  return {
    tables,
    broken,
    edited: tables.some(({ swapped }) => swapped),
    penalty: current.penalty,
    bestPenalty: optimum.penalty,
    movesMore: current.movement > optimum.movement,
    /** A swap has made a repeat in a later round unavoidable. */
    deadEnd: draft.swaps.length > 0 && isDeadEnd(input, current) && !isDeadEnd(input, best),
    /** Who was given the bye by hand, though they have had one. */
    extraBye:
      sitter && byesOf(sitter) > 0 ? { name: sitter.name, count: byesOf(sitter) + 1 } : null,
    /** Who should have the bye, when somebody else has it. */
    rightfulBye: best.bye && !current.byeFollowsRules ? (names[best.bye] ?? "") : null,
  };
}
