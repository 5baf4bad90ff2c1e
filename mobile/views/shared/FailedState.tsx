import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { EmptyState } from "../../components";
import { t } from "../../i18n";

interface Props {
  message: string;
  offline: boolean;
  onRetry?: () => void;
}

export function FailedState({ message, offline, onRetry }: Props) {
  const action = onRetry && { title: t("common.retry"), onPress: onRetry };
  return (
    <View role="alert">
      {offline ? (
        <EmptyState
          icon={WifiOff}
          tone="attention"
          title={t("common.offlineTitle")}
          message={t("common.offlineMessage")}
          action={action}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="bad"
          title={t("common.failedTitle")}
          message={message}
          action={action}
        />
      )}
    </View>
  );
}
