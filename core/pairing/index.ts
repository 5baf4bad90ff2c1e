export { assessPairing } from "./assess";
export { rulesSplittingLeaders } from "./leaders";
export { LOOK_AHEAD_PLAYERS, isDeadEnd } from "./lookAhead";
export { numberTables } from "./numbering";
export { pairPlayers } from "./pair";
export type * from "./types";
