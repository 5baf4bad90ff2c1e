import { Screen } from "../../components";
import { t } from "../../i18n";

export default function StatsRoute() {
  return <Screen tab title={t("common.tabs.stats")} />;
}
