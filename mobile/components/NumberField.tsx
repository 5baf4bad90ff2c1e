import { useState } from "react";
import { TextField, type TextFieldProps } from "./TextField";

interface Props extends Omit<TextFieldProps, "value" | "onChange"> {
  value: number | null | undefined;
  /** Gets null when the field is empty, and NaN when it holds something other than a number. */
  onChange: (value: number | null) => void;
  decimal?: boolean;
}

function readNumber(text: string, decimal?: boolean) {
  const typed = text.trim();
  if (typed === "") return null;
  // "2,000" is two thousand to some and two to others, so it is neither.
  const shape = decimal ? /^-?(\d+[.,]?|\d*\.\d+|\d*,\d{1,2})$/ : /^-?\d+$/;
  return shape.test(typed) ? Number(typed.replace(",", ".")) : NaN;
}

export function NumberField({ value = null, onChange, decimal, ...rest }: Props) {
  // What was typed ("12.", "007") stays on screen for as long as it still means the value.
  const [typed, setTyped] = useState("");
  const shown = Object.is(readNumber(typed, decimal), value) ? typed : String(value ?? "");
  return (
    <TextField
      inputMode={decimal ? "decimal" : "numeric"}
      {...rest}
      value={shown}
      onChange={(text) => {
        setTyped(text);
        onChange(readNumber(text, decimal));
      }}
    />
  );
}
