import { parsePriceEventRows, type PriceEventLayout } from "../parsers/priceEventRows";
import type { ReportDefinition } from "../reportSource";
import { buildRangeParameters, buildTpexRequest, readRangeRows } from "./envelope";

const RESUMPTION_LAYOUT = {
  type: "SHARE_CHANGE",
  header: [
    "恢復買賣日期",
    "證券代號",
    "證券名稱",
    "最後交易日之收盤價格",
    "恢復買賣開始參考價",
    "漲停價格",
    "跌停價格",
    "開始交易基準價",
  ],
  previousCloseIndex: 3,
  basePriceIndex: 7,
} as const;

function defineReport(name: string, layout: PriceEventLayout): ReportDefinition<"priceEvents"> {
  return {
    name,
    kind: "priceEvents",
    exchange: "TPEx",
    market: "OTC",
    buildRequest: (range) => buildTpexRequest(layout.path, buildRangeParameters(range)),
    parseResponse: (text, range) => parsePriceEventRows(readRangeRows(text, range, layout.header), layout),
  };
}

export const tpexExDatePrices = defineReport("exDailyQ", {
  path: "bulletin/exDailyQ",
  type: "EX_DATE",
  header: [
    "除權息日期",
    "代號",
    "名稱",
    "除權息前收盤價",
    "除權息參考價",
    "權值",
    "息值",
    "權值+息值",
    "權/息",
    "漲停價",
    "跌停價",
    "開始交易基準價",
  ],
  previousCloseIndex: 3,
  basePriceIndex: 11,
});

export const tpexReductions = defineReport("revivt", {
  ...RESUMPTION_LAYOUT,
  path: "bulletin/revivt",
  header: [
    "恢復買賣日期",
    "股票代號",
    "名稱",
    "最後交易日之收盤價格",
    "減資恢復買賣開始日參考價格",
    "漲停價格",
    "跌停價格",
    "開始交易基準價",
  ],
});

export const tpexParChanges = defineReport("pvChgRslt", { ...RESUMPTION_LAYOUT, path: "bulletin/pvChgRslt" });

export const tpexEtfSplits = defineReport("etfSplitRslt", { ...RESUMPTION_LAYOUT, path: "bulletin/etfSplitRslt" });

export const tpexEtfReverseSplits = defineReport("etfRvsRslt", { ...RESUMPTION_LAYOUT, path: "bulletin/etfRvsRslt" });
