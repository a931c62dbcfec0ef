import fc from "fast-check";
import { expect, test } from "vitest";
import { screenSchema } from "../schemas/screen";
import { buildTestSnapshot, listCodes, repeatValue } from "../testing";
import { conditionsArbitrary, PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";
import { queryScreen } from "./screen";

function runScreen(stocks, conditions, logic = "AND") {
  return queryScreen(buildTestSnapshot(stocks), screenSchema.parse({ logic, conditions }));
}

test.each([
  [{ type: "CONSEC_BUY", n: 3 }, { foreign: [1, 1, 1] }, { foreign: [1, 0, 1, 1] }],
  [{ type: "CONSEC_SELL", n: 2, group: "TRUST" }, { trust: [-1, -1] }, { foreign: [-1, -1] }],
  [{ type: "N_OF_M_BUY", n: 2, m: 4 }, { foreign: [1, -1, 1, 0] }, { foreign: [1, 0, -1, 1, 0] }],
  [{ type: "SELL_TO_BUY" }, { foreign: [-1, -1, -1, 1] }, { foreign: [0, -1, -1, 1] }],
  [{ type: "BUY_TO_SELL" }, { foreign: [1, 1, 1, -1] }, { foreign: [1, 1, 1, 0] }],
  [{ type: "FOREIGN_AND_TRUST" }, { foreign: [1], trust: [1] }, { foreign: [1], dealer: [1] }],
  [{ type: "FOREIGN_AND_TRUST_SELL" }, { foreign: [-1], trust: [-1] }, { foreign: [-1] }],
  [{ type: "ALL_THREE" }, { foreign: [1], trust: [1], dealer: [1] }, { foreign: [9], trust: [9] }],
  [{ type: "CUM_AMOUNT", amount: 500, days: 3 }, { foreign: [2, 0, 3] }, { foreign: [9, 2, 0, 2] }],
  [{ type: "MIN_SCORE", score: 63 }, { foreign: [1] }, { foreign: [0] }],
  [{ type: "MIN_SCORE", score: 0 }, {}, { volume: repeatValue(0, 20) }],
])("%j accepts %j and rejects %j", (condition, accepted, rejected) => {
  const stocks = [
    { code: "1101", ...accepted },
    { code: "1102", ...rejected },
  ];

  expect(listCodes(runScreen(stocks, [condition]))).toEqual(["1101"]);
});

test("results sort by score, highest first", () => {
  const stocks = [
    { code: "1101", foreign: [1] },
    { code: "1102", foreign: [2] },
  ];

  expect(listCodes(runScreen(stocks, [{ type: "MIN_SCORE", score: 0 }]))).toEqual(["1102", "1101"]);
});

test("a row names the conditions that it matched", () => {
  const { rows } = runScreen([{ foreign: [1, 1] }], [{ type: "ALL_THREE" }, { type: "CONSEC_BUY", n: 2 }], "OR");

  expect(rows[0].matchedConditions).toEqual([1]);
});

test.each([
  [{ type: "CONSEC_BUY", n: 20 }, repeatValue(1, 20), repeatValue(1, 21)],
  [{ type: "CUM_AMOUNT", amount: 500, days: 3 }, [0, 5], [5, 0]],
])("under %j a stock is new unless it matched the day before", (condition, newNets, oldNets) => {
  const { rows } = runScreen(
    [
      { code: "1101", foreign: newNets },
      { code: "1102", foreign: oldNets },
    ],
    [condition],
  );

  expect(rows).toMatchObject([
    { code: "1101", isNew: true },
    { code: "1102", isNew: false },
  ]);
});

test("OR returns a superset of AND", () => {
  fc.assert(
    fc.property(stocksArbitrary, conditionsArbitrary, (stocks, conditions) => {
      expect(listCodes(runScreen(stocks, conditions, "OR"))).toEqual(
        expect.arrayContaining(listCodes(runScreen(stocks, conditions, "AND"))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
