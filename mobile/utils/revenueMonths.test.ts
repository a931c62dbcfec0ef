import { formatRevenue, listRevenueMonths } from "./revenueMonths";

const REVENUES = [
  { month: "2026-07", revenue: 90, growthPct: 1 },
  { month: "2026-09", revenue: 100, growthPct: 2 },
  { month: "2026-10", revenue: 110, growthPct: 3 },
];

test("the months start a year before the latest", () => {
  expect(listRevenueMonths(REVENUES)[0].month).toBe("2025-10");
});

test("a month that is not stored is unknown, and so is the next month's growth over it", () => {
  expect(listRevenueMonths(REVENUES).slice(-3)).toEqual([
    { month: "2026-08", revenue: null, growthPct: null, monthlyGrowthPct: null },
    { month: "2026-09", revenue: 100, growthPct: 2, monthlyGrowthPct: null },
    { month: "2026-10", revenue: 110, growthPct: 3, monthlyGrowthPct: 10 },
  ]);
});

test.each([
  [410_282_000, "4.10億"],
  [-410_282_000, "−4.10億"],
])("a revenue of %d reads %s", (revenue, expected) => {
  expect(formatRevenue(revenue, "zh-TW")).toBe(expected);
});
