import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { clockStartSchema } from "../../../core/contracts/roundClock";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { DEFAULT_ROUND_MINUTES, MINUTE_MS } from "../../../core/rounds/clock";
import { Button, Chip, ChipBar, NumberField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { formatDuration } from "../../utils/durations";
import { ActionError } from "../shared/ActionError";

interface Props {
  round: RoundSummary;
  onDone(): void;
}

const useMinutesForm = (minutes: number) =>
  useForm({ resolver: zodResolver(clockStartSchema), defaultValues: { minutes } });

interface MinutesFieldProps {
  control: ReturnType<typeof useMinutesForm>["control"];
  label: string;
  hint?: string;
  presets: number[];
}

function MinutesField({ control, presets, ...words }: MinutesFieldProps) {
  return (
    <Controller
      control={control}
      name="minutes"
      render={({ field, fieldState }) => (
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
          <NumberField {...words} {...field} error={fieldState.error?.message} />
        </>
      )}
    />
  );
}

export function StartClockForm({ round, onDone }: Props) {
  const { control, handleSubmit } = useMinutesForm(DEFAULT_ROUND_MINUTES);
  const start = useAction(api.startClock);
  const submit = handleSubmit((body) =>
    start.mutate({ params: { id: round.id }, body }, { onSuccess: onDone }),
  );
  return (
    <>
      <MinutesField
        control={control}
        label={t("live.clock.length")}
        hint={t("live.clock.startHint")}
        presets={[120, 150, 180, 210]}
      />
      <ActionError error={start.error} />
      <Button title={t("live.clock.start")} loading={start.isPending} onPress={submit} />
    </>
  );
}

export function ChangeTimeForm({ round: { id, version }, onDone }: Props) {
  const { control, handleSubmit } = useMinutesForm(5);
  const extend = useAction(api.extendClock);
  const submit = (sign: 1 | -1) =>
    handleSubmit(({ minutes }) =>
      extend.mutate(
        { params: { id }, body: { minutes: sign * minutes, version } },
        { onSuccess: onDone },
      ),
    );
  return (
    <>
      <MinutesField control={control} label={t("live.clock.minutes")} presets={[5, 10, 15, 30]} />
      <ActionError error={extend.error} />
      <Button title={t("live.clock.add")} loading={extend.isPending} onPress={submit(1)} />
      <Button
        variant="plain"
        title={t("live.clock.takeOff")}
        disabled={extend.isPending}
        onPress={submit(-1)}
      />
    </>
  );
}
