import { Notice } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { useSignInGate } from "../shared/useSignInGate";

/** For screens that would otherwise treat their owner as a visitor without saying why. */
export function ExpiredSignIn() {
  const { expired } = useSession();
  const { signIn } = useSignInGate();
  if (!expired) return null;
  return (
    <Notice
      tone="attention"
      title={t("account.signIn.expiredTitle")}
      message={t("account.signIn.expiredNotice")}
      actions={[{ title: t("connection.signIn"), onPress: signIn }]}
    />
  );
}
