// Names from the BSData community's files for the 11th edition. Players may type what is missing.

export const FACTION_GROUPS = ["Imperium", "Space Marines", "Chaos", "Xenos"] as const;
export type FactionGroup = (typeof FACTION_GROUPS)[number];

/** Something with an English name, and the other names that exports print for it. */
export type Named = { name: string; otherNames: readonly string[] };
export type Faction = Named & { group: FactionGroup };
export type BattleSize = Named & { points: number };

const named = (name: string, ...otherNames: string[]): Named => ({ name, otherNames });
const grouped = (group: FactionGroup, ...members: Named[]): Faction[] =>
  members.map((member) => ({ ...member, group }));

export const FACTIONS: readonly Faction[] = [
  ...grouped(
    "Imperium",
    named("Adepta Sororitas", "Sisters of Battle"),
    named("Adeptus Custodes"),
    named("Adeptus Mechanicus"),
    named("Astra Militarum", "Imperial Guard"),
    named("Grey Knights", "Chevaliers Gris"),
    named(
      "Imperial Agents",
      "Agents of the Imperium",
      "Agents Impériaux",
      "Agents de l'Imperium",
      "Imperiale Agenten",
      "Agenten des Imperiums",
    ),
    named("Imperial Knights", "Chevaliers Impériaux", "Imperiale Ritter"),
  ),
  ...grouped(
    "Space Marines",
    named(
      "Space Marines",
      "Adeptus Astartes",
      "Ultramarines",
      "Imperial Fists",
      "Iron Hands",
      "Raven Guard",
      "Salamanders",
      "White Scars",
      "Crimson Fists",
    ),
    named("Black Templars"),
    named("Blood Angels"),
    named("Dark Angels"),
    named("Deathwatch"),
    named("Space Wolves"),
  ),
  ...grouped(
    "Chaos",
    named("Chaos Daemons", "Legiones Daemonica", "Daemons", "Démons du Chaos", "Chaosdämonen"),
    named("Chaos Knights", "Chevaliers du Chaos", "Chaosritter"),
    named("Chaos Space Marines", "Heretic Astartes", "Space Marines du Chaos"),
    named("Death Guard"),
    named("Emperor's Children"),
    named("Thousand Sons"),
    named("World Eaters"),
  ),
  ...grouped(
    "Xenos",
    named("Aeldari", "Craftworlds", "Asuryani", "Ynnari", "Harlequins"),
    named("Drukhari"),
    named("Genestealer Cults", "Genestealer Cult", "Cultes Genestealers", "Symbiontenkulte"),
    named("Leagues of Votann", "Ligues de Votann", "Ligen der Votann"),
    named("Necrons"),
    named("Orks"),
    named("T'au Empire", "Empire T'au", "Sternenreich der T'au", "T'au"),
    named("Tyranids", "Tyranides", "Tyraniden"),
  ),
];

export const DISPOSITIONS: readonly Named[] = [
  named("Take and Hold", "Prendre et Tenir", "Einnehmen und halten"),
  named("Purge the Foe", "Éliminez l'Adversaire"),
  named("Disruption", "Perturbation", "Störung"),
  named("Reconnaissance", "Aufklärung"),
  named("Priority Assets", "Atouts Prioritaires", "Prioritätsziele"),
];

export const BATTLE_SIZES: readonly BattleSize[] = [
  { ...named("Incursion", "Scharmützel"), points: 1000 },
  { ...named("Strike Force", "Force de Frappe", "Einsatzverband"), points: 2000 },
  { ...named("Onslaught", "Offensive", "Ansturm"), points: 3000 },
];

/** How detachment names begin that go on after an "and" or a comma, and so look like two. */
export const DETACHMENT_OPENINGS: readonly string[] = [
  "Legends of Saga",
  "Ordo Hereticus",
  "Ordo Malleus",
  "Ordo Xenos",
];
