import { StyleSheet } from "react-native";
import type { Match, Result } from "../../../core/contracts/matches";
import { Column, Row, type StackProps, Text } from "../../components";
import { t } from "../../i18n";
import { describeEntry } from "./wording";

interface Props extends StackProps {
  names: Pick<Match, "nameA" | "nameB">;
  score: Result;
}

/** Two lines, each a player's name with their victory points. */
export function ScoreLines({ names, score, ...rest }: Props) {
  if ("forfeit" in score) return <Text bold>{describeEntry(names, score)}</Text>;
  const lines = [
    { name: names.nameA, vp: score.vpA },
    { name: names.nameB ?? "", vp: score.vpB },
  ];
  return (
    <Column {...rest}>
      {lines.map(({ name, vp }, index) => (
        <Row
          key={index}
          accessible
          role="group"
          aria-label={t("match.hasVp", { name, vp })}
          gap="medium"
          justify="space-between"
        >
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="figure" tabular style={styles.vp}>
            {vp}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A long name gives way, never the number.
  name: { flex: 1, minWidth: 0 },
  vp: { flexShrink: 0 },
});
