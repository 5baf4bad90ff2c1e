// A set of players is a bit mask, and `unmet[p]` is the set that player p has yet to meet.

/** A larger pool has too many opponents to run out of. */
export const LOOK_AHEAD_PLAYERS = 12;

const SIZES = new Uint8Array(1 << LOOK_AHEAD_PLAYERS);
for (let set = 1; set < SIZES.length; set++) SIZES[set] = SIZES[set >> 1]! + (set & 1);

const sizeOf = (set: number) => SIZES[set]!;
export const firstOf = (set: number) => 31 - Math.clz32(set & -set);

/** Bounds the time of a pairing. Once it is spent, whatever is still unproven counts as a dead end. */
const MOST_STEPS = 500_000;

/** The byes still to be given: one for each entry of `due`, and the rest to different `eligible` players. */
interface Byes {
  due: number[];
  eligible: number;
}

/** A bye goes to somebody with the fewest. Which of them depends on results, so any may have it. */
function planByes(had: number[], rounds: number): Byes {
  const due: number[] = [];
  if (had.length % 2 === 0) return { due, eligible: 0 };
  for (let level = Math.min(...had); ; level++) {
    const next = had.flatMap((byes, player) => (byes <= level ? player : []));
    if (due.length + next.length > rounds) {
      return { due, eligible: next.reduce((set, player) => set | (1 << player), 0) };
    }
    due.push(...next);
  }
}

/** Decides whether a small pool can play a number of rounds in which nobody meets twice. */
export class RemainingRounds {
  private readonly everyone: number;
  private readonly byes: Byes;
  /** Groups that have run out of opponents before. The same few spoil most schedules. */
  private readonly suspects: number[];
  private steps = 0;

  constructor(
    private readonly rounds: number,
    byesHad: number[],
  ) {
    this.everyone = 2 ** byesHad.length - 1;
    this.byes = planByes(byesHad, rounds);
    this.suspects = byesHad.map((_, player) => 1 << player);
  }

  canBePlayed(unmet: number[]) {
    return this.schedule(unmet, this.rounds, this.byes);
  }

  /** Whether a group's games among itself, against the others and its byes can't fill its rounds. */
  private runsShort(group: number, unmet: number[], rounds: number, { due, eligible }: Byes) {
    let inside = 0;
    let seats = Math.min(sizeOf(eligible & group), rounds - due.length);
    for (const player of due) seats += (group >> player) & 1;
    for (let player = 0; player < unmet.length; player++) {
      const opponents = sizeOf(unmet[player]! & group);
      if (group & (1 << player)) inside += opponents;
      else seats += Math.min(opponents, rounds);
    }
    this.steps += 2;
    return seats + Math.min(inside, rounds * (sizeOf(group) & ~1)) < rounds * sizeOf(group);
  }

  private findSuspect(unmet: number[], rounds: number, byes: Byes) {
    for (let group = 1; group <= this.everyone; group++) {
      if (!this.runsShort(group, unmet, rounds, byes)) continue;
      this.suspects.push(group);
      return true;
    }
    return false;
  }

  private schedule(before: number[], rounds: number, byes: Byes): boolean {
    if (rounds === 0) return true;
    if (this.steps > MOST_STEPS) return false;
    if (this.suspects.some((group) => this.runsShort(group, before, rounds, byes))) return false;

    const unmet = [...before];
    const toggle = (a: number, b: number) => {
      unmet[a]! ^= 1 << b;
      unmet[b]! ^= 1 << a;
    };
    // Looking through every group is dear, so it waits until a first try has failed.
    let isHopeless: boolean | undefined;
    const seat = (unseated: number, later: Byes): boolean => {
      if (unseated === 0) {
        if (this.schedule(unmet, rounds - 1, later)) return true;
        isHopeless ??= rounds > 2 && this.findSuspect(before, rounds, byes);
        return false;
      }
      const a = tightest(unmet, unseated);
      for (let options = unmet[a]! & unseated; options; options &= options - 1) {
        if (isHopeless || this.steps++ > MOST_STEPS) return false;
        const b = firstOf(options);
        toggle(a, b);
        if (seat(unseated ^ (1 << a) ^ (1 << b), later)) return true;
        toggle(a, b);
      }
      return false;
    };

    // Rounds can be played in any order, so a bye or a game that can't come first can't come at all.
    const [sitter, ...due] = byes.due;
    if (sitter !== undefined) return seat(this.everyone ^ (1 << sitter), { ...byes, due });
    if (unmet.length % 2) {
      for (let left = byes.eligible; sizeOf(left) >= rounds; left &= left - 1) {
        if (seat(this.everyone ^ (left & -left), { due, eligible: left & (left - 1) })) return true;
      }
      return false;
    }
    const a = tightest(unmet, this.everyone);
    while (sizeOf(unmet[a]!) >= rounds) {
      const b = firstOf(unmet[a]!);
      toggle(a, b);
      if (seat(this.everyone ^ (1 << a) ^ (1 << b), byes)) return true;
    }
    return false;
  }
}

/** The player of a set with the fewest opponents left in it. */
function tightest(unmet: number[], set: number) {
  let chosen = firstOf(set);
  for (let rest = set & (set - 1); rest; rest &= rest - 1) {
    const player = firstOf(rest);
    if (sizeOf(unmet[player]! & set) < sizeOf(unmet[chosen]! & set)) chosen = player;
  }
  return chosen;
}
