import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { currencyCodes } from "../../../core/tickets/currencies";
import { toMajor, toMinor } from "../../../core/tickets/money";
import { ticketPrice } from "../../../core/tickets/price";
import { NumberField, Row, Section, SelectField } from "../../components";
import { t } from "../../i18n";
import { PaymentFields } from "./PaymentFields";
import type { SettingsForm } from "./settingsForm";

const currencyOptions = currencyCodes.map((value) => ({ value, label: value }));

export function PriceFields({ form }: { form: SettingsForm }) {
  const { control, getValues } = form;
  const price = useController({ control, name: "priceMinor" });
  const currency = useController({ control, name: "currency" });
  // The typed amount is kept, so that 20 dollars becomes 20 yen and not 2,000.
  const [amount, setAmount] = useState(() => {
    const saved = ticketPrice(getValues());
    return saved && toMajor(saved);
  });

  function change(newAmount: number | null, code: string | null) {
    setAmount(newAmount);
    currency.field.onChange(code);
    price.field.onChange(newAmount === null ? null : toMinor(newAmount, code ?? ""));
  }

  return (
    <Section title={t("events.editor.tickets")}>
      <Row gap="small" align="flex-start">
        <NumberField
          decimal
          label={t("events.editor.priceMinor")}
          hint={t("events.editor.priceHint")}
          error={price.fieldState.error && t("events.editor.badPrice")}
          value={amount}
          onChange={(typed) => change(typed, currency.field.value)}
          style={styles.amount}
        />
        <SelectField
          label={t("events.editor.currency")}
          options={currencyOptions}
          error={currency.fieldState.error?.message}
          value={currency.field.value}
          onChange={(code) => change(amount, code)}
          style={styles.currency}
        />
      </Row>
      {!!amount && <PaymentFields form={form} />}
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { flex: 3 }, currency: { flex: 2 } });
