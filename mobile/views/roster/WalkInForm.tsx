import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { type WalkIn, walkInSchema } from "../../../core/contracts/roster";
import { FACTIONS } from "../../../core/lists";
import { Button, SearchSelectField, TextField } from "../../components";
import { CountryField } from "../../components/CountryField";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";

interface Props {
  initial?: WalkIn;
  submitTitle: string;
  saving: { isPending: boolean; error: Error | null };
  onSubmit: (walkIn: WalkIn) => void;
}

const factions = FACTIONS.map(({ name, otherNames }) => ({
  value: name,
  label: name,
  keywords: otherNames.join(" "),
})).sort((a, b) => a.label.localeCompare(b.label));

export function WalkInForm({ initial, submitTitle, saving, onSubmit }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(walkInSchema),
    defaultValues: initial ?? { displayName: "", faction: null, nationality: null },
  });
  const submit = handleSubmit((walkIn) => onSubmit(walkIn));
  return (
    <>
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t("roster.walkIn.name")}
            error={fieldState.error?.message}
            autoFocus={!initial}
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <Controller
        control={control}
        name="faction"
        render={({ field: { value, onChange }, fieldState }) => (
          <SearchSelectField
            allowTyped
            label={t("roster.walkIn.faction")}
            placeholder={t("roster.walkIn.unknown")}
            options={factions}
            value={value ?? null}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="nationality"
        render={({ field: { value, onChange } }) => (
          <CountryField
            label={t("roster.walkIn.nationality")}
            placeholder={t("roster.walkIn.unknown")}
            value={value ?? null}
            onChange={onChange}
          />
        )}
      />
      <ActionError error={saving.error} />
      <Button title={submitTitle} loading={saving.isPending} onPress={submit} />
    </>
  );
}
