import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { type WalkIn, walkInSchema } from "../../../core/contracts/roster";
import { DISPOSITIONS } from "../../../core/lists";
import { Button, CountryField, SelectField, TextField } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";
import { FactionField } from "./FactionField";

interface Props {
  initial?: WalkIn;
  submitTitle: string;
  saving: { isPending: boolean; error: Error | null };
  onSubmit: (walkIn: WalkIn) => void;
}

const dispositions = DISPOSITIONS.map(({ name }) => ({ value: name, label: name }));

export function WalkInForm({ initial, submitTitle, saving, onSubmit }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(walkInSchema),
    defaultValues: initial ?? { displayName: "", faction: null, nationality: null },
  });
  const submit = handleSubmit((walkIn) => onSubmit(walkIn));
  return (
    <>
      <FormField control={control} name="displayName">
        {(field) => (
          <TextField
            {...field}
            label={t("roster.walkIn.name")}
            autoFocus={!initial}
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={() => submit()}
          />
        )}
      </FormField>
      <FormField control={control} name="faction">
        {(field) => (
          <FactionField
            placeholder={t("roster.walkIn.unknown")}
            {...field}
            value={field.value ?? null}
          />
        )}
      </FormField>
      <FormField control={control} name="nationality">
        {(field) => (
          <CountryField
            label={t("roster.walkIn.nationality")}
            placeholder={t("roster.walkIn.unknown")}
            {...field}
            value={field.value ?? null}
          />
        )}
      </FormField>
      <FormField control={control} name="disposition">
        {({ value, ...field }) => (
          <SelectField
            {...field}
            label={t("roster.walkIn.disposition")}
            options={[{ value: "", label: t("roster.walkIn.unknown") }, ...dispositions]}
            value={value ?? ""}
          />
        )}
      </FormField>
      <FormField control={control} name="club">
        {({ value, ...field }) => (
          <TextField
            {...field}
            label={t("roster.walkIn.club")}
            hint={t("roster.walkIn.clubHint")}
            autoCapitalize="words"
            value={value ?? ""}
          />
        )}
      </FormField>
      <ActionError error={saving.error} />
      <Button title={submitTitle} loading={saving.isPending} onPress={submit} />
    </>
  );
}
