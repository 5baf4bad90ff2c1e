import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { LEADERBOARD_MIN_GAMES, type Leader, type Stats } from "../../../core/contracts/stats";
import { EmptyState, GroupedList, RankRow, Sheet, Text, formatPercent } from "../../components";
import { t } from "../../i18n";
import { useLeaderboard } from "../../models/stats";
import { useSession } from "../../utils/session";
import { Pending, usableData } from "../shared/Loaded";
import { refreshOtherEvents } from "../shared/useRefreshWhileShown";
import { SeasonFigures } from "./SeasonFigures";

const minimum = { count: LEADERBOARD_MIN_GAMES };

const summaryOf = ({ games, winRate }: Leader) =>
  t("stats.leaderboard.summary", {
    games: t("stats.gameCount", { count: games }),
    winRate: formatPercent(winRate),
  });

export function LeaderboardView({ stats: { season } }: { stats: Stats }) {
  const query = useLeaderboard(season.id);
  const userId = useSession().user?.id;
  const [chosen, choose] = useState<Leader>();
  const leaders = usableData(query);

  return (
    <>
      <GroupedList
        items={leaders ?? []}
        keyOf={({ playerId }) => playerId}
        onRefresh={refreshOtherEvents}
        onEndReached={query.loadMore}
        empty={
          leaders && (
            <EmptyState
              icon={Trophy}
              title={t("stats.leaderboard.emptyTitle")}
              message={t("stats.leaderboard.emptyMessage", minimum)}
            />
          )
        }
        footer={
          !leaders || query.hasNextPage ? (
            <Pending query={query} />
          ) : (
            leaders.length > 0 && (
              <Text variant="caption" quiet>
                {t("stats.leaderboard.legend", minimum)}
              </Text>
            )
          )
        }
        renderItem={(leader, position) => (
          <RankRow
            {...position}
            entry={leader}
            subtitle={summaryOf(leader)}
            mine={leader.playerId === userId}
            onPress={() => choose(leader)}
          />
        )}
      />
      <Sheet
        visible={!!chosen}
        onClose={() => choose(undefined)}
        title={chosen?.displayName ?? ""}
        subtitle={season.name}
      >
        {chosen && <SeasonFigures player={chosen} />}
      </Sheet>
    </>
  );
}
