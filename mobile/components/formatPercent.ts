import { t } from "../i18n";

export const formatPercent = (share: number) =>
  t("stats.percent", { value: Math.round(share * 100) });
