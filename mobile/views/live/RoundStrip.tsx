import { CardStrip } from "../../components";
import { RoundCard } from "../../components/RoundCard";
import type { ShownRound } from "./useShownRound";

/** The latest round comes first, so that it needs no scrolling. */
export function RoundStrip({ rounds = [], shownId, show }: ShownRound) {
  if (rounds.length < 2) return null;
  return (
    <CardStrip>
      {[...rounds].reverse().map((round) => (
        <RoundCard
          key={round.id}
          round={round}
          selected={round.id === shownId}
          onPress={() => show(round.id)}
        />
      ))}
    </CardStrip>
  );
}
