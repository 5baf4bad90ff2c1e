import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, View } from "react-native";
import { Field, type FieldProps, useFieldBox } from "./Field";
import { Icon } from "./Icon";
import { OptionPicker } from "./OptionPicker";
import type { SelectProps } from "./choice";
import { space } from "./theme";

const bareSelect = { appearance: "none", fontFamily: "System", paddingRight: 40 };

export function SelectField<Value>({
  error,
  hint,
  style,
  ...select
}: FieldProps & SelectProps<Value>) {
  const box = useFieldBox(error);
  return (
    <Field label={select.label} error={error} hint={hint} style={style}>
      <View style={styles.frame}>
        <OptionPicker {...select} style={[box, bareSelect]} />
        <Icon icon={ChevronDown} size={18} style={styles.icon} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  icon: { position: "absolute", right: space.medium, pointerEvents: "none" },
});
