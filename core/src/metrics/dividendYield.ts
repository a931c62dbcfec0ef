import { countDaysBetween } from "../calendar/dates";
import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getLastKnownValue } from "../history/series";
import type { YearlyYield } from "../schemas/figures";
import type { DividendRecord } from "../schemas/records";
import { computePercent, computeSum, roundTo } from "../utils/numbers";
import { multiplyRatios } from "./shareAdjustments";

export const DAYS_PER_YEAR = 365;
const DAYS_PER_HALF_YEAR = 183;
/** A year plus a quarter, because a yearly payer's ex-date drifts. */
const MAX_LATEST_PAYMENT_AGE_DAYS = 455;

type CashPayment = DividendRecord & { cashDividend: number };

function isCashPayment(dividend: DividendRecord): dividend is CashPayment {
  return dividend.cashDividend !== null && dividend.cashDividend > 0;
}

function estimatePaymentGapDays(latest: CashPayment, previous: CashPayment | undefined): number {
  if (!previous || latest.fiscalPeriod === "ANNUAL") return DAYS_PER_YEAR;
  const maxGapDays = latest.fiscalPeriod === "INTERIM" ? DAYS_PER_HALF_YEAR : DAYS_PER_YEAR;
  return Math.min(countDaysBetween(previous.exDate, latest.exDate), maxGapDays);
}

/** One year of cash per current share, over the latest close. Null without a recent cash payment. */
export function computeYearlyYield(history: MarketHistory, security: SecurityHistory): YearlyYield | null {
  const { dataDate } = history;
  const payments = security.dividends.filter(isCashPayment);
  const latest = payments.at(-1);
  if (!latest || countDaysBetween(latest.exDate, dataDate) > MAX_LATEST_PAYMENT_AGE_DAYS) return null;

  // Ending half a gap short of a year counts 1, 2, 4 or 12 payments even when ex-dates drift.
  const windowDays = DAYS_PER_YEAR - estimatePaymentGapDays(latest, payments.at(-2)) / 2;
  const yearPayments = payments
    .filter(({ exDate }) => countDaysBetween(exDate, latest.exDate) < windowDays)
    .map(({ exDate, cashDividend }) => ({
      cashDividend,
      ratio: multiplyRatios(security.shareAdjustments, exDate, dataDate),
    }));
  const yearlyCash = computeSum(yearPayments.map(({ cashDividend, ratio }) => cashDividend / ratio));
  return {
    cashDividend: roundTo(yearlyCash, 4),
    paymentCount: yearPayments.length,
    isAdjusted: yearPayments.some(({ ratio }) => ratio !== 1),
    yieldPct: computePercent(yearlyCash, getLastKnownValue(security.series.close, getLastDayIndex(history))),
  };
}
