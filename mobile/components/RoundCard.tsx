import type { RoundSummary } from "../../core/contracts/rounds";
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
  const state = t(`live.roundState.${round.state}`);
  return (
    <Card
      {...press}
      title={t("live.round", { number: round.number })}
      tone={tones[round.state]}
      lines={note ? [state, note] : [state]}
    />
  );
}
