import type { Match, Score } from "../../core/contracts/matches";
import { t } from "../i18n";
import { Column, Row, type StackProps } from "./Stack";
import { Text } from "./Text";

interface Props extends StackProps {
  names: Pick<Match, "nameA" | "nameB">;
  score: Score;
}

/** Two lines, each a player's name with their victory points. */
export function ScoreLines({ names, score, ...rest }: Props) {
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
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="figure" tabular style={{ flexShrink: 0 }}>
            {vp}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
