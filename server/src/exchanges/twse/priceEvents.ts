import { parsePriceEventRows, type PriceEventLayout } from "../parsers/priceEventRows";
import type { ReportDefinition } from "../reportSource";
import { buildRangeParameters, buildTwseRequest, readRangeRows } from "./envelope";

const RESUMPTION_PRICE_HEADER = ["停止買賣前收盤價格", "恢復買賣參考價", "漲停價格", "跌停價格", "開盤競價基準"];
const STOCK_RESUMPTION_LAYOUT = {
  type: "SHARE_CHANGE",
  header: ["恢復買賣日期", "股票代號", "名稱", ...RESUMPTION_PRICE_HEADER],
  previousCloseIndex: 3,
  basePriceIndex: 7,
} as const;

function defineReport(name: string, layout: PriceEventLayout): ReportDefinition<"priceEvents"> {
  return {
    name,
    kind: "priceEvents",
    exchange: "TWSE",
    market: "LISTED",
    buildRequest: (range) => buildTwseRequest(layout.path, buildRangeParameters(range)),
    parseResponse: (text, range) => parsePriceEventRows(readRangeRows(text, range, layout.header), layout),
  };
}

export const twseExDatePrices = defineReport("TWT49U", {
  path: "exRight/TWT49U",
  type: "EX_DATE",
  header: [
    "資料日期",
    "股票代號",
    "股票名稱",
    "除權息前收盤價",
    "除權息參考價",
    "權值+息值",
    "權/息",
    "漲停價格",
    "跌停價格",
    "開盤競價基準",
  ],
  previousCloseIndex: 3,
  basePriceIndex: 9,
});

export const twseReductions = defineReport("TWTAUU", { path: "reducation/TWTAUU", ...STOCK_RESUMPTION_LAYOUT });

export const twseParChanges = defineReport("TWTB8U", { path: "change/TWTB8U", ...STOCK_RESUMPTION_LAYOUT });

export const twseEtfSplits = defineReport("TWTCAU", {
  path: "split/TWTCAU",
  type: "SHARE_CHANGE",
  header: ["恢復買賣日期", "ETF代號", "名稱", "分割(反分割)", ...RESUMPTION_PRICE_HEADER],
  previousCloseIndex: 4,
  basePriceIndex: 8,
});
