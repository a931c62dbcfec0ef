import { queryScreen } from "@lotwise/core";
import { getFakePublication } from "@lotwise/dev/fakePublication";
import { createI18n } from "@/services/i18n";
import { describeDataGap, listDataGaps } from "./screenDataGaps";

const { t } = createI18n("en");
const MARGIN_CHANGE = { type: "METRIC", metric: "marginChangePct", days: 5, min: 0 };
const LARGE_HOLDER_CHANGE = { type: "METRIC", metric: "largeHolderChangePoints", min: 0 };
const SCORE = { type: "MIN_SCORE", score: 70 };

function listGapMessages(condition, publicationOptions, market) {
  const snapshot = getFakePublication(publicationOptions).getSnapshot();
  const screen = { logic: "AND", conditions: [condition], market };
  const { uncoveredMarkets } = queryScreen(snapshot, null, screen);
  return listDataGaps(snapshot, screen, uncoveredMarkets).map((gap) => describeDataGap(t, gap));
}

test("a report of another data set is not a gap", () => {
  expect(listGapMessages(MARGIN_CHANGE, { missingReports: [{ kind: "holdings" }] })).toEqual([]);
});

test("a period longer than the history names both lengths", () => {
  expect(listGapMessages({ type: "METRIC", metric: "returnPct", days: 60, min: 0 }, {})).toEqual([
    "Needs 60 trading days of history, and only 35 are stored.",
  ]);
});

test.each([MARGIN_CHANGE, SCORE])("%j names the date of its figures while a report is late", (condition) => {
  expect(listGapMessages(condition, { missingReports: [{ kind: "margins" }] })).toEqual([
    "Uses the figures of 12/08 until the latest arrive (margin trading).",
  ]);
});

test.each([
  [undefined, ["Data is missing (margin trading), so the condition cannot be checked for listed stocks."]],
  ["OTC", []],
])("a listed report missing inside the period gives a screen of the market %s the gaps %j", (market, expected) => {
  const missingReports = [{ kind: "margins", market: "LISTED", dates: ["2026-12-07"] }];

  expect(listGapMessages(MARGIN_CHANGE, { missingReports }, market)).toEqual(expected);
});

test("a score names a skipped lending day of either market", () => {
  const missingReports = [{ kind: "shortSales", market: "LISTED", dates: ["2026-12-08"] }];

  expect(listGapMessages(SCORE, { missingReports }, "OTC")).toEqual([
    "A day's data is missing (borrowed shares sold), so the score uses an earlier day in its place.",
  ]);
});

test("a score that is withheld names the missing lending report", () => {
  const dates = getFakePublication({}).getSnapshot().recentDates.slice(-10);

  expect(listGapMessages(SCORE, { missingReports: [{ kind: "shortSales", dates }] })).toEqual([
    "Data is missing (borrowed shares sold), so the condition cannot be checked.",
  ]);
});

test("a weekly change without two stored weeks is insufficient data", () => {
  expect(listGapMessages(LARGE_HOLDER_CHANGE, { reference: { shareholdings: [] } })).toEqual([
    "Not enough data has been collected yet (large holders), so the condition cannot be checked.",
  ]);
});

test("a return without the price events is incomplete", () => {
  const condition = { type: "METRIC", metric: "returnPct", days: 20, min: 0 };

  expect(listGapMessages(condition, { missingReports: [{ kind: "priceEvents" }] })).toEqual([
    "Data is incomplete (ex-date and split prices). Some stocks may be left out or use older figures.",
  ]);
});
