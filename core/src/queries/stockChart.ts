import type { FigureName } from "../history/dailyFigures";
import {
  findEffectiveIndex,
  getDate,
  getLastDayIndex,
  listDayIndexes,
  type SecurityHistory,
} from "../history/marketHistory";
import { getFigure, getHistoryLength, isQuoted } from "../history/series";
import { getStreakDays, sumNetShares } from "../metrics/flows";
import { computeChangePct } from "../metrics/priceChange";
import { computeMovingAverage } from "../metrics/prices";
import { getAdjustmentRatio } from "../metrics/shareAdjustments";
import { computeDayTradePct } from "../metrics/volume";
import type { Group } from "../schemas/enums";
import { type ChartColumn, type ChartEvent, type StockChart } from "../schemas/stockChart";
import { keepLastByKey, mapValues } from "../utils/collections";
import { roundToCents, toNullable } from "../utils/numbers";
import { compareText } from "../utils/text";

/** NaN for an unknown value. */
type ColumnReader = (security: SecurityHistory, dayIndex: number) => number;

function bindFigure(name: FigureName): ColumnReader {
  return (security, dayIndex) => getFigure(security, name, dayIndex);
}

function bindMovingAverage(dayCount: number): ColumnReader {
  return (security, dayIndex) => roundToCents(computeMovingAverage(security, dayIndex, dayCount));
}

function bindNetShares(group: Group): ColumnReader {
  return (security, dayIndex) => (isQuoted(security, dayIndex) ? sumNetShares(security, group, dayIndex, 1) : NaN);
}

function bindStreakDays(group: Group): ColumnReader {
  return (security, dayIndex) => getStreakDays(security, group, dayIndex);
}

const COLUMN_READERS: Record<ChartColumn, ColumnReader> = {
  open: bindFigure("open"),
  high: bindFigure("high"),
  low: bindFigure("low"),
  close: bindFigure("close"),
  changePct: (security, dayIndex) => roundToCents(computeChangePct(security, dayIndex)),
  movingAverage5: bindMovingAverage(5),
  movingAverage20: bindMovingAverage(20),
  movingAverage60: bindMovingAverage(60),
  adjustmentRatio: (security, dayIndex) => getAdjustmentRatio(security, dayIndex, getLastDayIndex(security)),
  volume: bindFigure("volume"),
  dayTradePct: (security, dayIndex) => roundToCents(computeDayTradePct(security, dayIndex)),
  foreignNetShares: bindNetShares("FOREIGN"),
  trustNetShares: bindNetShares("TRUST"),
  dealerNetShares: bindNetShares("DEALER"),
  foreignStreakDays: bindStreakDays("FOREIGN"),
  trustStreakDays: bindStreakDays("TRUST"),
  dealerStreakDays: bindStreakDays("DEALER"),
  allStreakDays: bindStreakDays("ALL"),
  foreignHoldingPct: bindFigure("foreignHoldingPct"),
  marginBalance: bindFigure("marginBalance"),
  shortBalance: bindFigure("shortBalance"),
  outstandingShares: bindFigure("outstandingShares"),
};

/** Either the exchange's price event or the company's announcement is enough to mark an ex-date. */
function listEvents(security: SecurityHistory, startIndex: number): ChartEvent[] {
  const priceEvents = security.records.priceEvents.map(({ date, type, previousClose, referencePrice }): ChartEvent =>
    type === "SHARE_CHANGE"
      ? { kind: type, date, ratio: roundToCents(previousClose / referencePrice) }
      : { kind: type, date, cashDividend: null, stockDividend: null },
  );
  const announcements = security.records.dividends.map(({ exDate, cashDividend, stockDividend }): ChartEvent => ({
    kind: "EX_DATE",
    date: exDate,
    cashDividend,
    stockDividend,
  }));
  const events = [...priceEvents, ...announcements].flatMap((event) => {
    const dayIndex = findEffectiveIndex(security, event.date);
    return dayIndex < startIndex ? [] : [{ ...event, date: getDate(security, dayIndex) }];
  });
  return keepLastByKey(events, ({ kind, date }) => `${kind} ${date}`).sort((left, right) =>
    compareText(left.date, right.date),
  );
}

export function buildStockChart(security: SecurityHistory, maxDayCount: number): StockChart {
  const lastIndex = getLastDayIndex(security);
  const dayIndexes = listDayIndexes(lastIndex, Math.min(maxDayCount, getHistoryLength(security, lastIndex)));
  return {
    dates: dayIndexes.map((dayIndex) => getDate(security, dayIndex)),
    columns: mapValues(COLUMN_READERS, (readValue) =>
      dayIndexes.map((dayIndex) => toNullable(readValue(security, dayIndex))),
    ),
    events: listEvents(security, lastIndex - dayIndexes.length + 1),
  };
}
