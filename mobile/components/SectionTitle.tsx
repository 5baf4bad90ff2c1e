import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, trailing, style }: Props) {
  return (
    <Row gap="small" justify="space-between" style={style}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
