import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet } from "react-native";
import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { formatRecord, leadingFigure } from "../../../core/standings/figures";
import {
  Column,
  Icon,
  Text,
  groupScore,
  radius,
  space,
  useIsCramped,
  useTheme,
} from "../../components";
import { t } from "../../i18n";

const TALLEST = 104;
const STEP = 18;

/** Players who share a rank stand equally high. */
export function PodiumStep({ standing, ranking }: { standing: Standing; ranking: Measure[] }) {
  const { colors, tones } = useTheme();
  const isCramped = useIsCramped();
  const { rank, displayName: name, faction } = standing;
  const won = rank === 1;
  const figure = leadingFigure(standing, ranking);
  const { inFull: points, unit } = groupScore(figure, ranking[0]);
  const block = {
    minHeight: TALLEST - STEP * (rank - 1),
    backgroundColor: won ? tones.attention.tint : colors.surface,
  };
  return (
    <Column
      flex
      gap="tiny"
      accessible
      role="group"
      aria-label={t("standings.rowLabel", { rank, name, points })}
    >
      {won && <Icon icon={Trophy} size={28} tone="attention" style={styles.trophy} />}
      <Column>
        <Text variant={won ? "heading" : "body"} bold center numberOfLines={3}>
          {name}
        </Text>
        {!!faction && (
          <Text variant="caption" quiet center numberOfLines={1}>
            {faction}
          </Text>
        )}
      </Column>
      <Column align="center" justify="center" style={[styles.block, block]}>
        <Text variant={won ? "numeral" : "display"} tone={won ? "attention" : undefined}>
          {rank}
        </Text>
        <Text variant="caption" quiet center tabular>
          {[`${figure} ${unit}`, formatRecord(standing)].join(isCramped ? "\n" : " · ")}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  trophy: { alignSelf: "center" },
  block: { padding: space.tiny, borderRadius: radius.medium },
});
