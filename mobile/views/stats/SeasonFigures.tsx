import { LEADERBOARD_MIN_GAMES, type Stats } from "../../../core/contracts/stats";
import { Column, FactRow, PerformanceCard } from "../../components";
import { t } from "../../i18n";

export function SeasonFigures({ player }: { player: NonNullable<Stats["player"]> }) {
  const missing = LEADERBOARD_MIN_GAMES - player.games;
  return (
    <PerformanceCard performance={player}>
      <Column>
        <FactRow
          label={t("stats.player.rank")}
          value={player.rank ?? t("stats.player.unranked", { count: missing })}
        />
        <FactRow label={t("stats.player.points")} value={player.points} />
      </Column>
    </PerformanceCard>
  );
}
