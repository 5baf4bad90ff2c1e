/** For plain data that the same code has built, so that its keys come in one order. */
export const isSameJson = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);
