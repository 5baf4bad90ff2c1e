import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Platform, StyleSheet, View } from "react-native";
import { Field, type FieldProps, useFieldBox } from "./Field";
import { Icon } from "./Icon";
import { OptionPicker } from "./OptionPicker";
import type { SelectProps } from "./choice";
import { space } from "./theme";

export function SelectField<Value>({
  error,
  hint,
  style,
  ...select
}: FieldProps & SelectProps<Value>) {
  const { color, fontSize, paddingHorizontal, ...box } = useFieldBox(error);
  const { backgroundColor, borderRadius } = box;
  // Android's picker takes only a colour, and its own arrow is painted out.
  const bareSelect = Platform.OS === "web" && {
    appearance: "none",
    flex: 1,
    borderWidth: 0,
    borderRadius,
    backgroundColor,
    fontFamily: "System",
    fontSize,
    paddingLeft: paddingHorizontal,
    paddingRight: 40,
  };
  return (
    <Field label={select.label} error={error} hint={hint} style={style}>
      <View style={[box, styles.frame]}>
        <OptionPicker
          {...select}
          dropdownIconColor={backgroundColor}
          style={[{ color }, bareSelect]}
        />
        <Icon icon={ChevronDown} size={18} style={styles.icon} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  icon: { position: "absolute", right: space.medium, pointerEvents: "none" },
});
