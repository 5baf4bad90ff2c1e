/** Draws a whole number from 0 up to, and not including, `bound`. */
export type Draw = (bound: number) => number;

/** A linear congruential generator: the same draws for the same seed. */
export function seededDraw(seed: number): Draw {
  let state = Math.imul(seed, 0x9e3779b1);
  return (bound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
}

export function shuffled<T>(items: readonly T[], draw: Draw): T[] {
  const left = [...items];
  return items.flatMap(() => left.splice(draw(left.length), 1));
}
