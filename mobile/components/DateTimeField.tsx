import X from "lucide-react-native/icons/x";
import { t } from "../i18n";
import { DateTimeInput } from "./DateTimeInput";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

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
