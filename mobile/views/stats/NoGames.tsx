import { router } from "expo-router";
import Swords from "lucide-react-native/icons/swords";
import { EmptyState } from "../../components";
import { t } from "../../i18n";

export function NoGames({ title }: { title: string }) {
  return (
    <EmptyState
      icon={Swords}
      title={title}
      message={t("stats.noGames")}
      action={{ title: t("stats.findEvent"), onPress: () => router.navigate("/") }}
    />
  );
}
