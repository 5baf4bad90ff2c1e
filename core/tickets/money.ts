import { minorDigits } from "./currencies";

export interface Money {
  amountMinor: number;
  currency: string;
}

export const toMajor = ({ amountMinor, currency }: Money) =>
  amountMinor / 10 ** minorDigits(currency);

/** NaN for an amount finer than the currency's minor unit, such as 9.99 yen. */
export function toMinor(amount: number, currency: string) {
  const amountMinor = Math.round(amount * 10 ** minorDigits(currency));
  return toMajor({ amountMinor, currency }) === amount ? amountMinor : NaN;
}

export function formatMoney(money: Money, locale?: string) {
  const digits = minorDigits(money.currency);
  return new Intl.NumberFormat(locale, {
    style: "currency",
    currency: money.currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(toMajor(money));
}
