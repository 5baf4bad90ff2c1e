import { type StyleProp, StyleSheet, type TextStyle } from "react-native";
import { Field, type FieldProps, useFieldBox } from "./Field";
import { Input, type InputProps } from "./Input";
import { space, useTheme } from "./theme";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "style" | "onChange"> {
  onChange?: (text: string) => void;
  disabled?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  inputStyle,
  onChange,
  disabled,
  ...input
}: TextFieldProps) {
  const { scheme, colors } = useTheme();
  const box = useFieldBox(error);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        editable={!disabled}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        onChangeText={onChange}
        {...input}
        style={[
          box,
          input.multiline && styles.multiline,
          disabled && { color: colors.quiet },
          inputStyle,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingVertical: space.medium, textAlignVertical: "top" },
});
