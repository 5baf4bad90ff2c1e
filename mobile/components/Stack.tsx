import { View, type ViewProps, type ViewStyle } from "react-native";
import { styleWith } from "./styleWith";
import { type Space, space } from "./theme";

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  flex?: boolean;
  wrap?: boolean;
}

function stack(direction: ViewStyle["flexDirection"], usualAlign?: StackProps["align"]) {
  return function Stack({ gap, align, justify, flex, wrap, style, ...rest }: StackProps) {
    return (
      <View
        {...rest}
        style={[
          styleWith("flexDirection", direction),
          styleWith("alignItems", align ?? usualAlign),
          styleWith("justifyContent", justify),
          gap && styleWith("gap", space[gap]),
          flex && styleWith("flex", 1),
          wrap && styleWith("flexWrap", "wrap"),
          style,
        ]}
      />
    );
  };
}

export const Column = stack(undefined);
export const Row = stack("row", "center");
