import { Notice } from "../../components";
import { t } from "../../i18n";
import { useStranger } from "../../utils/serverTrust";
import { useSession } from "../../utils/session";
import { useSignInGate } from "../shared/useSignInGate";
import { StrangerNotice } from "../shell/StrangerNotice";

/** For screens that would otherwise treat their owner as a visitor without saying why. */
export function ExpiredSignIn() {
  const { user, expired } = useSession();
  const { signIn } = useSignInGate();
  const stranger = useStranger();
  if (stranger) return <StrangerNotice stranger={stranger} />;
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
