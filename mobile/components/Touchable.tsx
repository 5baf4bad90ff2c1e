import { type ReactNode, useEffect, useState } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { DOUBLE_TAP, oncePerDoubleTap } from "./doubleTap";
import { size } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says, where the text inside isn't enough. */
  label?: string;
  selected?: boolean;
  /** For a stepper, where quick taps on one spot each count. */
  repeatable?: boolean;
  /** What a press agrees to, if others can change that. A change disables it for a moment. */
  agreesTo?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  role = "button",
  label,
  selected,
  repeatable,
  agreesTo,
  onPress,
  style,
  ...rest
}: TouchableProps) {
  const [seen, setSeen] = useState(agreesTo);
  useEffect(() => {
    if (seen === agreesTo) return;
    const timer = setTimeout(() => setSeen(agreesTo), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [seen, agreesTo]);
  const disabled = rest.disabled || (agreesTo !== undefined && seen !== agreesTo);
  // ARIA calls a chosen button "pressed"; phones call it "selected".
  const selection =
    role === "button"
      ? { accessibilityState: { selected }, "aria-pressed": selected }
      : { "aria-selected": selected };
  return (
    <Pressable
      // A press begun on one thing never ends on another.
      key={agreesTo}
      role={role}
      aria-label={label}
      onPress={oncePerDoubleTap(onPress, repeatable)}
      {...selection}
      {...rest}
      disabled={disabled}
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
