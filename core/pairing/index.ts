export { assessPairing } from "./assess";
export { rulesSplittingLeaders } from "./leaders";
export { isDeadEnd } from "./lookAhead";
export { numberTables } from "./numbering";
export { pairPlayers } from "./pair";
export { LOOK_AHEAD_PLAYERS } from "./remainingRounds";
export type * from "./types";
