import { expect, test } from "vitest";
import { buildSplit, buildTestDetail } from "../testing";

test("the estimated cost weights each day's average price by purchases", () => {
  const { statistics } = buildTestDetail({ close: [80, 120], foreign: [3000, 1000] });

  expect(statistics?.estimatedCosts[0]).toEqual({ group: "FOREIGN", cost: 90, closeVersusCostPct: 33.33 });
});

test("the estimated cost is per share after a split", () => {
  const { statistics } = buildTestDetail(
    { close: [100, 30], foreign: [1000, 4000] },
    { priceEvents: [buildSplit("2026-12-09", 4)] },
  );

  expect(statistics?.estimatedCosts[0].cost).toBe(27.5);
});

test("a group without purchases has no cost", () => {
  expect(buildTestDetail({ trust: [-1000] }).statistics?.estimatedCosts[1].cost).toBeNull();
});

test("the foreign holding change spans 20 trading days", () => {
  const holdingPcts = { "2026-11-11": 68.12, "2026-12-09": 67.51 };

  const { statistics } = buildTestDetail(
    {},
    {
      editDay: ({ holdings }, date) =>
        holdings.push({
          code: "2330",
          market: "LISTED",
          foreignHoldingPct: holdingPcts[date] ?? 1,
          issuedShares: null,
        }),
    },
  );

  expect(statistics?.foreignHoldingChange).toBe(-0.61);
});
