import { useState } from "react";
import { Field, type FieldProps } from "./Field";
import { FieldButton } from "./FieldButton";
import { OptionSearch, type OptionSearchProps } from "./OptionSearch";
import { Sheet } from "./Sheet";

interface Props extends FieldProps, OptionSearchProps {
  placeholder?: string;
  disabled?: boolean;
}

/** Picks from a long list, such as countries or factions, in a sheet with a search field. */
export function SearchSelectField({
  label,
  error,
  hint,
  style,
  placeholder,
  disabled,
  options,
  value,
  allowTyped,
  onChange,
}: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <FieldButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? value}
        placeholder={placeholder}
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} onClose={() => setOpen(false)} title={label}>
        <OptionSearch
          options={options}
          value={value}
          allowTyped={allowTyped}
          onChange={(chosen) => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      </Sheet>
    </Field>
  );
}
