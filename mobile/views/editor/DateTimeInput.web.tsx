import { useState } from "react";
import { useFieldBox, useTheme } from "../../components";
import type { DateTimeInputProps } from "./DateTimeField";

export function DateTimeInput({ label, clock, onChange, error }: DateTimeInputProps) {
  const { scheme } = useTheme();
  const { paddingHorizontal, ...box } = useFieldBox(error);
  // Typing passes through times that are none, such as the year 0202 or a skipped hour.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={!!error}
      max="9999-12-31T23:59"
      value={typed ?? clock}
      onBlur={() => clock && setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(/^[1-9]\d{3}-/.test(target.value) ? target.value : "");
      }}
      style={{
        ...box,
        width: "100%",
        boxSizing: "border-box",
        paddingInline: paddingHorizontal,
        borderStyle: "solid",
        fontFamily:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        colorScheme: scheme,
      }}
    />
  );
}
