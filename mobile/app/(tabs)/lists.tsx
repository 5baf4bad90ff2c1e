import { Screen } from "../../components";
import { t } from "../../i18n";

export default function ListsRoute() {
  return <Screen tab title={t("common.tabs.lists")} />;
}
