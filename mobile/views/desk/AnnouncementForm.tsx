import { zodResolver } from "@hookform/resolvers/zod";
import type { RefObject } from "react";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { announcementSchema } from "../../../core/contracts/desk";
import { Button, TextField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useAnnouncement } from "../../models/desk";
import { ActionError } from "../shared/ActionError";

interface Props {
  tournamentId: string;
  /** What was typed before the sheet last closed. */
  typed: RefObject<string | null>;
  onDone(): void;
}

export function AnnouncementForm({ tournamentId, typed, onDone }: Props) {
  const text = useAnnouncement(tournamentId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: { text: typed.current ?? text },
  });
  const pin = useAction(api.setAnnouncement, {
    replaces: { text },
    onSuccess: () => (typed.current = null),
  });
  const save = (body: { text: string }) =>
    pin.mutate({ ...byId(tournamentId), body }, { onSuccess: onDone });
  return (
    <>
      <Controller
        control={control}
        name="text"
        rules={{ onChange: ({ target }) => (typed.current = target.value) }}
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
