import { openSettings } from "expo-linking";
import BellOff from "lucide-react-native/icons/bell-off";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useNotificationPermission } from "../../models/notificationDevice";

export function PermissionNotice() {
  const { permission, ask } = useNotificationPermission();
  if (permission !== "denied" && permission !== "askable") return null;
  const action =
    permission === "denied"
      ? { title: t("notifications.permission.openSettings"), onPress: openSettings }
      : { title: t("notifications.permission.allow"), onPress: ask };
  return (
    <Notice
      tone="attention"
      icon={BellOff}
      title={t(`notifications.permission.${permission}Title`)}
      message={t("notifications.permission.message")}
      actions={[action]}
    />
  );
}
