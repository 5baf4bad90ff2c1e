import CreditCard from "lucide-react-native/icons/credit-card";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Hourglass from "lucide-react-native/icons/hourglass";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import {
  type PayerMethod,
  type PaymentOutcome,
  paymentOutcomeSchema,
} from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import type { Money } from "../../../core/tickets/money";
import { Button, Column, Field, Notice, Segments } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useServerInfo } from "../../models/server";
import { ActionError } from "../shared/ActionError";
import { CouponField } from "./CouponField";
import { PriceFacts } from "./PriceFacts";
import { holdMessage } from "./holdMessage";

const isAboutCoupon = (error: Error | null) =>
  error instanceof Refusal && error.field === "couponCode";

interface Props {
  tournament: Tournament;
  registration: Registration;
  price: Money;
  now: string;
  /** The coupon of a payment that failed. */
  earlierCode: string | null;
}

export function OrderForm({ tournament, registration, price, now, earlierCode }: Props) {
  const server = useServerInfo().data;
  const isDemo = server?.demo;
  const [code, setCode] = useState(earlierCode ?? "");
  const [demoOutcome, setDemoOutcome] = useState<PaymentOutcome>("succeed");
  const quoting = useAction(api.quoteTicket);
  const pay = useAction(api.payTicket);

  const params = { id: registration.id };
  const quote = quoting.data?.priceMinor === price.amountMinor ? quoting.data : undefined;
  const totalMinor = quote?.totalMinor ?? price.amountMinor;
  const { amountMinor: priceMinor, currency } = price;
  const fullPrice = { priceMinor, totalMinor, currency, couponCode: null, percentOff: 0 };

  function applyCode() {
    pay.reset();
    quoting.mutate({ params, body: { couponCode: code } });
  }

  function payBy(method: PayerMethod) {
    // Nobody pays the full price for having missed the Apply button: they see the new total first.
    if (code.trim() !== "" && !quote) return applyCode();
    pay.mutate(
      {
        params,
        body: {
          method,
          totalMinor,
          couponCode: code,
          demoOutcome: isDemo ? demoOutcome : undefined,
        },
      },
      { onError: (error) => isAboutCoupon(error) && quoting.reset() },
    );
  }
  const payButton = (method: PayerMethod) => ({
    loading: pay.isPending && pay.variables.body.method === method,
    disabled: pay.isPending,
    onPress: () => payBy(method),
  });

  return (
    <>
      {server?.testPayments !== false && (
        <Notice
          icon={FlaskConical}
          title={t("tickets.test")}
          message={t("tickets.checkout.noMoney")}
        />
      )}
      <PriceFacts quote={quote ?? fullPrice} />
      <CouponField
        code={code}
        loading={quoting.isPending}
        error={quoting.error ?? (isAboutCoupon(pay.error) ? pay.error : null)}
        onChange={(typed) => {
          setCode(typed);
          quoting.reset();
          pay.reset();
        }}
        onApply={applyCode}
      />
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
      <Notice
        tone="attention"
        icon={Hourglass}
        message={holdMessage(tournament, registration, now)}
      />
      <Column gap="small">
        {!isAboutCoupon(pay.error) && <ActionError error={pay.error} />}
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
      </Column>
    </>
  );
}
