import Shield from "lucide-react-native/icons/shield";
import type { Stats } from "../../../core/contracts/stats";
import { EmptyState, FactionRow, GroupedList, Text } from "../../components";
import { t } from "../../i18n";
import { refreshOtherEvents } from "../shared/useRefreshWhileShown";

export function FactionView({ stats: { factions } }: { stats: Stats }) {
  return (
    <GroupedList
      items={factions}
      keyOf={({ faction }) => faction}
      onRefresh={refreshOtherEvents}
      empty={
        <EmptyState
          icon={Shield}
          title={t("stats.faction.emptyTitle")}
          message={t("stats.faction.emptyMessage")}
        />
      }
      footer={
        factions.length > 0 && (
          <Text variant="caption" quiet>
            {t("stats.faction.legend")}
          </Text>
        )
      }
      renderItem={(stats, position) => <FactionRow {...position} stats={stats} />}
    />
  );
}
