import { type ListUnit, totalPoints } from "../content";
import { MAX_LIST_TEXT_BYTES, isListTextTooLarge } from "../limits";
import { findDisposition, findFaction } from "../names";
import { mostSpecific } from "./faction";
import { type HeaderFacts, mergeFacts } from "./headerFacts";
import { readLabelledHeader, readUnknownLabels, withValuesUnderLabels } from "./labelledHeader";
import { type Layout, readLayout } from "./layout";
import { type Line, readLines } from "./lines";
import { modelCounts } from "./models";
import { readPlainHeader } from "./plainHeader";
import type { ListWarning, ParsedList } from "./result";
import { withoutSubtotals } from "./subtotals";
import { uncountedPrices } from "./uncounted";

const DEEPEST_INDENT = 12;

function readHeader(lines: Line[], belowHeader: Line[]): HeaderFacts {
  const header = withValuesUnderLabels(lines);
  const parts = [
    readLabelledHeader(header),
    readPlainHeader(header),
    readUnknownLabels(header),
    // Totals come last in some exports. An ally's section must not outvote the top of the list.
    readLabelledHeader(belowHeader.filter((line) => !line.bullet)),
  ];
  const known = parts.slice(0, 2).flatMap(({ faction }) => findFaction(faction ?? "") ?? []);
  const facts = mergeFacts({ faction: mostSpecific(known)?.name }, ...parts);
  const offered = facts.dispositions ?? [];
  const named = parts.map(({ dispositions = [] }) => dispositions);
  const chosen = named.find(([only, other]) => only && !other && offered.includes(only));
  return { ...facts, dispositions: chosen ?? offered };
}

function* warningsFor(facts: HeaderFacts, units: ListUnit[]): Generator<ListWarning> {
  const { faction, detachments, dispositions = [], statedTotal } = facts;
  const [disposition] = dispositions;
  const counted = totalPoints({ units });

  if (units.length === 0) yield { code: "noUnits" };
  else if (statedTotal && statedTotal !== counted)
    yield { code: "totalMismatch", stated: statedTotal, counted };

  if (!faction) yield { code: "noFaction" };
  else if (!findFaction(faction)) yield { code: "unknownFaction", faction };

  if (!detachments) yield { code: "noDetachment" };

  if (dispositions.length > 1) yield { code: "chooseDisposition", options: dispositions };
  else if (disposition && !findDisposition(disposition))
    yield { code: "unknownDisposition", disposition };
}

function toList(facts: HeaderFacts, units: ListUnit[], warnings: ListWarning[]): ParsedList {
  const [disposition = null, alternative] = facts.dispositions ?? [];
  return {
    name: facts.name ?? "",
    faction: facts.faction ?? null,
    detachments: [...new Set(facts.detachments)],
    disposition: alternative ? null : disposition,
    pointsLimit: facts.pointsLimit ?? null,
    units,
    warnings,
  };
}

/** A unit's own lines, with their nesting. A total or a label of the army may follow the last unit. */
function linesOf({ remarks, details }: Layout["units"][number]): string[] {
  const own = details.filter(({ field, framed }) => (field ? field.label === "note" : !framed));
  const margin = own.reduce((least, { indent }) => Math.min(least, indent), Infinity);
  return [
    ...remarks.map((remark) => `• ${remark}`),
    ...own.map(
      ({ indent, bullet, text }) =>
        " ".repeat(Math.min(indent - margin, DEEPEST_INDENT)) + `${bullet} ${text}`.trim(),
    ),
  ];
}

/** `parseArmyList`, with the lines that stand under each of its units. */
export function readArmyList(text: string): { list: ParsedList; unitLines: string[][] } {
  if (isListTextTooLarge(text)) {
    const list = toList({}, [], [{ code: "tooLarge", maxBytes: MAX_LIST_TEXT_BYTES }]);
    return { list, unitLines: [] };
  }

  const lines = readLines(text);
  const layout = readLayout(lines);
  const facts = readHeader(layout.header, lines.slice(layout.header.length));
  const entries = withoutSubtotals(layout.units, facts.statedTotal);
  const counts = modelCounts(entries);
  const units = entries.map(({ name, points }, index) => ({
    name,
    count: Math.max(counts[index]?.count ?? 1, 1),
    points,
  }));

  const warnings = [...warningsFor(facts, units)];
  const addsUp = facts.statedTotal === totalPoints({ units });
  const uncounted = addsUp ? [] : uncountedPrices(lines, entries, facts);
  if (uncounted.length > 0) warnings.push({ code: "uncountedPrices", lines: uncounted });
  const unsure = units.filter((_, index) => counts[index]?.isGuess).map(({ name }) => name);
  if (unsure.length > 0) warnings.push({ code: "unsureModels", units: unsure });
  return { list: toList(facts, units, warnings), unitLines: entries.map(linesOf) };
}

/**
 * Reads a list pasted from any of the common builders. It goes by the shape of the lines, not by
 * which builder wrote them, because players mix exports and edit them by hand. Never throws.
 */
export const parseArmyList = (text: string): ParsedList => readArmyList(text).list;
