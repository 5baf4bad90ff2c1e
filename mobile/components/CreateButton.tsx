import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { radius, size, useTheme } from "./theme";

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: Glyph;
}

/** Goes in a screen's `floating` slot. */
export function CreateButton({ icon = Plus, style, ...rest }: Props) {
  const { colors, tones } = useTheme();
  return (
    <Touchable {...rest} style={[styles.button, { backgroundColor: tones.accent.text }, style]}>
      <Icon icon={icon} size={28} color={colors.onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.floating,
    height: size.floating,
    alignItems: "center",
    borderRadius: radius.pill,
  },
});
