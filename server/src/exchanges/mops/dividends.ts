import { computeSum, type DividendRecord, getYear, type Market, roundTo } from "@lotwise/core";
import { load } from "cheerio/slim";
import {
  parseOptionalDecimal,
  parseOptionalPrice,
  parseOptionalRocDate,
  parseRocDate,
  parseText,
  ROC_YEAR_OFFSET,
} from "../cells";
import { ReportFormatError } from "../errors";
import type { Report, ReportDefinition } from "../reportSource";
import { assertHeader, mapSecurityRows, type Row } from "../table";

const CELL_COUNT = 19;
/** Companies announce up to nine decimals. */
const AMOUNT_DECIMALS = 9;

/** The header has two rows. The second names the columns under 股票股利 and 現金股利. */
const HEADER = [
  "公司代號",
  "公司名稱",
  "股利所屬期間",
  "權利分派基準日",
  "股票股利",
  "現金股利",
  "現金增資總股數(股)",
  "現金增資認股比率(%)",
  "現金增資認購價(元/股)",
  "參加分派總股數",
  "公告日期",
  "公告時間",
  "普通股每股面額",
  "盈餘轉增資配股(元/股)",
  "法定盈餘公積、資本公積轉增資配股(元/股)",
  "除權交易日",
  "盈餘分配之股東現金股利(元/股)",
  "法定盈餘公積、資本公積發放之現金(元/股)",
  "特別股配發現金股利(元/股)",
  "除息交易日",
  "現金股利發放日",
];

const COLUMNS = {
  period: 2,
  stockDividends: [4, 5],
  exRightsDate: 6,
  cashDividends: [7, 8, 9],
  exDividendDate: 10,
  paymentDate: 11,
  rightsIssueRatioPct: 13,
  rightsIssuePrice: 14,
  announcementDate: 16,
  announcementTime: 17,
  parValue: 18,
};

/** By the text after the year. */
const FISCAL_PERIODS = new Map<string | undefined, DividendRecord["fiscalPeriod"]>([
  ["", "ANNUAL"],
  ["前半年度", "H1"],
  ["上半年度", "H1"],
  ["後半年度", "H2"],
  ["下半年度", "H2"],
  ["第1季", "Q1"],
  ["第2季", "Q2"],
  ["第3季", "Q3"],
  ["第4季", "Q4"],
]);

/** Null when none of the cells has a number. */
function sumAmounts(row: Row, indexes: readonly number[]): number | null {
  const amounts = indexes.map((index) => parseOptionalDecimal(row[index])).filter((amount) => amount !== null);
  return amounts.length === 0 ? null : roundTo(computeSum(amounts), AMOUNT_DECIMALS);
}

/** The period is free text, such as 114年, 115年第1季 or 不適用. */
function parsePeriod(cell: unknown): Pick<DividendRecord, "fiscalYear" | "fiscalPeriod"> {
  const period = parseText(cell);
  const rocYear = /\d{3}/.exec(period)?.[0];
  const fiscalYear = rocYear === undefined ? null : Number(rocYear) + ROC_YEAR_OFFSET;
  const suffix = /^\d{3}年(.*)$/.exec(period)?.[1];
  return { fiscalYear, fiscalPeriod: FISCAL_PERIODS.get(suffix) ?? null };
}

/** Null for no par value or one in a foreign currency. */
function parseParValue(cell: unknown): number | null {
  return parseOptionalPrice(/^新台幣\s*([\d.]+)/.exec(parseText(cell))?.[1] ?? null);
}

/** A row whose 除權 and 除息 dates differ is two events. */
function parseAnnouncement(row: Row, code: string): DividendRecord[] {
  const exRightsDate = parseOptionalRocDate(row[COLUMNS.exRightsDate]);
  const exDividendDate = parseOptionalRocDate(row[COLUMNS.exDividendDate]);
  const exDates = [...new Set([exRightsDate, exDividendDate])].filter((date) => date !== null);
  return exDates.map((exDate) => {
    const hasCash = exDate === exDividendDate;
    const hasRights = exDate === exRightsDate;
    return {
      code,
      exDate,
      announcedAt: `${parseRocDate(row[COLUMNS.announcementDate])} ${parseText(row[COLUMNS.announcementTime])}`,
      ...parsePeriod(row[COLUMNS.period]),
      cashDividend: hasCash ? sumAmounts(row, COLUMNS.cashDividends) : 0,
      stockDividend: hasRights ? (sumAmounts(row, COLUMNS.stockDividends) ?? 0) : 0,
      parValue: parseParValue(row[COLUMNS.parValue]),
      rightsIssueRatioPct: hasRights ? parseOptionalPrice(row[COLUMNS.rightsIssueRatioPct]) : null,
      rightsIssuePrice: hasRights ? parseOptionalPrice(row[COLUMNS.rightsIssuePrice]) : null,
      paymentDate: hasCash ? parseOptionalRocDate(row[COLUMNS.paymentDate]) : null,
    };
  });
}

function parsePage(html: string): Report<"dividends"> {
  // An HTML parser accepts a truncated page, which would silently lose its last rows.
  if (!html.includes("</html>")) throw new ReportFormatError(`page of ${html.length} characters has no </html>`);
  const $ = load(html);
  const headerCells = $("tr.tblHead").slice(0, 2).children("th").toArray();
  assertHeader(
    headerCells.map((cell) => $(cell).text()),
    HEADER,
  );

  const rows = $("tr.odd, tr.even")
    .toArray()
    .map((row) =>
      $(row)
        .children("td")
        .toArray()
        .map((cell) => $(cell).text()),
    );
  const announcements = mapSecurityRows(rows, 0, (row, code) => {
    if (row.length !== CELL_COUNT) throw new ReportFormatError(`${row.length} cells, expected ${CELL_COUNT}`);
    return parseAnnouncement(row, code);
  });
  return { records: announcements.flat() };
}

function defineReport(market: Market, marketParameter: string): ReportDefinition<"dividends"> {
  return {
    name: "t108sb27",
    kind: "dividends",
    exchange: "MOPS",
    market,
    noDataMessage: "查無符合條件之資料",
    buildRequest: ({ startDate }) => ({
      url: "https://mopsov.twse.com.tw/mops/web/ajax_t108sb27",
      form: {
        encodeURIComponent: "1",
        step: "1",
        firstin: "1",
        off: "1",
        TYPEK: marketParameter,
        year: String(getYear(startDate) - ROC_YEAR_OFFSET),
        month: "all",
        co_id_1: "",
        co_id_2: "",
        type: "1",
      },
    }),
    parseResponse: parsePage,
  };
}

export const mopsListedDividends = defineReport("LISTED", "sii");
export const mopsOtcDividends = defineReport("OTC", "otc");
