import type { ComponentProps } from "react";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { listInWords } from "../../../core/rounds/wording";
import { Column, Text } from "../../components";
import { t } from "../../i18n";
import { LiveTableRow } from "../live/LiveTableRow";
import { describeScore } from "../match/wording";

type Props = ComponentProps<typeof LiveTableRow> & { dropped?: string[] };

/** A table, with who has dropped from it, or both reports where they differ. */
export function ResultRow({ dropped, ...props }: Props) {
  const { match } = props;
  const reports = SIDES.flatMap((side) => {
    const { name, report } = seatOf(match, side);
    if (!match.mismatch || !report) return [];
    return t("rounds.results.report", { name, score: describeScore(match, report) });
  });
  return (
    <LiveTableRow {...props}>
      {dropped ? (
        <Text variant="caption" bold tone="attention">
          {t("repair.mark", { names: listInWords(dropped) })}
        </Text>
      ) : (
        reports.length > 0 && (
          <Column>
            {reports.map((report, index) => (
              <Text key={index} variant="caption" tone="bad">
                {report}
              </Text>
            ))}
          </Column>
        )
      )}
    </LiveTableRow>
  );
}
