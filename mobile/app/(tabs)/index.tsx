import { Screen } from "../../components";
import { t } from "../../i18n";

export default function EventsRoute() {
  return <Screen tab title={t("common.tabs.events")} />;
}
