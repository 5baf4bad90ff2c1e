import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { t } from "../../i18n";
import { ProfileForm } from "./ProfileForm";
import { StepIntro } from "./StepIntro";

export function WelcomeStep({ suggestedName }: { suggestedName?: string }) {
  return (
    <>
      <StepIntro
        icon={UserRoundPen}
        title={t("account.signIn.welcomeTitle")}
        message={t("account.signIn.welcomeMessage")}
      />
      <ProfileForm submitTitle={t("account.signIn.continue")} suggestedName={suggestedName} />
    </>
  );
}
