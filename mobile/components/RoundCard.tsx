import type { RoundSummary } from "../../core/contracts/rounds";
import { isCutShort } from "../../core/live/cutShort";
import { t } from "../i18n";
import { Card } from "./Card";
import type { Tone } from "./theme";

const tones: Record<RoundSummary["state"], Tone> = {
  draft: "attention",
  published: "accent",
  closed: "good",
};

interface Props {
  round: RoundSummary;
  /** A second line, such as the reader's own result. */
  note?: string;
  selected?: boolean;
  onPress?: () => void;
}

export function RoundCard({ round, note, ...press }: Props) {
  const cutShort = isCutShort(round);
  const state = t(`live.roundState.${cutShort ? "cutShort" : round.state}`);
  return (
    <Card
      {...press}
      title={t("live.round", { number: round.number })}
      tone={cutShort ? "neutral" : tones[round.state]}
      lines={note ? [state, note] : [state]}
    />
  );
}
