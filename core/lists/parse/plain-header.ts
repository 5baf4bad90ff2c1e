import { findBattleSize, findFaction } from "../names";
import { endsWithJoiner, readDetachments } from "./detachments";
import { isDispositionText, readDispositions } from "./dispositions";
import { factionsIn, mostSpecific, splitAtFaction } from "./faction";
import { type HeaderFacts, mergeFacts } from "./header-facts";
import { SMALLEST_ARMY, untilDivider } from "./layout";
import type { Line } from "./lines";
import { withoutBrackets } from "./price";
import { readTitle } from "./title";
import { DETACHMENT_POINTS } from "./vocabulary";

const MOST_WORDS_IN_A_NAME = 12;

const hasDetachmentPoints = (line: Line) => DETACHMENT_POINTS.test(line.text);
const battleSizeOf = (line: Line) => findBattleSize(withoutBrackets(line.text));

/** A faction alone on its line, perhaps after its group. */
function factionOf(line: Line) {
  const split = line.price ? null : splitAtFaction(withoutBrackets(line.text));
  const alone = split && split.before.length + split.after.length === 0;
  return alone ? mostSpecific(factionsIn(line.text)) : undefined;
}

/** Short, unpriced, no sentence, and none of the other things that a header holds. */
function isName(line: Line | undefined): line is Line {
  if (!line || line.price || line.divider || /[:?]|\.$|\d{3}/.test(line.text)) return false;
  if (line.text.split(" ").length > MOST_WORDS_IN_A_NAME) return false;
  return !battleSizeOf(line) && !findFaction(line.text) && !isDispositionText(line.text);
}

/** The lines with detachment points, joined to the line above where the names wrapped. */
function costedDetachments(lines: Line[]): string[] {
  return lines.flatMap((line, index) => {
    if (!hasDetachmentPoints(line)) return [];
    const above = lines[index - 1];
    const wrapped =
      isName(above) && (withoutBrackets(line.text) === "" || endsWithJoiner(above.text));
    return readDetachments(wrapped ? `${above.text} ${line.text}` : line.text);
  });
}

/** Without detachment points, the name stands next to the battle size: above it, or else below. */
function uncostedDetachments(belowFaction: Line[], size: Line | undefined): string[] {
  const aboveSize = belowFaction.slice(0, size ? Math.max(belowFaction.indexOf(size), 0) : 0);
  const line = aboveSize.filter(isName).at(-1) ?? belowFaction.find(isName);
  return line ? readDetachments(line.text) : [];
}

function dispositionsIn(belowFaction: Line[], size: Line | undefined): string[] {
  const known = belowFaction.filter((line) => isDispositionText(line.text)).at(-1);
  if (known) return readDispositions(known.text);
  // One that we don't know shows by its place, between the detachments and the battle size.
  const [costed, between] = belowFaction.slice(0, size ? belowFaction.indexOf(size) : 0).slice(-2);
  const placed = costed && hasDetachmentPoints(costed) && isName(between);
  return placed && !hasDetachmentPoints(between) ? readDispositions(between.text) : [];
}

/** The faction's line is the last one to name a faction above the detachments. */
function findFactionLine(lines: Line[]): number {
  const costed = lines.findIndex(hasDetachmentPoints);
  const named = lines.map((line) => !!factionOf(line));
  const above = named.lastIndexOf(true, costed);
  return above >= 0 ? above : named.lastIndexOf(true);
}

function findSizeLine(lines: Line[], belowFaction: Line[]): Line | undefined {
  const isRoundArmy = ({ price }: Line) => !!price && price.points % SMALLEST_ARMY === 0;
  return lines.filter(battleSizeOf).at(-1) ?? belowFaction.find(isRoundArmy);
}

/** Reads the official app's header, whose lines have no labels and come in several orders. */
export function readPlainHeader(header: Line[]): HeaderFacts {
  const lines = header.filter((line) => !line.bullet && !line.field);
  const factionAt = findFactionLine(lines);
  const factionLine = lines[factionAt];
  const belowFaction = factionLine ? untilDivider(lines.slice(factionAt + 1)) : [];
  const size = findSizeLine(lines, belowFaction);
  const costed = costedDetachments(lines);

  const aboveFaction = factionLine ? lines.slice(0, factionAt) : lines;
  const titleLines = aboveFaction.filter(
    (line) => line !== size && !line.divider && !hasDetachmentPoints(line),
  );
  return mergeFacts(
    {
      faction: factionLine && factionOf(factionLine)?.name,
      detachments: costed.length > 0 ? costed : uncostedDetachments(belowFaction, size),
      dispositions: dispositionsIn(factionLine ? belowFaction : lines, size),
      pointsLimit: size && (size.price?.points ?? battleSizeOf(size)?.points),
    },
    readTitle(titleLines, { aboveFaction: !!factionLine }),
  );
}
