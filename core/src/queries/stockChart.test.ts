import { expect, test } from "vitest";
import { buildDividend, buildSnapshotOfDay, buildSplit, buildTestHistory } from "../testing";
import { queryStockDetail } from "./stockDetail";

function buildChart(stock, market, query) {
  const history = buildTestHistory([stock], market);
  return queryStockDetail(buildSnapshotOfDay(history), history, "2330", query).chart;
}

test("the chart has 30 days by default", () => {
  expect(buildChart({}, { dayCount: 70 }).dates).toHaveLength(30);
});

test("chartDays lengthens the chart", () => {
  expect(buildChart({}, { dayCount: 70 }, { chartDays: 60 }).columns.close).toHaveLength(60);
});

test("the chart of a new listing starts on its first day", () => {
  const { dates } = buildChart({ isQuoted: [false, false, true, true] }, { dayCount: 4 });

  expect(dates).toEqual(["2026-12-08", "2026-12-09"]);
});

test("an average on the chart's first day uses the days before the chart", () => {
  const { columns } = buildChart({ close: [10, 20, 30, 40, 50, 60] }, {}, { chartDays: 2 });

  expect(columns.movingAverage5).toEqual([30, 40]);
});

test("an average is null until the history has its days", () => {
  expect(buildChart({}, { dayCount: 6 }).columns.movingAverage5).toEqual([null, null, null, null, 100, 100]);
});

test.each([
  ["split", { priceEvents: [buildSplit("2026-12-08", 4)] }],
  ["stock dividend", { dividends: [buildDividend("2026-12-08", 0, { stockDividend: 30 })] }],
])("an adjusted average has no step at a %s", (_name, market) => {
  const { columns } = buildChart({ close: [25, 25] }, market, { chartDays: 3 });

  expect(columns).toMatchObject({ movingAverage20: [100, 25, 25], adjustmentRatio: [4, 1, 1] });
});

test("a missing split report withholds the earlier ratios and the averages that span it", () => {
  const gap = { kind: "priceEvents", market: "LISTED", startDate: "2026-12-09", endDate: "2026-12-09" };
  const { columns } = buildChart({ close: [25], change: [null] }, { gaps: [gap] }, { chartDays: 2 });

  expect(columns).toMatchObject({ adjustmentRatio: [null, 1], movingAverage5: [100, null] });
});

test("a halted day keeps its date and has no volume or flow", () => {
  const { columns } = buildChart({ isQuoted: [true, false, true] }, {}, { chartDays: 3 });

  expect(columns).toMatchObject({ volume: [10_000, null, 10_000], foreignNetShares: [0, null, 0] });
});

test("an ex-date with a price event and an announcement is one event", () => {
  const priceEvents = [{ ...buildSplit("2026-12-08", 1.04), type: "EX_DATE" }];

  expect(buildChart({}, { priceEvents, dividends: [buildDividend("2026-12-08", 4)] }).events).toEqual([
    { kind: "EX_DATE", date: "2026-12-08", cashDividend: 4, stockDividend: 0 },
  ]);
});

test("a split dated on a closure is an event of the next trading day", () => {
  expect(buildChart({}, { priceEvents: [buildSplit("2026-12-05", 8)] }).events).toEqual([
    { kind: "SHARE_CHANGE", date: "2026-12-07", ratio: 8 },
  ]);
});

test("ex-dates before and after the chart are not events", () => {
  const dividends = [buildDividend("2026-12-07", 1), buildDividend("2026-12-10", 1)];

  expect(buildChart({}, { dividends }, { chartDays: 2 }).events).toEqual([]);
});
