import fc from "fast-check";
import { expect, test } from "vitest";
import { screenSchema } from "../schemas/screen";
import { buildSnapshotOfDay, buildTestHistory, buildTestSnapshot, listCodes, repeatValue } from "../testing";
import { conditionsArbitrary, PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";
import { queryScreen } from "./screen";

function runScreen(stocks, conditions, logic = "AND", filters = {}) {
  const history = buildTestHistory(stocks);
  const screen = screenSchema.parse({ logic, conditions, ...filters });
  return queryScreen(buildSnapshotOfDay(history, 24), buildSnapshotOfDay(history, 23), screen);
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
  [{ type: "METRIC", metric: "close", min: 50 }, { close: [50] }, { close: [49.95] }],
  [{ type: "METRIC", metric: "close", max: 50 }, { close: [50] }, { close: [50.1] }],
  [{ type: "METRIC", metric: "netCapitalPct", days: 1, min: 0.5 }, { foreign: [4951] }, { foreign: [4949] }],
  [{ type: "METRIC", metric: "netVolumePct", days: 1, max: 5 }, {}, { volume: [0] }],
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

test("a row has one value per condition", () => {
  const conditions = [
    { type: "CONSEC_BUY", n: 2 },
    { type: "N_OF_M_BUY", n: 1, m: 5 },
    { type: "CUM_AMOUNT", amount: 1, days: 1 },
    { type: "MIN_SCORE", score: 0 },
    { type: "METRIC", metric: "close", min: 1 },
    { type: "SELL_TO_BUY" },
    { type: "ALL_THREE" },
  ];

  const { rows } = runScreen([{ foreign: [1, 0, 1, 7] }], conditions, "OR");

  expect(rows[0].conditionValues).toEqual([2, 3, 700, 50, 100, null, null]);
});

test.each([
  [{ market: "OTC" }, ["5274"]],
  [{ securityType: "ETF" }, ["0050"]],
])("the filter %j restricts an OR screen to %j", (filters, expectedCodes) => {
  const stocks = [{ code: "0050" }, { code: "2330" }, { code: "5274", market: "OTC" }];

  expect(listCodes(runScreen(stocks, [{ type: "MIN_SCORE", score: 0 }], "OR", filters))).toEqual(expectedCodes);
});

test("a departed match has the values of the data date", () => {
  const { departedRows } = runScreen([{ foreign: [1, 1, -1] }], [{ type: "CONSEC_BUY", n: 2 }]);

  expect(departedRows).toMatchObject([{ code: "2330", conditionValues: [-1] }]);
});

test("entries and exits are unknown without the previous snapshot", () => {
  const screen = screenSchema.parse({ logic: "AND", conditions: [{ type: "MIN_SCORE", score: 0 }] });

  expect(queryScreen(buildTestSnapshot([{}]), null, screen)).toMatchObject({
    rows: [{ isNew: null }],
    departedRows: null,
  });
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

test("limit keeps the matches with the highest scores", () => {
  const snapshot = buildTestSnapshot([
    { code: "1101" },
    { code: "1102", foreign: [2] },
    { code: "1103", foreign: [1] },
  ]);
  const screen = screenSchema.parse({ logic: "AND", conditions: [{ type: "MIN_SCORE", score: 0 }] });

  expect(listCodes(queryScreen(snapshot, null, screen, 2))).toEqual(["1102", "1103"]);
});
