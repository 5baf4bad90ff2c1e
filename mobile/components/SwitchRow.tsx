import { Pressable, StyleSheet, Switch } from "react-native";
import { RowFrame, type RowFrameProps } from "./RowFrame";
import { Row } from "./Stack";
import { Text } from "./Text";
import { oncePerDoubleTap } from "./doubleTap";
import { palettes, space, useTheme } from "./theme";

interface Props extends Pick<RowFrameProps, "first" | "last" | "style"> {
  title: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

const thumb = palettes.light.colors.raised;

// react-native-web colours the thumb of a switch that is on through a prop of its own.
const thumbColors = { thumbColor: thumb, activeThumbColor: thumb };

export function SwitchRow({ title, subtitle, value, disabled, onChange, ...frame }: Props) {
  const { tones } = useTheme();
  return (
    <RowFrame {...frame}>
      <Row style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={oncePerDoubleTap(() => onChange(!value))}
          style={styles.text}
        >
          <Text variant="heading">{title}</Text>
          {!!subtitle && <Text quiet>{subtitle}</Text>}
        </Pressable>
        <Switch
          accessible
          accessibilityLabel={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: tones.neutral.mark, true: tones.accent.mark }}
          {...thumbColors}
        />
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.medium },
  text: { flex: 1, justifyContent: "center", gap: 2, minHeight: 56, padding: space.medium },
});
