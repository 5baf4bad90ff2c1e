import type { ComponentProps } from "react";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { Column, Text } from "../../components";
import { t } from "../../i18n";
import { LiveTableRow } from "../live/LiveTableRow";
import { describeScore } from "../match/wording";

/** A table, with both reports where they differ. */
export function ResultRow(props: ComponentProps<typeof LiveTableRow>) {
  const { match } = props;
  const reports = SIDES.flatMap((side) => {
    const { name, report } = seatOf(match, side);
    if (!match.mismatch || !report) return [];
    return t("rounds.results.report", { name, score: describeScore(match, report) });
  });
  return (
    <LiveTableRow {...props}>
      {reports.length > 0 && (
        <Column>
          {reports.map((report, index) => (
            <Text key={index} variant="caption" tone="bad">
              {report}
            </Text>
          ))}
        </Column>
      )}
    </LiveTableRow>
  );
}
