import type { Ticket } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { formatMoney } from "../../../core/tickets/money";
import { countTakings } from "../../../core/tickets/takings";
import { Column, FactRow, Group } from "../../components";
import { t } from "../../i18n";

export function Takings({ tournament, tickets }: { tournament: Tournament; tickets: Ticket[] }) {
  const books = countTakings(tournament, tickets);
  if (!books) return null;
  const { paidCount, takings, testCount, owed } = books;
  return (
    <Group padded>
      <Column>
        <FactRow label={t("tickets.paidCount")} value={paidCount} />
        <FactRow label={t("tickets.taken")} value={formatMoney(takings)} />
        {owed.amountMinor > 0 && (
          <FactRow tone="bad" label={t("tickets.owedTotal")} value={formatMoney(owed)} />
        )}
        {testCount > 0 && <FactRow label={t("tickets.testCount")} value={testCount} />}
      </Column>
    </Group>
  );
}
