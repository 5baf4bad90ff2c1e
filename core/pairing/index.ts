export { assessPairing } from "./assess";
export { rulesSplittingLeaders } from "./leaders";
export { numberTables } from "./numbering";
export { pairPlayers } from "./pair";
export type * from "./types";
