import { findFaction } from "../names";
import { readDetachments } from "./detachments";
import { isDispositionText, readDispositions } from "./dispositions";
import { splitAtFaction } from "./faction";
import type { HeaderFacts } from "./headerFacts";
import type { Line } from "./lines";
import { SMALLEST_ARMY, anyPrice } from "./price";
import { ROSTER_HEADING } from "./vocabulary";

const GAME_SYSTEM = / ?\(warhammer 40[^()]{0,30}\)$/i;

const wordsOf = (line: Line) => anyPrice(line.text)?.before ?? line.text;
const costsAnArmy = (line: Line) => (anyPrice(line.text)?.points ?? 0) >= SMALLEST_ARMY;
const isProse = (line: Line) => !line.bullet && !line.field && !line.divider;

/** The line that prices the whole list. Chat messages and notes may stand around it. */
function findPricedTitle(lines: Line[], isEligible: (line: Line) => boolean): Line | undefined {
  const eligible = lines.filter(isEligible);
  const bracketed = eligible.filter((line) => line.price);
  return (
    bracketed.filter(costsAnArmy).at(-1) ??
    bracketed.find(isProse) ??
    eligible.filter((line) => isProse(line) && costsAnArmy(line)).at(-1)
  );
}

/** Above the faction's own line, a title is only a name, whatever it mentions or resembles. */
export function readTitleAboveFaction(lines: Line[]): HeaderFacts {
  const priced = findPricedTitle(lines, (line) => !line.field || line.field.label === "note");
  // A long name wraps, and may leave its price alone on the last line.
  const upToPrice = priced ? lines.slice(0, lines.indexOf(priced) + 1) : lines;
  const names = upToPrice
    .filter((line) => line === priced || (isProse(line) && !findFaction(line.text)))
    .map(wordsOf);
  return {
    name: names.filter(Boolean).at(-1),
    statedTotal: priced && anyPrice(priced.text)?.points,
  };
}

/**
 * ListForge prints `Name - Faction - Detachment`, New Recruit `Group - Faction - Name -`, and
 * Ironbuilt `Name — Faction`.
 */
function readSegments(title: string): HeaderFacts {
  const split = splitAtFaction(title);
  if (!split) return { name: title.replace(GAME_SYSTEM, "") };
  const { before, faction, after } = split;
  if (title.endsWith(" -")) return { faction: faction.name, name: after.join(" - ") };
  return {
    faction: faction.name,
    name: before.join(" - ") || title.split(" - ")[0],
    detachments: after.filter((part) => !isDispositionText(part)).flatMap(readDetachments),
    dispositions: after.filter(isDispositionText).flatMap(readDispositions),
  };
}

/** Where the faction has no line of its own, the title may hold it, and more. */
export function readCombinedTitle(header: Line[]): HeaderFacts {
  const lines = header.filter((line) => isProse(line) && !ROSTER_HEADING.test(line.text));
  const withFaction = lines.filter((line) => splitAtFaction(wordsOf(line)));
  const priced = withFaction.filter(costsAnArmy).at(-1);
  const isLabelled = header.some(
    (line) => line.field?.label === "faction" || ROSTER_HEADING.test(line.text),
  );
  // Above a labelled header, a plain line is more likely a chat message than the list's name.
  const title = isLabelled
    ? (priced ?? lines.find((line) => line.price && (line.framed || withFaction.includes(line))))
    : (priced ?? withFaction.at(-1) ?? findPricedTitle(lines, (line) => !!line.price));
  if (!title) return {};
  return { ...readSegments(wordsOf(title)), statedTotal: anyPrice(title.text)?.points };
}
