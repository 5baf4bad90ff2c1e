import Trophy from "lucide-react-native/icons/trophy";
import { StyleSheet } from "react-native";
import type { Standing } from "../../../core/contracts/standings";
import { formatRecord } from "../../../core/standings/figures";
import { Column, Icon, Text, radius, space, useTheme } from "../../components";
import { t } from "../../i18n";

const TALLEST = 104;
const STEP = 18;

/** Players who share a rank stand equally high. */
export function PodiumStep({ standing }: { standing: Standing }) {
  const { colors, tones } = useTheme();
  const { rank, displayName: name, faction } = standing;
  const won = rank === 1;
  const points = t("standings.points", { count: standing.points });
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
          {standing.points} {t("standings.pointsShort", { count: standing.points })} ·{" "}
          {formatRecord(standing)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  trophy: { alignSelf: "center" },
  block: { padding: space.tiny, borderRadius: radius.medium },
});
