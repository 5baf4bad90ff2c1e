import { openSettings } from "expo-linking";
import BellOff from "lucide-react-native/icons/bell-off";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useNotificationPermission } from "../../models/notificationDevice";

export function PermissionNotice() {
  const { permission, ask } = useNotificationPermission();
  if (!permission || permission === "granted" || permission === "unsupported") return null;
  const actions = {
    askable: [{ title: t("notifications.permission.allow"), onPress: ask }],
    denied: [{ title: t("notifications.permission.openSettings"), onPress: openSettings }],
    // A page can't link to the browser's settings, so the message says where they are.
    blockedByBrowser: [],
  };
  return (
    <Notice
      tone="attention"
      icon={BellOff}
      title={t(`notifications.permission.${permission}Title`)}
      message={t(
        `notifications.permission.${permission === "blockedByBrowser" ? "inBrowser" : "message"}`,
      )}
      actions={actions[permission]}
    />
  );
}
