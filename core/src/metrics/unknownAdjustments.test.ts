import { expect, test } from "vitest";
import { buildDividend, buildExDate, buildGap, buildSplit, buildTestDetail, computeTestMetric } from "../testing";

/** Split 8 for 1 on 2026-12-08. */
const SPLIT_STOCK = { close: [100, 12.5, 13], change: [0, null, 0.5] };
const gaps = [buildGap("priceEvents", "2026-12-08")];

function listLastRatios(stock, market) {
  return buildTestDetail(stock, market)
    .quotes.slice(-3)
    .map((quote) => quote.adjustmentRatio);
}

test("candles before a split whose report is missing have no adjustment ratio", () => {
  expect(listLastRatios(SPLIT_STOCK, { gaps })).toEqual([null, 1, 1]);
});

test("a split whose change is reported from the new base price is detected too", () => {
  expect(listLastRatios({ ...SPLIT_STOCK, change: [0, 0, 0.5] }, { gaps })).toEqual([null, 1, 1]);
});

test("the yield is withheld when a split since its payment is missing", () => {
  const dividends = [buildDividend("2026-10-20", 3)];

  expect(buildTestDetail(SPLIT_STOCK, { gaps, dividends }).stock.yearlyYield).toBeNull();
});

test.each([
  { metric: "returnPct", days: 5 },
  { metric: "movingAverageGapPct", days: 5 },
  { metric: "highGapPct", days: 20 },
  { metric: "volumeMultiple" },
  { metric: "score" },
])("$metric is withheld across a split whose report is missing", (reference) => {
  expect(computeTestMetric(reference, SPLIT_STOCK, { gaps })).toBeNull();
});

test("a window that starts on the day of the missing split keeps its value", () => {
  expect(computeTestMetric({ metric: "returnPct", days: 1 }, SPLIT_STOCK, { gaps })).toBe(4);
});

test("a stock whose changes follow its closes is not affected by the missing report", () => {
  expect(listLastRatios({ close: [100, 95, 96], change: [0, -5, 1] }, { gaps })).toEqual([1, 1, 1]);
});

test("a split that another report supplied is applied", () => {
  expect(listLastRatios(SPLIT_STOCK, { gaps, priceEvents: [buildSplit("2026-12-08", 8)] })).toEqual([8, 1, 1]);
});

test("an ex-date whose announcement is missing may be a stock dividend", () => {
  const market = { gaps: [buildGap("dividends", "2026-01-01")], priceEvents: [buildExDate("2026-12-08", 12.5)] };

  expect(listLastRatios(SPLIT_STOCK, market)).toEqual([null, 1, 1]);
});
