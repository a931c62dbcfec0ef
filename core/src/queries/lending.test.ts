import { expect, test } from "vitest";
import { buildTestSnapshot, listCodes } from "../testing";
import { queryLending } from "./lending";

const QUERY = { sort: "net1d", dir: "DESC" } as const;

test("a row has the 18 keys", () => {
  const borrowing = {
    code: "2330",
    market: "LISTED",
    borrowNew: 700,
    borrowReturn: 900,
    borrowBalance: 90_000,
  } as const;
  const snapshot = buildTestSnapshot([{ netSold: [10_000, 0, 3000, -500, 0, 2000], shortChange: [0] }], {
    editDay: ({ borrowings }) => borrowings.push(borrowing),
  });

  expect(queryLending(snapshot, QUERY).rows[0]).toMatchObject({
    outstandingShares: 50_000,
    capitalRatio: 5,
    shortSellShares: 2000,
    net1d: 2000,
    net3d: 1500,
    net5d: 4500,
    net10d: 14_500,
    volumeRatio: 20,
    daysToCover: 5,
    borrowBalance: 90_000,
    borrowNew: 700,
    borrowReturn: 900,
    change1d: -200,
    marginBalance: 8000,
    marginChange: 1000,
    shortBalance: 2000,
    shortMarginRatio: 25,
    turnoverPct: 1,
  });
});

test.each([
  ["DESC", ["1103", "1102", "1101"]],
  ["ASC", ["1102", "1103", "1101"]],
])("null sorts last in %s order", (dir, expectedCodes) => {
  const snapshot = buildTestSnapshot([
    { code: "1101", shortChange: [0] },
    { code: "1102", netSold: [-5] },
    { code: "1103", netSold: [5] },
  ]);

  expect(listCodes(queryLending(snapshot, { ...QUERY, dir }))).toEqual(expectedCodes);
});

test("a stock in none of the reports is not listed", () => {
  expect(queryLending(buildTestSnapshot([{}]), QUERY).rows).toEqual([]);
});

test("a ratio over zero volume is null", () => {
  expect(queryLending(buildTestSnapshot([{ netSold: [0], volume: [0] }]), QUERY).rows[0].volumeRatio).toBeNull();
});

test("a sum over a day whose report is missing is null", () => {
  const snapshot = buildTestSnapshot([{ netSold: [1000] }], {
    editDay: (records, date) => date === "2026-12-03" && (records.shortSales = []),
  });

  expect(queryLending(snapshot, QUERY).rows[0]).toMatchObject({ net3d: 1000, net5d: null });
});

test("the list stays on the previous day until both markets have reported", () => {
  const snapshot = buildTestSnapshot([{ netSold: [7000, 1000] }], {
    editDay: (records, date) =>
      date === "2026-12-09" && (records.margins = records.margins.filter(({ market }) => market === "LISTED")),
  });

  expect(queryLending(snapshot, QUERY)).toMatchObject({ dataDate: "2026-12-08", rows: [{ net1d: 7000 }] });
});
