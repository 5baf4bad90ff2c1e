import type { ListUnit } from "../content";

/** What the player should check after pasting. The app turns each into words. */
export type ListWarning =
  /** Nothing was read. */
  | { code: "tooLarge"; maxBytes: number }
  | { code: "noUnits" }
  | { code: "noFaction" }
  /** Kept as written, though it is not a faction that the app knows. */
  | { code: "unknownFaction"; faction: string }
  | { code: "noDetachment" }
  /** The text offers several dispositions, and the player picks one. */
  | { code: "chooseDisposition"; options: string[] }
  /** Kept as written, though it is not a disposition that the app knows. */
  | { code: "unknownDisposition"; disposition: string }
  /** The text doesn't show which of these units' lines are models. */
  | { code: "unsureModels"; units: string[] }
  /** Lines with a price that were not counted as units, where no total vouches for the rest. */
  | { code: "uncountedPrices"; lines: string[] }
  | { code: "totalMismatch"; stated: number; counted: number };

/** What the text states. Whatever it leaves out is null or empty. */
export type ParsedList = {
  name: string;
  faction: string | null;
  detachments: string[];
  disposition: string | null;
  pointsLimit: number | null;
  units: ListUnit[];
  warnings: ListWarning[];
};
