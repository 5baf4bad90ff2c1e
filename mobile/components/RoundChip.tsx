import type { ComponentProps } from "react";
import { t } from "../i18n";
import { Chip } from "./Chip";
import type { RoundCard } from "./RoundCard";
import { dotted } from "./dotted";
import { useRoundLook } from "./useRoundLook";

/** A round's card in little, for where the tables need the room. */
export function RoundChip({ round, event, note, ...press }: ComponentProps<typeof RoundCard>) {
  const { title: state, tone } = useRoundLook(round, event);
  const title = t("live.round", { number: round.number });
  return (
    <Chip {...press} dot={tone} title={dotted(title, note)} label={dotted(title, state, note)} />
  );
}
