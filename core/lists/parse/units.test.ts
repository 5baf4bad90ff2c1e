import assert from "node:assert/strict";
import { test } from "node:test";
import { parseArmyList } from "../index";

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
