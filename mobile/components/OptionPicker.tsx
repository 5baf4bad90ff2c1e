import { Picker, type PickerProps } from "@react-native-picker/picker";
import { t } from "../i18n";
import type { SelectProps } from "./choice";

type Props<Value> = SelectProps<Value> &
  Pick<PickerProps, "style" | "itemStyle" | "dropdownIconColor">;

export function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = t("common.choose"),
  disabled,
  ...look
}: Props<Value>) {
  const chosen = options.some((option) => option.value === value);
  return (
    <Picker
      {...look}
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={chosen ? String(value) : ""}
      onValueChange={(picked) => {
        const option = options.find((candidate) => String(candidate.value) === picked);
        if (option) onChange(option.value);
      }}
    >
      {!chosen && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}
