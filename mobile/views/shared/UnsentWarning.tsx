import { Notice } from "../../components";
import { t } from "../../i18n";
import { useUnsentCount } from "../../utils/unsent";

export function UnsentWarning() {
  const count = useUnsentCount();
  return count > 0 ? <Notice tone="attention" message={t("account.unsent", { count })} /> : null;
}
