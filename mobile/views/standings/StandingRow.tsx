import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { Badge, Column, RankRow, type RankRowProps, Text } from "../../components";
import { t } from "../../i18n";
import { asRanked, describeTieBreaks } from "./wording";

interface Props extends Omit<RankRowProps, "entry" | "spoken" | "subtitle" | "badges"> {
  standing: Standing;
  ranking: Measure[];
}

export function StandingRow({ standing, ranking, ...row }: Props) {
  const { faction, dropped } = standing;
  const tieBreaks = describeTieBreaks(standing, ranking);
  return (
    <RankRow
      {...row}
      {...asRanked(standing, ranking)}
      spoken={[dropped && t("standings.dropped"), faction, tieBreaks]}
      badges={dropped && <Badge title={t("standings.dropped")} />}
      subtitle={
        <Column>
          {!!faction && (
            <Text variant="caption" numberOfLines={1}>
              {faction}
            </Text>
          )}
          {tieBreaks !== "" && (
            <Text variant="caption" quiet tabular>
              {tieBreaks}
            </Text>
          )}
        </Column>
      }
    />
  );
}
