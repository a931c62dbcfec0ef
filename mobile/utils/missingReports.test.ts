import { createI18n } from "@/services/i18n";
import { describeMissingReports, getCompleteness, selectMissingReports } from "./missingReports";

const RECENT_DATES = ["2026-12-03", "2026-12-04", "2026-12-07", "2026-12-08", "2026-12-09"];

function buildReport(fields = {}) {
  return { kind: "shortSales", market: "LISTED", status: "MISSING", dates: ["2026-12-08"], ...fields };
}

test.each([
  [{ dayCount: 1 }, 0],
  [{ dayCount: 3 }, 1],
  [{ dayCount: 3, market: "LISTED" }, 1],
  [{ dayCount: 3, market: "OTC" }, 0],
  [{ dayCount: 3, kinds: ["margins"] }, 0],
  [{ dayCount: 1, date: "2026-12-08" }, 1],
  [{ dayCount: 3, date: "2026-12-07" }, 0],
])("without listed short sales of 12-08, the filter %j selects %d reports", (filter, expected) => {
  const coverage = { recentDates: RECENT_DATES, missingReports: [buildReport()] };

  expect(selectMissingReports(coverage, { kinds: ["shortSales"], ...filter })).toHaveLength(expected);
});

test.each([
  [[], "FINAL"],
  [[{ kind: "warrants" }], "FINAL"],
  [[{ status: "LATE" }], "LATE"],
  [[{ status: "LATE" }, { kind: "margins" }], "MISSING"],
])("a final edition that lacks %j is %s", (reports, expected) => {
  const coverage = { recentDates: RECENT_DATES, missingReports: reports.map(buildReport) };

  expect(getCompleteness(coverage, "FINAL")).toBe(expected);
});

test.each([
  ["one market", [{}], "缺少上市借券賣出（12/08）。"],
  ["both markets", [{}, { market: "OTC" }], "缺少借券賣出（12/08）。"],
  ["many days", [{ dates: RECENT_DATES }], "缺少上市借券賣出（至 12/09 共 5 日）。"],
  ["a report that is not daily", [{ kind: "dividends", dates: RECENT_DATES }], "缺少上市股利公告。"],
  [
    "reports of one day",
    [{ kind: "dividends" }, {}, { kind: "margins" }],
    "缺少上市借券賣出、上市融資融券（12/08）、上市股利公告。",
  ],
  [
    "a missing and a late report",
    [{}, { kind: "margins", market: "OTC", status: "LATE", dates: ["2026-12-09"] }],
    "缺少上市借券賣出（12/08）。上櫃融資融券（12/09）尚未公布。",
  ],
])("describeMissingReports words %s", (_name, reports, expected) => {
  expect(describeMissingReports(createI18n("zh-TW").t, reports.map(buildReport))).toBe(expected);
});

test("describeMissingReports omits an implied market", () => {
  const text = describeMissingReports(createI18n("en").t, [buildReport()], { isMarketImplied: true });

  expect(text).toBe("Missing: borrowed shares sold (12/08).");
});
