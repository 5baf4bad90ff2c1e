import dayjs from "dayjs";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { Notification } from "../../../core/contracts/notifications";
import { EmptyState, GroupedList, IconButton, Screen } from "../../components";
import { t } from "../../i18n";
import { useNotificationLog } from "../../models/notifications";
import { useSession } from "../../utils/session";
import { ActionError } from "../shared/ActionError";
import { Loaded } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { NotificationRow } from "./NotificationRow";
import { openSubject } from "./openSubject";

function dayOf({ createdAt }: Notification) {
  const day = dayjs(createdAt);
  if (day.isSame(dayjs(), "day")) return t("notifications.today");
  if (day.isSame(dayjs().subtract(1, "day"), "day")) return t("notifications.yesterday");
  return day.format("dddd D MMMM");
}

function Log() {
  const log = useNotificationLog();
  return (
    <Loaded query={log}>
      {(notifications) => (
        <GroupedList
          items={notifications}
          keyOf={({ id }) => id}
          sectionOf={dayOf}
          header={log.error && <ActionError error={log.error} />}
          empty={
            <EmptyState
              icon={Bell}
              title={t("notifications.emptyTitle")}
              message={t("notifications.emptyMessage")}
            />
          }
          onRefresh={log.refetch}
          onEndReached={log.loadMore}
          renderItem={(notification, position) => (
            <NotificationRow
              {...position}
              notification={notification}
              onPress={() => openSubject(notification.path)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function NotificationsScreen() {
  const { signedIn } = useSession();
  return (
    <Screen
      title={t("notifications.title")}
      parent="/profile"
      actions={
        signedIn && (
          <IconButton
            icon={SlidersHorizontal}
            label={t("notifications.chooseTypes")}
            onPress={() => router.push("/settings")}
          />
        )
      }
    >
      {signedIn ? <Log /> : <SignInPrompt message={t("notifications.signInMessage")} />}
    </Screen>
  );
}
