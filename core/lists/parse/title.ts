import { findFaction } from "../names";
import { readDetachments } from "./detachments";
import { isDispositionText, readDispositions } from "./dispositions";
import { splitAtFaction } from "./faction";
import type { HeaderFacts } from "./header-facts";
import { SMALLEST_ARMY } from "./layout";
import type { Line } from "./lines";
import { handwrittenPrice } from "./price";

const priceOf = (line: Line) => line.price ?? handwrittenPrice(line.text);

/**
 * ListForge prints `Name - Faction - Detachment`, New Recruit `Group - Faction - Name -`, and
 * Ironbuilt `Name — Faction`.
 */
function readSegments(title: string): HeaderFacts | null {
  const split = splitAtFaction(title);
  if (!split) return null;
  const { before, faction, after } = split;
  const nameLast = title.endsWith(" -");
  if (nameLast) return { faction: faction.name, name: after.join(" - ") };
  return {
    faction: faction.name,
    name: before.join(" - ") || title.split(" - ")[0],
    detachments: after.filter((part) => !isDispositionText(part)).flatMap(readDetachments),
    dispositions: after.filter(isDispositionText).flatMap(readDispositions),
  };
}

/** Picks the title among the lines on top, where a chat message or notes may stand too. */
export function readTitle(lines: Line[], place: { aboveFaction: boolean }): HeaderFacts {
  const priced = lines.filter((line) => line.price && !line.framed);
  const costingAnArmy = (line: Line) => (priceOf(line)?.points ?? 0) >= SMALLEST_ARMY;
  const unpriced = place.aboveFaction
    ? lines.filter((line) => !findFaction(line.text)).at(-1)
    : lines.filter((line) => splitAtFaction(priceOf(line)?.before ?? line.text)).at(-1);
  const line = priced.filter(costingAnArmy).at(-1) ?? priced[0] ?? unpriced;
  if (!line) return {};

  const price = priceOf(line);
  const title = price?.before ?? line.text;
  // Above a faction's own line, the title is only a name, whatever it mentions.
  const facts = place.aboveFaction ? null : readSegments(title);
  return { ...(facts ?? { name: title }), statedTotal: price?.points };
}
