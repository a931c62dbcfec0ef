import { expect, test } from "vitest";
import { rankingsQuerySchema } from "../schemas/requests";
import { buildTestSnapshot, listCodes } from "../testing";
import { queryRankings } from "./rankings";

const defaultSnapshot = buildTestSnapshot(
  [
    { code: "0050", close: [50], foreign: [3000], issuedShares: 9_000_000 },
    { code: "1101", close: [20], foreign: [-4000] },
    { code: "1102", close: [30], foreign: [-9000] },
    { code: "2330", close: [100], foreign: [1000, 1000, 2000] },
    { code: "5274", close: [900], foreign: [1000, 1000], market: "OTC", issuedShares: 40_000 },
  ],
  { companies: [{ code: "2330", industry: "半導體業" }] },
);

function getRankings(query, snapshot = defaultSnapshot) {
  return queryRankings(snapshot, rankingsQuerySchema.parse(query));
}

test.each([
  [{}, ["0050", "2330", "5274"]],
  [{ side: "SELL" }, ["1102", "1101"]],
  [{ period: 3 }, ["2330", "0050", "5274"]],
  [{ sort: "AMOUNT" }, ["5274", "2330", "0050"]],
  [{ sort: "CAPITAL_PCT" }, ["5274", "2330", "0050"]],
  [{ sort: "STREAK" }, ["2330", "5274", "0050"]],
  [{ market: "OTC" }, ["5274"]],
  [{ securityType: "ETF" }, ["0050"]],
  [{ industry: "半導體業" }, ["2330"]],
  [{ priceMin: 50, priceMax: 100 }, ["0050", "2330"]],
  [{ limit: 1 }, ["0050"]],
])("query %j lists %j", (query, expectedCodes) => {
  expect(listCodes(getRankings(query))).toEqual(expectedCodes);
});

test("ties sort by code", () => {
  const snapshot = buildTestSnapshot([
    { code: "2330", foreign: [-1000] },
    { code: "1101", foreign: [-1000] },
  ]);

  expect(listCodes(getRankings({ side: "SELL" }, snapshot))).toEqual(["1101", "2330"]);
});

test("a period's amount values each day at its own close", () => {
  const snapshot = buildTestSnapshot([{ close: [10, 20, 30], foreign: [1000, 1000, -500] }]);

  expect(getRankings({ period: 3 }, snapshot).rows[0].netAmount).toBe(15_000);
});

test("ALL is the sum of the three groups", () => {
  const snapshot = buildTestSnapshot([{ foreign: [5000], trust: [-1000], dealer: [300], hedge: [20] }]);

  expect(getRankings({ group: "ALL" }, snapshot).rows[0].netShares).toBe(4320);
});

test("a halted stock is not ranked", () => {
  expect(getRankings({ period: 3 }, buildTestSnapshot([{ foreign: [5000, 0], isQuoted: [true, false] }])).rows).toEqual(
    [],
  );
});

test("a period longer than the history lists nothing", () => {
  expect(getRankings({ period: 10 }, buildTestSnapshot([{ foreign: [5000] }], { dayCount: 9 })).rows).toEqual([]);
});

test("a streak's net covers its own days, whatever the period", () => {
  const snapshot = buildTestSnapshot([{ foreign: [-90_000, 1000, 2000] }]);

  expect(getRankings({ sort: "STREAK", period: 10 }, snapshot).rows[0]).toMatchObject({
    netShares: -87_000,
    streakNetShares: 3000,
    streakNetAmount: 300_000,
  });
});

test("DEALER_OWN leaves out hedging", () => {
  const snapshot = buildTestSnapshot([{ dealer: [300], hedge: [9000] }]);

  expect(getRankings({ group: "DEALER_OWN" }, snapshot).rows[0].netShares).toBe(300);
});
