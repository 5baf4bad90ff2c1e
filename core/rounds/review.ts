import type { Contender, Preview } from "../contracts/drafts";
import { type PairingRule, assessPairing } from "../pairing";
import { toPairingInput } from "./pairingInput";
import { planMatches } from "./seating";

export interface Seat extends Contender {
  name: string;
}

export interface ReviewedTable {
  table: number;
  a: Seat;
  /** Null for the bye. */
  b: Seat | null;
  violations: PairingRule[];
  pairedDown: boolean;
  /** The best pairing does not have this game, or this bye. */
  swapped: boolean;
}

export type Reviewable = Pick<Preview, "basis" | "best" | "swaps" | "names" | "fixedTables">;
export type DraftReview = ReturnType<typeof reviewDraft>;

/** Flags and costs a draft as it stands after its swaps. It is quick enough to run on every tap. */
export function reviewDraft(draft: Reviewable) {
  const { basis, best, names } = draft;
  const input = toPairingInput(basis);
  const seats = new Map(basis.players.map((p) => [p.id, { ...p, name: names[p.id] ?? "" }]));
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

  return {
    tables,
    broken,
    edited: tables.some(({ swapped }) => swapped),
    penalty: current.penalty,
    bestPenalty: optimum.penalty,
    movesMore: current.movement > optimum.movement,
    /** Who should have the bye, when somebody else has it. */
    rightfulBye: best.bye && !current.byeFollowsRules ? (names[best.bye] ?? "") : null,
  };
}
