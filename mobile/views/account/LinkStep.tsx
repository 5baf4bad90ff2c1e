import KeyRound from "lucide-react-native/icons/key-round";
import type { SignInLink } from "../../../core/signInCode";
import { Button } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { ActionError } from "../shared/ActionError";
import { StepIntro } from "./StepIntro";
import { useSignInStep } from "./useSignInStep";

interface Props {
  link: SignInLink;
  onDiscard: () => void;
}

/** Waits for a tap, since mail scanners open links, and so that nobody is signed in unawares. */
export function LinkStep({ link, onDiscard }: Props) {
  const { hasAccount, user } = useSession();
  const signIn = useSignInStep();
  const { email } = link;

  if (hasAccount && user) {
    return (
      <>
        <StepIntro
          icon={KeyRound}
          tone="attention"
          title={t("account.signIn.link.otherTitle")}
          message={t("account.signIn.link.otherMessage", { email, current: user.email })}
        />
        <Button title={t("account.signIn.link.stay")} onPress={onDiscard} />
      </>
    );
  }
  return (
    <>
      <StepIntro
        icon={KeyRound}
        title={t("account.signIn.link.title")}
        message={t("account.signIn.link.message", { email })}
      />
      <ActionError error={signIn.error} />
      <Button
        title={t("account.signIn.title")}
        loading={signIn.isPending}
        onPress={() => signIn.mutate({ body: link })}
      />
      <Button variant="plain" title={t("account.signIn.link.useCode")} onPress={onDiscard} />
    </>
  );
}
