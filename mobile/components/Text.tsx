import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { styleWith } from "./styleWith";
import { type TextVariant, type Tone, typeScale, useTheme } from "./theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  quiet?: boolean;
  bold?: boolean;
  tabular?: boolean;
  center?: boolean;
  color?: string;
}

const roundedVariants: TextVariant[] = ["display", "figure", "numeral"];

export function Text({
  variant = "body",
  tone,
  quiet,
  bold,
  tabular,
  center,
  color,
  style,
  ...rest
}: TextProps) {
  const { colors, tones, roundedFont } = useTheme();
  const rounded = roundedVariants.includes(variant);
  const plainColor = quiet ? colors.quiet : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={rounded ? 1.4 : undefined}
      {...rest}
      style={[
        styles.shrink,
        styles[variant],
        bold && styles.bold,
        tabular && styles.tabular,
        center && styles.center,
        rounded && roundedFont,
        styleWith("color", color ?? (tone ? tones[tone].text : plainColor)),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  shrink: { flexShrink: 1 },
  bold: { fontWeight: "700" },
  tabular: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});
