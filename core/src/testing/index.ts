// Builders for tests. Every market ends on 2026-12-09.
import { isWeekday, shiftDate } from "../calendar/dates";
import { convertToColumns } from "../datasets/columns";
import {
  DAILY_REPORT_KINDS,
  type DailyRecords,
  REFERENCE_REPORT_KINDS,
  type ReferenceRecords,
} from "../datasets/definitions";
import type { DividendRecord, PriceEventRecord } from "../datasets/records";
import { buildDailyFigures } from "../history/buildDailyFigures";
import { buildMarketHistory } from "../history/buildMarketHistory";
import type { SecurityIndexes } from "../history/dailyFigures";
import { getLastDayIndex, type ReportGap } from "../history/marketHistory";
import type { MetricReference } from "../metrics/registry";
import { scoreHistory } from "../metrics/strengthScore";
import { getColumn } from "../queries/listHelpers";
import { queryStockDetail } from "../queries/stockDetail";
import { type Market, MARKETS } from "../schemas/enums";
import { buildSnapshot } from "../snapshot/buildSnapshot";
import { buildRecord } from "../utils/collections";
import { runToCompletion } from "../utils/computation";

/** Each array holds the last days, oldest first. Earlier days take the default. */
export interface TestStock {
  code?: string;
  name?: string;
  market?: Market;
  issuedShares?: number;
  isQuoted?: boolean[];
  open?: number[];
  close?: (number | null)[];
  change?: (number | null)[];
  volume?: number[];
  tradedValue?: number[];
  foreign?: number[];
  trust?: number[];
  dealer?: number[];
  hedge?: number[];
  netSold?: number[];
  shortChange?: number[];
}

export interface TestMarket extends Partial<ReferenceRecords> {
  dayCount?: number;
  securityIndexes?: SecurityIndexes;
  gaps?: ReportGap[];
  dates?: string[];
  editDay?: (records: DailyRecords, date: string) => void;
}

export function listDates(dayCount: number) {
  const dates = [];
  for (let date = "2026-12-09"; dates.length < dayCount; date = shiftDate(date, -1)) {
    if (isWeekday(date)) dates.unshift(date);
  }
  return dates;
}

function addStockRecords(records: DailyRecords, stock: TestStock, offset: number) {
  const { code = "2330", name = "台積電", market = "LISTED", issuedShares = 1_000_000 } = stock;
  const getDayValue = <Value>(values: Value[] | undefined, defaultValue: Value) =>
    values && values.length >= -offset ? values.at(offset)! : defaultValue;
  if (!getDayValue(stock.isQuoted, true)) return;

  const close = getDayValue(stock.close, 100);
  const open = close && getDayValue(stock.open, close);
  const volume = getDayValue(stock.volume, 10_000);
  const [high, low] = open && close ? [Math.max(open, close), Math.min(open, close)] : [null, null];
  const tradedValue = getDayValue(stock.tradedValue, volume * (close ?? 0));
  const change = getDayValue(stock.change, 0);
  records.quotes.push({ code, market, name, open, high, low, close, change, volume, tradedValue, issuedShares });

  const getPositivePart = (values?: number[]) => Math.max(getDayValue(values, 0), 0);
  const getNegativePart = (values?: number[]) => Math.max(0 - getDayValue(values, 0), 0);
  records.flows.push({
    code,
    market,
    foreignBuy: getPositivePart(stock.foreign),
    foreignSell: getNegativePart(stock.foreign),
    trustBuy: getPositivePart(stock.trust),
    trustSell: getNegativePart(stock.trust),
    dealerOwnBuy: getPositivePart(stock.dealer),
    dealerOwnSell: getNegativePart(stock.dealer),
    dealerHedgeBuy: getPositivePart(stock.hedge),
    dealerHedgeSell: getNegativePart(stock.hedge),
  });
  if (stock.netSold) {
    records.shortSales.push({
      code,
      market,
      soldShares: getPositivePart(stock.netSold),
      returnedShares: getNegativePart(stock.netSold),
      outstandingShares: 50_000,
    });
  }
  if (stock.shortChange) {
    records.margins.push({
      code,
      market,
      marginBalance: 8000,
      marginChange: 1000,
      shortBalance: 2000,
      shortChange: getDayValue(stock.shortChange, 0),
    });
  }
}

