import { type WalkIn, walkInSchema } from "../contracts/roster";
import { findDisposition, findFaction, nameKey } from "../lists/names";
import { peelFacts, separatorOf, splitCells, withoutAddress } from "./cells";
import { findCountry, spotCountry } from "./findCountry";
import { factionName, guessFaction, isFactionGroup } from "./guessFaction";
import { personKey } from "./names";

/** Room for a full roster with a spreadsheet's other columns beside it. */
export const MAX_PASTE_CHARACTERS = 100_000;
const LONGEST_CELL = 200;

type Problem = "noName" | "unreadable" | "duplicate" | "notACountry" | "unplaced" | "nameOrCountry";
type Doubt = "unknownFaction" | "maybeTitle";

export type PastedLine = { number: number; text: string } & Reading;

type Reading =
  | { kind: "player"; walkIn: WalkIn; doubt?: Doubt }
  | { kind: "problem"; problem: Problem; value: string }
  | { kind: "heading" };

const HEADINGS = {
  name: /^(?:(?:player|display|full|nick)?names?|players?|spieler|joueur|nom)$/,
  firstName: /^(?:(?:player)?(?:first|given)name|forename)$/,
  lastName: /^(?:(?:player)?(?:last|family)name|surname)$/,
  faction: /^(?:factions?|army|armies|race|codex|fraktion|armee)$/,
  nationality: /^(?:nationality|nation|nat|country(?:code)?|flag|land|pays)$/,
  club: /^(?:(?:gaming)?(?:club|team)(?:name)?|verein|equipe)$/,
  disposition: /^(?:force)?disposition$/,
};
type Columns = Record<keyof typeof HEADINGS, number>;

function readHeader(cells: string[]): Columns | undefined {
  const keys = cells.map(nameKey);
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([name, words]) => [
      name,
      keys.findIndex((key) => words.test(key)),
    ]),
  ) as Columns;
  return columns.name >= 0 || columns.firstName >= 0 ? columns : undefined;
}

const problem = (kind: Problem, value = ""): Reading => ({ kind: "problem", problem: kind, value });

type Facts = Partial<Record<"faction" | "country" | "club" | "disposition", string>>;

function player(displayName: string, { faction = "", country, club, disposition }: Facts): Reading {
  if (!displayName) return problem("noName");
  const nationality = country ? findCountry(country) : null;
  if (nationality === undefined) return problem("notACountry", country);
  const { data: walkIn } = walkInSchema.safeParse({
    displayName,
    faction: factionName(faction) || null,
    nationality,
    ...(club && { club }),
    ...(disposition && { disposition: findDisposition(disposition)?.name ?? disposition }),
  });
  if (!walkIn) return problem("unreadable");
  const known = !faction || guessFaction(faction);
  return { kind: "player", walkIn, ...(!known && { doubt: "unknownFaction" }) };
}

function readByColumns(cells: string[], columns: Columns) {
  const { name, firstName, lastName, faction, nationality, club, disposition } = columns;
  const fullName = [cells[firstName >= 0 ? firstName : name], cells[lastName]].join(" ").trim();
  return player(fullName, {
    faction: cells[faction],
    country: cells[nationality],
    club: cells[club],
    disposition: cells[disposition],
  });
}

/** Countries that are first names too, so that "Smith, Jordan" can be read in two ways. */
const ALSO_FIRST_NAMES =
  /^(?:jordan|chad|georgia|india|israel|kenya|mali|cuba|china|dominica|malta|france|holland)$/i;

/** "Eldar, Orks" is a player called Eldar, but "Custodes, Ann" has its faction first. */
function findName(cells: string[]) {
  const [first = "", ...rest] = cells;
  const isArmy = (cell: string) => !!guessFaction(cell) || isFactionGroup(cell);
  const mayBeName = !findFaction(first) && !isFactionGroup(first) && !first.includes(" ");
  return mayBeName && rest.some(isArmy) ? 0 : cells.findIndex((cell) => !isArmy(cell));
}

