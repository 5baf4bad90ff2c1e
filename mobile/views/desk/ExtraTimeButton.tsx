import { zodResolver } from "@hookform/resolvers/zod";
import AlarmClockPlus from "lucide-react-native/icons/alarm-clock-plus";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { type Match, extraTimeSchema } from "../../../core/contracts/matches";
import { Button, PillButton, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { MinutesField } from "../live/MinutesField";
import { ActionError } from "../shared/ActionError";

function ExtraTimeForm({ match, onDone }: { match: Match; onDone(): void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(extraTimeSchema),
    defaultValues: { extraMinutes: match.extraMinutes || 10 },
  });
  const give = useAction(api.setExtraTime, { replaces: match });
  const submit = handleSubmit((body) =>
    give.mutate({ ...byId(match.id), body }, { onSuccess: onDone }),
  );
  return (
    <>
      <Controller
        control={control}
        name="extraMinutes"
        render={(input) => (
          <MinutesField
            {...input}
            label={t("live.desk.extraTime.label")}
            presets={[0, 5, 10, 15, 30]}
          />
        )}
      />
      <ActionError error={give.error} />
      <Button title={t("live.desk.extraTime.save")} loading={give.isPending} onPress={submit} />
    </>
  );
}

export function ExtraTimeButton({ match }: { match: Match }) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  return (
    <>
      <PillButton
        icon={AlarmClockPlus}
        title={t("live.desk.extraTime.action")}
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        onClose={close}
        title={t("live.desk.extraTime.title", { table: match.table })}
      >
        <ExtraTimeForm match={match} onDone={close} />
      </Sheet>
    </>
  );
}
