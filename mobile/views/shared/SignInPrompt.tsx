import LogIn from "lucide-react-native/icons/log-in";
import { EmptyState } from "../../components";
import { t } from "../../i18n";
import { useSignInGate } from "./useSignInGate";

/** What a visitor sees in place of content that needs an account. */
export function SignInPrompt({ message = t("connection.signInMessage") }: { message?: string }) {
  const { signIn } = useSignInGate();
  return (
    <EmptyState
      icon={LogIn}
      title={t("connection.signInTitle")}
      message={message}
      action={{ title: t("connection.signIn"), onPress: signIn }}
    />
  );
}
