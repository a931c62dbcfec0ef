import { expect, test } from "vitest";
import { parseResponse } from "../testing/responses";

const HEADER =
  "\uFEFF出表日期,資料年月,公司代號,公司名稱,產業別,營業收入-當月營收,營業收入-上月營收,營業收入-去年當月營收,備註";
const AUGUST = { startDate: "2026-08-01", endDate: "2026-08-31" };

function parseRow({ month = "115/8", revenue = "410282", yearEarlierRevenue = "243133", remark = "-" }) {
  const cells = ["115/09/10", month, "4576", "大銀微系統", "電機機械", revenue, "1", yearEarlierRevenue, remark];
  return parseResponse("t21sc03", `${HEADER}\r\n${cells.map((cell) => `"${cell}"`).join()}\r\n`, AUGUST).records;
}

test("revenue in NT$ thousand becomes NT$", () => {
  expect(parseRow({})).toEqual([
    { code: "4576", month: "2026-08", revenue: 410_282_000, yearEarlierRevenue: 243_133_000 },
  ]);
});

test("a remark may contain commas and line breaks", () => {
  expect(parseRow({ remark: "增加1,000\r\n仟元" })).toHaveLength(1);
});

test("a negative revenue is kept", () => {
  expect(parseRow({ revenue: "-52" })).toMatchObject([{ revenue: -52_000 }]);
});

test("a blank figure for the year before is unknown, not zero", () => {
  expect(parseRow({ yearEarlierRevenue: "" })).toMatchObject([{ yearEarlierRevenue: null }]);
});

test("a company with a blank revenue gives no record", () => {
  expect(parseRow({ revenue: "" })).toEqual([]);
});

test("a month that no company has reported gives no records", () => {
  expect(parseResponse("t21sc03", `${HEADER}\r\n`, AUGUST).records).toEqual([]);
});

test("a file for another month is rejected", () => {
  expect(() => parseRow({ month: "115/7" })).toThrow("response date 115/7 does not match requested date 115/8");
});
