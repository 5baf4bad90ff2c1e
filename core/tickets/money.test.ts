import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { currencyCodes } from "./currencies";
import { formatMoney, toMajor, toMinor } from "./money";
import { discountedTotal } from "./price";

const amounts = fc.integer({ min: 0, max: 100_000_000 });

test("a total is exact, and a half rounds up", () => {
  assert.equal(discountedTotal(2000, 50), 1000);
  assert.equal(discountedTotal(1005, 50), 503);
  fc.assert(
    fc.property(amounts, fc.integer({ min: 1, max: 100 }), (price, percentOff) => {
      const exact = (BigInt(price) * BigInt(100 - percentOff) + 50n) / 100n;
      assert.equal(discountedTotal(price, percentOff), Number(exact));
    }),
    { seed: 1 },
  );
});

test("every price survives being shown and typed again", () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...currencyCodes), (amountMinor, currency) => {
      assert.equal(
        toMinor(Number(String(toMajor({ amountMinor, currency }))), currency),
        amountMinor,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("amounts follow their currency's minor unit", () => {
  assert.equal(formatMoney({ amountMinor: 2000, currency: "USD" }, "en-US"), "$20.00");
  assert.equal(formatMoney({ amountMinor: 2000, currency: "JPY" }, "en-US"), "¥2,000");
  assert.equal(toMinor(1.5, "KWD"), 1500);
  assert.equal(toMinor(9.99, "JPY"), NaN);
  assert.equal(toMinor(9.999, "EUR"), NaN);
});
