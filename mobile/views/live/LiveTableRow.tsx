import { type ComponentProps, memo } from "react";
import { Text } from "../../components";
import { t } from "../../i18n";
import { useRunningScore } from "../../models/runningScores";
import { usePendingScore } from "../../models/scores";
import { describeEntry } from "../match/wording";
import { TableRow } from "./TableRow";

/** A table, with its running score and the score that this device has yet to deliver for it. */
export const LiveTableRow = memo(function LiveTableRow(props: ComponentProps<typeof TableRow>) {
  const { match } = props;
  const pending = usePendingScore(match.id)?.item.score;
  return (
    <TableRow {...props} running={useRunningScore(match)}>
      {pending ? (
        <Text variant="caption" tone="attention">
          {t("rounds.results.pending", { score: describeEntry(match, pending) })}
        </Text>
      ) : (
        props.children
      )}
    </TableRow>
  );
});
