import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { Button, TextField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";

interface Props {
  registrationId: string;
  club: string | null;
  onDone: () => void;
}

export function ClubForm({ registrationId, club, onDone }: Props) {
  const set = useAction(api.setClub, { replaces: { club } });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(api.setClub.body),
    defaultValues: { club: club ?? "" },
  });
  const save = handleSubmit((body) =>
    set.mutate({ params: { id: registrationId }, body }, { onSuccess: onDone }),
  );
  return (
    <>
      <FormField control={control} name="club">
        {({ value, ...field }) => (
          <TextField
            {...field}
            label={t("roster.walkIn.club")}
            hint={t("roster.walkIn.clubHint")}
            autoCapitalize="words"
            value={value ?? ""}
            onSubmitEditing={() => save()}
          />
        )}
      </FormField>
      <ActionError error={set.error} />
      {formState.isDirty && (
        <Button title={t("roster.player.saveClub")} loading={set.isPending} onPress={save} />
      )}
    </>
  );
}
