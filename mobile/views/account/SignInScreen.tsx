import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { Screen, goBack } from "../../components";
import { t } from "../../i18n";
import { stopAwaitingCode, useAwaitedAddress, useCodesArePrinted } from "../../models/signIn";
import { inAppPath } from "../../utils/inAppPath";
import { useSession } from "../../utils/session";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { WelcomeStep } from "./WelcomeStep";

function CurrentStep() {
  const { signedIn, user } = useSession();
  const awaited = useAwaitedAddress();
  const printed = useCodesArePrinted();
  const [lastTried, setLastTried] = useState<string>();
  if (signedIn) return user?.named ? null : <WelcomeStep />;
  if (!awaited) return <EmailStep suggested={lastTried ?? user?.email} />;
  const changeAddress = () => {
    setLastTried(awaited);
    void stopAwaitingCode();
  };
  return <CodeStep email={awaited} printed={printed} onChangeAddress={changeAddress} />;
}

export function SignInScreen() {
  const { from } = useLocalSearchParams();
  const origin = from === "/sign-in" ? "/" : inAppPath(from);
  const { signedIn, user } = useSession();
  const done = signedIn && !!user?.named;
  useFocusEffect(useCallback(() => void (done && goBack(origin)), [done, origin]));

  return (
    <Screen scroll title={t("account.signIn.title")} parent={origin}>
      <CurrentStep />
    </Screen>
  );
}
