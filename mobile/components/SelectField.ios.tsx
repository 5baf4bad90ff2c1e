import { useState } from "react";
import { t } from "../i18n";
import { Button } from "./Button";
import { Field, type FieldProps } from "./Field";
import { FieldButton } from "./FieldButton";
import { OptionPicker } from "./OptionPicker";
import { Sheet } from "./Sheet";
import type { SelectProps } from "./choice";
import { useTheme } from "./theme";

export function SelectField<Value>({
  error,
  hint,
  style,
  ...select
}: FieldProps & SelectProps<Value>) {
  const { label, options, value, placeholder, disabled } = select;
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={close} title={label}>
        <OptionPicker {...select} itemStyle={{ color: colors.text }} />
        <Button title={t("common.done")} onPress={close} />
      </Sheet>
    </Field>
  );
}
