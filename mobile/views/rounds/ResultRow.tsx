import type { ComponentProps } from "react";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { Column, TableRow, Text } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { describeScore } from "../match/wording";

/** A table, with both reports where they differ and a result that has yet to reach the server. */
export function ResultRow(props: ComponentProps<typeof TableRow>) {
  const { match } = props;
  const pending = usePendingScore(match.id)?.item.score;
  const reports = SIDES.flatMap((side) => {
    const { name, report } = seatOf(match, side);
    if (!match.mismatch || !report) return [];
    return t("rounds.results.report", { name, score: describeScore(match, report) });
  });
  const notes = pending
    ? [t("rounds.results.pending", { score: describeScore(match, pending) })]
    : reports;
  return (
    <TableRow {...props}>
      {notes.length > 0 && (
        <Column>
          {notes.map((note, index) => (
            <Text key={index} variant="caption" tone={pending ? "attention" : "bad"}>
              {note}
            </Text>
          ))}
        </Column>
      )}
    </TableRow>
  );
}
