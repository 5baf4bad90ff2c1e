import type { Standing } from "../../../core/contracts/standings";
import { measures } from "../../../core/standings";
import { formatMeasure } from "../../../core/standings/figures";
import { Badge, Column, RankRow, type RankRowProps, Text } from "../../components";
import { t } from "../../i18n";

interface Props extends Omit<RankRowProps, "entry" | "spoken" | "subtitle" | "badges"> {
  standing: Standing;
}

export function StandingRow({ standing, ...row }: Props) {
  const { faction, dropped } = standing;
  const tieBreaks = t(
    "standings.tieBreaks",
    Object.fromEntries(measures.map((each) => [each, formatMeasure(each, standing[each])])),
  );
  return (
    <RankRow
      {...row}
      entry={standing}
      spoken={[dropped && t("standings.dropped"), faction, tieBreaks]}
      badges={dropped && <Badge title={t("standings.dropped")} />}
      subtitle={
        <Column>
          {!!faction && (
            <Text variant="caption" numberOfLines={1}>
              {faction}
            </Text>
          )}
          <Text variant="caption" quiet tabular>
            {tieBreaks}
          </Text>
        </Column>
      }
    />
  );
}
