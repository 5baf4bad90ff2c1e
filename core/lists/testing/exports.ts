// One made-up army in the layout of each list builder. Names and points are invented.
import type { ListUnit } from "../content";

export const UNITS: ListUnit[] = [
  { name: "Scrap Baron", count: 1, points: 295 },
  { name: "Rust Raiders", count: 10, points: 380 },
  { name: "Gun Wagon", count: 1, points: 320 },
];

const APP_HEADER = `Tin Parade (995 Points)

Orks
Iron Stampede and Night Looters (2 Detachment Points)
Take and Hold
Incursion (1,000 Points)
`;

export const APP_BODY = `
CHARACTERS

Scrap Baron (295 Points)
  • Warlord
  • 1x Big wrench
  • 2x Rivet gun
  • Enhancements: Lucky Bolt

OTHER DATASHEETS

Rust Raiders (380 Points)
  • 1x Gaffer
     ◦ 1x Big wrench
  • 9x Rust Raider
     ◦ 9x Crowbar
     ◦ 9x Rivet gun
  • 1x Tattered flag

Gun Wagon (320 Points)
  • 2x Wagon cannon
  • 1x Spiked wheels

Exported with App Version: v2.6.0 (3), Data Version: v900`;

const CONTINUED_BODY = `
Attached Units
Attached Unit 1

Scrap Baron (295 points) - gets back up on a 2+
• Attached as: Leader (Character)
  • 1x Big wrench
    2x Rivet gun
  • Enhancement: Lucky Bolt

Rust Raiders (380 points)
• Attached as: Bodyguard
  • 1x Tattered flag
  • 1x Gaffer
    • 1x Big wrench
  • 9x Looter
    • 9x Crowbar
      9x Rivet gun

Gun Wagon (320 points)*
  • 2x Wagon cannon
    1x Spiked wheels`;

const WTC_HEADER = `++++++++++++++++++++++++++++++
+ FACTION KEYWORD: Xenos - Orks
+ DETACHMENT: Iron Stampede, Night Looters (Loud and Proud)
+ FORCE DISPOSITION: Take and Hold
+ TOTAL ARMY POINTS: 995pts
+
+ WARLORD: Char1: Scrap Baron
+ ENHANCEMENT: Lucky Bolt (on Char1: Scrap Baron)
& Spare Tyre (on Vehi1: Gun Wagon)
+ NUMBER OF UNITS: 3
++++++++++++++++++++++++++++++
`;

/** `leavesOut` names the facts that the layout has no place for. */
export type Export = { text: string; leavesOut?: ("name" | "disposition" | "pointsLimit")[] };

