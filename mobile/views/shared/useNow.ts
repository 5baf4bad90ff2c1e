import { useServerTime } from "../../utils/serverClock";

const STEP_MS = 15_000;

/** The server's time as an instant, fresh enough to judge deadlines and held seats. */
export const useNow = () => new Date(useServerTime(STEP_MS)).toISOString();
