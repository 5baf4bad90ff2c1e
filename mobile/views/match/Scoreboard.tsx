import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Tournament } from "../../../core/contracts/tournaments";
import { SIDES, type Side, seatOf, vpOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { outcomeOf } from "../../../core/standings";
import { listRights } from "../../../core/submissions/secrecy";
import { Group } from "../../components";
import { hasList } from "../../models/matches";
import { usePlayers } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { SubmittedListSheet } from "../armies/SubmittedListSheet";
import { SeatRow } from "./SeatRow";

interface Props {
  match: Match;
  tournament: Tournament | undefined;
}

export function Scoreboard({ match, tournament }: Props) {
  const { user, signedIn } = useSession();
  const players = usePlayers(match.tournamentId).data?.items;
  const [reading, setReading] = useState<string | null>(null);
  const entrant = (id?: string) => players?.find(({ playerId }) => playerId === id);
  const { readsLists } = listRights(tournament ?? { listsPublishedTo: null }, true, {
    reviewsLists: signedIn && may(tournament, "listReview"),
    plays: signedIn && !!entrant(user?.id),
  });

  const seatRow = (side: Side) => {
    const { playerId, name, faction } = seatOf(match, side);
    if (!playerId) return null;
    const player = entrant(playerId);
    const readable = readsLists && hasList(player) ? player : undefined;
    return (
      <SeatRow
        key={side}
        name={name}
        faction={faction}
        player={player}
        mine={playerId === user?.id}
        forfeited={match.forfeit === side || match.forfeit === "both"}
        vp={match.vpA === null ? null : vpOf(match, side)}
        outcome={match.state === "confirmed" ? outcomeOf(match, side) : null}
        onViewList={readable && (() => setReading(readable.registrationId))}
      />
    );
  };

  return (
    <>
      <Group>{SIDES.map(seatRow)}</Group>
      <SubmittedListSheet registrationId={reading} onClose={() => setReading(null)} />
    </>
  );
}
