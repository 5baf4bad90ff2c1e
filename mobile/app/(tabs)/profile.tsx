import { Screen } from "../../components";
import { t } from "../../i18n";

export default function ProfileRoute() {
  return <Screen tab title={t("common.tabs.profile")} />;
}
