import type { PairingPlayer, PairingRule, RuleSetting } from "./types";

const PENALTY_BY_POSITION = [10_000, 100, 1];

/** The players to be seated, known by their index, and what a table of any two of them costs. */
export class Pool {
  readonly size: number;
  readonly groupCount: number;
  private readonly indexes = new Map<string, number>();
  private readonly enabledRules: PairingRule[] = [];
  private readonly weights = { repeat: 0, faction: 0, nationality: 0 };
  private readonly groups: Int32Array;
  private readonly factions: Int32Array;
  private readonly nations: Int32Array;
  private readonly clubs: Int32Array;
  private readonly meetings: Uint8Array;

  constructor(
    readonly players: readonly PairingPlayer[],
    rules: readonly RuleSetting[],
  ) {
    this.size = players.length;
    players.forEach(({ id }, index) => {
      if (this.indexes.has(id)) throw new Error(`Player ${id} is in the pool twice.`);
      this.indexes.set(id, index);
    });
    rules.forEach(({ rule, enabled }, position) => {
      if (!enabled) return;
      this.enabledRules.push(rule);
      this.weights[rule] = PENALTY_BY_POSITION[position]!;
    });

    const totals = [...new Set(players.map(({ points }) => points))].sort((a, b) => b - a);
    const groupByTotal = new Map(totals.map((total, group) => [total, group]));
    this.groupCount = totals.length;
    this.groups = new Int32Array(players.map(({ points }) => groupByTotal.get(points)!));
    this.factions = encode(players.map(({ faction }) => faction));
    this.nations = encode(players.map(({ nationality }) => nationality));
    this.clubs = encode(players.map(({ club }) => club ?? null));
    this.meetings = this.countMeetings();
  }

  indexOf(id: string): number {
    const index = this.indexes.get(id);
    if (index === undefined) throw new Error(`Player ${id} is not in the pool.`);
    return index;
  }

  groupGap(a: number, b: number): number {
    return Math.abs(this.groups[a]! - this.groups[b]!);
  }

  movement(a: number, b: number): number {
    const gap = this.groupGap(a, b);
    return gap * gap;
  }

  clubmates(a: number, b: number): number {
    return Number(this.clubs[a] === this.clubs[b]);
  }

  penalty(a: number, b: number): number {
    const { repeat, faction, nationality } = this.weights;
    return (
      repeat * this.repeat(a, b) +
      faction * this.faction(a, b) +
      nationality * this.nationality(a, b)
    );
  }

  violations(a: number, b: number): PairingRule[] {
    return this.enabledRules.filter((rule) => this[rule](a, b) > 0);
  }

  // One method per rule, named after it: how many times a table of a and b breaks it.

  repeat(a: number, b: number): number {
    return this.meetings[a * this.size + b]!;
  }

  faction(a: number, b: number): number {
    return Number(this.factions[a] === this.factions[b]);
  }

  nationality(a: number, b: number): number {
    return Number(this.nations[a] === this.nations[b]);
  }

  /** A game counts once, whether one of its players lists it or both do. */
  private countMeetings(): Uint8Array {
    const { size } = this;
    const meetings = new Uint8Array(size * size);
    const listed = new Uint8Array(size);
    this.players.forEach(({ opponents }, a) => {
      listed.fill(0);
      for (const id of opponents) {
        const b = this.indexes.get(id);
        if (b === undefined) continue;
        const games = Math.max(++listed[b]!, meetings[a * size + b]!);
        meetings[a * size + b] = meetings[b * size + a] = games;
      }
    });
    return meetings;
  }
}

/** Gives equal values one number, and each unknown value a number that nothing else has. */
function encode(values: (string | null)[]): Int32Array {
  const firstIndex = new Map<string, number>();
  return new Int32Array(
    values.map((value, index) => {
      if (!value) return index;
      if (!firstIndex.has(value)) firstIndex.set(value, index);
      return firstIndex.get(value)!;
    }),
  );
}
