import { useEffect, useRef, useState } from "react";
import type { Round } from "../../../core/contracts/rounds";
import type { ShownRound } from "./useShownRound";

/** Calls `onArrival` for each round that comes in while the screen is open. Gives the last one's id. */
export function useRoundArrival({ rounds, latest }: ShownRound, onArrival: (round: Round) => void) {
  const latestNumber = rounds?.length === 0 ? 0 : latest?.number;
  const seenNumber = useRef(latestNumber);
  const [arrivedId, setArrivedId] = useState<string>();

  useEffect(() => {
    const before = seenNumber.current;
    seenNumber.current = latestNumber ?? before;
    if (before === undefined || !latest || latest.number <= before) return;
    setArrivedId(latest.id);
    onArrival(latest);
  }, [latestNumber, latest, onArrival]);

  return arrivedId;
}
