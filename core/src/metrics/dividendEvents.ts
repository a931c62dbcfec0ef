import { getLastBuyDate } from "../calendar/tradingCalendar";
import type { DividendRecord } from "../datasets/records";
import { findEffectiveIndex, getDate, type SecurityHistory } from "../history/marketHistory";
import { findLastReportedIndex, getFigure, getLatestFigure } from "../history/series";
import type { DividendEvent, DividendRecovery } from "../schemas/figures";
import { roundFigure, roundToCents } from "../utils/numbers";
import { listYearPayments } from "./dividendYield";
import { getAdjustmentRatio } from "./shareAdjustments";

/** NaN when neither the exchange's ex-date report nor the stored quotes have it. */
function getCloseBeforeExDate(security: SecurityHistory, exDate: string): number {
  const priceEvent = security.records.priceEvents.find((event) => event.date === exDate);
  return priceEvent?.previousClose ?? getLatestFigure(security, "close", findEffectiveIndex(security, exDate) - 1);
}

/**
 * The close at which a holding is worth what it was before the ex-date, in the shares of the ex-date.
 *
 * When a dividend goes ex during the halt before a capital reduction, the reduction's reference price deducts it. That
 * part of the adjustment ratio is cash, not shares.
 */
function getRecoveryPrice(security: SecurityHistory, { exDate, cashDividend }: DividendRecord): number {
  const close = getCloseBeforeExDate(security, exDate);
  const exDateIndex = findEffectiveIndex(security, exDate);
  const event = security.records.priceEvents.find(({ date }) => date >= exDate);
  const eventIndex = event?.type === "SHARE_CHANGE" ? findEffectiveIndex(security, event.date) : -1;
  if (eventIndex === -1 || findLastReportedIndex(security, "close", eventIndex - 1) >= exDateIndex) return close;
  const cashRatio = close / (close - (cashDividend ?? 0));
  return roundToCents((close * cashRatio) / getAdjustmentRatio(security, exDateIndex - 1, exDateIndex));
}

/** 填息. Null for an upcoming event, one before the history, one without a dividend, or past an unknown adjustment. */
function computeRecovery(
  security: SecurityHistory,
  dividend: DividendRecord,
  lastIndex: number,
): DividendRecovery | null {
  const exDateIndex = findEffectiveIndex(security, dividend.exDate);
  const recoveryPrice = getRecoveryPrice(security, dividend);
  const hasDividend = (dividend.cashDividend ?? 0) > 0 || dividend.stockDividend > 0;
  if (exDateIndex === -1 || exDateIndex > lastIndex || Number.isNaN(recoveryPrice) || !hasDividend) return null;

  for (let dayIndex = exDateIndex; dayIndex <= lastIndex; dayIndex += 1) {
    const ratio = getAdjustmentRatio(security, exDateIndex, dayIndex);
    if (Number.isNaN(ratio)) return null;
    const close = roundToCents(getFigure(security, "close", dayIndex) * ratio);
    if (close >= recoveryPrice) return { isRecovered: true, dayCount: dayIndex - exDateIndex + 1 };
  }
  return { isRecovered: false, dayCount: lastIndex - exDateIndex + 1 };
}

/** The events with an ex-date from `startDate` onward, oldest first, as of `dayIndex`. */
export function listDividendEvents(security: SecurityHistory, dayIndex: number, startDate = ""): DividendEvent[] {
  const countedDates = listYearPayments(security, dayIndex).map(({ exDate }) => exDate);
  const latestClose = getLatestFigure(security, "close", dayIndex);
  return security.records.dividends
    .filter(({ exDate }) => exDate >= startDate)
    .map((dividend) => {
      const { exDate, cashDividend, rightsIssueRatioPct: ratioPct, rightsIssuePrice: price } = dividend;
      const close = exDate <= getDate(security, dayIndex) ? getCloseBeforeExDate(security, exDate) : latestClose;
      return {
        fiscalYear: dividend.fiscalYear,
        exDate,
        cashDividend,
        stockDividend: dividend.stockDividend,
        rightsIssue: ratioPct === null && price === null ? null : { ratioPct, price },
        paymentDate: dividend.paymentDate,
        lastBuyDate: getLastBuyDate(security.calendar, exDate),
        yieldPct: cashDividend === null ? null : roundFigure((cashDividend / close) * 100),
        isInYearlyYield: countedDates.includes(exDate),
        recovery: computeRecovery(security, dividend, dayIndex),
      };
    });
}
