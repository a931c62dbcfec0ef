// A listed market of 100 stocks whose reports agree with each other. Volume rises with the code and halves every day.
import { DAILY_REPORT_KINDS, INSTITUTIONS } from "@lotwise/core";
import { checkDailyReport } from "../checkDailyReport";

export const DATES = ["2026-12-02", "2026-12-03", "2026-12-04", "2026-12-07", "2026-12-08", "2026-12-09", "2026-12-10"];
const STOCK_COUNT = 100;

function buildFigures(stockIndex, dayIndex) {
  const close = 100 + dayIndex;
  const volume = ((stockIndex + 1) * 6_400_000) / 2 ** dayIndex;
  const balance = 50_000 + 1000 * dayIndex;
  const dealerFlows = { dealerOwnBuy: 0, dealerOwnSell: 0, dealerHedgeBuy: 0, dealerHedgeSell: 0 };
  return {
    quotes: { close, change: 1, volume, tradedValue: close * volume },
    flows: { foreignBuy: volume / 4, foreignSell: volume / 8, trustBuy: 2000, trustSell: 1000, ...dealerFlows },
    margins: { marginBalance: balance, marginChange: 1000, shortBalance: 3000, shortChange: 0 },
    shortSales: { outstandingShares: balance, soldShares: 3000, returnedShares: 2000 },
    borrowings: { borrowBalance: balance, borrowNew: 3000, borrowReturn: 2000 },
    holdings: { foreignHoldingPct: 30 + dayIndex / 4 },
    dayTrades: { dayTradeShares: volume / 4 },
    valuations: { priceEarningsRatio: close / 5, priceBookRatio: close / 50 },
  };
}

export function buildReport(kind, date) {
  const market = "LISTED";
  const dayIndex = DATES.indexOf(date);
  const records =
    kind === "marketTotals"
      ? INSTITUTIONS.map((group) => ({ market, group, netAmount: 1e9 * (dayIndex + 1) }))
      : Array.from({ length: STOCK_COUNT }, (_, index) => ({
          code: String(1100 + index),
          market,
          ...buildFigures(index, dayIndex)[kind],
        }));
  return { kind, market, date, records };
}

export function buildReports(dates) {
  return dates.flatMap((date) => DAILY_REPORT_KINDS.map((kind) => buildReport(kind, date)));
}

export function replaceRows(report, records) {
  return { ...report, records };
}

export function mapRows(report, mapRow) {
  return replaceRows(report, report.records.map(mapRow));
}

export function copyRowsFrom(report, sourceDate) {
  return replaceRows(report, buildReport(report.kind, sourceDate).records);
}

export function checkReport(report, storedReports) {
  const findReport = (kind, market, date) =>
    storedReports.find((stored) => stored.kind === kind && stored.market === market && stored.date === date);
  return checkDailyReport(report, {
    tradingDates: DATES,
    loadRecords: (kind, market, date) => Promise.resolve(findReport(kind, market, date)?.records ?? []),
  });
}
