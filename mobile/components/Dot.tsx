import { type StyleProp, View, type ViewStyle } from "react-native";
import { type Tone, radius, useTheme } from "./theme";

interface Props {
  tone?: Tone;
  color?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Dot({ tone = "neutral", color, size = 10, style }: Props) {
  const { tones } = useTheme();
  const backgroundColor = color ?? tones[tone].mark;
  return (
    <View
      style={[{ width: size, height: size, borderRadius: radius.pill, backgroundColor }, style]}
    />
  );
}
