import { expect, test } from "vitest";
import { parseResponse } from "../testing/responses";

const HEADER = "\uFEFF資料日期,證券代號,持股分級,人數,股數,占集保庫存數比例%";
const HOLDING_PCTS = [1.1, 2.2, 3.3, 4, 4, 4, 4, 4, 4, 4, 4, 0.1, 0.2, 1, 60.1, 0, 100];

function buildLines({ date = "20261204", code = "4576  ", holderCount = 23_279 } = {}) {
  return HOLDING_PCTS.map((holdingPct, index) =>
    [date, code, index + 1, index === 16 ? holderCount : 0, 1, holdingPct].join(),
  );
}

function buildFile(lines) {
  return [HEADER, ...lines, ""].join("\r\n");
}

function parseLines(lines) {
  return parseResponse("tdcc", buildFile(lines)).records;
}

test("a security's 17 levels give one record", () => {
  expect(parseLines(buildLines())).toEqual([
    {
      code: "4576",
      date: "2026-12-04",
      over1000LotsPct: 60.1,
      over400LotsPct: 61.4,
      under10LotsPct: 6.6,
      holderCount: 23_279,
    },
  ]);
});

test("a security without holders gives no record", () => {
  expect(parseLines(buildLines({ holderCount: 0 }))).toEqual([]);
});

test("a security that lacks a level is skipped, and the rest of the week is kept", () => {
  expect(parseLines([...buildLines({ code: "2330" }).slice(1), ...buildLines()])).toMatchObject([{ code: "4576" }]);
});

test("a file with only its header gives no records", () => {
  expect(parseLines([])).toEqual([]);
});

test("a file truncated between two rows is rejected", () => {
  expect(() => parseLines(buildLines().slice(0, -1))).toThrow("last row has level 16, expected 17");
});

test("a file truncated inside its last cell is rejected", () => {
  expect(() => parseResponse("tdcc", buildFile(buildLines()).slice(0, -3))).toThrow("ends inside a row");
});

test("a file with two weeks is rejected", () => {
  expect(() => parseLines([...buildLines(), ...buildLines({ date: "20261127", code: "2330" })])).toThrow(
    "file has 2 dates, expected 1",
  );
});
