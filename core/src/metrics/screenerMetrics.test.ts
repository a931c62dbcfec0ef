import { expect, test } from "vitest";
import { buildExDate, buildSplit, computeTestMetric, repeatValue } from "../testing";

/** Stores both markets' reports of `kind` on each date of `fieldsByDate`. Null leaves code 2330 out of the report. */
function storeReports(kind, fieldsByDate) {
  return {
    editDay(records, date) {
      if (!(date in fieldsByDate)) return;
      records[kind].push({ code: "9990", market: "LISTED" }, { code: "9991", market: "OTC" });
      if (fieldsByDate[date]) records[kind].push({ code: "2330", market: "LISTED", ...fieldsByDate[date] });
    },
  };
}

test.each([
  [{ metric: "close" }, { close: [88, null] }, 88],
  [{ metric: "returnPct", days: 5 }, { close: [80, 1, 1, 1, 1, 90] }, 12.5],
  [{ metric: "movingAverageGapPct", days: 5 }, { close: [90, 90, 100, 100, 120] }, 20],
  [{ metric: "highGapPct", days: 20 }, { close: [200, 150] }, -25],
  [{ metric: "highGapPct", days: 20 }, { close: [200, ...repeatValue(150, 20)] }, 0],
  [{ metric: "averageTradedValue" }, { tradedValue: [21_000_000] }, 2_000_000],
  [{ metric: "volumeMultiple" }, { volume: [210_000] }, 10.5],
  [{ metric: "netAmount", group: "TRUST", days: 3 }, { close: [10, 20, 30], trust: [1000, 1000, -500] }, 15_000],
  [{ metric: "netCapitalPct", group: "TRUST", days: 3 }, { trust: [9000, 1000, 0, 4000] }, 0.5],
  [{ metric: "netVolumePct", group: "ALL", days: 3 }, { foreign: [-4000], trust: [1000] }, -10],
  [{ metric: "marginChangePct", days: 5 }, { shortChange: [0] }, 166.67],
  [{ metric: "lendingNetCapitalPct", days: 5 }, { netSold: [15_000, -5000] }, 1],
  [{ metric: "shortMarginRatio" }, { shortChange: [0] }, 25],
])("%j of %j is %d", (reference, stock, expected) => {
  expect(computeTestMetric(reference, stock)).toBe(expected);
});

test.each([
  [{ metric: "netAmount", group: "FOREIGN", days: 60 }, "the window starts before the history", {}],
  [
    { metric: "returnPct", days: 20 },
    "the window starts before the first close",
    { close: [...repeatValue(null, 24), 9] },
  ],
  [
    { metric: "averageTradedValue" },
    "the listing is under 20 days old",
    { isQuoted: [...repeatValue(false, 24), true] },
  ],
  [{ metric: "netCapitalPct", group: "FOREIGN", days: 1 }, "the divisor is zero", { issuedShares: 0 }],
  [{ metric: "lendingNetCapitalPct", days: 1 }, "the security has no short-sale record", {}],
])("%j is null when %s", (reference, _cause, stock) => {
  expect(computeTestMetric(reference, stock)).toBeNull();
});

test("a return includes the cash of an ex-date", () => {
  const priceEvents = [buildExDate("2026-12-09", 95)];

  expect(computeTestMetric({ metric: "returnPct", days: 1 }, { close: [95] }, { priceEvents })).toBe(0);
});

test("a chart price falls by the cash of an ex-date", () => {
  const priceEvents = [buildExDate("2026-12-09", 95)];

  expect(computeTestMetric({ metric: "highGapPct", days: 20 }, { close: [95] }, { priceEvents })).toBe(-5);
});

test("a moving average has no step at a split after a halt", () => {
  const stock = { close: [100, 0, 0, 25], isQuoted: [true, false, false, true] };
  const priceEvents = [buildSplit("2026-12-09", 4)];

  expect(computeTestMetric({ metric: "movingAverageGapPct", days: 5 }, stock, { priceEvents })).toBe(0);
});

test.each([
  [{ dayTradeShares: 7148 }, 71.48],
  [null, 0],
])("the day-trading record %j gives %d percent", (fields, expected) => {
  const market = storeReports("dayTrades", { "2026-12-09": fields });

  expect(computeTestMetric({ metric: "dayTradePct" }, {}, market)).toBe(expected);
});

test.each([
  ["priceEarningsRatio", 48.34],
  ["priceBookRatio", null],
])("%s is kept only when positive", (metric, expected) => {
  const market = storeReports("valuations", { "2026-12-09": { priceEarningsRatio: 48.34, priceBookRatio: 0 } });

  expect(computeTestMetric({ metric }, {}, market)).toBe(expected);
});

test.each([
  ["2026-12-09", 67.51],
  ["2026-12-08", 67.51],
  ["2026-12-07", null],
])("on 2026-12-09 a latest report of %s gives the metric %s", (date, expected) => {
  const market = storeReports("holdings", { [date]: { foreignHoldingPct: 67.51 } });

  expect(computeTestMetric({ metric: "foreignHoldingPct" }, {}, market)).toBe(expected);
});

test.each([
  ["2026-11-27", "2026-12-04", 1.86],
  ["2026-11-13", "2026-12-04", null],
  ["2026-12-02", "2026-12-09", null],
])("on 2026-12-09 shareholdings of %s and %s give a change of %s", (earlierDate, laterDate, expected) => {
  const shareholdings = [
    { code: "2330", date: laterDate, over1000LotsPct: 61.22 },
    { code: "2330", date: earlierDate, over1000LotsPct: 59.36 },
  ];

  expect(computeTestMetric({ metric: "largeHolderChangePoints" }, {}, { shareholdings })).toBe(expected);
});

test.each([
  ["2026-12-10", 10],
  ["2026-12-11", 50],
  ["2027-01-08", 50],
  ["2027-01-11", null],
])("revenue growth on %s is %s", (date, expected) => {
  const revenues = [
    { code: "2330", month: "2026-10", revenue: 110, yearEarlierRevenue: 100 },
    { code: "2330", month: "2026-11", revenue: 150, yearEarlierRevenue: 100 },
  ];

  expect(computeTestMetric({ metric: "revenueGrowthPct" }, {}, { dates: [date], revenues })).toBe(expected);
});
