import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { formatMeasure, leadingFigure } from "../../../core/standings/figures";
import { dotted } from "../../components";
import { t } from "../../i18n";

/** What a `RankRow` shows of a standing. */
export const asRanked = (standing: Standing, ranking: Measure[]) => ({
  entry: { ...standing, points: leadingFigure(standing, ranking) },
  measure: ranking[0],
});

export const describeTieBreaks = (standing: Standing, [, ...tieBreaks]: Measure[]) =>
  dotted(
    ...tieBreaks.map(
      (each) => `${t(`standings.short.${each}`)} ${formatMeasure(each, standing[each])}`,
    ),
  );

export const describeRanking = (ranking: Measure[]) =>
  ranking.map((measure) => t(`standings.measures.${measure}`)).join(" › ");

export const legendOf = (ranking: Measure[]) =>
  t("standings.legend", {
    measures: ranking.map((each) => t(`standings.explained.${each}`)).join(t("standings.then")),
  });
