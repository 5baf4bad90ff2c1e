import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { profileSchema } from "../../../core/contracts/accounts";
import { Button, CountryField, TextField } from "../../components";
import { t } from "../../i18n";
import { useUpdateProfile } from "../../models/account";
import { useSession } from "../../utils/session";
import { ActionError } from "../shared/ActionError";

interface Props {
  submitTitle: string;
  /** For an account that has yet to choose one. */
  suggestedName?: string;
  onSaved?: () => void;
}

export function ProfileForm({ submitTitle, suggestedName = "", onSaved }: Props) {
  const { user } = useSession();
  const update = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user?.named ? user.displayName : suggestedName,
      nationality: user?.nationality ?? "",
    },
  });
  const submit = handleSubmit((body) => update.mutate({ body }, { onSuccess: onSaved }));

  return (
    <>
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t("account.profile.displayName")}
            error={fieldState.error?.message}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="nationality"
        render={({ field, fieldState }) => (
          <CountryField
            value={field.value || null}
            onChange={field.onChange}
            label={t("account.profile.nationality")}
            placeholder={t("account.profile.chooseCountry")}
            hint={t("account.profile.nationalityHint")}
            error={fieldState.error && t("account.profile.noCountry")}
          />
        )}
      />
      <ActionError error={update.error} />
      <Button title={submitTitle} loading={update.isPending} onPress={submit} />
    </>
  );
}
