import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "./Text";
import { type Tone, radius, space, useTheme } from "./theme";

interface Props {
  count?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** How many things wait behind a tab or a button. Draws nothing for none. */
export function CountBubble({ count, tone = "bad", style }: Props) {
  const { colors, tones } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.bubble, { backgroundColor: tones[tone].text }, style]}>
      <Text
        variant="caption"
        bold
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        color={colors.onFill}
      >
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    paddingHorizontal: space.tiny,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
