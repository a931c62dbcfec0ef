import { listMarketsWithoutIssuedShares } from "./listGaps";

const recentDates = ["2026-12-08", "2026-12-09"];

test.each([
  ["LISTED", recentDates, ["LISTED"]],
  ["LISTED", ["2026-12-09"], []],
  ["OTC", recentDates, []],
])("without the %s holdings of %j, issued shares are unknown in %j", (market, dates, expectedMarkets) => {
  const missingReports = [{ kind: "holdings", market, status: "MISSING", dates }];

  expect(listMarketsWithoutIssuedShares({ recentDates, missingReports })).toEqual(expectedMarkets);
});
