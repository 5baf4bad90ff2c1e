import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { readSignInLink } from "../../../core/signInCode";
import { Screen, goBack } from "../../components";
import { t } from "../../i18n";
import { stopAwaitingCode, useAwaitedCode, useCodesArePrinted } from "../../models/signIn";
import { inAppPath } from "../../utils/inAppPath";
import { useSession } from "../../utils/session";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { LinkStep } from "./LinkStep";
import { WelcomeStep } from "./WelcomeStep";

function CurrentStep({ suggested, guestName }: { suggested?: string; guestName?: string }) {
  const { hasAccount, user } = useSession();
  const awaited = useAwaitedCode();
  const printed = useCodesArePrinted();
  const [lastTried, setLastTried] = useState(suggested);
  if (hasAccount) return user?.named ? null : <WelcomeStep suggestedName={guestName} />;
  if (!awaited) return <EmailStep suggested={lastTried ?? user?.email} />;
  const changeAddress = () => {
    setLastTried(awaited.email);
    void stopAwaitingCode();
  };
  const origin = !awaited.asked ? "atHand" : printed ? "printed" : "mailed";
  return <CodeStep email={awaited.email} origin={origin} onChangeAddress={changeAddress} />;
}

export function SignInScreen() {
  const { from, "#": fragment } = useLocalSearchParams();
  const origin = from === "/sign-in" ? "/" : inAppPath(from);
  const { hasAccount, user } = useSession();
  const [guestName] = useState(user?.guestOf ? user.displayName : undefined);
  const [discarded, setDiscarded] = useState<string>();
  const link = readSignInLink(fragment);
  const linkWaits =
    !!link && link.code !== discarded && !(hasAccount && user?.email === link.email);
  const done = hasAccount && !!user?.named && !linkWaits;
  useFocusEffect(useCallback(() => void (done && goBack(origin)), [done, origin]));

  return (
    <Screen scroll title={t("account.signIn.title")} parent={origin}>
      {linkWaits ? (
        <LinkStep key={link.code} link={link} onDiscard={() => setDiscarded(link.code)} />
      ) : (
        <CurrentStep suggested={link?.email} guestName={guestName} />
      )}
    </Screen>
  );
}
