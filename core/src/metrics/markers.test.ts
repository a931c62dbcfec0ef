import { expect, test } from "vitest";
import {
  buildSplit,
  buildTestDetail,
  buildTestSnapshot,
  repeatValue,
  type TestMarket,
  type TestStock,
} from "../testing";
import { compareReasons } from "./markers";

function getReasons(stock: TestStock, market?: TestMarket) {
  return buildTestDetail(stock, market).stock.reasons;
}

test("a net of exactly 3 times the earlier average is a spike", () => {
  expect(getReasons({ foreign: [...repeatValue(2000, 20), 6000] })).toEqual([
    { kind: "SPIKE", group: "FOREIGN", netShares: 6000, netAmount: 600_000, tradedValuePct: 60, multiple: 3 },
  ]);
});

test("a net just under 3 times the average is not a spike", () => {
  expect(getReasons({ foreign: [...repeatValue(2000, 20), 5999] })).toEqual([]);
});

test("a net under one lot is not a spike", () => {
  expect(getReasons({ trust: [999] })).toEqual([]);
});

test("one lot after 20 inactive days is a spike without a multiple", () => {
  expect(getReasons({ trust: [-1000] })).toMatchObject([{ kind: "SPIKE", multiple: null }]);
});

test("a spike needs 21 days of history", () => {
  expect(getReasons({ trust: [5000] }, { dayCount: 20 })).toEqual([]);
});

test("a split does not turn the usual net into a spike", () => {
  expect(
    getReasons({ foreign: [...repeatValue(2000, 20), 8000] }, { priceEvents: [buildSplit("2026-12-09", 4)] }),
  ).toEqual([]);
});

test.each([
  [[-1, 500_000], 1],
  [[-1, 499_999], 0],
  [[0, 500_000], 0],
])("nets %j at NT$100 give %d reversals", (foreign, expectedCount) => {
  expect(getReasons({ foreign }, { dayCount: 2 })).toHaveLength(expectedCount);
});

test("a large reversal comes before spikes of a few lots", () => {
  const reasons = getReasons({ foreign: [...repeatValue(-900_000, 20), 900_000], trust: [-1000], dealer: [2000] });

  expect(reasons).toMatchObject([
    { kind: "REVERSAL", group: "FOREIGN" },
    { kind: "SPIKE", group: "DEALER" },
    { kind: "SPIKE", group: "TRUST" },
  ]);
});

test.each([
  [10_000_000, "SPIKE"],
  [9_999_999, "REVERSAL"],
])("against a larger reversal of a more traded stock, a spike of NT$%d puts the %s first", (netAmount, expected) => {
  const reversal = {
    kind: "REVERSAL",
    group: "FOREIGN",
    netShares: 151_000,
    netAmount: 320_000_000,
    tradedValuePct: 0.5,
  };
  const spike = { kind: "SPIKE", group: "TRUST", netShares: 100_000, netAmount, tradedValuePct: 30, multiple: 9 };

  expect([reversal, spike].sort(compareReasons)[0].kind).toBe(expected);
});

test.each([
  [1, ["STRONG"]],
  [0, []],
])("all three buying with a change of %d gives flags %j", (change, expected) => {
  expect(buildTestDetail({ foreign: [1], trust: [1], dealer: [1], change: [change] }).stock.flags).toEqual(expected);
});

test("a score of 80 or more is strong", () => {
  const { stocks } = buildTestSnapshot([
    { code: "1101", foreign: [500], volume: [20_000], netSold: [-1000] },
    { code: "1102" },
    { code: "1103" },
  ]);

  expect(stocks[0].reasons).toEqual([{ kind: "HIGH_SCORE", score: 83 }]);
});
