import type { RoundSummary } from "../../core/contracts/rounds";
import { t } from "../i18n";
import { Card } from "./Card";
import { type PlacedEvent, useRoundLook } from "./useRoundLook";

interface Props {
  round: RoundSummary;
  event: PlacedEvent;
  /** A second line, such as the reader's own result. */
  note?: string;
  selected?: boolean;
  onPress?: () => void;
}

export function RoundCard({ round, event, note, ...press }: Props) {
  const { title: state, tone } = useRoundLook(round, event);
  return (
    <Card
      {...press}
      title={t("live.round", { number: round.number })}
      tone={tone}
      lines={note ? [state, note] : [state]}
    />
  );
}
