import { StyleSheet } from "react-native";
import type { FactionStats } from "../../core/contracts/stats";
import { t } from "../i18n";
import { ListRow } from "./ListRow";
import { OutcomeBar } from "./OutcomeBar";
import type { RowFrameProps } from "./RowFrame";
import { Column } from "./Stack";
import { Text } from "./Text";
import { formatPercent } from "./formatPercent";

export function FactionRow({ stats, ...frame }: RowFrameProps & { stats: FactionStats }) {
  const { faction, games, wins, losses, draws } = stats;
  const winRate = formatPercent(stats.winRate);
  return (
    <ListRow
      {...frame}
      title={faction}
      label={t("stats.faction.label", {
        faction,
        winRate,
        games: t("stats.gameCount", { count: games }),
        record: t("standings.recordLabel", { wins, losses, draws }),
      })}
      subtitle={<OutcomeBar performance={stats} />}
      trailing={
        <Column align="flex-end" style={styles.rate}>
          <Text variant="figure" tabular>
            {winRate}
          </Text>
          <Text variant="caption" quiet>
            {t("stats.winRate")}
          </Text>
        </Column>
      }
    />
  );
}

// As wide as "100%", so that the bars of all rows end in line.
const styles = StyleSheet.create({ rate: { minWidth: 64 } });
