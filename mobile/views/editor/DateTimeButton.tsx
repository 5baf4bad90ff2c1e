import Calendar from "lucide-react-native/icons/calendar";
import { formatEventTime } from "../../../core/events/eventTime";
import { FieldButton } from "../../components";
import type { DateTimeInputProps } from "./DateTimeField";

const HOUR = 3_600_000;

type Props = Omit<DateTimeInputProps, "onChange"> & { onPress: (start: Date) => void };

/** Shows an instant on a zone's clock. A press passes on the instant, or the next whole hour. */
export function DateTimeButton({ value, timeZone, onPress, ...button }: Props) {
  const text = value && formatEventTime(value, { format: "inPerson", timeZone });
  return (
    <FieldButton
      {...button}
      icon={Calendar}
      text={text}
      onPress={() => onPress(new Date(value || Math.ceil(Date.now() / HOUR) * HOUR))}
    />
  );
}
