import { type ChartEvent, computeGrowthPct, toNullable } from "@lotwise/core";
import type { TFunction } from "i18next";
import { getPane, type PaneName } from "@/constants/chartPanes";
import type { ColorName } from "@/constants/colors";
import {
  BALANCE_CHANGE_DAY_COUNT,
  type ChartDay,
  findPriceExtremes,
  isHalted,
  MOVING_AVERAGES,
  PRICE_COLUMNS,
} from "./chartDays";
import { formatDate } from "./formatDate";
import {
  formatDecimal,
  formatDividend,
  formatLots,
  formatPercent,
  formatPrice,
  formatSignedLots,
  formatSignedPercent,
  MISSING_VALUE,
} from "./formatNumber";
import { describeStreak } from "./markerText";
import { getSignColor } from "./signColor";

export interface ReadoutItem {
  text: string;
  color?: ColorName;
}

export function joinReadout(items: readonly ReadoutItem[]): string {
  return items.map(({ text }) => text).join(", ");
}

/** What a screen reader says for the day under the crosshair. */
export function describeDay(day: ChartDay | undefined, listItems: (day: ChartDay) => ReadoutItem[]): string {
  return day ? joinReadout([{ text: formatDate(day.date) }, ...listItems(day)]) : "";
}

/** 26/12, from a date or a month. */
export function formatYearMonth(date: string): string {
  return formatDate(date).slice(2, 7);
}

export function listPriceItems(t: TFunction, day: ChartDay): ReadoutItem[] {
  if (day.close === null) return [{ text: t(isHalted(day) ? "chart.marks.HALT" : "chart.noTrade") }];
  return PRICE_COLUMNS.map((column) => ({ text: t(`chart.prices.${column}`, { price: formatPrice(day[column]) }) }));
}

/** An average carries the last close through a halt, so a halted day has no value of its own. */
export function listAverageItems(t: TFunction, day: ChartDay): ReadoutItem[] {
  return MOVING_AVERAGES.map(({ dayCount, column, color }) => ({
    text: t("chart.average", { dayCount, price: formatAveragePrice(isHalted(day) ? null : day[column]) }),
    color,
  }));
}

/** With the decimals that a quoted price of that size has. */
export function formatAveragePrice(price: number | null): string {
  if (price === null || price < 100) return formatPrice(price);
  return formatDecimal(price, price < 1000 ? 1 : 0);
}

export function describeChartEvent(t: TFunction, event: ChartEvent): string {
  if (event.kind === "SHARE_CHANGE") {
    return t(event.ratio > 1 ? "chart.split" : "chart.reduction", { ratio: formatDecimal(event.ratio, 0, 2) });
  }
  const { cashDividend, stockDividend } = event;
  return [
    t("chart.marks.EX_DATE"),
    ...(cashDividend ? [t("dividends.cash", { amount: formatDividend(cashDividend) })] : []),
    ...(stockDividend ? [t("dividends.stock", { amount: formatDividend(stockDividend) })] : []),
  ].join(" · ");
}

/** Without the unit of lots, for an axis. */
export function formatPaneValue(name: PaneName, value: number): string {
  const { type } = getPane(name);
  if (type === "HOLDING") return formatPercent(value);
  return type === "FLOW" ? formatSignedLots(value) : formatLots(value);
}

function describePaneValue(t: TFunction, name: PaneName, value: number | null): string {
  if (value === null) return MISSING_VALUE;
  const text = formatPaneValue(name, value);
  return getPane(name).type === "HOLDING" ? text : t("units.lots", { value: text });
}

/** In percent, or in lots when the earlier balance was zero. */
function describeBalanceChange(t: TFunction, balance: number, change: number): string {
  const changePct = toNullable(computeGrowthPct(balance, balance - change));
  return t("chart.balanceChange", {
    dayCount: BALANCE_CHANGE_DAY_COUNT,
    change: changePct === null ? t("units.lots", { value: formatSignedLots(change) }) : formatSignedPercent(changePct),
  });
}

export function listPaneItems(t: TFunction, name: PaneName, day: ChartDay): ReadoutItem[] {
  const { type, detailColumn } = getPane(name);
  const value = day[name];
  const detail = detailColumn ? day[detailColumn] : null;
  const item: ReadoutItem = {
    text: describePaneValue(t, name, value),
    color: type === "FLOW" ? getSignColor(value) : "text",
  };
  if (value === null || detail === null) return [item];
  if (type === "VOLUME") return [item, { text: t("chart.dayTrading", { percent: formatPercent(detail) }) }];
  if (type === "FLOW") return Math.abs(detail) > 1 ? [item, { text: describeStreak(t, detail) }] : [item];
  return [item, { text: describeBalanceChange(t, value, detail), color: getSignColor(detail) }];
}

export function summarizePrices(t: TFunction, days: readonly ChartDay[]): string {
  const extremes = findPriceExtremes(days);
  if (!extremes) return t("chart.noTrades", { dayCount: days.length });
  const { highest, lowest } = extremes;
  return t("chart.priceSummary", {
    dayCount: days.length,
    high: formatAveragePrice(highest.high),
    highDate: formatDate(highest.date),
    low: formatAveragePrice(lowest.low),
    lowDate: formatDate(lowest.date),
  });
}

export function summarizePane(t: TFunction, name: PaneName, days: readonly ChartDay[]): string {
  const values = days.map((day) => day[name]).filter((value) => value !== null);
  const title = t(`chart.panes.${name}`);
  if (values.length === 0) return `${title}: ${t("chart.noData")}`;
  return t("chart.paneSummary", {
    title,
    dayCount: days.length,
    high: describePaneValue(t, name, Math.max(...values)),
    low: describePaneValue(t, name, Math.min(...values)),
  });
}
