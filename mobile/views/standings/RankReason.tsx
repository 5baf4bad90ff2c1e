import Scale from "lucide-react-native/icons/scale";
import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { listInWords } from "../../../core/rounds/wording";
import { decidingMeasure } from "../../../core/standings";
import { formatMeasure } from "../../../core/standings/figures";
import { Notice } from "../../components";
import { t } from "../../i18n";

interface Props {
  own: Standing;
  other: Standing;
  ranking: Measure[];
}

const inSentence = (measure: Measure = "points") => t(`standings.inSentence.${measure}`);

function describeGap({ own, other, ranking }: Props) {
  const measure = decidingMeasure(ranking, own, other);
  if (!measure) return t("standings.why.shared", { measure: inSentence(ranking[0]) });
  const figures = {
    own: formatMeasure(measure, own[measure]),
    other: formatMeasure(measure, other[measure]),
  };
  const level = listInWords(ranking.slice(0, ranking.indexOf(measure)).map(inSentence));
  return level
    ? t("standings.why.later", { ...figures, level, measure: inSentence(measure) })
    : t("standings.why.first", { ...figures, measure: t(`standings.measures.${measure}`) });
}

/** Why a player ranks where they do against a neighbour in the standings. */
export function RankReason(props: Props) {
  const { own, other } = props;
  const place = own.rank === other.rank ? "level" : own.rank < other.rank ? "above" : "below";
  return (
    <Notice
      icon={Scale}
      tone={place === "below" ? "neutral" : "accent"}
      title={t(`standings.why.${place}`, { name: other.displayName })}
      message={describeGap(props)}
    />
  );
}
