import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { type Tone, radius, useTheme } from "./theme";

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function Emblem({ icon, tone = "accent", size = 72 }: Props) {
  const { tint, text } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
