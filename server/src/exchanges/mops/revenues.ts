import { getYear, type Market } from "@lotwise/core";
import { parseOptionalDecimal, parseText, ROC_YEAR_OFFSET } from "../cells";
import { readCsvRows } from "../csv";
import type { DateRange, Report, ReportDefinition } from "../reportSource";
import { assertResponseDate, mapSecurityRows } from "../table";

const HEADER = [
  "出表日期",
  "資料年月",
  "公司代號",
  "公司名稱",
  "產業別",
  "營業收入-當月營收",
  "營業收入-上月營收",
  "營業收入-去年當月營收",
];
const COLUMNS = { month: 1, code: 2, revenue: 5, yearEarlierRevenue: 7 };
const DOLLARS_PER_UNIT = 1000;

/** The ROC year and the month without a leading zero, such as 115/8. */
function formatRocMonth(date: string, separator: string): string {
  return [getYear(date) - ROC_YEAR_OFFSET, Number(date.slice(5, 7))].join(separator);
}

function parseRevenue(cell: unknown): number | null {
  const units = parseOptionalDecimal(cell);
  return units === null ? null : Math.round(units * DOLLARS_PER_UNIT);
}

function parseMonth(text: string, { startDate }: DateRange): Report<"revenues"> {
  const month = startDate.slice(0, 7);
  const records = mapSecurityRows(readCsvRows(text, HEADER), COLUMNS.code, (row, code) => {
    assertResponseDate(parseText(row[COLUMNS.month]), formatRocMonth(startDate, "/"));
    const revenue = parseRevenue(row[COLUMNS.revenue]);
    if (revenue === null) return null;
    return { code, month, revenue, yearEarlierRevenue: parseRevenue(row[COLUMNS.yearEarlierRevenue]) };
  });
  return { records: records.filter((record) => record !== null) };
}

/** A month's file grows as companies report, until about the 10th of the next month. */
function defineReport(market: Market, directory: string): ReportDefinition<"revenues"> {
  return {
    name: "t21sc03",
    kind: "revenues",
    exchange: "MOPS",
    market,
    buildRequest: ({ startDate }) => ({
      url: "https://mopsov.twse.com.tw/server-java/FileDownLoad",
      form: {
        step: "9",
        functionName: "show_file2",
        filePath: `/t21/${directory}/`,
        fileName: `t21sc03_${formatRocMonth(startDate, "_")}.csv`,
      },
    }),
    parseResponse: parseMonth,
  };
}

export const mopsListedRevenues = defineReport("LISTED", "sii");
export const mopsOtcRevenues = defineReport("OTC", "otc");
