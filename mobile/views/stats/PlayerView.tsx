import type { Stats } from "../../../core/contracts/stats";
import { GroupedList } from "../../components";
import { t } from "../../i18n";
import { SignInPrompt } from "../shared/SignInPrompt";
import { refreshOtherEvents } from "../shared/useRefreshWhileShown";
import { NoGames } from "./NoGames";
import { SeasonFigures } from "./SeasonFigures";

export function PlayerView({ stats: { player, season } }: { stats: Stats }) {
  return (
    <GroupedList
      items={player?.games ? [player] : []}
      keyOf={() => season.id}
      onRefresh={refreshOtherEvents}
      empty={
        player ? (
          <NoGames title={t("stats.player.emptyTitle")} />
        ) : (
          <SignInPrompt message={t("stats.player.signIn")} />
        )
      }
      renderItem={(own) => <SeasonFigures player={own} />}
    />
  );
}
