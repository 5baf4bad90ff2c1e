import type { ComponentProps } from "react";
import { Text } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { describeEntry } from "../match/wording";
import { TableRow } from "./TableRow";

/** A table, with the score that this device has yet to deliver for it. */
export function LiveTableRow(props: ComponentProps<typeof TableRow>) {
  const { match } = props;
  const pending = usePendingScore(match.id)?.item.score;
  return (
    <TableRow {...props}>
      {pending ? (
        <Text variant="caption" tone="attention">
          {t("rounds.results.pending", { score: describeEntry(match, pending) })}
        </Text>
      ) : (
        props.children
      )}
    </TableRow>
  );
}
