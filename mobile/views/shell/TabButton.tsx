import { StyleSheet, View } from "react-native";
import {
  CountBubble,
  type Glyph,
  Icon,
  Text,
  Touchable,
  radius,
  space,
  useTheme,
} from "../../components";
import { t } from "../../i18n";

interface Props {
  title: string;
  icon: Glyph;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ title, icon, count, selected, onPress }: Props) {
  const { colors, tones } = useTheme();
  const color = selected ? tones.accent.text : colors.quiet;
  const label = count
    ? t("common.labelled", { label: title, value: t("common.needAttention", { count }) })
    : title;
  return (
    <Touchable role="tab" label={label} selected={selected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, selected && { backgroundColor: tones.accent.tint }]}>
        <Icon icon={icon} size={22} color={color} />
        <CountBubble count={count} style={styles.count} />
      </View>
      <Text
        variant="caption"
        bold={selected}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: space.large, paddingVertical: space.tiny, borderRadius: radius.pill },
  count: { position: "absolute", top: -2, left: 32 },
});
