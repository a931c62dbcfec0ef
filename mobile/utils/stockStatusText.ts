// What Stock Detail and the prompt both say about a stock's state on the data date.
import type { DividendEvent, ReportKind, StockDetail, StockProfile } from "@lotwise/core";
import type { TFunction } from "i18next";
import { describeDividend } from "./dividendText";
import { formatMonthDay } from "./formatDate";
import { formatDecimal, formatSigned, formatSignedPercent } from "./formatNumber";

/** +0.5 (+0.22%) */
export function formatPriceChange({ change, changePct }: StockProfile): string {
  return `${formatSigned(change, (points) => formatDecimal(points, 0, 2))} (${formatSignedPercent(changePct)})`;
}

/** The period, and what it means for an order. Null without a restriction. */
export function describeRestriction(t: TFunction, { stock, dataDate }: StockDetail): string | null {
  if (!stock.restriction) return null;
  const { kind, startDate, endDate } = stock.restriction;
  const dates = { startDate: formatMonthDay(startDate), endDate: formatMonthDay(endDate) };
  if (kind === "ATTENTION") return t("stock.restriction.attention", dates);
  if (startDate > dataDate) return t("stock.restriction.announced", dates);
  return t(endDate === dataDate ? "stock.restriction.ending" : "stock.restriction.active", dates);
}

/** Why the data date has no close. Null when it has one. */
export function describeMissingClose(t: TFunction, { stock, dataDate }: StockDetail): string | null {
  if (stock.closeDate === dataDate) return null;
  const cause = t(stock.isQuoted ? "stock.noClose.noTrade" : "stock.noClose.halted", {
    date: formatMonthDay(dataDate),
  });
  if (stock.closeDate === null) return cause;
  return t("stock.noClose.withLastClose", { cause, date: formatMonthDay(stock.closeDate) });
}

/** An empty list means "none" only when its report is not missing. */
export function lacksReport({ missingReports }: StockDetail, kind: ReportKind): boolean {
  return missingReports.some((report) => report.kind === kind);
}

export function isUpcoming({ exDate }: DividendEvent, dataDate: string): boolean {
  return exDate > dataDate;
}

/** Null when no later ex-date is announced. */
export function describeNextExDate(t: TFunction, { dividends, dataDate }: StockDetail): string | null {
  const event = dividends.findLast((candidate) => isUpcoming(candidate, dataDate));
  if (!event) return null;
  const { exDate, lastBuyDate } = event;
  const text = t("stock.nextExDate.text", {
    date: formatMonthDay(exDate),
    amounts: describeDividend(t, event).join(" · "),
  });
  if (lastBuyDate === null) return text;
  // The data date's session has closed, so a purchase cannot be made on it.
  if (lastBuyDate <= dataDate) return t("stock.nextExDate.tooLate", { text });
  return t("stock.nextExDate.lastBuy", { text, date: formatMonthDay(lastBuyDate) });
}
