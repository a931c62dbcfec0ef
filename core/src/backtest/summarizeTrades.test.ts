import { expect, test } from "vitest";
import { buildTestHistory } from "../testing";
import { summarizeTrades } from "./summarizeTrades";

const history = buildTestHistory([{}], { dayCount: 700 });

/** One trade per item of `excessReturns`, `intervalDays` apart. */
function summarizeReturns(excessReturns, intervalDays = 20, holdingDays = 5) {
  const trades = excessReturns.map((excessReturnPct, index) => ({
    security: history.securities[0],
    dayIndex: 19 + index * intervalDays,
    grossReturnPct: excessReturnPct,
    excessReturnPct,
  }));
  return summarizeTrades(history, holdingDays, trades);
}

function alternateAround(mean, count = 30) {
  return Array.from({ length: count }, (_, index) => mean + (index % 2 === 0 ? 1 : -1));
}

test("trades that do not overlap have the ordinary standard error", () => {
  // sqrt(4 * 1²) / 4 = 0.5
  expect(summarizeReturns([3, 3, 1, 1])).toMatchObject({ excessLowPct: 1, excessHighPct: 3 });
});

test("trades on neighboring days that move together widen the interval", () => {
  const trades = [19, 20, 100, 101].map((dayIndex) => ({
    security: history.securities[0],
    dayIndex,
    grossReturnPct: 0,
    excessReturnPct: dayIndex < 100 ? 3 : 1,
  }));

  // Each pair gives 19 moving sums of 2 and two of 1: sqrt(2 * 78 / 20) / 4 = 0.698
  expect(summarizeTrades(history, 5, trades)).toMatchObject({ excessLowPct: 0.6, excessHighPct: 3.4 });
});

test.each([
  [0.6, "BETTER"],
  [0.5, "BELOW_COST"],
  [0.3, "INCONCLUSIVE"],
  [-0.3, "INCONCLUSIVE"],
  [-0.4, "WORSE"],
])("a mean excess return of %d with a margin of 0.37 is %s", (mean, expected) => {
  expect(summarizeReturns(alternateAround(mean)).verdict).toBe(expected);
});

test.each([
  [29, 20, 5],
  [30, 6, 5],
  [30, 16, 60],
])("%d trades %d days apart are insufficient for a holding period of %d days", (count, intervalDays, holdingDays) => {
  expect(summarizeReturns(alternateAround(9, count), intervalDays, holdingDays).verdict).toBe("INSUFFICIENT");
});
