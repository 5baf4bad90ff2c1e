import { memo } from "react";
import type { Ledger } from "../../../core/contracts/standings";
import type { Tournament } from "../../../core/contracts/tournaments";
import { gamesOf } from "../../../core/standings";
import { CardStrip, RoundCard, RoundChip } from "../../components";
import { t } from "../../i18n";
import { useLedger } from "../../models/standings";
import type { ShownRound } from "./useShownRound";

/** "Win against Bo", or briefly "Win", by the round's number. */
function describeGames(ledger: Ledger, playerId: string, briefly?: boolean) {
  return new Map(
    gamesOf(ledger, playerId).map(({ roundNumber, outcome, opponentId }) => {
      const name = ledger.players.find((each) => each.playerId === opponentId)?.displayName;
      const result = t(opponentId === null ? "live.state.bye" : `common.outcome.${outcome}`);
      return [roundNumber, name && !briefly ? t("live.mine.result", { result, name }) : result];
    }),
  );
}

interface Props extends Pick<ShownRound, "rounds" | "shownId" | "show"> {
  tournament: Tournament;
  /** Chips in place of cards, which leaves the room to the tables. */
  compact?: boolean;
}

/** The latest round comes first, so that it needs no scrolling. A player sees their own results. */
export const RoundStrip = memo(function RoundStrip(props: Props) {
  const { tournament, rounds = [], shownId, show, compact } = props;
  const Choice = compact ? RoundChip : RoundCard;
  const playerId = tournament.myRegistration?.userId;
  const ledger = useLedger(playerId && rounds.length > 1 ? tournament.id : null).data;
  if (rounds.length < 2) return null;
  const results = ledger && playerId ? describeGames(ledger, playerId, compact) : undefined;
  return (
    <CardStrip>
      {[...rounds].reverse().map((round) => (
        <Choice
          event={tournament}
          key={round.id}
          round={round}
          note={results?.get(round.number)}
          selected={round.id === shownId}
          onPress={() => show(round.id)}
        />
      ))}
    </CardStrip>
  );
});
