import { countDaysBetween } from "../calendar/dates";
import type { DividendRecord } from "../datasets/records";
import { getDate, type SecurityHistory } from "../history/marketHistory";
import { getLatestFigure } from "../history/series";
import type { YearlyYield } from "../schemas/figures";
import { computePercent, computeSum, roundTo } from "../utils/numbers";
import { getAdjustmentRatioSince } from "./shareAdjustments";

export const DAYS_PER_YEAR = 365;
const MONTHS_PER_YEAR = 12;
/** A year plus a quarter, because a yearly payer's ex-date drifts. */
const MAX_LATEST_PAYMENT_AGE_DAYS = 455;
/** Short of a year, so that drifting ex-dates still give 1, 2, 3, 4 or 12 payments. */
const WINDOW_DAYS = 340;
const MONTHLY_PAYER_WINDOW_DAYS = 350;
const MIN_MONTHLY_PAYER_PAYMENT_COUNT = 10;

const PERIOD_END_MONTHS = { Q1: 3, Q2: 6, H1: 6, Q3: 9, Q4: 12, H2: 12, ANNUAL: 12 };

type CashPayment = DividendRecord & { cashDividend: number };

function isCashPayment(dividend: DividendRecord): dividend is CashPayment {
  return dividend.cashDividend !== null && dividend.cashDividend > 0;
}

/** Counted from year zero. Null without a fiscal period. */
function getPeriodEndMonth({ fiscalYear, fiscalPeriod }: DividendRecord): number | null {
  if (fiscalYear === null || fiscalPeriod === null) return null;
  return fiscalYear * MONTHS_PER_YEAR + PERIOD_END_MONTHS[fiscalPeriod];
}

function isOfEarlierFiscalYear(payment: CashPayment, latest: CashPayment): boolean {
  const [endMonth, latestEndMonth] = [getPeriodEndMonth(payment), getPeriodEndMonth(latest)];
  return endMonth !== null && latestEndMonth !== null && latestEndMonth - endMonth >= MONTHS_PER_YEAR;
}

/** The payments of the year that ends with the latest one, which may be upcoming. Oldest first. */
export function listYearPayments(security: SecurityHistory, dayIndex: number): CashPayment[] {
  const payments = security.records.dividends.filter(isCashPayment);
  const latest = payments.at(-1);
  if (!latest || countDaysBetween(latest.exDate, getDate(security, dayIndex)) > MAX_LATEST_PAYMENT_AGE_DAYS) return [];

  const listPaymentsWithin = (dayCount: number): CashPayment[] =>
    payments.filter(({ exDate }) => countDaysBetween(exDate, latest.exDate) < dayCount);
  const isMonthlyPayer = listPaymentsWithin(DAYS_PER_YEAR).length >= MIN_MONTHLY_PAYER_PAYMENT_COUNT;
  return listPaymentsWithin(isMonthlyPayer ? MONTHLY_PAYER_WINDOW_DAYS : WINDOW_DAYS).filter(
    (payment) => !isOfEarlierFiscalYear(payment, latest),
  );
}

/**
 * One year of cash per current share, over the latest close. Null without a recent cash payment, or when a share
 * adjustment since a payment is unknown.
 */
export function computeYearlyYield(security: SecurityHistory, dayIndex: number): YearlyYield | null {
  const payments = listYearPayments(security, dayIndex).map(({ exDate, cashDividend }) => {
    const ratio = getAdjustmentRatioSince(security, exDate, dayIndex);
    return { exDate, ratio, cash: cashDividend / ratio };
  });
  const latest = payments.at(-1);
  const yearlyCash = computeSum(payments.map(({ cash }) => cash));
  if (!latest || Number.isNaN(yearlyCash)) return null;

  const upcomingPayments = payments.filter(({ exDate }) => exDate > getDate(security, dayIndex));
  return {
    cashDividend: roundTo(yearlyCash, 4),
    upcomingCashDividend: roundTo(computeSum(upcomingPayments.map(({ cash }) => cash)), 4),
    paymentCount: payments.length,
    lastExDate: latest.exDate,
    isAdjusted: payments.some(({ ratio }) => ratio !== 1),
    yieldPct: computePercent(yearlyCash, getLatestFigure(security, "close", dayIndex)),
  };
}
