import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { t } from "../i18n";
import { useTheme } from "./theme";

interface Props {
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Loading({ label = t("common.loading"), style }: Props) {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size="large"
      color={tones.accent.mark}
      style={[{ padding: 40 }, style]}
    />
  );
}
