import type { FuturesRecord, Institution } from "@lotwise/core";
import { formatSlashedDate, parseInteger, parseText, parseWesternDate } from "../cells";
import { readCsvRows } from "../csv";
import { ReportFormatError } from "../errors";
import type { ReportDefinition } from "../reportSource";
import { assertDatesInRange, type Row } from "../table";

const HEADER = [
  "日期",
  "商品名稱",
  "身份別",
  "多方交易口數",
  null,
  "空方交易口數",
  null,
  "多空交易口數淨額",
  null,
  "多方未平倉口數",
  null,
  "空方未平倉口數",
  null,
  "多空未平倉口數淨額",
];
const COLUMNS = { date: 0, contract: 1, group: 2, longOpenInterest: 9, shortOpenInterest: 11, netOpenInterest: 13 };
const CONTRACT_NAME = "臺股期貨";
const GROUPS_BY_LABEL = new Map<string, Institution>([
  ["外資及陸資", "FOREIGN"],
  ["投信", "TRUST"],
  ["自營商", "DEALER"],
]);

function parsePosition(row: Row): FuturesRecord {
  const contractName = parseText(row[COLUMNS.contract]);
  if (contractName !== CONTRACT_NAME) {
    throw new ReportFormatError(`contract is "${contractName}", expected "${CONTRACT_NAME}"`);
  }
  const label = parseText(row[COLUMNS.group]);
  const group = GROUPS_BY_LABEL.get(label);
  if (!group) throw new ReportFormatError(`expected an investor group, received "${label}"`);
  const netOpenInterest = parseInteger(row[COLUMNS.netOpenInterest]);
  if (netOpenInterest !== parseInteger(row[COLUMNS.longOpenInterest]) - parseInteger(row[COLUMNS.shortOpenInterest])) {
    throw new ReportFormatError(`net open interest ${netOpenInterest} of "${label}" is not long minus short`);
  }
  return { date: parseWesternDate(row[COLUMNS.date]), group, netOpenInterest };
}

export const taifexFutures: ReportDefinition<"futures"> = {
  name: "futContractsDateDown",
  kind: "futures",
  exchange: "TAIFEX",
  market: null,
  encoding: "big5",
  noDataMessage: "查無資料",
  buildRequest: ({ startDate, endDate }) => ({
    url: "https://www.taifex.com.tw/cht/3/futContractsDateDown",
    form: {
      queryStartDate: formatSlashedDate(startDate),
      queryEndDate: formatSlashedDate(endDate),
      commodityId: "TXF",
    },
  }),
  parseResponse(text, range) {
    const records = readCsvRows(text, HEADER).map(parsePosition);
    assertDatesInRange(records, range);
    return { records };
  },
};
