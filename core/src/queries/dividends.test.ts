import { expect, test } from "vitest";
import { buildDividend, buildTestSnapshot, listCodes } from "../testing";
import { queryDividendSchedule } from "./dividends";

test.each([
  [{}, ["0056", "2330", "5274"]],
  [{ market: "OTC" }, ["5274"]],
  [{ securityType: "ETF" }, ["0056"]],
])("the schedule for %j lists %j", (query, expectedCodes) => {
  const stocks = [{ code: "0056" }, { code: "2330" }, { code: "5274", market: "OTC" }];
  const dividends = stocks.map(({ code }) => buildDividend("2026-12-16", 1, { code }));

  expect(listCodes(queryDividendSchedule(buildTestSnapshot(stocks, { dividends }), query))).toEqual(expectedCodes);
});

test("the schedule lists the ex-date of a halted stock", () => {
  const snapshot = buildTestSnapshot([{ isQuoted: [false] }], { dividends: [buildDividend("2026-12-16", 1)] });

  expect(listCodes(queryDividendSchedule(snapshot, {}))).toEqual(["2330"]);
});
