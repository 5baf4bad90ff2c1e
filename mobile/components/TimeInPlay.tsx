import type { Match } from "../../core/contracts/matches";
import { timeInPlayMs } from "../../core/live/tables";
import { MINUTE_MS } from "../../core/rounds/clock";
import { formatDuration } from "../utils/durations";
import { useServerTime } from "../utils/serverClock";
import { Text, type TextProps } from "./Text";

/** It ticks by itself, so that the row around it is not redrawn. */
export function TimeInPlay({ match, ...text }: TextProps & { match: Match }) {
  const nowMs = useServerTime(MINUTE_MS, match.startedAt ? Date.parse(match.startedAt) : 0);
  const elapsedMs = timeInPlayMs(match, nowMs);
  return elapsedMs === null ? null : (
    <Text tabular numberOfLines={1} {...text}>
      {formatDuration(elapsedMs)}
    </Text>
  );
}
