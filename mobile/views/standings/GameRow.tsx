import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { type Game, winRateOf } from "../../../core/standings";
import { formatMeasure } from "../../../core/standings/figures";
import { Badge, Column, ListRow, OutcomeMark, Text, dotted } from "../../components";
import { t } from "../../i18n";

interface Props {
  game: Game;
  ranking: Measure[];
  opponent?: Standing;
  onPress?: () => void;
}

/** One result from a player's side. It shows what the game adds to the event's measures. */
export function GameRow({ game, ranking, opponent, onPress }: Props) {
  const isBye = game.opponentId === null;
  const details = [
    t("standings.games.round", { number: game.roundNumber }),
    ranking.includes("battlePoints") && t("standings.games.earned", { count: game.battlePoints }),
    opponent &&
      ranking.includes("strengthOfSchedule") &&
      t("standings.games.opponentPoints", { count: opponent.points }),
    opponent &&
      ranking.includes("opponentWinRate") &&
      t("standings.games.opponentRate", {
        rate: formatMeasure("opponentWinRate", winRateOf(opponent)),
      }),
  ];
  return (
    <ListRow
      title={
        opponent?.displayName ?? t(isBye ? "standings.games.bye" : "standings.games.formerPlayer")
      }
      badges={game.forfeited && <Badge title={t("standings.games.forfeit")} />}
      subtitle={
        <Column>
          {!!opponent?.faction && (
            <Text variant="caption" numberOfLines={1}>
              {opponent.faction}
            </Text>
          )}
          <Text variant="caption" quiet>
            {dotted(...details)}
          </Text>
        </Column>
      }
      leading={<OutcomeMark outcome={game.outcome} />}
      trailing={
        <Column align="flex-end">
          <Text variant="heading" tabular>
            {t("standings.games.vp", { vp: game.vp })}
          </Text>
          {!isBye && (
            <Text variant="caption" quiet tabular>
              {t("standings.games.against", { vp: game.opponentVp })}
            </Text>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
