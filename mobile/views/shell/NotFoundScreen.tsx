import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";

export function NotFoundScreen() {
  return (
    <Screen scroll title={t("common.notFound.title")}>
      <EmptyState
        icon={MapPinOff}
        title={t("common.notFound.heading")}
        message={t("common.notFound.message")}
        action={{ title: t("common.notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
