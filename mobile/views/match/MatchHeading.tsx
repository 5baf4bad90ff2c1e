import type { Match } from "../../../core/contracts/matches";
import type { RoundClock } from "../../../core/contracts/roundClock";
import {
  Badge,
  ClockFace,
  Column,
  Row,
  Text,
  TimeInPlay,
  scoreCaveat,
  tableBadge,
} from "../../components";
import { t } from "../../i18n";

interface Props {
  match: Match;
  clock: RoundClock | null;
}

/** Where the game is, how it stands, and how long is left. */
export function MatchHeading({ match, clock }: Props) {
  const caveat = scoreCaveat(match);
  return (
    <Row wrap gap="small" justify="space-between">
      <Column gap="tiny">
        <Text role="heading" aria-level={2} variant="numeral">
          {match.playerBId === null ? t("match.bye") : t("match.table", { table: match.table })}
        </Text>
        <Row gap="small">
          <Badge {...tableBadge(match)} />
          {caveat ? (
            <Text variant="caption" quiet>
              {caveat}
            </Text>
          ) : (
            <TimeInPlay match={match} variant="caption" quiet />
          )}
        </Row>
      </Column>
      {clock && match.state !== "confirmed" && <ClockFace clock={clock} />}
    </Row>
  );
}
