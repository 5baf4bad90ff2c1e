import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Column } from "./Stack";
import { Text } from "./Text";
import { radius, space, useTheme } from "./theme";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="tiny" style={style}>
      <Text bold>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" bold tone="bad">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" quiet>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** The box that every kind of field shares. */
export function useFieldBox(error?: string) {
  const { colors, tones } = useTheme();
  return {
    ...box,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? tones.bad.mark : colors.line,
  };
}

const box = {
  minHeight: 48,
  paddingHorizontal: space.medium,
  borderWidth: StyleSheet.hairlineWidth,
  borderRadius: radius.medium,
  // Safari zooms in on a field whose text is any smaller.
  fontSize: 16,
};
