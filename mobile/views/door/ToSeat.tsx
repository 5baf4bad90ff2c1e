import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { Loading } from "../../components";
import { goToSeat } from "./CodeScreen";

/** For a player who scans a code that has nothing more to give them. */
export function ToSeat({ tournamentId }: { tournamentId: string }) {
  useFocusEffect(useCallback(() => goToSeat(tournamentId), [tournamentId]));
  return <Loading />;
}
