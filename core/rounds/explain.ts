import { LOOK_AHEAD_PLAYERS, assessPairing, pairPlayers } from "../pairing";
import { winPathOf } from "./order";
import { toPairingInput } from "./pairingInput";
import type { DraftReview, Reviewable, ReviewedTable, Seat } from "./review";

export type Reason =
  | { kind: "repeat"; rounds: number[] }
  | { kind: "faction"; faction: string }
  | { kind: "nationality"; nationality: string }
  | { kind: "clubmates"; club: string }
  | { kind: "unavoidable" | "swapped" | "level" | "random" | "looksAhead" | "rotated" }
  | { kind: "samePath" | "otherPath" | "drawnInGroup" }
  | { kind: "extraBye"; name: string; count: number }
  | { kind: "latecomers" }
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

/** Whether the engine made this table only because of the rounds to come. */
function isForLaterRounds({ basis }: Reviewable, { a, b }: ReviewedTable) {
  if (basis.laterRounds === 0 || basis.players.length > LOOK_AHEAD_PLAYERS) return false;
  const { tables } = pairPlayers(toPairingInput({ ...basis, laterRounds: 0 }));
  const seated = [a.id, b?.id];
  return !tables.some((table) => seated.includes(table.a) && seated.includes(table.b));
}

function causeInGroup({ basis }: Reviewable, a: Seat, b: Seat): Reason {
  if (basis.pairingOrder === "standings") return { kind: "level" };
  if (basis.pairingOrder === "random") return { kind: "drawnInGroup" };
  return { kind: winPathOf(a) === winPathOf(b) ? "samePath" : "otherPath" };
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
    if (review.extraBye) reasons.push({ kind: "extraBye", ...review.extraBye });
    if (review.rightfulBye) reasons.push({ kind: "byeMoved", name: review.rightfulBye });
    else reasons.push({ kind: isFirstRound ? "byeDrawn" : "bye", name: a.name });
    if (draft.basis.players.some((each) => each.missedRounds)) reasons.push({ kind: "latecomers" });
    return reasons;
  }

  reasons.push(...violationsOf(table));
  if (table.violations.length > 0 && !review.edited) reasons.push({ kind: "unavoidable" });
  if (table.clubmates) reasons.push({ kind: "clubmates", club: a.club ?? "" });
  const looksAhead = !swapped && isForLaterRounds(draft, table);
  if (table.pairedDown) {
    const [upper, lower] = a.points > b.points ? [a, b] : [b, a];
    reasons.push({ kind: "pairedDown", upper, lower });
    if (!swapped && !looksAhead) reasons.push(causeOfPairDown(draft, review, upper));
  }
  if (swapped) reasons.push({ kind: "swapped" });
  if (looksAhead) reasons.push({ kind: "looksAhead" });
  if (reasons.length === 0)
    reasons.push(isFirstRound ? { kind: "random" } : causeInGroup(draft, a, b));
  const fixed = numberingOf(draft, [a, b], table.table);
  if (fixed.length === 0 && draft.basis.rotateTables && !isFirstRound)
    reasons.push({ kind: "rotated" });
  return [...reasons, ...fixed];
}
