import CreditCard from "lucide-react-native/icons/credit-card";
import Hourglass from "lucide-react-native/icons/hourglass";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import {
  type PayerMethod,
  type PaymentOutcome,
  paymentOutcomeSchema,
} from "../../../core/contracts/tickets";
import { type Money, formatMoney } from "../../../core/tickets/money";
import {
  Button,
  Column,
  FactRow,
  Field,
  Group,
  Notice,
  Row,
  Segments,
  Text,
  TextField,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useServerInfo } from "../../models/server";
import { ActionError } from "../shared/ActionError";
import { useNow } from "../shared/useNow";
import { holdMessage } from "./holdMessage";

interface Props {
  registration: Registration;
  price: Money;
  /** The coupon of a payment that failed. */
  earlierCode: string | null;
}

export function OrderForm({ registration, price, earlierCode }: Props) {
  const now = useNow();
  const isDemo = useServerInfo().data?.demo;
  const [code, setCode] = useState(earlierCode ?? "");
  const [demoOutcome, setDemoOutcome] = useState<PaymentOutcome>("succeed");
  const quoting = useAction(api.quoteTicket);
  const pay = useAction(api.payTicket);

  const params = { id: registration.id };
  const quote = quoting.data?.priceMinor === price.amountMinor ? quoting.data : undefined;
  const totalMinor = quote?.totalMinor ?? price.amountMinor;
  const applyCode = () => quoting.mutate({ params, body: { couponCode: code } });

  function payBy(method: PayerMethod) {
    // Nobody pays the full price for having missed the Apply button: they see the new total first.
    if (code.trim() !== "" && !quote) return applyCode();
    pay.mutate({
      params,
      body: { method, totalMinor, couponCode: code, demoOutcome: isDemo ? demoOutcome : undefined },
    });
  }
  const payButton = (method: PayerMethod) => ({
    loading: pay.isPending && pay.variables.body.method === method,
    disabled: pay.isPending,
    onPress: () => payBy(method),
  });

  return (
    <>
      <Group padded>
        <Column>
          <FactRow label={t("tickets.checkout.price")} value={formatMoney(price)} />
          {!!quote?.couponCode && (
            <FactRow
              tone="good"
              label={t("tickets.checkout.discount", { code: quote.couponCode })}
              value={t("tickets.checkout.percentOff", { percent: quote.percentOff })}
            />
          )}
          <FactRow
            label={t("tickets.checkout.total")}
            value={
              <Text variant="numeral">{formatMoney({ ...price, amountMinor: totalMinor })}</Text>
            }
          />
        </Column>
      </Group>
      <Column gap="small">
        <Row gap="small" align="flex-end">
          <TextField
            label={t("tickets.checkout.couponCode")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={40}
            value={code}
            onChange={(typed) => {
              setCode(typed);
              quoting.reset();
              pay.reset();
            }}
            onSubmitEditing={applyCode}
            style={{ flex: 1 }}
          />
          <Button
            variant="tinted"
            title={t("tickets.checkout.apply")}
            loading={quoting.isPending}
            onPress={applyCode}
          />
        </Row>
        <ActionError error={quoting.error} />
      </Column>
      {isDemo && totalMinor > 0 && (
        <Field label={t("tickets.checkout.demoOutcome")}>
          <Segments
            options={paymentOutcomeSchema.options.map((value) => ({
              value,
              label: t(`tickets.checkout.outcome.${value}`),
            }))}
            value={demoOutcome}
            onChange={setDemoOutcome}
          />
        </Field>
      )}
      <Notice tone="attention" icon={Hourglass} message={holdMessage(registration, now)} />
      <Column gap="small">
        <ActionError error={pay.error} />
        {totalMinor === 0 ? (
          <Button title={t("tickets.checkout.free")} {...payButton("card")} />
        ) : (
          <>
            <Button icon={CreditCard} title={t("tickets.checkout.card")} {...payButton("card")} />
            <Button
              icon={Wallet}
              variant="tinted"
              title={t("tickets.checkout.wallet")}
              {...payButton("wallet")}
            />
          </>
        )}
        <Text variant="caption" quiet center>
          {t("tickets.checkout.noMoney")}
        </Text>
      </Column>
    </>
  );
}
