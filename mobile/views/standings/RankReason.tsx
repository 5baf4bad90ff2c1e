import Scale from "lucide-react-native/icons/scale";
import type { Standing } from "../../../core/contracts/standings";
import { decidingMeasure } from "../../../core/standings";
import { formatMeasure } from "../../../core/standings/figures";
import { Notice } from "../../components";
import { t } from "../../i18n";

/** Why a player ranks where they do against a neighbour in the standings. */
export function RankReason({ own, other }: { own: Standing; other: Standing }) {
  const measure = decidingMeasure(own, other);
  const place = !measure ? "level" : own.rank < other.rank ? "above" : "below";
  const message = measure
    ? t(`standings.why.${measure}`, {
        own: formatMeasure(measure, own[measure]),
        other: formatMeasure(measure, other[measure]),
      })
    : t("standings.why.shared");
  return (
    <Notice
      icon={Scale}
      tone={place === "below" ? "neutral" : "accent"}
      title={t(`standings.why.${place}`, { name: other.displayName })}
      message={message}
    />
  );
}
