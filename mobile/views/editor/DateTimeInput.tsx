import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTimeButton, PICKER_ZONE, pickedClock } from "./DateTimeButton";
import type { DateTimeInputProps } from "./DateTimeField";

/** Android has no combined picker: it asks for the day, then for the time. */
export function DateTimeInput({ onChange, ...button }: DateTimeInputProps) {
  const ask = (mode: "date" | "time", value: Date, then: (picked: Date) => void) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, picked) => then(picked),
    });
  return (
    <DateTimeButton
      {...button}
      onPress={(start) =>
        ask("date", start, (day) => ask("time", day, (time) => onChange(pickedClock(time))))
      }
    />
  );
}
