import { useWindowDimensions } from "react-native";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { Card, CardStrip, Chip, ChipBar, RoundCard, size } from "../../components";
import { t } from "../../i18n";

export interface RoundPickerProps {
  tournament: Tournament;
  rounds: RoundSummary[];
  shownId: string | undefined;
  /** Without an id, back to the present. */
  onShow: (roundId?: string) => void;
}

/** A laptop wraps the strip, and more rows of cards would push the tables out of sight. */
const CARDS_IN_A_ROW = 3;

/** The rounds, latest first, behind whatever comes next. */
export function RoundPicker({ tournament, rounds, shownId, onShow }: RoundPickerProps) {
  const onLaptop = useWindowDimensions().width > size.column;
  if (!rounds.some(({ state }) => state === "closed")) return null;

  const over = isOver(tournament);
  const next = rounds.at(-1)?.state === "closed" && {
    title: over ? t("rounds.final") : t("rounds.round", { number: rounds.length + 1 }),
    selected: !shownId,
    onPress: () => onShow(),
  };
  const choices = [...rounds].reverse().map((round) => ({
    round,
    selected: round.id === shownId,
    onPress: () => onShow(round.state === "closed" ? round.id : undefined),
  }));

  if (onLaptop && choices.length + (next ? 1 : 0) > CARDS_IN_A_ROW) {
    return (
      <ChipBar>
        {next && <Chip {...next} dot="neutral" />}
        {choices.map(({ round: { id, number, state }, ...choice }) => (
          <Chip
            key={id}
            {...choice}
            title={t("rounds.round", { number })}
            dot={state === "closed" ? "good" : "accent"}
          />
        ))}
      </ChipBar>
    );
  }
  return (
    <CardStrip>
      {next && <Card {...next} lines={[t(over ? "rounds.standings" : "rounds.next.notPaired")]} />}
      {choices.map((choice) => (
        <RoundCard
          key={choice.round.id}
          {...choice}
          event={tournament}
          note={choice.round.state === "draft" ? t("rounds.draft.private") : undefined}
        />
      ))}
    </CardStrip>
  );
}