/** Rows of codes that are never quoted, so that both markets' lending reports count as stored. */
function createEmptyDay(): DailyRecords {
  const unquoted = MARKETS.map((market, index) => ({ code: `999${index}`, market }));
  return {
    ...buildRecord(DAILY_REPORT_KINDS, () => []),
    margins: unquoted.map((key) => ({ ...key, marginBalance: 0, marginChange: 0, shortBalance: 0, shortChange: 0 })),
    shortSales: unquoted.map((key) => ({ ...key, soldShares: 0, returnedShares: 0, outstandingShares: 0 })),
  };
}

export function buildTestHistory(stocks: TestStock[], market: TestMarket = {}) {
  const { dayCount = 25, dates = listDates(dayCount), editDay, securityIndexes = new Map(), gaps = [] } = market;
  const days = dates.map((date, index) => {
    const records = createEmptyDay();
    for (const stock of stocks) addStockRecords(records, stock, index - dates.length);
    editDay?.(records, date);
    return buildDailyFigures(date, convertToColumns(records), securityIndexes);
  });
  const reference = {
    ...buildRecord(REFERENCE_REPORT_KINDS, (kind) => market[kind] ?? []),
    tradingDays: dates.map((date) => ({ date })),
  };
  const history = runToCompletion(buildMarketHistory({ days, securityIndexes, reference, gaps }));
  return runToCompletion(scoreHistory(history));
}

export function buildSnapshotOfDay(history, dayIndex = getLastDayIndex(history)) {
  return runToCompletion(buildSnapshot(history, dayIndex));
}

export function buildTestSnapshot(stocks: TestStock[], market?: TestMarket) {
  return buildSnapshotOfDay(buildTestHistory(stocks, market));
}

/** A metric of the last day, for `stock` alone in its market. */
export function computeTestMetric(reference: MetricReference, stock: TestStock, market?: TestMarket) {
  return getColumn(buildTestSnapshot([stock], market), reference)[0];
}

/** The detail of code 2330, alone in its market. */
export function buildTestDetail(stock: TestStock, market?: TestMarket) {
  const history = buildTestHistory([stock], market);
  return queryStockDetail(buildSnapshotOfDay(history), history, "2330")!;
}

export function buildDividend(
  exDate: string,
  cashDividend: number | null,
  fields?: Partial<DividendRecord>,
): DividendRecord {
  return {
    code: "2330",
    exDate,
    announcedAt: null,
    fiscalYear: null,
    fiscalPeriod: null,
    cashDividend,
    stockDividend: 0,
    parValue: null,
    rightsIssueRatioPct: null,
    rightsIssuePrice: null,
    paymentDate: null,
    ...fields,
  };
}

/** A split of code 2330 from a close of 100. */
export function buildSplit(date: string, ratio: number): PriceEventRecord {
  return {
    code: "2330",
    date,
    type: "SHARE_CHANGE",
    previousClose: 100,
    referencePrice: 100 / ratio,
    basePrice: 100 / ratio,
  };
}

/** An ex-date of code 2330 from a close of 100. */
export function buildExDate(date: string, referencePrice: number): PriceEventRecord {
  return { ...buildSplit(date, 1), type: "EX_DATE", referencePrice, basePrice: referencePrice };
}

/** A failed report of the listed market, from `startDate` to the last day. */
export function buildGap(kind: ReportGap["kind"], startDate: string, fields?: Partial<ReportGap>): ReportGap {
  return { kind, market: "LISTED", startDate, endDate: "2026-12-09", status: "MISSING", ...fields };
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array(count).fill(value);
}

export function listCodes({ rows }: { rows: { code: string }[] }) {
  return rows.map(({ code }) => code);
}
