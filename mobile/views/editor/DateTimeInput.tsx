import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTimeButton } from "./DateTimeButton";
import type { DateTimeInputProps } from "./DateTimeField";

/** Android has no combined picker: it asks for the day, then for the time. */
export function DateTimeInput({ onChange, ...button }: DateTimeInputProps) {
  const ask = (mode: "date" | "time", value: Date, then: (picked: Date) => void) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: button.timeZone,
      onValueChange: (_event, picked) => then(picked),
    });
  return (
    <DateTimeButton
      {...button}
      onPress={(start) =>
        ask("date", start, (day) => ask("time", day, (instant) => onChange(instant.toISOString())))
      }
    />
  );
}