/** Without a header the name comes first, and each other cell is known by what it holds. */
function readByContent(cells: string[]) {
  const filled = cells.map(withoutAddress).filter((cell) => cell && !/^#?\d+\.?$/.test(cell));
  const nameAt = findName(filled);
  const [name = "", ...beside] = peelFacts(filled[nameAt] ?? "");
  const next = filled[nameAt + 1] ?? "";
  if (
    !name.includes(" ") &&
    ALSO_FIRST_NAMES.test(next) &&
    /\p{Ll}/u.test(next) &&
    spotCountry(next)
  ) {
    return problem("nameOrCountry", next);
  }
  const facts = [...beside, ...filled.filter((_, index) => index !== nameAt)].flatMap((cell) =>
    guessFaction(cell) || findDisposition(cell) ? cell : peelFacts(cell),
  );

  const country = facts.find(spotCountry);
  const disposition = facts.find(findDisposition);
  const others = facts.filter(
    (fact) => fact !== disposition && (!country || spotCountry(fact) !== spotCountry(country)),
  );
  // A dash may have parted a faction from its group, as in "Chaos - Chaos Knights".
  const armies = others.filter((fact) => guessFaction(fact) ?? isFactionGroup(fact));
  const joined = guessFaction(armies.join(" - "));
  const faction = joined ?? others.find(guessFaction) ?? others.find((fact) => !spotCountry(fact));
  const leftOver = others.filter((fact) => (joined ? !armies.includes(fact) : fact !== faction));
  // Only once a faction and a country are both placed can a last cell be nothing but a club.
  const last = facts.at(-1) ?? "";
  const isClub = joined && country && leftOver.includes(last) && !spotCountry(last);
  const club = isClub ? last : undefined;
  const unplaced = leftOver.find((fact) => fact !== club);
  return unplaced
    ? problem("unplaced", unplaced)
    : player(name, { faction, country, club, disposition });
}

/** "1 Ann", "2 Bo": a bare number is a list's numbering only if several lines start with one. */
function withoutNumbering(lines: string[]) {
  const numbering = /^ *\d{1,3} +(?=\p{L})/u;
  const isNumbered = lines.filter((line) => numbering.test(line)).length > 1;
  return isNumbered ? lines.map((line) => line.replace(numbering, "")) : lines;
}

/** A title looks like a bare name, so it is only pointed out, and only where the rest differ. */
function doubtTitle(lines: PastedLine[]) {
  const [first, ...rest] = lines.filter(({ kind }) => kind !== "problem");
  const isBare = (line: PastedLine) =>
    line.kind === "player" && !line.walkIn.faction && !line.walkIn.nationality;
  if (first?.kind !== "player" || !isBare(first) || !rest[0]) return;
  if (!rest.some(isBare) || rest[0].number > first.number + 1) first.doubt = "maybeTitle";
}

/** Reads one player a line, as a spreadsheet, a chat or a typed list gives them. */
export function parseWalkIns(pasted: string, takenNames: readonly string[] = []): PastedLine[] {
  const rows = withoutNumbering(pasted.split(/\r\n|[\r\n\u2028]/))
    .map((text, index) => ({
      number: index + 1,
      text: text.trim(),
      raw: text,
      cells: splitCells(text),
    }))
    .filter(({ text }) => /\p{L}/u.test(text));
  const header = rows.find(({ cells }) => readHeader(cells));
  const columns = header && header.cells.length > 1 ? readHeader(header.cells) : undefined;
  const separator = header && separatorOf(header.raw);
  const taken = new Set(takenNames.map(personKey));

  function read({ number, text, raw, cells }: (typeof rows)[number]): Reading {
    if (number < (header?.number ?? 0) || readHeader(cells) || text.endsWith(":")) {
      return { kind: "heading" };
    }
    const fits = columns && cells.length > 1;
    if (!fits && cells.some((cell) => cell.length > LONGEST_CELL)) return problem("unreadable");
    const reading = fits
      ? readByColumns(splitCells(raw, separator), columns)
      : readByContent(cells);
    if (reading.kind !== "player") return reading;
    const { displayName } = reading.walkIn;
    if (taken.has(personKey(displayName))) return problem("duplicate", displayName);
    taken.add(personKey(displayName));
    return reading;
  }

  const lines = rows.map((row) => ({ number: row.number, text: row.text, ...read(row) }));
  doubtTitle(lines);
  return lines;
}
