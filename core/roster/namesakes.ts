import { searchWords } from "../search";

interface Named {
  registrationId: string;
  displayName: string;
}

/** Staff and the player seldom type a name alike, so accents, punctuation and word order don't count. */
const likenessOf = ({ displayName }: Named) =>
  searchWords(displayName).sort().join(" ") || displayName;

/** The registrations that may be one person with another of these. */
export function findNamesakes(people: Named[]) {
  const firstOf = new Map<string, string>();
  const namesakes = new Set<string>();
  for (const person of people) {
    const likeness = likenessOf(person);
    const first = firstOf.get(likeness);
    if (first) namesakes.add(first).add(person.registrationId);
    else firstOf.set(likeness, person.registrationId);
  }
  return namesakes;
}
