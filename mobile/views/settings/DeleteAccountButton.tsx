import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState } from "react";
import { Button, ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useDeleteAccount } from "../../models/signOut";
import { UnsentWarning } from "../shared/UnsentWarning";
import { useLeaveAccount } from "./useLeaveAccount";

export function DeleteAccountButton() {
  const leave = useLeaveAccount();
  const deletion = useDeleteAccount(() => leave(t("account.deletion.done")));
  const [asking, setAsking] = useState(false);

  function ask() {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <Button variant="plain" tone="bad" title={t("account.deletion.action")} onPress={ask} />
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        icon={UserRoundX}
        title={t("account.deletion.title")}
        message={t("account.deletion.message")}
        confirmTitle={t("account.deletion.confirm")}
        loading={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={() => deletion.mutate({})}
      >
        <UnsentWarning />
      </ConfirmSheet>
    </>
  );
}
