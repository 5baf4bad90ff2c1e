import assert from "node:assert/strict";
import { test } from "node:test";
import { parseWalkIns } from "./parseWalkIns";

const ANN = { displayName: "Ann Weber", faction: "Orks", nationality: "DE" };
const BO = { displayName: "Bo Smith", faction: "T'au Empire", nationality: "GB" };

const playersIn = (text: string) =>
  parseWalkIns(text).flatMap((line) => (line.kind === "player" ? line.walkIn : []));

const findings = (text: string, taken?: string[]) =>
  parseWalkIns(text, taken).map((line) => {
    if (line.kind === "problem") return `${line.number} ${line.problem} ${line.value}`.trim();
    return line.kind === "player" ? (line.doubt ?? "ok") : "heading";
  });

const spellings = {
  commas: "Ann Weber, Orks, DE\nBo Smith, T'au Empire, GB",
  "a spreadsheet": "Ann Weber\tOrks\tGermany\r\nBo Smith\tTau\tUnited Kingdom\r\n\t\t\r\n",
  "semicolons and quotes": '\uFEFF"Ann Weber";"Orks";"DEU"\n"Bo Smith";"T’au Empire";"UK"',
  "numbering and dashes": "1. Ann Weber - orks - de\n\n2) Bo Smith – TAU EMPIRE – England\n",
  "bare numbers": "1 Ann Weber, Orks, GER\n2 Bo Smith, Tau, Scotland",
  "a column of numbers": "1\tAnn Weber\tOrks\tDE\n2\tBo Smith\tTau\tGB",
  "bullets and brackets": "• Ann Weber (Orks, DE)\n- Bo Smith [UK] (Tau)",
  flags: "🇩🇪 Ann Weber, Orks\nBo Smith, Tau, 🇬🇧",
  "only spaces": "Ann Weber Orks Germany\nBo\u00a0 Smith T'au Empire United Kingdom",
  "the country first": "Ann Weber, DE, Orks\nBo Smith, GB, Tau",
  "a table":
    "| Name | Army | Country |\n|---|---|---|\n| Ann Weber | Orks | DE |\n| Bo Smith | Tau | GB |",
  "a title and a header":
    "Winter Open\n\nCountry,E-mail,Player name,Faction\nDE,a@example.com,Ann Weber,Orks\nGB,,Bo Smith,Tau",
  "names in two columns":
    "Last name\tFirst name\tArmy\tNation\nWeber\tAnn\tOrks\tDE\nSmith\tBo\tTau\tGB",
  "a title with a colon": "Saturday's walk-ins:\nAnn Weber, Orks, DE\nBo Smith, Tau, GB",
};

for (const [name, text] of Object.entries(spellings)) {
  test(`reads players pasted with ${name}`, () => {
    assert.deepEqual(playersIn(text), [ANN, BO]);
    assert.deepEqual(
      findings(text).filter((finding) => finding !== "heading"),
      ["ok", "ok"],
    );
  });
}

test("keeps names that look like something else", () => {
  const names = ["Jordan", "Anne-Marie O'Neil", "Jo (the Hammer) Li", "3 Dice Dave", "李雷"];
  assert.deepEqual(
    playersIn(names.join("\n")),
    names.map((displayName) => ({ displayName, faction: null, nationality: null })),
  );
  assert.equal(playersIn("Weber, Ann\tOrks")[0]?.displayName, "Weber, Ann");
  assert.equal(playersIn('"Weber, Ann",Orks')[0]?.displayName, "Weber, Ann");
});

test("takes the longest faction, and N/A for nothing rather than Namibia", () => {
  assert.deepEqual(playersIn("Cy Chaos Space Marines\nDi, n/a, N/A"), [
    { displayName: "Cy", faction: "Chaos Space Marines", nationality: null },
    { displayName: "Di", faction: null, nationality: null },
  ]);
});

test("names the line and the value that it can't place", () => {
  assert.deepEqual(findings("Weber, Ann, Orks, DE\nBo, Orks, Englnd\n\n, Orks\nCy, DE, FR"), [
    "1 unplaced Ann",
    "2 unplaced Englnd",
    "4 noName",
    "5 unplaced FR",
  ]);
  assert.deepEqual(findings("Name,Country\nAnn,Terra"), ["heading", "2 notACountry Terra"]);
  assert.deepEqual(findings("x".repeat(61)), ["1 unreadable"]);
});

test("finds a name that is there twice, or already in the event", () => {
  assert.deepEqual(findings("Ann\nANN\nBo", ["bo"]), ["ok", "2 duplicate ANN", "3 duplicate Bo"]);
});

test("points out what may be a title or half a name, and keeps it", () => {
  assert.deepEqual(findings("Winter Open\nAnn, Orks\nSmith, Bo"), [
    "maybeTitle",
    "ok",
    "unknownFaction",
  ]);
});

const factionsIn = (text: string) => playersIn(text).map(({ faction }) => faction);

test("knows a faction by a ranking site's name, a sub-faction, a nickname or its singular", () => {
  const spoken = {
    "Space Marines (Astartes)": "Space Marines",
    "Night Lords": "Chaos Space Marines",
    "Space Marines - Blood Angels": "Blood Angels",
    "Dark Angels (Space Marines)": "Dark Angels",
    "Imperium - Adeptus Astartes - Ultramarines": "Space Marines",
    "Orks (War Horde)": "Orks",
    "the Nids": "Tyranids",
    "Grey Knight": "Grey Knights",
  };
  for (const separator of ["\t", ", ", " - "]) {
    const lines = Object.keys(spoken).map(
      (cell, index) => `Player ${"I".repeat(index + 1)}${separator}${cell}`,
    );
    assert.deepEqual(factionsIn(lines.join("\n")), Object.values(spoken));
  }
  assert.deepEqual(findings("Ann, Orks, Necrons"), ["1 unplaced Necrons"]);
});

test("a name that is also an army's nickname stays a name", () => {
  assert.deepEqual(playersIn("Eldar, Orks\nTom Guard\nCustodes, Jo Li"), [
    { displayName: "Eldar", faction: "Orks", nationality: null },
    { displayName: "Tom Guard", faction: null, nationality: null },
    { displayName: "Jo Li", faction: "Adeptus Custodes", nationality: null },
  ]);
});

test("under a header, only the header's separator parts cells", () => {
  assert.deepEqual(playersIn("Name,Club,Army\nJo Li,Bears: A - Team,Xenos - Necrons"), [
    { displayName: "Jo Li", faction: "Necrons", nationality: null, club: "Bears: A - Team" },
  ]);
});

test("reads a club after a faction and a country, and a disposition anywhere", () => {
  assert.deepEqual(playersIn("Ann Weber, Orks, take and hold, DE, Bears"), [
    { ...ANN, club: "Bears", disposition: "Take and Hold" },
  ]);
});

test("asks whether a word is a first name or a country, and skips ways to reach somebody", () => {
  assert.deepEqual(findings("Miller, Chad\nJo Li, Chad"), ["1 nameOrCountry Chad", "ok"]);
  assert.deepEqual(playersIn("Ann Weber <ann@example.test>, +49 30 1234567, Orks, DE"), [ANN]);
});
