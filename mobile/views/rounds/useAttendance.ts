import { useMemo } from "react";
import { findNamesakes } from "../../../core/roster/namesakes";
import { listInWords } from "../../../core/rounds/wording";
import { useRoster } from "../../models/tournaments";

const NAMED = 5;

const named = (players: { displayName: string }[]) =>
  listInWords([...new Set(players.map(({ displayName }) => displayName))], NAMED);

/** Who of those to be paired has checked in. */
export function useAttendance(tournamentId: string) {
  const roster = useRoster(tournamentId).data?.players;
  return useMemo(() => {
    const active = roster?.filter(({ dropped }) => !dropped) ?? [];
    const absent = active.filter(({ checkedIn }) => !checkedIn);
    const present = active.length - absent.length;
    const namesakes = findNamesakes(active);
    return {
      present,
      absent: absent.length,
      absentNames: named(absent),
      /** Pairing those present would be another round than pairing everybody. */
      offersChoice: present > 0 && absent.length > 0,
      namesakeNames: named(active.filter(({ registrationId }) => namesakes.has(registrationId))),
    };
  }, [roster]);
}
