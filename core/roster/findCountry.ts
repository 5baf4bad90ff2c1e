import codes from "i18n-iso-countries/codes.json" with { type: "json" };
import { countries } from "../countries";
import { nameKey } from "../lists/names";

/** What players and sports tables write, and ISO 3166 does not. */
const OTHER_NAMES = {
  GB: ["England", "Scotland", "Wales", "Northern Ireland", "Britain", "ENG", "SCO", "WAL", "NIR"],
  DE: ["GER", "Deutschland"],
  NL: ["NED", "Holland", "Nederland"],
  CH: ["SUI", "Schweiz", "Suisse"],
  AT: ["Österreich"],
  DK: ["DEN", "Danmark"],
  ES: ["España"],
  GR: ["GRE"],
  HR: ["CRO"],
  IT: ["Italia"],
  PL: ["Polska"],
  PT: ["POR"],
  SE: ["Sverige"],
  ZA: ["RSA"],
};

const FIRST_FLAG_LETTER = 0x1f1e6;

const spellings = [
  ...codes.map(([code = "", threeLetters = ""]) => ({ code, names: [code, threeLetters] })),
  ...countries,
  ...Object.entries(OTHER_NAMES).map(([code, names]) => ({ code, names })),
];
const codesByKey = new Map(
  spellings.flatMap(({ code, names }) => names.map((name) => [nameKey(name), code] as const)),
);

const flagAsLetters = (text: string) =>
  text.replace(/[\u{1F1E6}-\u{1F1FF}]/gu, (letter) =>
    String.fromCharCode(65 + letter.codePointAt(0)! - FIRST_FLAG_LETTER),
  );

/** The two-letter code for a country's name, code or flag. */
export const findCountry = (text: string) =>
  codesByKey.get(nameKey(text) || nameKey(flagAsLetters(text)));

/** For text that may be anything: "BO" and "bo" are Bolivia, but "Bo" is somebody's name. */
export const spotCountry = (text: string) =>
  /^\p{Lu}\p{Ll}{1,2}$/u.test(text) ? undefined : findCountry(text);
