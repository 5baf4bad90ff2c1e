import type { ReactNode } from "react";
import type { Quote } from "../../../core/contracts/tickets";
import { formatMoney } from "../../../core/tickets/money";
import { Column, FactRow, Group, Text } from "../../components";
import { t } from "../../i18n";

export function PriceFacts({ quote, children }: { quote: Quote; children?: ReactNode }) {
  const { priceMinor, totalMinor, currency, couponCode, percentOff } = quote;
  return (
    <Group padded>
      <Column>
        <FactRow
          label={t("tickets.checkout.price")}
          value={formatMoney({ amountMinor: priceMinor, currency })}
        />
        {!!couponCode && (
          <FactRow
            tone="good"
            label={t("tickets.checkout.discount", { code: couponCode })}
            value={t("tickets.checkout.percentOff", { percent: percentOff })}
          />
        )}
        <FactRow
          label={t("tickets.checkout.total")}
          value={
            <Text variant="numeral">{formatMoney({ amountMinor: totalMinor, currency })}</Text>
          }
        />
        {children}
      </Column>
    </Group>
  );
}
