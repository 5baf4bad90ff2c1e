import { assessPairing } from "../pairing";
import { toPairingInput } from "./pairingInput";
import type { DraftReview, Reviewable, ReviewedTable, Seat } from "./review";

export type Reason =
  | { kind: "repeat"; rounds: number[] }
  | { kind: "faction"; faction: string }
  | { kind: "nationality"; nationality: string }
  | { kind: "unavoidable" | "swapped" | "level" | "random" }
  | { kind: "pairedDown"; upper: Seat; lower: Seat }
  | { kind: "oddGroup"; players: number; points: number }
  | { kind: "groupBlocked"; name: string; points: number; peers: string[] }
  | { kind: "keepsOthersClean" }
  | { kind: "bye"; name: string }
  | { kind: "byeDrawn"; name: string }
  | { kind: "byeMoved"; name: string }
  | { kind: "fixed" | "fixedElsewhere"; name: string; table: number };

function violationsOf({ a, b, violations }: ReviewedTable): Reason[] {
  const rounds = a.games.filter(({ opponentId }) => opponentId === b?.id).map(({ round }) => round);
  const reasons = {
    repeat: { kind: "repeat", rounds },
    faction: { kind: "faction", faction: a.faction ?? "" },
    nationality: { kind: "nationality", nationality: a.nationality ?? "" },
  } as const;
  return violations.map((rule) => reasons[rule]);
}

/** Why the engine took a player out of their score group. */
function causeOfPairDown(draft: Reviewable, review: DraftReview, upper: Seat): Reason {
  const { id, name, points } = upper;
  const seated = review.tables.flatMap(({ a, b }) => (b ? [a, b] : []));
  const peers = seated.filter((seat) => seat.points === points && seat.id !== id);
  const options = assessPairing(toPairingInput(draft.basis), {
    tables: peers.map((peer) => ({ a: id, b: peer.id })),
    bye: null,
  });
  if (peers.length > 0 && options.tables.every(({ violations }) => violations.length > 0)) {
    return { kind: "groupBlocked", name, points, peers: peers.map((peer) => peer.name) };
  }

  const players = seated.filter((seat) => seat.points >= points).length;
  const crossings = review.tables.filter(
    ({ a, b }) => b && a.points >= points !== b.points >= points,
  );
  return crossings.length === 1
    ? { kind: "oddGroup", players, points }
    : { kind: "keepsOthersClean" };
}

function numberingOf({ fixedTables }: Reviewable, seats: Seat[], given: number): Reason[] {
  return seats.flatMap(({ id, name }): Reason[] => {
    const table = fixedTables[id];
    return table ? [{ kind: table === given ? "fixed" : "fixedElsewhere", name, table }] : [];
  });
}

/** Why this table is as it is, the most important reason first. */
export function explainTable(draft: Reviewable, review: DraftReview, table: ReviewedTable) {
  const { a, b, swapped } = table;
  const isFirstRound = draft.basis.players.every(({ games }) => games.length === 0);
  const reasons: Reason[] = [];
  if (!b) {
    if (review.rightfulBye) reasons.push({ kind: "byeMoved", name: review.rightfulBye });
    else reasons.push({ kind: isFirstRound ? "byeDrawn" : "bye", name: a.name });
    return reasons;
  }

  reasons.push(...violationsOf(table));
  if (table.violations.length > 0 && !review.edited) reasons.push({ kind: "unavoidable" });
  if (table.pairedDown) {
    const [upper, lower] = a.points > b.points ? [a, b] : [b, a];
    reasons.push({ kind: "pairedDown", upper, lower });
    if (!swapped) reasons.push(causeOfPairDown(draft, review, upper));
  }
  if (swapped) reasons.push({ kind: "swapped" });
  if (reasons.length === 0) reasons.push({ kind: isFirstRound ? "random" : "level" });
  return [...reasons, ...numberingOf(draft, [a, b], table.table)];
}
