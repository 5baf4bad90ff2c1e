import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";
import { useState } from "react";
import { useFieldBox, useTheme } from "../../components";
import type { DateTimeInputProps } from "./DateTimeField";

dayjs.extend(utc);
dayjs.extend(timezone);

// A year passes through 0002, 0020 and 0202 while it is typed.
const readClock = (clock: string, timeZone: string) =>
  /^[1-9]\d{3}-/.test(clock) ? dayjs.tz(clock, timeZone).toISOString() : null;

export function DateTimeInput({
  label,
  value,
  timeZone,
  onChange,
  error,
  disabled,
}: DateTimeInputProps) {
  const { scheme } = useTheme();
  const { paddingHorizontal, ...box } = useFieldBox(error);
  const [typed, setTyped] = useState("");
  const clock = value ? dayjs(value).tz(timeZone).format("YYYY-MM-DDTHH:mm") : "";
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={!!error}
      disabled={disabled}
      max="9999-12-31T23:59"
      value={readClock(typed, timeZone) === (value || null) ? typed : clock}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(readClock(target.value, timeZone));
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
