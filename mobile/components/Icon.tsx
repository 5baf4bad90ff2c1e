import type { LucideIcon } from "lucide-react-native";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { type Tone, useTheme } from "./theme";

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Icon({ icon: Drawing, size = 20, tone, color, label, style }: Props) {
  const { colors, tones } = useTheme();
  const access = label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...access} style={style}>
      <Drawing size={size} color={color ?? (tone ? tones[tone].mark : colors.quiet)} />
    </View>
  );
}
