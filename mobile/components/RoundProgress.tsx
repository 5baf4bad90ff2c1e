import type { StyleProp, ViewStyle } from "react-native";
import type { Match } from "../../core/contracts/matches";
import { countTables } from "../../core/live/tables";
import { t } from "../i18n";
import { ProgressBar } from "./ProgressBar";
import { Column } from "./Stack";
import { Text } from "./Text";
import { scaledType } from "./scaledType";
import { tableTones } from "./tableLook";

interface Props {
  matches: Match[];
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

export function RoundProgress({ matches, scale = 1, style }: Props) {
  const total = countTables(matches, "all");
  const finished = countTables(matches, "finished");
  const unconfirmed = countTables(matches, "unconfirmed");
  const inPlay = countTables(matches, "inPlay");
  const headline = t("live.progress.finished", { finished, total });
  return (
    <Column gap="tiny" style={style}>
      <Text bold tabular numberOfLines={1} style={scaledType("body", scale)}>
        {headline}
      </Text>
      <ProgressBar
        label={headline}
        total={total}
        segments={[
          { value: finished - unconfirmed, tone: tableTones.confirmed },
          { value: unconfirmed, tone: tableTones.unconfirmed },
          { value: inPlay, tone: tableTones.inPlay },
        ]}
      />
      <Text variant="caption" quiet tabular numberOfLines={1} style={scaledType("caption", scale)}>
        {t("live.progress.rest", { inPlay, waiting: total - finished - inPlay })}
      </Text>
    </Column>
  );
}
