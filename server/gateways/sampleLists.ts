import type { ExternalList } from "./listImport";

const unit = (name: string, count: number, points: number) => ({ name, count, points });

/** Written for this project. The units and their points are made up, and are not legal for play. */
export const sampleLists: ExternalList[] = [
  {
    id: "sample-ninth-vigil",
    name: "Sample: The Ninth Vigil",
    faction: "Space Marines",
    detachments: ["Gladius Task Force"],
    disposition: "Take and Hold",
    pointsLimit: 2000,
    units: [
      unit("Vigil Captain", 1, 120),
      unit("Keeper of the Lamp", 1, 80),
      unit("Line Squad", 10, 250),
      unit("Line Squad", 10, 250),
      unit("Breacher Veterans", 6, 400),
      unit("Outrider Patrol", 3, 150),
      unit("Siege Walker", 1, 300),
      unit("Assault Carrier", 1, 450),
    ],
  },
  {
    id: "sample-dust-court",
    name: "Sample: Court of Dust",
    faction: "Necrons",
    detachments: ["Awakened Dynasty"],
    disposition: "Purge the Foe",
    pointsLimit: 2000,
    units: [
      unit("Dust Regent", 1, 150),
      unit("Tomb Artificer", 1, 90),
      unit("Silent Phalanx", 20, 360),
      unit("Silent Phalanx", 20, 360),
      unit("Court Guard", 10, 340),
      unit("Carrion Swarm", 6, 130),
      unit("Drifting Obelisk", 1, 550),
    ],
  },
  {
    id: "sample-scrap-run",
    name: "Sample: Scrap Run",
    faction: "Orks",
    detachments: ["War Horde"],
    disposition: "Disruption",
    pointsLimit: 1000,
    units: [
      unit("Scrap Boss", 1, 100),
      unit("Yard Mob", 20, 300),
      unit("Spanner Runts", 10, 60),
      unit("Rust Bikers", 6, 240),
      unit("Wrecking Rig", 1, 300),
    ],
  },
];
