import { type Draw, seededDraw } from "../../core/pairing/testing/random";

export class Dice {
  readonly below: Draw;

  constructor(seed: number) {
    this.below = seededDraw(seed);
  }

  /** Dice for one step, so that steps side by side don't take each other's draws. */
  fork() {
    return new Dice(this.below(2 ** 31));
  }

  chance(share: number) {
    return this.below(1000) < share * 1000;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.below(items.length)]!;
  }

  /** Undefined if every weight is 0. */
  weighted<Item>(items: readonly Item[], weightOf: (item: Item) => number) {
    const weights = items.map(weightOf);
    let left = (this.below(1e6) / 1e6) * weights.reduce((sum, weight) => sum + weight, 0);
    return items.find((_, index) => (left -= weights[index]!) < 0);
  }
}
