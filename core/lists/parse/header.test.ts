import assert from "node:assert/strict";
import { test } from "node:test";
import { type ParsedList, parseArmyList } from "../index";
import { APP_BODY, UNITS } from "../testing/exports";

const SIZE = "Strike Force (2,000 Points)";

/** Header lines, divided by `|`, and what they state. */
const HEADERS: Record<string, [string, Partial<ParsedList>]> = {
  "no header states nothing": [
    "",
    { name: "", faction: null, detachments: [], disposition: null, pointsLimit: null },
  ],
  "a missing title": [
    `Necrons|Cold Court|${SIZE}`,
    { name: "", faction: "Necrons", detachments: ["Cold Court"], disposition: null },
  ],
  "a chapter under Space Marines": [
    `Space Marines|Blood Angels|${SIZE}|Red Host`,
    { faction: "Blood Angels", detachments: ["Red Host"] },
  ],
  "a chapter that plays as Space Marines": [
    `Space Marines|Salamanders|Forge Host|${SIZE}`,
    { faction: "Space Marines", detachments: ["Forge Host"] },
  ],
  "a chapter after its groups": [
    "+ FACTION KEYWORD: Imperium - Adeptus Astartes - Dark Angels",
    { faction: "Dark Angels" },
  ],
  "a title that names another faction": [
    `Orks (995 points)|Necrons|Cold Court|${SIZE}`,
    { name: "Orks", faction: "Necrons" },
  ],
  "a title that looks like a unit": [
    `3x Wagon (995 points)|Player: Kim|Orks|Speed|${SIZE}`,
    { name: "3x Wagon", warnings: [] },
  ],
  "a title that looks like a heading": [`Monsters (995 points)|Orks`, { name: "Monsters" }],
  "a title that looks like a battle size": [
    `Onslaught (995 points)|Orks|Speed|${SIZE}`,
    { name: "Onslaught", pointsLimit: 2000 },
  ],
  "a title that wrapped": [`A long name|(995 points)|Orks|Speed`, { name: "A long name" }],
  "prose with prices in it": [
    `Mine (995 points)|My wagon (320 points) is slow|- 2x rerolls|Orks|Ask me anything?|Speed|${SIZE}`,
    { name: "Mine", faction: "Orks", detachments: ["Speed"], warnings: [] },
  ],
  "a labelled header above the app's own": [
    `+ FACTION KEYWORD: Space Marines|Mine (995 points)|Space Marines|Deathwatch|Vigil|${SIZE}`,
    { name: "Mine", faction: "Deathwatch", detachments: ["Vigil"], pointsLimit: 2000 },
  ],
  "names that contain a joining word": [
    "Space Wolves|Legends of Saga and Song and Wild Hunt (3 Detachment Points)",
    { detachments: ["Legends of Saga and Song", "Wild Hunt"] },
  ],
  "names that contain a comma": [
    "Detachment: Ordo Xenos, Alien Hunters, Void Fleet, (Root Out, Burn)",
    { detachments: ["Ordo Xenos, Alien Hunters", "Void Fleet"] },
  ],
  "one detachment point buys one name": [
    "Orks|Smash and Grab (1 Detachment Point)",
    { detachments: ["Smash and Grab"] },
  ],
  "detachments that wrapped": [
    `Orks|Speed,|Noise, and Smoke (3 Detachment Points) so good|${SIZE}`,
    { detachments: ["Speed", "Noise", "Smoke"] },
  ],
  "detachment points on their own line": [
    `Orks|Speed and Noise|(3 Detachment Points)|Disruption|${SIZE}`,
    { detachments: ["Speed", "Noise"], disposition: "Disruption" },
  ],
  "a choice of dispositions": [
    "Orks|Speed (3 Detachment Points)|Force Dispositions: Purge the Foe, Reconnaissance",
    {
      disposition: null,
      warnings: [{ code: "chooseDisposition", options: ["Purge the Foe", "Reconnaissance"] }],
    },
  ],
  "a misspelled disposition": ["Disposition: Distruption", { disposition: "Disruption" }],
  "fields left empty": ["Detachment: —|Disposition: N/A", { detachments: [], disposition: null }],
  "names that we don't know": [
    "Mía (995 puntos)|Enanos|Forja (3 puntos de destacamento)|Asedio|Batalla (2.000 puntos)",
    {
      detachments: ["Forja"],
      pointsLimit: 2000,
      warnings: [
        { code: "unknownFaction", faction: "Enanos" },
        { code: "unknownDisposition", disposition: "Asedio" },
      ],
    },
  ],
  "a total that the units don't reach": [
    "Mine (1 990 Points)|Orks|Speed",
    { pointsLimit: null, warnings: [{ code: "totalMismatch", stated: 1990, counted: 995 }] },
  ],
};

for (const [title, [header, expected]] of Object.entries(HEADERS)) {
  test(`header: ${title}`, () => {
    const list = parseArmyList(header.replaceAll("|", "\n") + APP_BODY);
    assert.deepEqual(list, { ...list, units: UNITS, ...expected });
  });
}
