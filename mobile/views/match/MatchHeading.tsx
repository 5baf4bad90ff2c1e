import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { withExtraMinutes } from "../../../core/rounds/clock";
import {
  Badge,
  ClockFace,
  Column,
  type PlacedEvent,
  Row,
  Text,
  TimeInPlay,
  scoreCaveat,
  tableBadge,
  useStartNote,
} from "../../components";
import { t } from "../../i18n";

interface Props {
  match: Match;
  round: RoundSummary;
  event: PlacedEvent | undefined;
}

/** Where the game is, how it stands, and how long is left. */
export function MatchHeading({ match, round, event }: Props) {
  const { extraMinutes: minutes } = match;
  const clock = round.clock && withExtraMinutes(round.clock, minutes);
  const start = useStartNote(round, event);
  const caveat = scoreCaveat(match);
  return (
    <Row wrap gap="small" justify="space-between">
      <Column gap="tiny">
        <Text role="heading" aria-level={2} variant="numeral">
          {match.playerBId === null ? t("match.bye") : t("match.table", { table: match.table })}
        </Text>
        <Row gap="small">
          <Badge {...tableBadge(match)} />
          {minutes > 0 && (
            <Badge tone="attention" title={t("live.desk.extraTime.badge", { minutes })} />
          )}
          {caveat ? (
            <Text variant="caption" quiet>
              {caveat}
            </Text>
          ) : (
            <TimeInPlay match={match} variant="caption" quiet />
          )}
        </Row>
      </Column>
      {!!start && match.state === "waiting" && (
        <Text variant="heading" tone="accent">
          {start}
        </Text>
      )}
      {clock && match.state !== "confirmed" && <ClockFace clock={clock} />}
    </Row>
  );
}
