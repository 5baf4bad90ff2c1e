import assert from "node:assert/strict";
import { test } from "node:test";
import { type ParsedList, parseArmyList } from "../index";

/** Lines divided by `|`, and their units as `count name points`. */
const LISTS: Record<string, [string, string[]]> = {
  "no header": [
    "Baron (95pts): Wrench|10x Raiders (80pts)|Wagon (70pts)",
    ["1 Baron 95", "10 Raiders 80", "1 Wagon 70"],
  ],
  "a title and nothing else on top": [
    "Mine (600 points)|Baron (300 points)|Wagon (300 points)",
    ["1 Baron 300", "1 Wagon 300"],
  ],
  "a first unit that costs more than the rest": [
    "Mine (1170 points)|Orks|Speed|OTHER DATASHEETS|Idol (1,100 points)|Wagon (70 points)",
    ["1 Idol 1100", "1 Wagon 70"],
  ],
  "allies under their faction's name": [
    "Mine [165 points]|Grey Knights|Baron [95 points]|• Wrench|Imperial Agents|Spy [70 points]",
    ["1 Baron 95", "1 Spy 70"],
  ],
  "an enhancement priced without a plus": [
    "Baron (95 pts)|Enhancement: Lucky Bolt (20 pts)",
    ["1 Baron 95"],
  ],
  "subtotals under the player's own headings": [
    "Mine (245 pts)|Orks|Baron + Raiders (175 pts)|Baron (95 pts)|Raiders (80 pts)|Wagon (70 pts)",
    ["1 Baron 95", "1 Raiders 80", "1 Wagon 70"],
  ],
  "a unit that costs as much as the next two": [
    "Mine (280 pts)|Orks|Baron (140 pts)|Wagon (70 pts)|Wagon (70 pts)",
    ["1 Baron 140", "1 Wagon 70", "1 Wagon 70"],
  ],
  "tags around a name": [
    "[Line] 5x Raiders (80 pts)|Baron [Old Rusty] (95 pts)|Wagon [Legends] (70 pts)",
    ["5 Raiders 80", "1 Baron 95", "1 Wagon [Legends] 70"],
  ],
  "typed by hand": [
    "Orks|- Baron - 95 pts|- 10 Raiders 80pts|- Wagon x2 (140)",
    ["1 Baron 95", "10 Raiders 80", "2 Wagon 140"],
  ],
  "models whose wargear was deleted": [
    "Scout Squad (70 points)|• 1x Sergeant|◦ 1x Scout knife|• 4x Scouts",
    ["5 Scout Squad 70"],
  ],
  "models and wargear with no nesting left": [
    "Hounds (75 pts)|• 1x Biter|• 1x Fangs|• 4x Hound|• 4x Fangs|Guard (60 pts)|• 1x Sergeant|• 1x Sword|• 9x Trooper|• 9x Rifle|Wagon (70 pts)|• 2x Cannon|• 2x Ram",
    ["5 Hounds 75", "10 Guard 60", "1 Wagon 70"],
  ],
  "a costly unit at the end": [
    "Baron (95 pts)|Wagon (70 pts)|Idol (800 pts)",
    ["1 Baron 95", "1 Wagon 70", "1 Idol 800"],
  ],
  "a unit nested under its leader": [
    "Baron [95 pts]:|• Leading: Raiders [80 pts]:|• 1x Gaffer: Wrench|• 4x Raider: Bar|Wagon [70 pts]",
    ["1 Baron 95", "5 Raiders 80", "1 Wagon 70"],
  ],
  "a leader that only points to a unit": [
    "Baron [95 pts]|• Leading: Raiders [80 pts]|Raiders [80 pts]",
    ["1 Baron 95", "1 Raiders 80"],
  ],
  "flat models that share only part of a name": [
    "Mites (40 pts)|• 3x Mite Swarm|• 3x Fangs|Gun Team (90 pts)|• 1x Gun Trooper Chief: Flag|• 9x Gun Troopers",
    ["3 Mites 40", "10 Gun Team 90"],
  ],
  "a total with no colon": [
    "Baron - 95 pts|Idol - 800 pts|TOTAL = 895",
    ["1 Baron 95", "1 Idol 800"],
  ],
  "no word for points": ["Orks|Baron - 95|10x Raiders: 80 pts", ["1 Baron 95", "10 Raiders 80"]],
  "bare numbers": ["Orks|Baron 95|10 Raiders 80", ["1 Baron 95", "10 Raiders 80"]],
  "copied from a web page": [
    "Orks|Baron95 Points|• 1x Wrench|Wagon|70 Points",
    ["1 Baron 95", "1 Wagon 70"],
  ],
  "sizes in brackets, and text after the price": [
    "Raiders (10) : 80 pts(+5)|Looters [5 models] 60 pts - painted",
    ["10 Raiders 80", "5 Looters 60"],
  ],
  "a weapon that shares a word with its vehicle": [
    "Raiders (80 pts)|• 9x Raider|◦ 9x Crowbar|Gun Wagon (70 pts)|• 2x Zap gun|• 1x Ram",
    ["9 Raiders 80", "1 Gun Wagon 70"],
  ],
  "such a weapon where wargear is nested by its indent": [
    "Raiders (80 pts)|• 9x Raider|  • 9x Crowbar|Gun Wagon (70 pts)|• 2x Zap gun|• 1x Ram",
    ["9 Raiders 80", "1 Gun Wagon 70"],
  ],
  "such a weapon with no nesting left": [
    "Gun Wagon (70 pts)|• 2x Zap gun|Gun Sled (60 pts)|• 1x Zap gun|• 1x Bolt gun|Gun Cart (50 pts)|• 1x Gun Cart|• 2x Zap gun",
    ["1 Gun Wagon 70", "1 Gun Sled 60", "1 Gun Cart 50"],
  ],
  "a squad's models with a word before their name": [
    "Scout Squad (70 pts)|• 4x Sniper Scout|Raiders (80 pts)|• 9x Desert Raider|Sons of Iron Squad (90 pts)|• 5x Iron Son",
    ["4 Scout Squad 70", "9 Raiders 80", "5 Sons of Iron Squad 90"],
  ],
  prose: ["See you at 10, table 12.|I have about 2000 points painted", []],
};

