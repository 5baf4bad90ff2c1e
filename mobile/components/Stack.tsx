import { View, type ViewProps, type ViewStyle } from "react-native";
import { type Space, space } from "./theme";

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  flex?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, flex, wrap, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { alignItems: align, justifyContent: justify },
        gap && { gap: space[gap] },
        flex && { flex: 1 },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
    />
  );
}

export function Row({ align = "center", style, ...rest }: StackProps) {
  return <Column {...rest} align={align} style={[{ flexDirection: "row" }, style]} />;
}
