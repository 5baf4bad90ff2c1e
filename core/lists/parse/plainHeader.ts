import { findBattleSize, findFaction } from "../names";
import { endsWithJoiner, readDetachments } from "./detachments";
import { isDispositionText, readDispositions } from "./dispositions";
import { factionsIn, mostSpecific, splitAtFaction } from "./faction";
import { type HeaderFacts, mergeFacts } from "./headerFacts";
import { type Line, untilDivider } from "./lines";
import { SMALLEST_ARMY, anyPrice, withoutBrackets } from "./price";
import { readCombinedTitle, readTitleAboveFaction } from "./title";
import { DETACHMENT_POINTS } from "./vocabulary";

const MOST_WORDS_IN_A_NAME = 12;

const hasDetachmentPoints = (line: Line) => DETACHMENT_POINTS.test(line.text);
const battleSizeOf = (line: Line) => findBattleSize(anyPrice(line.text)?.before ?? line.text);
/** A label in a language that we don't know is skipped. */
const afterLabel = (line: Line) => line.text.slice(line.text.indexOf(":") + 1);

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
    const withoutNote = line.text.slice(0, line.text.lastIndexOf(")") + 1) || line.text;
    return readDetachments(wrapped ? `${above.text} ${withoutNote}` : withoutNote);
  });
}

/** Without detachment points, the name stands next to the battle size: above it, or else below. */
function uncostedDetachments(block: Line[], size: Line | undefined): string[] {
  const aboveSize = block.slice(0, size ? Math.max(block.indexOf(size), 0) : 0);
  const line = aboveSize.filter(isName).at(-1) ?? block.find(isName);
  return line ? readDetachments(line.text) : [];
}

function dispositionsIn(lines: Line[], size: Line | undefined): string[] {
  const known = lines.map(afterLabel).filter(isDispositionText).at(-1);
  if (known) return readDispositions(known);
  // One that we don't know shows by its place, between the detachments and the battle size.
  const sizeAt = size ? lines.indexOf(size) : -1;
  const [costed, between] = [lines[sizeAt - 2], lines[sizeAt - 1]];
  const placed = costed && hasDetachmentPoints(costed) && isName(between);
  return placed && !hasDetachmentPoints(between) ? readDispositions(between.text) : [];
}

/** The last line to name a faction above the detachments, so a chapter wins and a title loses. */
function findFactionLine(lines: Line[]): Line | undefined {
  const costedAt = lines.findIndex(hasDetachmentPoints);
  const above = lines.slice(0, Math.max(costedAt, 0));
  const known = above.filter(factionOf).at(-1) ?? lines.filter(factionOf).at(-1);
  if (known) return known;
  // One that we don't know shows by its place, between the priced title and the detachments.
  const [title, between] = [above.at(-2), above.at(-1)];
  const namesFollow = withoutBrackets(lines[costedAt]?.text ?? "") !== "";
  const inTitle = above.some((line) => splitAtFaction(line.price?.before ?? line.text));
  const placed = title?.price && !inTitle && namesFollow;
  return placed && isName(between) && !endsWithJoiner(between.text) ? between : undefined;
}

function findSizeLine(lines: Line[], belowFaction: Line[]): Line | undefined {
  const isRoundArmy = ({ price }: Line) => !!price && price.points % SMALLEST_ARMY === 0;
  return lines.filter(battleSizeOf).at(-1) ?? belowFaction.find(isRoundArmy);
}

/** Reads the official app's header, whose lines have no labels and come in several orders. */
export function readPlainHeader(header: Line[]): HeaderFacts {
  const lines = header.filter((line) => !line.bullet && !line.field);
  const blockAfter = (line?: Line) =>
    line ? untilDivider(lines.slice(lines.indexOf(line) + 1)) : [];
  const factionLine = findFactionLine(lines);
  const size = findSizeLine(lines, blockAfter(factionLine));
  const block = blockAfter(factionLine ?? size);

  const titleLines = header
    .slice(0, factionLine && header.indexOf(factionLine))
    .filter((line) => line !== size && !hasDetachmentPoints(line));
  return mergeFacts(
    {
      faction: factionLine && (factionOf(factionLine)?.name ?? factionLine.text),
      detachments: costedDetachments(lines),
      dispositions: dispositionsIn(factionLine ? block : lines, size),
      pointsLimit: size && (anyPrice(size.text) ?? battleSizeOf(size))?.points,
    },
    factionLine ? readTitleAboveFaction(titleLines) : readCombinedTitle(titleLines),
    { detachments: uncostedDetachments(block, size) },
  );
}
