import type { RoundSummary } from "../contracts/rounds";

type HasState = Pick<RoundSummary, "state">;

/** A closed round counts: players go on seeing it. */
export const isPublished = ({ state }: HasState) => state !== "draft";

/** Of an event's rounds in their order, the one that the hall is looking at. */
export const latestPublished = <Round extends HasState>(rounds: readonly Round[]) =>
  rounds.findLast(isPublished);
