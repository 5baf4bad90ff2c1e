import { Text, type TextProps, scaledType } from "../../components";
import { useBoardScale } from "./boardScale";

export function BoardText({ variant = "body", style, ...text }: TextProps) {
  const size = scaledType(variant, useBoardScale());
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...text}
      variant={variant}
      style={[size, style]}
    />
  );
}