export const EXPORTS = {
  "official app": { text: APP_HEADER + APP_BODY },
  "official app, continued lines": { text: APP_HEADER + CONTINUED_BODY },
  "official app, indent lost": { text: APP_HEADER + CONTINUED_BODY.replace(/^ +/gm, "") },
  "official app, French": {
    text: `Tin Parade (995 points)

Orks
Incursion (1\u202F000 points)
Iron Stampede et Night Looters (2 Points de Détachement)
Dispositions des Forces : Prendre et Tenir

ERREURS
• Vous devez choisir 1 figurine.
${APP_BODY.replace("CHARACTERS", "PERSONNAGES")}`,
  },
  "official app, German": {
    text: `Tin Parade (995 Punkte)

Orks
Iron Stampede und Night Looters (2 Kontingentspunkte)
Einnehmen und halten
Scharmützel (1.000 Punkte)
${APP_BODY.replaceAll("Points", "Punkte").replace("CHARACTERS", "CHARAKTERMODELLE")}`,
  },
  "New Recruit, GW style": {
    leavesOut: ["name", "pointsLimit"],
    text: `${WTC_HEADER}
Scrap Baron (295 pts)
• 2x Rivet gun
• Lucky Bolt (+20 pts)

Rust Raiders (380 pts)
• 1x Gaffer
    • 1x Big wrench
• 9x Looter
    • 9x Crowbar

Gun Wagon (320 pts)
• 2x Wagon cannon`,
  },
  "New Recruit, WTC-compact": {
    leavesOut: ["name", "pointsLimit"],
    text: `${WTC_HEADER}
Char1: 1x Scrap Baron (295 pts): Warlord, Big wrench, 2x Rivet gun
Enhancement: Lucky Bolt (+20 pts)
Leading Rust Raiders
10x Rust Raiders (380 pts)
• 1x Gaffer: Big wrench
• 9x Rust Raider
    9 with Crowbar, Rivet gun
1x Gun Wagon (320 pts): 2x Wagon cannon`,
  },
  "New Recruit, markdown": {
    text: `Xenos - Orks - Tin Parade - [995 pts]

# ++ Army Roster ++ [995 pts, 2 Detachment Points]
## Configuration
Battle Size: Incursion (1000 Point limit)
Detachment [2 Detachment Points]: Iron Stampede [1 Detachment Points], Night Looters [1 Detachment Points]
Force Disposition: Take and Hold

## Character [295 pts]
Scrap Baron [295 pts]: Lucky Bolt [20 pts], Big wrench
  • Leading: Rust Raiders[1]

## Scrapyard [700 pts]
Rust Raiders [380 pts]:
• 1x Gaffer: Big wrench
• 9x Looter w/ crowbar [270 pts]: Crowbar
Gun Wagon [320 pts]: 2x Wagon cannon`,
  },
  BattleScribe: {
    leavesOut: ["disposition"],
    text: `+++ Tin Parade (Warhammer 40,000 10th Edition) [995pts] +++

++ Army Roster (Xenos - Orks) [995pts] ++

+ Configuration +
Battle Size: 1. Incursion (1000 Point limit)
Detachment Choice: Iron Stampede Detachment, Night Looters

+ Character [295pts] +
Scrap Baron [295pts]

+ Infantry +
Rust Raiders [380pts]
. Gaffer
. . Big wrench and Rivet gun
. Raiders
. . 8x Rust Raider: 8x Crowbar
. Looter w/ flag

+ Vehicle +
Gun Wagon [320pts]: Spiked wheels

++ Total: [995pts] ++`,
  },
  Ironbuilt: {
    text: `+====================
Tin Parade — Orks
Iron Stampede + Night Looters (2DP)
Force Disposition: Take and Hold
995 / 1000 pts · 3 units
+====================

── ATTACHED CHARACTERS ─────
----Attached Unit A [675 pts]------
Scrap Baron [WARLORD] [295 pts]
Weapons: Big wrench
↳ Attached to:

Rust Raiders [380 pts]
1x Gaffer
9x Looter
Weapons: Crowbar x9

── VEHICLES ─────
Gun Wagon [320 pts]
Weapons: Wagon cannon x2

Total: 995 pts`,
  },
  ListForge: {
    leavesOut: ["disposition", "pointsLimit"],
    text: `Tin Parade - Orks - Iron Stampede, Night Looters (995 Points)

Character:
Scrap Baron (295 pts)
  • Big wrench
  • E: Lucky Bolt

Battleline:
Rust Raiders (380 pts)
  • Gaffer
    • Big wrench
  • Tattered flag
  • 9x Looter
    • 9x Crowbar

Vehicle:
Gun Wagon (320 pts)
  • 2 wagon cannons
    • 2x Wagon cannon
  • Wheels and ram
    • Spiked wheels`,
  },
  WarOrgan: {
    leavesOut: ["disposition"],
    text: `Tin Parade [995 points]
Orks
Battle Size: Incursion (1000 point limit)

Detachments: Iron Stampede, Night Looters

Scrap Baron [295 points]
\t• Big wrench and Lucky bolt [+20 points]

Rust Raiders [380 points]
\t• 1 Gaffer with Big wrench
\t• 9 Looters with Crowbar and 2 Rivet guns

Gun Wagon [320 points]
\t• 2 Wagon cannons and Ram with spikes`,
  },
  "WarOrgan, in the official layout": {
    leavesOut: ["disposition"],
    text: `Tin Parade (995 points)

Orks
Incursion (1000 Point)
Iron Stampede, Night Looters
${APP_BODY}`,
  },
} satisfies Record<string, Export>;
