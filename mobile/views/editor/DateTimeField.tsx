import X from "lucide-react-native/icons/x";
import { clockAt, instantAt } from "../../../core/events/timeZones";
import { Column, Field, type FieldProps, IconButton, Row } from "../../components";
import { t } from "../../i18n";
import { DateTimeInput } from "./DateTimeInput";

export interface DateTimeInputProps {
  label: string;
  /** A time on the wall, as `2027-03-28T09:00`, or empty. No input knows of zones. */
  clock: string;
  onChange: (clock: string) => void;
  error?: string;
}

interface Props extends FieldProps {
  label: string;
  /** An ISO instant, or empty. */
  value: string | null | undefined;
  /** The IANA zone whose clock the user reads and sets. */
  timeZone: string;
  onChange: (instant: string | null) => void;
  clearable?: boolean;
}

export function DateTimeField({ value, timeZone, onChange, clearable, ...field }: Props) {
  const { label, error } = field;
  return (
    <Field {...field}>
      <Row>
        <Column flex>
          <DateTimeInput
            label={label}
            error={error}
            clock={value ? clockAt(value, timeZone) : ""}
            onChange={(clock) => onChange(clock ? instantAt(clock, timeZone) : null)}
          />
        </Column>
        {clearable && !!value && (
          <IconButton
            icon={X}
            label={t("common.labelled", { label: t("common.clear"), value: label })}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
