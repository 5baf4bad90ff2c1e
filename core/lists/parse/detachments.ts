import { DETACHMENT_OPENINGS } from "../facts";
import { nameKey } from "../names";
import { splitAtFaction } from "./faction";
import { withoutBrackets } from "./price";
import { DETACHMENT_POINTS } from "./vocabulary";

/** In French, `et de …` goes on with the same name. */
const JOINER = /(,? (?:and|et(?! d(?:e |u |es |['’]))|und|y|[&+/])(?: |$)|[,;] ?)/i;
const OPENINGS = new Set(DETACHMENT_OPENINGS.map(nameKey));

export function endsWithJoiner(text: string): boolean {
  return /(?:,| and| et| und)$/i.test(text);
}

function splitNames(text: string): string[] {
  const pieces = text.split(JOINER);
  const names: string[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const goesOn = OPENINGS.has(nameKey(pieces[index] ?? "")) && !!pieces[index + 2];
    names.push(pieces.slice(index, index + (goesOn ? 3 : 1)).join(""));
    if (goesOn) index += 2;
  }
  return names;
}

/** The names in `A, B and C (3 Detachment Points)` or `A, B (Name of a rule)`, as written. */
export function readDetachments(value: string): string[] {
  const bare = withoutBrackets(withoutBrackets(value));
  const text = splitAtFaction(bare)?.after.join(", ") || bare;
  // Each detachment costs at least a point, so one point buys one name, whatever it contains.
  const [, ...costs] = value.split(DETACHMENT_POINTS);
  const single = costs.length === 2 && costs[0] === "1" && !endsWithJoiner(text);
  return (single ? [text] : splitNames(text))
    .map((name) => name.trim().replace(/ detachment$/i, ""))
    .filter((name) => nameKey(name) !== "");
}
