import { router } from "expo-router";
import { screenPaths } from "../../../core/screenPaths";

export const openStandings = (tournamentId: string) =>
  router.push(`${screenPaths.event(tournamentId)}?tab=standings`);
