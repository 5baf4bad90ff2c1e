import { type ListUnit, totalPoints } from "../content";
import { MAX_LIST_TEXT_BYTES, isListTextTooLarge } from "../limits";
import { findDisposition, findFaction } from "../names";
import { mostSpecific } from "./faction";
import { type HeaderFacts, mergeFacts } from "./header-facts";
import { readLabelledHeader } from "./labelled-header";
import { readLayout } from "./layout";
import { type Line, readLines } from "./lines";
import { withModelCounts } from "./models";
import { readPlainHeader } from "./plain-header";
import type { ListWarning, ParsedList } from "./result";
import { withoutSubtotals } from "./subtotals";

function readHeader(header: Line[], belowHeader: Line[]): HeaderFacts {
  const parts = [
    readLabelledHeader(header),
    readPlainHeader(header),
    // Totals come last in some exports. An ally's section must not outvote the top of the list.
    readLabelledHeader(belowHeader.filter((line) => !line.bullet)),
  ];
  const known = parts.slice(0, 2).flatMap(({ faction }) => findFaction(faction ?? "") ?? []);
  return mergeFacts({ faction: mostSpecific(known)?.name }, ...parts);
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

/**
 * Reads a list pasted from any of the common builders. It goes by the shape of the lines, not by
 * which builder wrote them, because players mix exports and edit them by hand. Never throws.
 */
export function parseArmyList(text: string): ParsedList {
  if (isListTextTooLarge(text))
    return toList({}, [], [{ code: "tooLarge", maxBytes: MAX_LIST_TEXT_BYTES }]);

  const lines = readLines(text);
  const layout = readLayout(lines);
  const facts = readHeader(layout.header, lines.slice(layout.header.length));
  const units = withModelCounts(withoutSubtotals(layout.units, facts.statedTotal));
  return toList(facts, units, [...warningsFor(facts, units)]);
}
