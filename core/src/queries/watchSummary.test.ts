import { expect, test } from "vitest";
import { buildTestSnapshot, listCodes, repeatValue } from "../testing";
import { listSummaryItems, queryWatchSummary } from "./watchSummary";

const snapshot = buildTestSnapshot([
  { code: "1101", foreign: [...repeatValue(-900_000, 20), 900_000] },
  { code: "1102", trust: [1000] },
  { code: "1103", trust: [-5000] },
  { code: "1104", isQuoted: [false] },
]);

test("rows follow the request, without unknown or repeated codes", () => {
  expect(listCodes(queryWatchSummary(snapshot, { codes: ["1102", "8888", "1101", "1102"] }))).toEqual(["1102", "1101"]);
});

test("a halted stock keeps its row", () => {
  expect(queryWatchSummary(snapshot, { codes: ["1104"] }).rows).toMatchObject([{ isQuoted: false, flags: [] }]);
});

test("the summary orders spikes by amount, then reversals", () => {
  const { rows } = queryWatchSummary(snapshot, { codes: ["1101", "1102", "1103", "1104"] });

  expect(listSummaryItems(rows).map(({ row }) => row.code)).toEqual(["1103", "1102", "1101"]);
});
