import { expect, test } from "vitest";
import { buildTestSnapshot } from "../testing";
import { queryMarketOverview, sumMarketTotals, sumOpenInterest } from "./marketOverview";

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

test("a 60-day total sums 60 days, while the daily totals cover 20", () => {
  const snapshot = buildTestSnapshot([{}], {
    dayCount: 70,
    editDay: ({ marketTotals }) => marketTotals.push({ market: "LISTED", group: "FOREIGN", netAmount: 10 }),
  });

  const { markets, totals } = queryMarketOverview(snapshot, { group: "FOREIGN", period: 60 });

  expect([markets.LISTED.netAmounts.FOREIGN, totals.length]).toEqual([600, 20]);
});

test("a period longer than the history has no total", () => {
  const snapshot = buildTestSnapshot([{}], {
    dayCount: 4,
    editDay: ({ marketTotals }) => marketTotals.push({ market: "LISTED", group: "FOREIGN", netAmount: 10 }),
  });

  expect(queryMarketOverview(snapshot, { group: "FOREIGN", period: 5 }).markets.LISTED.netAmounts.FOREIGN).toBeNull();
});

test.each([
  [1, 10],
  [3, -12],
  [5, null],
])("the index's change over %d days is %j percent", (period, expectedPercent) => {
  const indices = [
    { date: "2026-12-07", market: "OTC", close: 240, change: -10, tradedValue: null },
    { date: "2026-12-09", market: "OTC", close: 220, change: 20, tradedValue: null },
  ];

  const { markets } = queryMarketOverview(buildTestSnapshot([{}], { indices }), { group: "FOREIGN", period });

  expect(markets.OTC.indexChangePct).toBe(expectedPercent);
});

test("advancers and decliners are one market's stocks, without ETFs or unchanged stocks", () => {
  const snapshot = buildTestSnapshot([
    { code: "0050", change: [1] },
    { code: "1101", change: [1] },
    { code: "1102", change: [0] },
    { code: "2303", change: [-1] },
    { code: "2330", change: [-1] },
    { code: "5274", change: [1], market: "OTC" },
  ]);

  expect(queryMarketOverview(snapshot, { group: "FOREIGN", period: 1 }).markets.LISTED).toMatchObject({
    advancerCount: 1,
    declinerCount: 2,
  });
});

test.each(["2881A", "2887Z1", "9103", "910322"])(
  "%s is no advancer, because TWSE counts common stocks only",
  (code) => {
    const snapshot = buildTestSnapshot([{ code, change: [1] }]);

    expect(queryMarketOverview(snapshot, { group: "FOREIGN", period: 1 }).markets.LISTED.advancerCount).toBe(0);
  },
);

test.each([
  ["FOREIGN", "2026-12-09", -900],
  ["ALL", "2026-12-09", -200],
  ["ALL", "2026-12-08", null],
])("the open interest of %s on %s is %j", (group, date, expectedContracts) => {
  const futures = [
    { date: "2026-12-09", group: "FOREIGN", netOpenInterest: -900 },
    { date: "2026-12-09", group: "TRUST", netOpenInterest: 700 },
  ];

  expect(sumOpenInterest(futures, group, date)).toBe(expectedContracts);
});
