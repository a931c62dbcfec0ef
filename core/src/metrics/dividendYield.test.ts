import { expect, test } from "vitest";
import { buildDividend, buildSplit, buildTestDetail } from "../testing";

function getYield(dividends, priceEvents = []) {
  return buildTestDetail({ close: [100] }, { dividends, priceEvents }).stock.yearlyYield;
}

test("a quarterly payer counts four payments, an upcoming one included", () => {
  const exDates = ["2025-12-11", "2026-03-17", "2026-06-11", "2026-09-16", "2026-12-10"];

  expect(getYield(exDates.map((exDate) => buildDividend(exDate, 1.5)))).toEqual({
    cashDividend: 6,
    upcomingCashDividend: 1.5,
    paymentCount: 4,
    lastExDate: "2026-12-10",
    isAdjusted: false,
    yieldPct: 6,
  });
});

test("a payer that changed from two payments a year to three counts three", () => {
  const dividends = ["2025-08-19", "2026-01-20", "2026-08-18", "2026-11-17"].map((exDate) => buildDividend(exDate, 1));

  expect(getYield(dividends)?.paymentCount).toBe(3);
});

test.each([
  ["2025-12-27", 2],
  ["2025-12-26", 1],
])("payments on %s and 2026-12-01 count as %d", (exDate, expected) => {
  expect(getYield([buildDividend(exDate, 1), buildDividend("2026-12-01", 1)])?.paymentCount).toBe(expected);
});

test("a monthly payer counts a twelfth payment 345 days before the latest", () => {
  const laterDates = Array.from({ length: 11 }, (_, index) => `2026-${String(index + 1).padStart(2, "0")}-25`);
  const dividends = ["2025-12-15", ...laterDates].map((exDate) => buildDividend(exDate, 1));

  expect(getYield(dividends)?.paymentCount).toBe(12);
});

test.each([
  ["ANNUAL", "ANNUAL", 1],
  ["Q4", "H2", 1],
  ["H2", "H1", 2],
  [null, "ANNUAL", 2],
])("payments for period %s of one year and %s of the next count as %d", (earlierPeriod, laterPeriod, expected) => {
  const dividends = [
    buildDividend("2025-09-01", 4, { fiscalYear: 2024, fiscalPeriod: earlierPeriod }),
    buildDividend("2026-03-20", 5, { fiscalYear: 2025, fiscalPeriod: laterPeriod }),
  ];

  expect(getYield(dividends)?.paymentCount).toBe(expected);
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
