import { expect, test } from "vitest";
import { buildDividend, buildSplit, buildTestDetail } from "../testing";

function getYield(dividends, priceEvents = []) {
  return buildTestDetail({ close: [100] }, { dividends, priceEvents }).stock.yearlyYield;
}

test("a quarterly payer counts four payments, an upcoming one included", () => {
  const exDates = ["2025-12-11", "2026-03-17", "2026-06-11", "2026-09-16", "2026-12-10"];

  expect(getYield(exDates.map((exDate) => buildDividend(exDate, 1.5)))).toEqual({
    cashDividend: 6,
    paymentCount: 4,
    isAdjusted: false,
    yieldPct: 6,
  });
});

test("a yearly payer whose ex-date moved earlier counts one payment", () => {
  expect(
    getYield([buildDividend("2025-09-01", 4), buildDividend("2026-03-20", 5, { fiscalPeriod: "ANNUAL" })])
      ?.cashDividend,
  ).toBe(5);
});

test("a half-yearly payer with a long gap counts two payments", () => {
  expect(
    getYield([buildDividend("2026-01-10", 2), buildDividend("2026-09-25", 3, { fiscalPeriod: "INTERIM" })])
      ?.paymentCount,
  ).toBe(2);
});

test("an amount not yet announced is not a payment of zero", () => {
  expect(getYield([buildDividend("2026-01-10", 2), buildDividend("2027-01-07", null)])).toMatchObject({
    cashDividend: 2,
    paymentCount: 1,
  });
});

test("a payment over 455 days old gives no yield", () => {
  expect(getYield([buildDividend("2025-09-09", 5)])).toBeNull();
});

test("a later split divides the cash", () => {
  expect(getYield([buildDividend("2026-06-22", 12)], [buildSplit("2026-08-03", 4)])).toMatchObject({
    yieldPct: 3,
    isAdjusted: true,
  });
});

test("a stock dividend on the same ex-date divides the cash", () => {
  expect(getYield([buildDividend("2026-06-22", 12, { stockDividend: 20 })])?.yieldPct).toBe(4);
});
