import type { Match } from "../../../core/contracts/matches";
import { SIDES, type Side, seatOf, vpOf } from "../../../core/matches/sides";
import { outcomeOf } from "../../../core/standings";
import { Group } from "../../components";
import { SeatRow } from "../../components/SeatRow";
import { usePlayers } from "../../models/tournaments";

export function Scoreboard({ match, viewer }: { match: Match; viewer: Side | null }) {
  const players = usePlayers(match.tournamentId).data?.items;
  return (
    <Group>
      {SIDES.map((side) => {
        const { playerId, name, faction } = seatOf(match, side);
        return (
          playerId && (
            <SeatRow
              key={side}
              name={name}
              faction={faction}
              player={players?.find((player) => player.playerId === playerId)}
              mine={side === viewer}
              forfeited={match.forfeit === side || match.forfeit === "both"}
              vp={match.vpA === null ? null : vpOf(match, side)}
              outcome={match.state === "confirmed" ? outcomeOf(match, side) : null}
            />
          )
        );
      })}
    </Group>
  );
}
