import { findDisposition } from "../lists/names";

const COLUMNS = [
  "Take and Hold",
  "Purge the Foe",
  "Disruption",
  "Reconnaissance",
  "Priority Assets",
];

/** A row is the player's own disposition and a column the opponent's, both in the order above. */
const MISSIONS = [
  [
    "Battlefield Dominance",
    "Immovable Object",
    "Determined Acquisition",
    "Purge and Secure",
    "Inescapable Dominion",
  ],
  ["Unstoppable Force", "Meatgrinder", "Punishment", "Consecrate", "Destroyer's Wrath"],
  ["Death Trap", "Delaying Action", "Outmanoeuvre", "Smoke and Mirrors", "Locate and Deny"],
  ["Reconnaissance Sweep", "Triangulation", "Surveil the Foe", "Gather Intel", "Search and Scour"],
  ["Secure Asset", "Vital Link", "Extract Relic", "Vanguard Operation", "Sabotage"],
];

const placeOf = (disposition: string | null) =>
  COLUMNS.indexOf(findDisposition(disposition ?? "")?.name ?? "");

/** A player's primary mission, or null unless both dispositions are known. */
export const missionOf = (own: string | null, opposing: string | null) =>
  MISSIONS[placeOf(own)]?.[placeOf(opposing)] ?? null;
