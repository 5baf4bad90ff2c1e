import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { Chip, ChipBar, RoundChip } from "../../components";
import { t } from "../../i18n";

export interface RoundPickerProps {
  tournament: Tournament;
  rounds: RoundSummary[];
  shownId: string | undefined;
  /** Without an id, back to the present. */
  onShow: (roundId?: string) => void;
}

/** The rounds, latest first, behind whatever comes next. */
export function RoundPicker({ tournament, rounds, shownId, onShow }: RoundPickerProps) {
  if (!rounds.some(({ state }) => state === "closed")) return null;
  const next = isOver(tournament)
    ? t("rounds.final")
    : t("rounds.round", { number: rounds.length + 1 });
  return (
    <ChipBar>
      {rounds.at(-1)?.state === "closed" && (
        <Chip title={next} dot="neutral" selected={!shownId} onPress={() => onShow()} />
      )}
      {[...rounds].reverse().map((round) => (
        <RoundChip
          key={round.id}
          round={round}
          event={tournament}
          selected={round.id === shownId}
          onPress={() => onShow(round.state === "closed" ? round.id : undefined)}
        />
      ))}
    </ChipBar>
  );
}
