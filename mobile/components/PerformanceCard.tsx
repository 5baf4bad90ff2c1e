import type { ReactNode } from "react";
import type { Performance } from "../../core/contracts/stats";
import { formatRecord } from "../../core/standings/figures";
import { t } from "../i18n";
import { Group } from "./Group";
import { OutcomeBar } from "./OutcomeBar";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { formatPercent } from "./formatPercent";

interface Props {
  performance: Performance;
  children?: ReactNode;
}

/** A player's win rate, record and average VP. */
export function PerformanceCard({ performance, children }: Props) {
  const figures = [
    { label: t("stats.winRate"), value: formatPercent(performance.winRate) },
    { label: t("standings.record"), value: formatRecord(performance) },
    { label: t("stats.averageVp"), value: performance.averageVp.toFixed(1) },
  ];
  return (
    <Group padded>
      <Row wrap gap="small" justify="space-around">
        {figures.map(({ label, value }) => (
          <Column
            key={label}
            align="center"
            accessible
            role="group"
            aria-label={t("common.labelled", { label, value })}
          >
            <Text variant="display">{value}</Text>
            <Text variant="caption" quiet>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <OutcomeBar performance={performance} />
      {children}
    </Group>
  );
}
