import X from "lucide-react-native/icons/x";
import { Column, Field, type FieldProps, IconButton, Row } from "../../components";
import { t } from "../../i18n";
import { DateTimeInput } from "./DateTimeInput";

export interface DateTimeInputProps {
  label: string;
  /** An ISO instant. */
  value: string | null | undefined;
  /** The IANA zone whose clock the user reads and sets. */
  timeZone: string;
  onChange: (instant: string | null) => void;
  error?: string;
  disabled?: boolean;
}

type Props = FieldProps & DateTimeInputProps & { clearable?: boolean };

export function DateTimeField({ hint, style, clearable, ...input }: Props) {
  const { label, value, error, disabled, onChange } = input;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Row>
        <Column flex>
          <DateTimeInput {...input} />
        </Column>
        {clearable && !!value && (
          <IconButton
            icon={X}
            label={t("common.labelled", { label: t("common.clear"), value: label })}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
