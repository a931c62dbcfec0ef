import { expect, test } from "vitest";
import { buildSnapshotOfDay, buildTestHistory } from "../testing";
import { canCompareMatches, listUncoveredMarkets } from "./coverage";

const STOCKS = [
  { code: "2330", market: "LISTED", shortChange: [] },
  { code: "8069", market: "OTC", shortChange: [] },
];
const SHORT_RATIO = { type: "METRIC", metric: "shortMarginRatio", min: 99 };
const STREAK = { type: "CONSEC_BUY", group: "FOREIGN", n: 3 };

/** The snapshots of 2026-12-09 and 2026-12-08, without the listed margin reports of `missingDates`. */
function buildSnapshots(missingDates) {
  const history = buildTestHistory(STOCKS, {
    dayCount: 5,
    editDay: (records, date) => {
      if (missingDates.includes(date)) records.margins = records.margins.filter(({ market }) => market === "OTC");
    },
  });
  return [buildSnapshotOfDay(history, 4), buildSnapshotOfDay(history, 3)];
}

test.each([
  [[], [[], []]],
  [["2026-12-09"], [[], []]],
  [
    ["2026-12-08", "2026-12-09"],
    [["LISTED"], []],
  ],
])("without the listed margin reports of %j, the uncovered markets are %j", (missingDates, expected) => {
  const [snapshot] = buildSnapshots(missingDates);

  expect(listUncoveredMarkets(snapshot, { logic: "AND", conditions: [SHORT_RATIO, STREAK] })).toEqual(expected);
});

test("a market that the screen excludes is not uncovered", () => {
  const [snapshot] = buildSnapshots(["2026-12-08", "2026-12-09"]);

  expect(listUncoveredMarkets(snapshot, { logic: "AND", market: "OTC", conditions: [SHORT_RATIO] })).toEqual([[]]);
});

test.each([
  ["every report is stored", true, [], [SHORT_RATIO]],
  ["one of two conditions is late", true, ["2026-12-09"], [SHORT_RATIO, STREAK]],
  ["the only condition is late", false, ["2026-12-09"], [SHORT_RATIO]],
  ["a condition has lost a market", false, ["2026-12-08", "2026-12-09"], [SHORT_RATIO, STREAK]],
  ["a condition has regained a market", false, ["2026-12-07", "2026-12-08"], [SHORT_RATIO, STREAK]],
])("when %s, canCompareMatches returns %s", (_description, expected, missingDates, conditions) => {
  expect(canCompareMatches(...buildSnapshots(missingDates), { logic: "AND", conditions })).toBe(expected);
});
