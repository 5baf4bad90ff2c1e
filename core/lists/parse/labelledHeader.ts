import { findBattleSize, findFaction, nameKey } from "../names";
import { readDetachments } from "./detachments";
import { isDispositionText, readDispositions, statedChoice } from "./dispositions";
import { factionsIn, mostSpecific, splitAtFaction } from "./faction";
import type { HeaderFacts } from "./headerFacts";
import type { Line } from "./lines";
import { numbersIn, withoutBrackets } from "./price";
import { LABEL_STEMS, type Label, PLACEHOLDER, ROSTER_HEADING } from "./vocabulary";

/** `1990 / 2000 pts`: the total out of the limit. */
const OUT_OF = /^[\d,.' ]{3,7}(?:pts ?)?\/ ?\d[\d,.' ]{2,6}(?:p|$)/i;

function limitIn(value: string): number | undefined {
  // BattleScribe numbers the sizes: `2. Strike Force (2000 Point limit)`.
  const size = value.replace(/^\d\. /, "");
  return numbersIn(size)[0] ?? findBattleSize(withoutBrackets(size))?.points;
}

const MOST_VALUES_UNDER_A_LABEL = 6;

/** Whether the line can be a value of this label, and is not something else that a header holds. */
function continues(label: Label, line: Line, valuesSoFar: number): boolean {
  if (line.field || line.divider || line.price || line.text.includes(":")) return false;
  if (label === "disposition") return valuesSoFar === 0 || isDispositionText(line.text);
  if (label !== "detachments") return label !== "note" && valuesSoFar === 0;
  const isOther = findFaction(line.text) ?? findBattleSize(line.text);
  return valuesSoFar < MOST_VALUES_UNDER_A_LABEL && !isOther && !isDispositionText(line.text);
}

/** A label that stands alone on its line has its values on the lines under it. */
export function withValuesUnderLabels(header: Line[]): Line[] {
  let open: { field: NonNullable<Line["field"]>; values: number } | undefined;
  return header.map((line) => {
    if (open && continues(open.field.label, line, open.values++)) {
      return { ...line, field: { ...open.field, value: line.text } };
    }
    open = line.field && line.text.endsWith(":") ? { field: line.field, values: 0 } : undefined;
    return line;
  });
}

/** Reads the labels that we don't know by their stems. What the list says plainly outranks these. */
export function readUnknownLabels(header: Line[]): HeaderFacts {
  const guessed = header.map((line) => {
    const [, words = "", value = ""] = /^([^:]{1,60}): ?(.*)$/.exec(line.text) ?? [];
    const key = nameKey(words);
    const [label] = LABEL_STEMS.find(([, stem]) => stem.test(key)) ?? [];
    const isGuess = label && !line.field && !PLACEHOLDER.test(value);
    return { ...line, field: isGuess ? { label, key, value } : null };
  });
  return readLabelledHeader(withValuesUnderLabels(guessed));
}

/** Reads `Label: value` lines, as New Recruit, BattleScribe and WarOrgan print them. */
export function readLabelledHeader(lines: Line[]): HeaderFacts {
  const fields = lines.flatMap((line) => (line.field?.value ? line.field : []));
  const labelled = (label: Label) => fields.filter((field) => field.label === label);
  const values = (label: Label) => labelled(label).map((field) => field.value);

  // BattleScribe prints `++ Army Roster (Chaos - World Eaters) [1,990pts] ++`.
  const roster = lines.find((line) => ROSTER_HEADING.test(line.text));
  const factions = [...values("faction"), roster?.text ?? ""].flatMap(factionsIn);
  const outOf = [...values("total"), ...lines.map((line) => line.text)].find((text) =>
    OUT_OF.test(text),
  );
  const [spent, limit] = numbersIn(outOf ?? "");

  return {
    name: values("name")[0],
    faction:
      mostSpecific(factions)?.name ??
      values("faction")[0] ??
      // `Orks - War Horde` names both.
      splitAtFaction(values("detachments")[0] ?? "")?.faction.name,
    // A numbered label, `Detachment 2:`, holds exactly one name.
    detachments: labelled("detachments").flatMap(({ key, value }) =>
      /\d$/.test(key) ? value : readDetachments(value),
    ),
    dispositions: statedChoice(values("disposition").map(readDispositions)),
    pointsLimit: limitIn(values("limit")[0] ?? "") ?? limit,
    statedTotal: numbersIn(values("total")[0] ?? "")[0] ?? spent ?? roster?.price?.points,
  };
}
