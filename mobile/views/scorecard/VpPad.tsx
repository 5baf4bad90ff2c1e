import { StyleSheet, View } from "react-native";
import { Row, Text, Touchable, radius, space, useTheme } from "../../components";
import { t } from "../../i18n";

interface Props {
  values: number[];
  /** What the cell holds. */
  held: number | null;
  onPick(vp: number): void;
}

const LARGE_KEYS = 16;

/** A key for every value, so that a score is one tap of a thumb. */
export function VpPad({ values, held, onPick }: Props) {
  const { colors, tones } = useTheme();
  const isLarge = values.length <= LARGE_KEYS;
  const width = `${100 / (isLarge ? Math.min(4, values.length) : 6)}%` as const;
  return (
    <Row wrap style={styles.pad}>
      {values.map((vp) => (
        <View key={vp} style={[styles.slot, { width }]}>
          <Touchable
            label={t("match.scorecard.vp", { vp })}
            selected={vp === held}
            agreesTo={`${held}`}
            onPress={() => onPick(vp)}
            style={[
              styles.key,
              isLarge && styles.large,
              { backgroundColor: vp === held ? tones.accent.text : colors.surface },
            ]}
          >
            <Text
              variant={isLarge ? "display" : "figure"}
              center
              color={vp === held ? colors.onFill : undefined}
            >
              {vp}
            </Text>
          </Touchable>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { margin: -space.tiny / 2 },
  slot: { padding: space.tiny / 2 },
  key: { borderRadius: radius.medium },
  large: { minHeight: 60 },
});
