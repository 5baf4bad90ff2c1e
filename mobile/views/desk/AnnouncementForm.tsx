import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { announcementSchema } from "../../../core/contracts/desk";
import { Button, TextField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useAnnouncement } from "../../models/desk";
import { typedAnnouncements } from "../../models/typed";
import { ActionError } from "../shared/ActionError";
import { useDeviceWriter } from "../shared/useDeviceWriter";

interface Props {
  tournamentId: string;
  onDone(): void;
}

export function AnnouncementForm({ tournamentId, onDone }: Props) {
  const write = useDeviceWriter();
  const keep = (typed: string) => write(() => typedAnnouncements.keep(tournamentId, typed));
  const text = useAnnouncement(tournamentId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { text: typedAnnouncements.get(tournamentId) ?? text },
  });
  const pin = useAction(api.setAnnouncement, {
    replaces: { text },
    onSuccess: () => void keep(""),
  });
  const save = (body: { text: string }) =>
    pin.mutate({ ...byId(tournamentId), body }, { onSuccess: onDone });
  return (
    <>
      <Controller
        control={control}
        name="text"
        rules={{ onChange: ({ target }) => keep(target.value) }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            autoFocus
            label={t("live.desk.announcement.label")}
            hint={t("live.desk.announcement.hint")}
            error={fieldState.error?.message}
            onSubmitEditing={() => handleSubmit(save)()}
          />
        )}
      />
      <ActionError error={pin.error} />
      <Button
        title={t("live.desk.announcement.pin")}
        loading={pin.isPending}
        onPress={() => handleSubmit(save)()}
      />
      {!!text && (
        <Button
          variant="plain"
          title={t("live.desk.announcement.takeDown")}
          disabled={pin.isPending}
          onPress={() => save({ text: "" })}
        />
      )}
    </>
  );
}
