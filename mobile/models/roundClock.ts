import { api } from "../../core/contracts/api";
import { useAction } from "./query";
import { applyRound } from "./rounds";

export const useStartClock = () => useAction(api.startClock, { onSuccess: applyRound });
export const usePauseClock = () => useAction(api.pauseClock, { onSuccess: applyRound });
export const useExtendClock = () => useAction(api.extendClock, { onSuccess: applyRound });
