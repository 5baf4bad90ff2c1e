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
    named("Grey Knights", "Chevaliers Gris", "Caballeros Grises", "Cavalieri Grigi"),
    named(
      "Imperial Agents",
      "Agents of the Imperium",
      "Agents Impériaux",
      "Agents de l'Imperium",
      "Imperiale Agenten",
      "Agenten des Imperiums",
      "Agentes Imperiales",
      "Agentes del Imperio",
      "Agenti Imperiali",
    ),
    named(
      "Imperial Knights",
      "Chevaliers Impériaux",
      "Imperiale Ritter",
      "Caballeros Imperiales",
      "Cavalieri Imperiali",
    ),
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
      "Marines Espaciales",
    ),
    named("Black Templars", "Templarios Negros", "Templari Neri"),
    named("Blood Angels", "Ángeles Sangrientos", "Angeli Sanguinari"),
    named("Dark Angels", "Ángeles Oscuros", "Angeli Oscuri"),
    named("Deathwatch", "Guardianes de la Muerte"),
    named("Space Wolves", "Lobos Espaciales", "Lupi Siderali"),
  ),
  ...grouped(
    "Chaos",
    named(
      "Chaos Daemons",
      "Legiones Daemonica",
      "Daemons",
      "Démons du Chaos",
      "Chaosdämonen",
      "Demonios del Caos",
      "Demoni del Caos",
    ),
    named(
      "Chaos Knights",
      "Chevaliers du Chaos",
      "Chaosritter",
      "Caballeros del Caos",
      "Cavalieri del Caos",
    ),
    named(
      "Chaos Space Marines",
      "Heretic Astartes",
      "Space Marines du Chaos",
      "Marines Espaciales del Caos",
      "Space Marine del Caos",
    ),
    named("Death Guard", "Guardia de la Muerte", "Guardia della Morte"),
    named("Emperor's Children", "Hijos del Emperador", "Figli dell'Imperatore"),
    named("Thousand Sons", "Mil Hijos", "Stirpe dei Mille"),
    named("World Eaters", "Devoradores de Mundos", "Divoratori di Mondi"),
  ),
  ...grouped(
    "Xenos",
    named("Aeldari", "Craftworlds", "Asuryani", "Ynnari", "Harlequins"),
    named("Drukhari"),
    named(
      "Genestealer Cults",
      "Genestealer Cult",
      "Cultes Genestealers",
      "Symbiontenkulte",
      "Cultos Genestealer",
      "Culti dei Genoraptor",
    ),
    named(
      "Leagues of Votann",
      "Ligues de Votann",
      "Ligen der Votann",
      "Ligas de Votann",
      "Leghe dei Votann",
    ),
    named("Necrons", "Necrones"),
    named("Orks", "Orkos", "Orki"),
    named(
      "T'au Empire",
      "Empire T'au",
      "Sternenreich der T'au",
      "T'au",
      "Imperio T'au",
      "Impero T'au",
    ),
    named("Tyranids", "Tyranides", "Tyraniden", "Tiránidos", "Tiranidi"),
  ),
];

export const DISPOSITIONS: readonly Named[] = [
  named(
    "Take and Hold",
    "Prendre et Tenir",
    "Einnehmen und halten",
    "Ocupar y mantener",
    "Tomar y mantener",
    "Prendi e mantieni",
  ),
  named("Purge the Foe", "Éliminez l'Adversaire", "Purgar al enemigo", "Epura il nemico"),
  named("Disruption", "Perturbation", "Störung", "Disrupción", "Perturbación"),
  named("Reconnaissance", "Aufklärung", "Reconocimiento", "Ricognizione"),
  named(
    "Priority Assets",
    "Atouts Prioritaires",
    "Prioritätsziele",
    "Activos prioritarios",
    "Risorse prioritarie",
  ),
];

export const BATTLE_SIZES: readonly BattleSize[] = [
  { ...named("Incursion", "Scharmützel", "Incursione"), points: 1000 },
  {
    ...named(
      "Strike Force",
      "Force de Frappe",
      "Einsatzverband",
      "Fuerza de Choque",
      "Forza d'Attacco",
    ),
    points: 2000,
  },
  { ...named("Onslaught", "Offensive", "Ansturm", "Embate", "Offensiva"), points: 3000 },
];

/** How detachment names begin that go on after an "and" or a comma, and so look like two. */
export const DETACHMENT_OPENINGS: readonly string[] = [
  "Legends of Saga",
  "Ordo Hereticus",
  "Ordo Malleus",
  "Ordo Xenos",
];
