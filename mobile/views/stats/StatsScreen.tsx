import { useState } from "react";
import { Screen, Segments, SelectField } from "../../components";
import { t } from "../../i18n";
import { useStats } from "../../models/stats";
import { Loaded } from "../shared/Loaded";
import { useRefreshWhileShown } from "../shared/useRefreshWhileShown";
import { FactionView } from "./FactionView";
import { LeaderboardView } from "./LeaderboardView";
import { PlayerView } from "./PlayerView";

const views = { leaderboard: LeaderboardView, player: PlayerView, faction: FactionView };
type ViewName = keyof typeof views;

export function StatsScreen() {
  const [seasonId, setSeasonId] = useState<string>();
  const [viewName, setViewName] = useState<ViewName>("leaderboard");
  const query = useStats(seasonId);
  // The picker stays when the chosen season fails to load, so that there is a way back.
  const choices = useStats(undefined).data;
  const View = views[viewName];
  useRefreshWhileShown();

  return (
    <Screen
      tab
      title={t("common.tabs.stats")}
      pinned={
        choices && (
          <>
            <SelectField
              label={t("stats.season")}
              options={choices.seasons.map(({ id, name }) => ({ value: id, label: name }))}
              value={seasonId ?? choices.season.id}
              onChange={(id) => setSeasonId(id === choices.season.id ? undefined : id)}
            />
            <Segments
              options={(Object.keys(views) as ViewName[]).map((value) => ({
                value,
                label: t(`stats.views.${value}`),
              }))}
              value={viewName}
              onChange={setViewName}
            />
          </>
        )
      }
    >
      <Loaded query={query}>{(stats) => <View key={stats.season.id} stats={stats} />}</Loaded>
    </Screen>
  );
}
