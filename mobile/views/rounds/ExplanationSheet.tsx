import type { Preview } from "../../../core/contracts/drafts";
import { explainTable } from "../../../core/rounds/explain";
import type { DraftReview, ReviewedTable, Seat } from "../../../core/rounds/review";
import { Column, Group, ListRow, Notice, Sheet, Text, describeEntrant } from "../../components";
import { t } from "../../i18n";
import { describeReason, shortScore, toneOfReason } from "./wording";

interface Props {
  preview: Preview;
  review: DraftReview;
  /** Undefined while the sheet is closed. */
  table: ReviewedTable | undefined;
  byeWorth: string;
  onClose: () => void;
}

function SeatFacts({ seat, names }: { seat: Seat; names: Preview["names"] }) {
  const { name, games, rank } = seat;
  const met = games.map(({ opponentId }) =>
    opponentId ? names[opponentId] : t("rounds.flag.bye"),
  );
  return (
    <ListRow
      title={name}
      subtitle={describeEntrant(seat)}
      trailing={
        games.length > 0 && (
          <Column align="flex-end">
            <Text bold>{shortScore(seat)}</Text>
            <Text variant="caption" quiet>
              {t("rounds.draft.rank", { rank })}
            </Text>
          </Column>
        )
      }
    >
      {games.length > 0 && (
        <Text variant="caption" quiet>
          {t("rounds.draft.hasMet", { names: met.join(", ") })}
        </Text>
      )}
    </ListRow>
  );
}

export function ExplanationSheet({ preview, review, table, byeWorth, onClose }: Props) {
  return (
    <Sheet
      visible={!!table}
      onClose={onClose}
      title={
        table?.b === null ? t("rounds.flag.bye") : t("rounds.table", { table: table?.table ?? "" })
      }
    >
      {table && (
        <>
          <Column gap="small">
            {explainTable(preview, review, table).map((reason, index) => (
              <Notice
                key={index}
                tone={toneOfReason(reason)}
                message={describeReason(reason, table.a.measure)}
              />
            ))}
            {!table.b && (
              <Notice tone="good" message={t("rounds.reason.byeScore", { worth: byeWorth })} />
            )}
          </Column>
          <Group>
            <SeatFacts seat={table.a} names={preview.names} />
            {table.b && <SeatFacts seat={table.b} names={preview.names} />}
          </Group>
        </>
      )}
    </Sheet>
  );
}
