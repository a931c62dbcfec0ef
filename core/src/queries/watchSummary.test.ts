import { expect, test } from "vitest";
import { buildTestSnapshot, listCodes } from "../testing";
import { getTradedNetShares, queryWatchSummary } from "./watchSummary";

const snapshot = buildTestSnapshot([
  { code: "1101" },
  { code: "1102", trust: [1000] },
  { code: "1103", close: [null], volume: [0] },
  { code: "1104", isQuoted: [false] },
]);

function getRow(code, source = snapshot) {
  return queryWatchSummary(source, { codes: [code] }).rows[0];
}

test("rows follow the request, without unknown or repeated codes", () => {
  expect(listCodes(queryWatchSummary(snapshot, { codes: ["1102", "8888", "1101", "1102"] }))).toEqual(["1102", "1101"]);
});

test("a halted stock keeps its row, with its last close and nets of zero", () => {
  expect(getRow("1104")).toMatchObject({ isQuoted: false, close: 100, closeDate: "2026-12-08", foreignNetShares: 0 });
});

test.each([
  ["traded without foreign investors", "1101", 0],
  ["is quoted without volume", "1103", null],
  ["is halted", "1104", null],
])("the displayed foreign net of a stock that %s (%s) is %s", (_description, code, expected) => {
  expect(getTradedNetShares(getRow(code), "FOREIGN")).toBe(expected);
});

test("a reason kind from a newer server sets no flag", () => {
  const stocks = snapshot.stocks.map((stock) => ({ ...stock, reasons: [{ kind: "BLOCK_TRADE" }] }));

  expect(getRow("1101", { ...snapshot, stocks })).toMatchObject({ reasons: [], flags: [] });
});
