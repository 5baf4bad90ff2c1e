import type { Standing } from "../../../core/contracts/standings";
import type { Game } from "../../../core/standings";
import { Badge, Column, ListRow, OutcomeMark, Text, dotted } from "../../components";
import { t } from "../../i18n";

interface Props {
  game: Game;
  opponent?: Standing;
  onPress?: () => void;
}

/** One result from a player's side. The opponent's points are what it adds to their schedule. */
export function GameRow({ game, opponent, onPress }: Props) {
  const isBye = game.opponentId === null;
  const details = [
    t("standings.games.round", { number: game.roundNumber }),
    opponent && t("standings.games.opponentPoints", { count: opponent.points }),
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
