import { expect, test } from "vitest";
import { buildTestDetail, buildTestSnapshot } from "../testing";
import { queryPartialStockDetail } from "./stockDetail";

function buildWeek(date, over1000LotsPct) {
  return { code: "2330", date, over1000LotsPct, over400LotsPct: 70, under10LotsPct: 16, holderCount: 23_279 };
}

function buildRevenue(month, revenue = 100, yearEarlierRevenue = 100) {
  return { code: "2330", month, revenue, yearEarlierRevenue };
}

test("shareholdings are oldest first, each with its change from the week before", () => {
  const shareholdings = [buildWeek("2026-12-04", 61.22), buildWeek("2026-11-27", 59.36)];

  expect(buildTestDetail({}, { shareholdings }).shareholdings).toMatchObject([
    { date: "2026-11-27", largeHolderChangePoints: null },
    { date: "2026-12-04", largeHolderChangePoints: 1.86 },
  ]);
});

test("revenue growth compares a month with the same row's figure for a year earlier", () => {
  expect(buildTestDetail({}, { revenues: [buildRevenue("2026-10", 270, 160)] }).revenues).toEqual([
    { month: "2026-10", revenue: 270, growthPct: 68.75 },
  ]);
});

test("revenues are limited to the latest 13 months", () => {
  const months = ["2025", "2026"].flatMap((year) => [..."123456789"].map((month) => `${year}-0${month}`));
  const { revenues } = buildTestDetail({}, { revenues: months.map((month) => buildRevenue(month)) });

  expect(revenues).toHaveLength(13);
  expect(revenues.at(-1).month).toBe("2026-09");
});

test("a metric whose report has not arrived carries the previous day's date", () => {
  const editDay = (records, date) => {
    if (date === "2026-12-09") return;
    records.dayTrades.push({ code: "2330", market: "LISTED", dayTradeShares: 7148 });
    records.dayTrades.push({ code: "9991", market: "OTC", dayTradeShares: 0 });
  };
  const { stock, missingReports } = buildTestDetail({}, { editDay });

  expect(stock.metrics.dayTradePct).toEqual({ date: "2026-12-08", value: 71.48 });
  expect(missingReports).toContainEqual({
    kind: "dayTrades",
    market: "LISTED",
    status: "MISSING",
    dates: ["2026-12-09"],
  });
});

test("the snapshot alone supplies the profile and the score, without a chart", () => {
  const snapshot = buildTestSnapshot([{ close: [110], change: [10] }]);

  expect(queryPartialStockDetail(snapshot, "2330")).toMatchObject({
    stock: { close: 110, change: 10, priceLimit: "UP" },
    scores: [{ date: "2026-12-09" }],
    chart: null,
  });
});
