import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { SegmentsProps } from "./choice";
import { size, typeScale, useTheme } from "./theme";

export function Segments<Value>({ label, options, value, onChange, style }: SegmentsProps<Value>) {
  const { scheme, colors } = useTheme();
  const labels = options.map((option) => option.label);
  const font = { color: colors.text, fontSize: typeScale.body.fontSize };
  // On Android the library gives each segment its test ID as its spoken name.
  const spokenNames = { testIDS: labels };
  return (
    <SegmentedControl
      {...spokenNames}
      aria-label={label}
      values={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const chosen = options[nativeEvent.selectedSegmentIndex];
        if (chosen) onChange(chosen.value);
      }}
      appearance={scheme}
      backgroundColor={colors.surface}
      tintColor={colors.raised}
      fontStyle={font}
      activeFontStyle={{ ...font, fontWeight: "700" }}
      style={[{ height: size.touch }, style]}
    />
  );
}
