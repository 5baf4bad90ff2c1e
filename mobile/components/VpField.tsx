import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { Input, type InputProps } from "./Input";
import { RowFrame } from "./RowFrame";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { radius, size, space, typeScale, useTheme } from "./theme";

interface Props extends Omit<InputProps, "style"> {
  name: string;
  faction: string | null;
  mine?: boolean;
  error?: string;
}

/** A player's name with their victory points beside it. It belongs in a `Group`. */
export function VpField({ name, faction, mine, error, ...input }: Props) {
  const { scheme, colors, tones, roundedFont } = useTheme();
  const look = {
    color: colors.text,
    backgroundColor: colors.page,
    borderColor: error ? tones.bad.mark : colors.line,
  };
  return (
    <RowFrame mine={mine}>
      <Row gap="medium" style={styles.row}>
        <Column flex>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {!!faction && <Text quiet>{faction}</Text>}
          {!!error && (
            <Text role="alert" variant="caption" bold tone="bad">
              {error}
            </Text>
          )}
        </Column>
        <Input
          aria-label={t("match.vpOf", { name })}
          aria-invalid={!!error}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          keyboardAppearance={scheme}
          placeholder={t("match.vp")}
          placeholderTextColor={colors.quiet}
          {...input}
          style={[styles.input, roundedFont, look]}
        />
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    paddingVertical: space.small,
    paddingLeft: space.medium,
    paddingRight: space.small,
  },
  input: {
    width: 96,
    height: 56,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.medium,
    fontSize: typeScale.display.fontSize,
    fontWeight: typeScale.display.fontWeight,
    textAlign: "center",
  },
});
