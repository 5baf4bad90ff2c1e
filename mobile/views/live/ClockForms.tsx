import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { clockStartSchema } from "../../../core/contracts/roundClock";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { DEFAULT_ROUND_MINUTES } from "../../../core/rounds/clock";
import { Button } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { MinutesField } from "./MinutesField";

interface Props {
  round: RoundSummary;
  onDone(): void;
}

const useMinutesForm = (minutes: number) =>
  useForm({ resolver: zodResolver(clockStartSchema), defaultValues: { minutes } });

export function StartClockForm({ round, onDone }: Props) {
  const { control, handleSubmit } = useMinutesForm(DEFAULT_ROUND_MINUTES);
  const start = useAction(api.startClock);
  const submit = handleSubmit((body) =>
    start.mutate({ params: { id: round.id }, body }, { onSuccess: onDone }),
  );
  return (
    <>
      <Controller
        control={control}
        name="minutes"
        render={(input) => (
          <MinutesField
            {...input}
            label={t("live.clock.length")}
            hint={t("live.clock.startHint")}
            presets={[120, 150, 180, 210]}
          />
        )}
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
      <Controller
        control={control}
        name="minutes"
        render={(input) => (
          <MinutesField {...input} label={t("live.clock.minutes")} presets={[5, 10, 15, 30]} />
        )}
      />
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
