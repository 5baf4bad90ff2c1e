import { StyleSheet } from "react-native";
import type { Measure } from "../../core/contracts/formats";
import type { WinLossDraw } from "../../core/contracts/standings";
import { formatRecord } from "../../core/standings/figures";
import { t } from "../i18n";
import { ListRow, type ListRowProps } from "./ListRow";
import { Movement, describeMovement } from "./Movement";
import { Column } from "./Stack";
import { Text } from "./Text";
import { groupScore } from "./groupScore";

export interface RankRowProps extends Omit<
  ListRowProps,
  "title" | "leading" | "trailing" | "label"
> {
  entry: WinLossDraw & { rank: number; displayName: string; points: number; movement?: number };
  /** What `points` counts, if not plain points. */
  measure?: Measure;
  /** What a screen reader adds for the subtitle and the badges. */
  spoken?: (string | null | false)[];
}

/** A player in any ranking: place on the left, points and record on the right. */
export function RankRow({ entry, measure, spoken = [], ...row }: RankRowProps) {
  const { rank, displayName, points, wins, losses, draws, movement = 0 } = entry;
  const score = groupScore(points, measure);
  const label = [
    t("standings.rowLabel", {
      rank,
      name: displayName,
      points: score.inFull,
    }),
    t("standings.recordLabel", { wins, losses, draws }),
    describeMovement(movement),
    ...spoken,
  ];
  return (
    <ListRow
      {...row}
      title={displayName}
      label={label.filter(Boolean).join(", ")}
      leading={
        <Column align="center" style={styles.rank}>
          <Text variant="figure" tabular quiet tone={row.mine ? "accent" : undefined}>
            {rank}
          </Text>
          <Movement places={movement} />
        </Column>
      }
      trailing={
        <Column align="flex-end">
          <Text variant="caption" quiet>
            <Text variant="figure" tabular>
              {points}
            </Text>{" "}
            {score.unit}
          </Text>
          <Text variant="caption" quiet tabular>
            {formatRecord(entry)}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 40 } });
