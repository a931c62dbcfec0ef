// What Stock Detail and the prompt both say about a stock's state on the data date.
import {
  type DividendEvent,
  type Flag,
  getFlag,
  type Institution,
  type Reason,
  reasonSchema,
  type StockDetail,
  type StockProfile,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import { describeDividend } from "./dividendText";
import { formatMonthDay } from "./formatDate";
import { formatDecimal, formatSigned, formatSignedPercent } from "./formatNumber";
import { describeReason } from "./markerText";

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

export function isUpcoming({ exDate }: DividendEvent, dataDate: string): boolean {
  return exDate > dataDate;
}

/** Null when no later ex-date is announced. */
export function describeNextExDate(t: TFunction, { dividends, dataDate }: StockDetail): string | null {
  const event = dividends.findLast((candidate) => isUpcoming(candidate, dataDate));
  if (!event) return null;
  return t("stock.nextExDate", {
    exDate: formatMonthDay(event.exDate),
    amounts: describeDividend(t, event).join(" · "),
    lastBuyDate: formatMonthDay(event.lastBuyDate),
  });
}

/** A trade that is both a spike and a reversal is one line. A kind that a newer server added is left out. */
export function listReasonLines(t: TFunction, reasons: readonly Reason[]): { flag: Flag; text: string }[] {
  const hasReason = (kind: "SPIKE" | "REVERSAL", group: Institution): boolean =>
    reasons.some((reason) => reason.kind === kind && reason.group === group);
  return reasons
    .filter((reason) => reasonSchema.safeParse(reason).success)
    .filter((reason) => reason.kind !== "REVERSAL" || !hasReason("SPIKE", reason.group))
    .map((reason) => {
      const line = { flag: getFlag(reason), text: describeReason(t, reason) };
      if (reason.kind !== "SPIKE" || !hasReason("REVERSAL", reason.group)) return line;
      return { ...line, text: t(`stock.withReversal.${reason.netShares > 0 ? "BUY" : "SELL"}`, { spike: line.text }) };
    });
}
