import { expect, test } from "vitest";
import { buildTestSnapshot } from "../testing";
import { queryMarketOverview, sumMarketTotals } from "./marketOverview";

const TOTALS = [
  { date: "2026-12-09", market: "LISTED", group: "FOREIGN", netAmount: -500 },
  { date: "2026-12-09", market: "LISTED", group: "TRUST", netAmount: 30 },
  { date: "2026-12-09", market: "OTC", group: "FOREIGN", netAmount: 7 },
] as const;

test("industries are ranked by their stocks' summed amounts", () => {
  const snapshot = buildTestSnapshot(
    [
      { code: "0050", foreign: [99] },
      { code: "1101", foreign: [-10] },
      { code: "2303", foreign: [20] },
      { code: "2330", foreign: [30] },
    ],
    {
      companies: [
        { code: "1101", industry: "水泥工業" },
        { code: "2303", industry: "半導體業" },
        { code: "2330", industry: "半導體業" },
      ],
    },
  );

  expect(queryMarketOverview(snapshot, { group: "FOREIGN", period: 1 }).industries).toEqual([
    { industry: "半導體業", netAmount: 5000 },
    { industry: "水泥工業", netAmount: -1000 },
  ]);
});

test("a market total adds the groups of one market", () => {
  expect(sumMarketTotals(TOTALS, "LISTED", "ALL", ["2026-12-09"])).toBe(-470);
});

test("a market total over a missing day is null", () => {
  expect(sumMarketTotals(TOTALS, "LISTED", "FOREIGN", ["2026-12-08", "2026-12-09"])).toBeNull();
});
