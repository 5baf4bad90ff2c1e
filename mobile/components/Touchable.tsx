import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { size } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says, where the text inside isn't enough. */
  label?: string;
  selected?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  role = "button",
  label,
  selected,
  disabled,
  onPress,
  style,
  ...rest
}: TouchableProps) {
  // ARIA calls a chosen button "pressed"; phones call it "selected".
  const selection =
    role === "button"
      ? { accessibilityState: { selected }, "aria-pressed": selected }
      : { "aria-selected": selected };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      {...selection}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: "center",
    userSelect: "none",
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
