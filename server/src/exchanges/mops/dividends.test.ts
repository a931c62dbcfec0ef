import { expect, test } from "vitest";
import { parseResponse } from "../testing/responses";

const HEADER_ROWS = [
  "公司代號|公司名稱|股利所屬期間|權利分派基準日|股票股利|現金股利|現金增資總股數(股)|現金增資認股比率(%)|現金增資認購價(元/股)|參加分派總股數|公告日期|公告時間|普通股每股面額",
  "盈餘轉增資配股(元/股)|法定盈餘公積、資本公積轉增資配股(元/股)|除權交易日|盈餘分配之股東現金股利(元/股)|法定盈餘公積、資本公積發放之現金(元/股)|特別股配發現金股利(元/股)|除息交易日|現金股利發放日",
];

function buildPage({
  period = "114年",
  stock = "||",
  cash = "1.1|2.2||115/07/09|115/08/07",
  rights = "||",
  par = "新台幣10.0000元",
}) {
  const renderRow = (className, tag, cells) =>
    `<tr class='${className}'>${cells
      .split("|")
      .map((cell) => `<${tag}>${cell || "&nbsp;"}</${tag}>`)
      .join("")}</tr>`;
  const header = HEADER_ROWS.map((cells) => renderRow("tblHead", "th", cells)).join("");
  const row = renderRow(
    "even",
    "td",
    `2412|中華電|${period}|115/07/15|${stock}|${cash}|${rights}|1|115/06/15|12:06:38|${par}`,
  );
  return `<html><適用停止過戶期間規定之公司><table>${header}${row}</table></html>`;
}

function parseAnnouncement(cells) {
  return parseResponse("t108sb27", buildPage(cells)).records;
}

test("cash is the exact sum of its columns", () => {
  expect(parseAnnouncement({})).toMatchObject([
    { exDate: "2026-07-09", cashDividend: 3.3, paymentDate: "2026-08-07", announcedAt: "2026-06-15 12:06:38" },
  ]);
});

test("different ex-rights and ex-dividend dates give two events", () => {
  expect(parseAnnouncement({ stock: "0.5||115/09/02" })).toMatchObject([
    { exDate: "2026-09-02", cashDividend: 0, stockDividend: 0.5 },
    { exDate: "2026-07-09", cashDividend: 3.3, stockDividend: 0 },
  ]);
});

test("a rights issue is not a stock dividend", () => {
  expect(parseAnnouncement({ stock: "||115/02/24", cash: "||||", rights: "13,500,000|3.7|125.00" })).toMatchObject([
    { stockDividend: 0, rightsIssueRatioPct: 3.7, rightsIssuePrice: 125 },
  ]);
});

test("尚未公告 is an unknown amount", () => {
  expect(parseAnnouncement({ cash: "尚未公告|||115/07/09|" })).toMatchObject([{ cashDividend: null }]);
});

test.each([
  ["新台幣2.5000元", 2.5],
  ["美金0.0500元", null],
  ["無面額", null],
])("the par value %s is %s", (par, parValue) => {
  expect(parseAnnouncement({ par })).toMatchObject([{ parValue }]);
});

test.each([
  ["114年", 2025, "ANNUAL"],
  ["115年第1季", 2026, "Q1"],
  ["115年第2季", 2026, "Q2"],
  ["115年第3季", 2026, "Q3"],
  ["114年第4季", 2025, "Q4"],
  ["115年前半年度", 2026, "H1"],
  ["115年上半年度", 2026, "H1"],
  ["114年後半年度", 2025, "H2"],
  ["114年下半年度", 2025, "H2"],
  ["114年及以前年度", 2025, null],
  ["113年度及114年上半年", 2024, null],
  ["現金股利114年上半年度，股票股利113年下半年度", 2025, null],
  ["不適用", null, null],
])("the text %s gives fiscal year %s and fiscal period %s", (period, fiscalYear, fiscalPeriod) => {
  expect(parseAnnouncement({ period })).toMatchObject([{ fiscalYear, fiscalPeriod }]);
});

test("the no-data page is a year without announcements", () => {
  expect(parseResponse("t108sb27", "<html>查無符合條件之資料</html>").records).toEqual([]);
});

test("a truncated page is rejected", () => {
  expect(() => parseResponse("t108sb27", buildPage({}).replace("</table></html>", ""))).toThrow("has no </html>");
});

test("an unrelated page is rejected", () => {
  expect(() => parseResponse("t108sb27", "<html><title>404</title></html>")).toThrow('expected "公司代號"');
});
