import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import { formatEventTime, thisDevice } from "../../../core/events/eventTime";
import { clockAt } from "../../../core/events/timeZones";
import { FieldButton } from "../../components";
import type { DateTimeInputProps } from "./DateTimeField";

/** The phones' pickers want a date in a zone. In one with no clock changes, that is a plain clock. */
export const PICKER_ZONE = "UTC";

export const pickedClock = (picked: Date) => clockAt(picked.toISOString(), PICKER_ZONE);

const plain = { format: "inPerson", timeZone: PICKER_ZONE } as const;

type Props = Omit<DateTimeInputProps, "onChange"> & { onPress: (start: Date) => void };

/** A press passes on where the picker starts: at the clock, or at the next whole hour. */
export function DateTimeButton({ clock, onPress, ...button }: Props) {
  const text = clock && formatEventTime(`${clock}Z`, plain, { ...thisDevice, ...plain });
  const start = () => clock || dayjs().add(1, "hour").format("YYYY-MM-DDTHH:00");
  return (
    <FieldButton
      {...button}
      icon={Calendar}
      text={text}
      onPress={() => onPress(new Date(`${start()}Z`))}
    />
  );
}
