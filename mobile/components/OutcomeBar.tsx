import type { Performance } from "../../core/contracts/stats";
import { t } from "../i18n";
import { ProgressBar } from "./ProgressBar";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { styleWith } from "./styleWith";
import { space } from "./theme";

/** Wins, losses and draws as one bar, with the same in figures under it. */
export function OutcomeBar({ performance }: { performance: Performance }) {
  const { games, wins, losses, draws } = performance;
  return (
    <Column gap="tiny">
      <ProgressBar
        label={t("standings.recordLabel", { wins, losses, draws })}
        total={games}
        segments={[
          { value: wins, tone: "good" },
          { value: losses, tone: "bad" },
          { value: draws, tone: "neutral" },
        ]}
      />
      <Row wrap justify="space-between" style={styleWith("columnGap", space.small)}>
        <Text variant="caption" quiet tabular>
          {t("stats.counts", { wins, losses, draws })}
        </Text>
        <Text variant="caption" quiet tabular>
          {t("stats.gameCount", { count: games })}
        </Text>
      </Row>
    </Column>
  );
}
