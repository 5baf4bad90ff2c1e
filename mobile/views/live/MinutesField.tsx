import { MINUTE_MS } from "../../../core/rounds/clock";
import { Chip, ChipBar, NumberField } from "../../components";
import { formatDuration } from "../../utils/durations";

interface Props {
  field: { value: number | undefined; onChange(minutes: number | null): void };
  fieldState: { error?: { message?: string } };
  label: string;
  hint?: string;
  presets: number[];
}

/** What a form's `Controller` renders for a number of minutes. */
export function MinutesField({ field, fieldState, label, hint, presets }: Props) {
  return (
    <>
      <ChipBar wrap>
        {presets.map((minutes) => (
          <Chip
            key={minutes}
            title={formatDuration(minutes * MINUTE_MS)}
            selected={field.value === minutes}
            onPress={() => field.onChange(minutes)}
          />
        ))}
      </ChipBar>
      <NumberField label={label} hint={hint} {...field} error={fieldState.error?.message} />
    </>
  );
}
