import type { Placing } from "../../../core/contracts/stats";
import { formatEventDay } from "../../../core/events/eventTime";
import { formatRecord } from "../../../core/standings/figures";
import { Badge, Column, ListRow, Text, dotted } from "../../components";
import { t } from "../../i18n";

export function PlacingRow({ placing, onPress }: { placing: Placing; onPress(): void }) {
  const { name, rank, playerCount: count, final, dropped } = placing;
  const details = [
    formatEventDay(placing.startAt, placing),
    placing.faction,
    formatRecord(placing),
  ];
  const notes = [!final && t("stats.profile.running"), dropped && t("standings.dropped")];
  return (
    <ListRow
      chevron
      title={name}
      label={[t("stats.profile.placingLabel", { name, rank, count }), ...notes, ...details]
        .filter(Boolean)
        .join(", ")}
      badges={
        <>
          {!final && <Badge tone="accent" title={t("stats.profile.running")} />}
          {dropped && <Badge title={t("standings.dropped")} />}
        </>
      }
      subtitle={
        <Text variant="caption" quiet>
          {dotted(...details)}
        </Text>
      }
      trailing={
        <Column align="flex-end">
          <Text variant="figure" tabular tone={final && rank === 1 ? "attention" : undefined}>
            #{rank}
          </Text>
          <Text variant="caption" quiet>
            {t("stats.profile.outOf", { count })}
          </Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}
