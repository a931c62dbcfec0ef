import { countDaysBetween, type DividendEvent, getYear, type YearlyYield } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatDate, formatMonthDay } from "./formatDate";
import { formatDecimal, formatDividend, formatPercent, formatPrice } from "./formatNumber";

const DAYS_PER_YEAR = 365;

/** One line for each thing that the event distributes. */
export function describeDividend(t: TFunction, { cashDividend, stockDividend, rightsIssue }: DividendEvent): string[] {
  const lines: string[] = [];
  if (stockDividend > 0) lines.push(t("dividends.stock", { amount: formatDividend(stockDividend) }));
  if (rightsIssue) {
    lines.push(t("dividends.rightsIssue", { ratio: formatPercent(rightsIssue.ratioPct) }));
    lines.push(t("dividends.rightsIssuePrice", { price: formatPrice(rightsIssue.price) }));
  }
  if (cashDividend === null) return [t("dividends.cashNotAnnounced"), ...lines];
  if (cashDividend === 0 && lines.length > 0) return lines;
  return [t("dividends.cash", { amount: formatDividend(cashDividend) }), ...lines];
}

export function formatYearlyCash(t: TFunction, { cashDividend }: YearlyYield): string {
  return t("dividends.perShare", { amount: formatDecimal(cashDividend, 0, 3) });
}

export function describeYieldBasis(t: TFunction, { paymentCount, isAdjusted }: YearlyYield): string {
  const payments = t("dividends.payments", { count: paymentCount });
  return isAdjusted ? `${payments} · ${t("dividends.adjusted")}` : payments;
}

/** Whether a buyer can still receive a counted payment, and if not, whether the last one is over a year old. */
export function getYieldTiming({ lastExDate }: YearlyYield, dataDate: string): "upcoming" | "past" | "stale" {
  if (lastExDate > dataDate) return "upcoming";
  return countDaysBetween(lastExDate, dataDate) > DAYS_PER_YEAR ? "stale" : "past";
}

export function describeYieldTiming(t: TFunction, yearlyYield: YearlyYield, dataDate: string): string {
  const { lastExDate, upcomingCashDividend } = yearlyYield;
  return t(`dividends.timing.${getYieldTiming(yearlyYield, dataDate)}`, {
    amount: formatDecimal(upcomingCashDividend, 0, 3),
    date: getYear(lastExDate) === getYear(dataDate) ? formatMonthDay(lastExDate) : formatDate(lastExDate),
  });
}

/** Chinese has one term for recovering a cash dividend, one for a stock dividend and one for both. */
export function describeRecovery(
  t: TFunction,
  { cashDividend, stockDividend, recovery }: DividendEvent,
): string | null {
  if (!recovery) return null;
  const kindWithStock = cashDividend ? "both" : "stock";
  const kind = stockDividend > 0 ? kindWithStock : "cash";
  return recovery.isRecovered
    ? t(`dividends.recovery.${kind}.recovered`, { count: recovery.dayCount })
    : t(`dividends.recovery.${kind}.pending`, { day: recovery.dayCount });
}
