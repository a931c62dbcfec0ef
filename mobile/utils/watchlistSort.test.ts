import { getNextSort, sortWatchItems } from "./watchlistSort";

const rows = [
  { code: "8183", foreignNetShares: 0, volume: null, score: null },
  { code: "2330", foreignNetShares: -5000, volume: 9000, score: 90 },
  { code: "0050", foreignNetShares: 2000, volume: 9000, score: 10 },
];

test.each([
  ["custom", "DESC", ["8183", "2330", "0050"]],
  ["code", "ASC", ["0050", "2330", "8183"]],
  ["score", "DESC", ["2330", "0050", "8183"]],
  ["FOREIGN", "DESC", ["0050", "2330", "8183"]],
  ["FOREIGN", "ASC", ["2330", "0050", "8183"]],
])("sorting by %s %s gives %j", (key, direction, expected) => {
  const rowsByCode = new Map(rows.map((row) => [row.code, row]));

  expect(sortWatchItems(rows, rowsByCode, { key, direction }).map(({ code }) => code)).toEqual(expected);
});

test.each([
  [
    { key: "TRUST", direction: "ASC" },
    { key: "close", direction: "DESC" },
  ],
  [
    { key: "close", direction: "DESC" },
    { key: "close", direction: "ASC" },
  ],
  [
    { key: "close", direction: "ASC" },
    { key: "custom", direction: "DESC" },
  ],
])("choosing the close at %j gives %j", (sort, expected) => {
  expect(getNextSort(sort, "close")).toEqual(expected);
});
