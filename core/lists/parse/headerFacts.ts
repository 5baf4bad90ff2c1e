/** What one part of a header states. Parts are merged, the most explicit first. */
export type HeaderFacts = {
  name?: string;
  faction?: string;
  detachments?: string[];
  dispositions?: string[];
  pointsLimit?: number;
  statedTotal?: number;
};

const isStated = (value: HeaderFacts[keyof HeaderFacts]) =>
  typeof value === "number" ? value > 0 : !!value?.length;

export function mergeFacts(...parts: HeaderFacts[]): HeaderFacts {
  const stated = parts.flatMap(Object.entries).filter(([, value]) => isStated(value));
  return Object.fromEntries(stated.reverse());
}
