import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { type Tone, space } from "./theme";
import { useIsCramped } from "./useIsCramped";

interface Props {
  label: string;
  value: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function FactRow({ label, value, icon, tone, style }: Props) {
  const plain = typeof value === "string" || typeof value === "number";
  const isCramped = useIsCramped();
  return (
    <Row wrap={isCramped} justify="space-between" style={[styles.row, style]}>
      <Row gap="small" style={!isCramped && styles.label}>
        {icon && <Icon icon={icon} size={16} />}
        <Text quiet>{label}</Text>
      </Row>
      {plain ? (
        <Text bold tabular tone={tone} style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, columnGap: space.large, paddingVertical: space.tiny },
  label: { maxWidth: "65%" },
  value: { flexGrow: 1, textAlign: "right" },
});
