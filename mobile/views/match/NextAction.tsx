import type { Match } from "../../../core/contracts/matches";
import { sideOf } from "../../../core/matches/sides";
import { Column } from "../../components";
import { useSession } from "../../utils/session";
import { PlayerActions } from "./PlayerActions";
import { ScoreStatus } from "./ScoreStatus";

/** Where a player's score stands, and what they can do now. Anyone else sees nothing. */
export function NextAction({ match }: { match: Match }) {
  const side = sideOf(match, useSession().user?.id);
  if (!side) return null;
  return (
    <Column gap="small">
      <ScoreStatus match={match} side={side} withNumbers />
      {match.state !== "confirmed" && <PlayerActions key={match.id} match={match} side={side} />}
    </Column>
  );
}
