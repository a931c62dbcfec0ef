import { formatCompactDate, parseText } from "../cells";
import { ReportFormatError } from "../errors";
import { parseFlowRow, parseFlowRows } from "../parsers/flowRows";
import type { ReportDefinition } from "../reportSource";
import type { Row } from "../table";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "證券代號",
  "證券名稱",
  "外陸資買進股數(不含外資自營商)",
  "外陸資賣出股數(不含外資自營商)",
  "外陸資買賣超股數(不含外資自營商)",
  "外資自營商買進股數",
  "外資自營商賣出股數",
  "外資自營商買賣超股數",
  "投信買進股數",
  "投信賣出股數",
  "投信買賣超股數",
  "自營商買賣超股數",
  "自營商買進股數(自行買賣)",
  "自營商賣出股數(自行買賣)",
  "自營商買賣超股數(自行買賣)",
  "自營商買進股數(避險)",
  "自營商賣出股數(避險)",
  "自營商買賣超股數(避險)",
  "三大法人買賣超股數",
];
const COLUMNS = { foreign: 2, trust: 8, dealerOwn: 12, dealerHedge: 15, totalNet: 18 };
const FOREIGN_DEALER_INDEX = 5;
const FOREIGN_DEALER_CELLS = ["0", "0", "0"];

/** TWSE sometimes omits a row's foreign-dealer cells. The row's arithmetic shows that no other cell is missing. */
function restoreForeignDealerCells(row: Row): Row {
  if (row.length !== HEADER.length - FOREIGN_DEALER_CELLS.length) return row;
  const restoredRow = row.toSpliced(FOREIGN_DEALER_INDEX, 0, ...FOREIGN_DEALER_CELLS);
  if (parseFlowRow(restoredRow, COLUMNS).isConsistent) return restoredRow;
  throw new ReportFormatError(`code ${parseText(row[0])}: row has ${row.length} cells and its arithmetic fails`);
}

export const twseFlows: ReportDefinition<"flows"> = {
  ...TWSE_DAILY_REPORT,
  name: "T86",
  kind: "flows",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("fund/T86", { date: formatCompactDate(endDate), selectType: "ALLBUT0999" }),
  parseResponse(text, { endDate }) {
    const { rows, isPreliminary } = readDailyTable(text, endDate, HEADER, restoreForeignDealerCells);
    return { ...parseFlowRows(rows, "LISTED", COLUMNS), isPreliminary };
  },
};
