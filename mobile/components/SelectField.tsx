import { View } from "react-native";
import { Field, type FieldProps, useFieldBox } from "./Field";
import { OptionPicker } from "./OptionPicker";
import type { SelectProps } from "./choice";

export function SelectField<Value>({
  error,
  hint,
  style,
  ...select
}: FieldProps & SelectProps<Value>) {
  const { color, fontSize: _fontSize, ...box } = useFieldBox(error);
  return (
    <Field label={select.label} error={error} hint={hint} style={style}>
      <View style={[box, { paddingHorizontal: 0 }]}>
        <OptionPicker {...select} dropdownIconColor={color} style={{ color }} />
      </View>
    </Field>
  );
}