for (const [title, [lines, expected]] of Object.entries(LISTS)) {
  test(`units: ${title}`, () => {
    const { units } = parseArmyList(lines.replaceAll("|", "\n"));
    const read = units.map(({ count, name, points }) => `${count} ${name} ${points}`);
    assert.deepEqual(read, expected);
  });
}

test("text with no list in it says what is missing", () => {
  const codes = parseArmyList("").warnings.map(({ code }) => code);
  assert.deepEqual(codes, ["noUnits", "noFaction", "noDetachment"]);
});

test("a priced line that isn't counted is named, unless the stated total vouches for the rest", () => {
  const warningsOf = (lines: string) =>
    parseArmyList(`Orks|Speed Mob|${lines}`.replaceAll("|", "\n")).warnings;
  const units = "Baron (95 pts)|• Raiders (80 pts)|Enhancement: Bolt (20 pts)|Wagon - 70 pts";
  assert.deepEqual(warningsOf(units), [
    { code: "uncountedPrices", lines: ["Raiders (80 pts)", "Wagon - 70 pts"] },
  ]);
  assert.deepEqual(warningsOf(`${units}|Total: 95`), []);
  assert.deepEqual(warningsOf("Raiders (80 pts)|• 9x Looter|• 1x Flag"), [
    { code: "unsureModels", units: ["Raiders"] },
  ]);
});

test("with no nesting left, a line that may be models or a weapon is pointed out", () => {
  const { warnings } = parseArmyList("Orks\nSpeed Mob\nGun Wagon (70 pts)\n• 2x Zap gun");
  assert.deepEqual(warnings, [{ code: "unsureModels", units: ["Gun Wagon"] }]);
});

const HEADERS: Record<string, [string, Partial<ParsedList>]> = {
  "a small army's title that wraps": [
    "Xenos - Orks - Tin Parade|- [95 pts]|# ++ Army Roster ++ [95 pts]|Detachment: Speed Mob",
    { name: "Tin Parade", faction: "Orks" },
  ],
  "an event's own labels": [
    "Main faction: Orks|Allied faction: Necrons|Chosen detachment: Speed Mob|My disposition: Disruption",
    { faction: "Orks", detachments: ["Speed Mob"], disposition: "Disruption" },
  ],
  "a detachment's rule beside the detachment": [
    "Faction: Orks|Detachment: Speed Mob|Detachment Rule: Go Faster",
    { detachments: ["Speed Mob"] },
  ],
  "values under their labels": [
    "Faction:|Orks|Detachments:|- Speed Mob|- Loot Mob|Disposition:|Disruption",
    { faction: "Orks", detachments: ["Speed Mob", "Loot Mob"], disposition: "Disruption" },
  ],
  "a choice beside the offer": [
    "Orks|Speed Mob (2 Detachment Points)|Force Dispositions: Disruption, Take and Hold|Disposition: Disruption",
    { disposition: "Disruption", warnings: [] },
  ],
  Spanish: [
    "Mi lista (95 puntos)|Mil Hijos|Gran Cábala (2 puntos de destacamento)|Activos prioritarios|Fuerza de Choque (2000 puntos)|PERSONAJES",
    { faction: "Thousand Sons", disposition: "Priority Assets", pointsLimit: 2000, warnings: [] },
  ],
};

for (const [title, [lines, expected]] of Object.entries(HEADERS)) {
  test(`the header above the units: ${title}`, () => {
    const read = parseArmyList(`${lines}|Baron (95 pts)`.replaceAll("|", "\n"));
    assert.deepEqual(read, {
      ...read,
      ...expected,
      units: [{ name: "Baron", count: 1, points: 95 }],
    });
  });
}
