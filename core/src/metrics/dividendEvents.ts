import { getLastBuyDate } from "../calendar/tradingCalendar";
import { findEffectiveIndex, getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getLastKnownValue, getValue } from "../history/series";
import type { DividendEvent } from "../schemas/figures";
import type { DividendRecord } from "../schemas/records";
import type { DividendRecovery } from "../schemas/stockDetail";
import { roundTo, roundToCents, toNullable } from "../utils/numbers";
import { compareText } from "../utils/text";
import { getAdjustmentRatio } from "./shareAdjustments";

/** Keeps one announcement per ex-date, oldest ex-date first. Among undated ones, one that states its amount wins. */
export function selectLatestAnnouncements(announcements: readonly DividendRecord[]): DividendRecord[] {
  const sorted = [...announcements].sort(
    (left, right) =>
      compareText(left.exDate, right.exDate) ||
      compareText(left.announcedAt ?? "", right.announcedAt ?? "") ||
      Number(left.cashDividend !== null) - Number(right.cashDividend !== null),
  );
  return [...new Map(sorted.map((dividend) => [dividend.exDate, dividend])).values()];
}

/** NaN when neither the exchange's ex-date report nor the stored quotes have it. */
function getCloseBeforeExDate(history: MarketHistory, security: SecurityHistory, exDate: string): number {
  const priceEvent = security.priceEvents.find((event) => event.date === exDate);
  if (priceEvent) return priceEvent.previousClose;
  const exDateIndex = findEffectiveIndex(history.dates, exDate);
  return exDateIndex === -1 ? NaN : getLastKnownValue(security.series.close, exDateIndex - 1);
}

export function buildDividendEvent(
  history: MarketHistory,
  security: SecurityHistory,
  dividend: DividendRecord,
): DividendEvent {
  const { exDate, cashDividend, rightsIssueRatioPct: ratioPct, rightsIssuePrice: price } = dividend;
  const close =
    exDate <= history.dataDate
      ? getCloseBeforeExDate(history, security, exDate)
      : getLastKnownValue(security.series.close, getLastDayIndex(history));
  return {
    fiscalYear: dividend.fiscalYear,
    exDate,
    cashDividend,
    stockDividend: dividend.stockDividend,
    rightsIssue: ratioPct === null && price === null ? null : { ratioPct, price },
    paymentDate: dividend.paymentDate,
    lastBuyDate: getLastBuyDate(history.calendar, exDate),
    yieldPct: cashDividend === null ? null : toNullable(roundTo((cashDividend / close) * 100, 2)),
  };
}

/**
 * Whether the close regained its pre-ex-date level (填息). Null for an event outside the history, or
 * without a dividend.
 */
export function computeDividendRecovery(
  history: MarketHistory,
  security: SecurityHistory,
  dividend: DividendRecord,
): DividendRecovery | null {
  const exDateIndex = findEffectiveIndex(history.dates, dividend.exDate);
  const targetClose = getCloseBeforeExDate(history, security, dividend.exDate);
  const hasDividend = (dividend.cashDividend ?? 0) > 0 || dividend.stockDividend > 0;
  if (exDateIndex === -1 || Number.isNaN(targetClose) || !hasDividend) return null;

  for (let dayIndex = exDateIndex; dayIndex < history.dates.length; dayIndex += 1) {
    const close = getValue(security.series.close, dayIndex) * getAdjustmentRatio(security, exDateIndex, dayIndex);
    if (roundToCents(close) >= targetClose) return { isRecovered: true, dayCount: dayIndex - exDateIndex + 1 };
  }
  return { isRecovered: false, dayCount: history.dates.length - exDateIndex };
}
