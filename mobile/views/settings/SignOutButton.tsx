import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { Button, ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { signOut } from "../../models/signOut";
import { useSession } from "../../utils/session";
import { useUnsentCount } from "../../utils/unsent";
import { UnsentWarning } from "../shared/UnsentWarning";
import { useLeaveAccount } from "./useLeaveAccount";

export function SignOutButton() {
  const leave = useLeaveAccount();
  const isGuest = !!useSession().user?.guestOf;
  const losesWork = useUnsentCount() > 0;
  const [asking, setAsking] = useState(false);

  async function confirm() {
    setAsking(false);
    await signOut();
    leave(t("account.signOut.done"));
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={LogOut}
        title={t("account.signOut.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon={LogOut}
        danger={losesWork}
        title={t("account.signOut.title")}
        message={t(isGuest ? "door.guest.signOut" : "account.signOut.message")}
        confirmTitle={t(losesWork ? "account.signOut.confirmLoss" : "account.signOut.confirm")}
        onConfirm={confirm}
      >
        <UnsentWarning />
      </ConfirmSheet>
    </>
  );
}
