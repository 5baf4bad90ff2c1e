import { memo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { RoundClock } from "../../core/contracts/roundClock";
import { MINUTE_MS } from "../../core/rounds/clock";
import { t } from "../i18n";
import { formatCountdown } from "../utils/durations";
import { useTimeLeft } from "../utils/useTimeLeft";
import { Column } from "./Stack";
import { Text } from "./Text";
import { scaledType } from "./scaledType";
import type { Tone } from "./theme";

const LAST_CALL_MS = 15 * MINUTE_MS;

interface Props {
  clock: RoundClock | null;
  /** Larger for a screen across the hall, or smaller where room is short. */
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

function readingOf(clock: RoundClock | null, leftMs: number): { caption: string; tone?: Tone } {
  if (!clock) return { caption: t("live.clock.notStarted"), tone: "neutral" };
  if (leftMs === 0) return { caption: t("live.clock.over"), tone: "bad" };
  if (!clock.runningSince) return { caption: t("live.clock.paused"), tone: "attention" };
  return { caption: t("live.clock.left"), tone: leftMs <= LAST_CALL_MS ? "attention" : undefined };
}

export const ClockFace = memo(function ClockFace({ clock, scale = 1, style }: Props) {
  const leftMs = useTimeLeft(clock ?? { remainingMs: 0, runningSince: null });
  const { caption, tone } = readingOf(clock, leftMs);
  return (
    <Column accessible role="timer" style={style}>
      <Text variant="display" tabular tone={tone} style={scaledType("display", scale)}>
        {formatCountdown(leftMs)}
      </Text>
      <Text
        variant="caption"
        quiet
        tone={tone}
        style={scaledType("caption", Math.sqrt(Math.max(1, scale)))}
      >
        {caption}
      </Text>
    </Column>
  );
});
