import { zodResolver } from "@hookform/resolvers/zod";
import KeyRound from "lucide-react-native/icons/key-round";
import Swords from "lucide-react-native/icons/swords";
import { Controller, useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { Button, TextField } from "../../components";
import { t } from "../../i18n";
import { awaitCode, useRequestCode } from "../../models/signIn";
import { useSession } from "../../utils/session";
import { GuestPrompt } from "../door/GuestPrompt";
import { ActionError } from "../shared/ActionError";
import { StepIntro } from "./StepIntro";

export function EmailStep({ suggested = "" }: { suggested?: string }) {
  const { user, signedIn: isGuest } = useSession();
  const expiredUser = !user?.guestOf && user;
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(api.requestCode.body),
    defaultValues: { email: suggested },
  });
  const submit = handleSubmit(({ email }) => request.isPending || request.mutate(email));

  return (
    <>
      {isGuest ? (
        <GuestPrompt />
      ) : expiredUser ? (
        <StepIntro
          icon={KeyRound}
          tone="attention"
          title={t("account.signIn.expiredTitle")}
          message={t("account.signIn.expiredMessage", { email: expiredUser.email })}
        />
      ) : (
        <StepIntro
          icon={Swords}
          title={t("account.signIn.emailTitle")}
          message={t("account.signIn.emailMessage")}
        />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t("account.signIn.email")}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <ActionError error={request.error} />
      <Button title={t("account.signIn.sendCode")} loading={request.isPending} onPress={submit} />
      <Button
        variant="plain"
        title={t("account.signIn.haveCode")}
        onPress={handleSubmit(({ email }) => awaitCode(email, false))}
      />
    </>
  );
}
