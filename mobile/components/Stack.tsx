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

export function Column({ gap = "none", align, justify, flex, wrap, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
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
