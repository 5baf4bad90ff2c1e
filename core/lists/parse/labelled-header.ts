import { findBattleSize } from "../names";
import { readDetachments } from "./detachments";
import { readDispositions } from "./dispositions";
import { factionsIn, mostSpecific } from "./faction";
import type { HeaderFacts } from "./header-facts";
import type { Line } from "./lines";
import { numbersIn, withoutBrackets } from "./price";
import { type Label, ROSTER_HEADING } from "./vocabulary";

/** `1990 / 2000 pts`: the total out of the limit. */
const OUT_OF = /^[\d,.' ]{3,7}(?:pts ?)?\/ ?\d[\d,.' ]{2,6}(?:p|$)/i;

function limitIn(value: string): number | undefined {
  // BattleScribe numbers the sizes: `2. Strike Force (2000 Point limit)`.
  const size = value.replace(/^\d\. /, "");
  return numbersIn(size)[0] ?? findBattleSize(withoutBrackets(size))?.points;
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
    faction: mostSpecific(factions)?.name ?? values("faction")[0],
    // A numbered label, `Detachment 2:`, holds exactly one name.
    detachments: labelled("detachments").flatMap(({ key, value }) =>
      /\d$/.test(key) ? value : readDetachments(value),
    ),
    dispositions: readDispositions(values("disposition").join(",")),
    pointsLimit: limitIn(values("limit")[0] ?? "") ?? limit,
    statedTotal: numbersIn(values("total")[0] ?? "")[0] ?? spent ?? roster?.price?.points,
  };
}
