import { StyleSheet, View } from "react-native";
import { Dot } from "./Dot";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { type Tone, radius, space, useTheme } from "./theme";

interface Props extends Pick<
  TouchableProps,
  "label" | "selected" | "onPress" | "style" | "children"
> {
  title: string;
  tone?: Tone;
  lines?: string[];
}

export function Card({ title, tone = "neutral", lines = [], style, children, ...press }: Props) {
  const { colors, tones } = useTheme();
  const look = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: press.selected ? tones.accent.mark : colors.surface,
    },
    style,
  ];
  const content = (
    <>
      <Row gap="small">
        <Dot tone={tone} size={12} />
        <Text variant="heading" tone={tone} numberOfLines={1}>
          {title}
        </Text>
      </Row>
      <Column>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant={index ? "caption" : "body"}
            quiet={index > 0}
            numberOfLines={1}
          >
            {line}
          </Text>
        ))}
        {children}
      </Column>
    </>
  );
  return press.onPress ? (
    <Touchable {...press} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 160,
    minHeight: 80,
    justifyContent: "space-between",
    padding: space.small,
    borderWidth: 2,
    borderRadius: radius.medium,
  },
});
