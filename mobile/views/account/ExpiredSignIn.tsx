import { Notice } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { useSignInGate } from "../shared/useSignInGate";

export function ExpiredSignIn() {
  const { user, expired } = useSession();
  const { signIn } = useSignInGate();
  if (!expired) return null;
  if (user?.guestOf)
    return (
      <Notice tone="attention" title={t("door.guest.endedTitle")} message={t("door.guest.ended")} />
    );
  return (
    <Notice
      tone="attention"
      title={t("account.signIn.expiredTitle")}
      message={t("account.signIn.expiredNotice")}
      actions={[{ title: t("connection.signIn"), onPress: signIn }]}
    />
  );
}
