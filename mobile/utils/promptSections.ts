import {
  GROUPS,
  INSTITUTIONS,
  LENDING_KEYS,
  type ProfileMetricName,
  type PublishedStockDetail,
  type ReportKind,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import type { Statistic } from "@/components/StatisticGrid";
import { type ChartDay, getAdjustedPrice, isHalted } from "./chartDays";
import { formatAveragePrice, joinReadout, listAverageItems, listPaneItems, summarizePrices } from "./chartText";
import { formatMonthDay } from "./formatDate";
import {
  formatDecimal,
  formatLots,
  formatPercent,
  formatPrice,
  formatSignedLots,
  formatSignedPercent,
} from "./formatNumber";
import { formatLendingValueWithUnit } from "./lendingText";
import { describeStreak } from "./markerText";
import { describeMissingReports } from "./missingReports";
import { describeProfileMetric, listForeignHoldingStatistics } from "./profileMetrics";
import { formatRevenue } from "./revenueMonths";
import { describeMissingClose, describeNextExDate, describeRestriction, formatPriceChange } from "./stockStatusText";

const TABLE_DAY_COUNT = 10;
const CLOSE_DAY_COUNT = 20;
const PRICE_RANGE_DAY_COUNT = 60;
const MIN_TOTAL_PERIOD = 5;
const WEEK_COUNT = 4;
const MONTH_COUNT = 6;

const NET_COLUMNS = ["foreignNetShares", "trustNetShares", "dealerNetShares", "allNetShares"] as const;
const BALANCES = ["marginBalance", "shortBalance", "outstandingShares"] as const;
const OTHER_LENDING_KEYS = LENDING_KEYS.filter((key) => !BALANCES.some((name) => name === key));
/** The data sets whose absence a reader could take for "none". */
const NAMED_DATASETS: readonly ReportKind[] = [
  "dispositions",
  "attentions",
  "dividends",
  "priceEvents",
  "margins",
  "shortSales",
  "shareholdings",
  "revenues",
];

export interface PromptContext {
  t: TFunction;
  language: string;
  detail: PublishedStockDetail;
  /** Every day of the detail's chart. */
  days: readonly ChartDay[];
}

/** A line that does not apply is null or false. */
type Lines = (string | null | false)[];

function joinCells(cells: readonly string[]): string {
  return cells.join(" | ");
}

function joinStatistics(statistics: readonly Statistic[]): string {
  return statistics.map(({ label, value }) => `${label}: ${value}`).join("; ");
}

function describeMetrics({ t, detail }: PromptContext, names: readonly ProfileMetricName[]): string {
  return joinStatistics(names.map((name) => describeProfileMetric(t, detail, name)));
}

function listStatusLines({ t, detail }: PromptContext): Lines {
  const { stock, dataDate, edition, missingReports } = detail;
  const namedReports = missingReports.filter((report) => NAMED_DATASETS.some((kind) => kind === report.kind));
  const close = t("prompt.close", { date: stock.closeDate, close: formatPrice(stock.close) });
  return [
    t("prompt.introduction", {
      code: stock.code,
      name: stock.name,
      market: t(`markets.${stock.market}`),
      date: dataDate,
    }),
    edition === "PRELIMINARY" && t("stock.preliminary"),
    describeMissingReports(t, namedReports),
    stock.close !== null && (stock.change === null ? close : `${close}, ${formatPriceChange(stock)}`),
    describeMissingClose(t, detail),
    describeRestriction(t, detail),
  ];
}

function listFlowLines({ t, detail, days }: PromptContext): Lines {
  const { periodFlows, streakDays } = detail.stock;
  const tableDays = days.slice(-TABLE_DAY_COUNT);
  const listCells = (day: ChartDay): string[] => [
    ...NET_COLUMNS.map((column) => formatSignedLots(day[column])),
    formatPrice(day.close),
    formatLots(day.volume),
  ];
  const streaks = INSTITUTIONS.map((group) => ({
    label: t(`groups.${group}`),
    value: describeStreak(t, streakDays[group]),
  }));
  const costs = (detail.statistics?.estimatedCosts ?? []).map(({ group, cost }) => ({
    label: t(`groups.${group}`),
    value: formatAveragePrice(cost),
  }));
  return [
    t("prompt.flows"),
    joinCells([
      t("stock.date"),
      ...GROUPS.map((group) => t(`groups.${group}`)),
      t("columns.close"),
      t("chart.panes.volume"),
    ]),
    ...tableDays.map((day) => joinCells([day.date, ...(isHalted(day) ? [t("chart.marks.HALT")] : listCells(day))])),
    ...periodFlows
      .filter(({ period }) => period >= MIN_TOTAL_PERIOD)
      .map(({ period, netShares }) =>
        joinCells([t("prompt.periodTotal", { period }), ...GROUPS.map((group) => formatSignedLots(netShares[group]))]),
      ),
    t("prompt.streaks", { streaks: joinStatistics(streaks) }),
    t("prompt.costs", { costs: joinStatistics(costs) }),
    joinStatistics(listForeignHoldingStatistics(t, detail)),
    days.slice(-PRICE_RANGE_DAY_COUNT).some(({ adjustmentRatio }) => adjustmentRatio !== 1) && t("prompt.shareChange"),
  ];
}

function listTrendLines(context: PromptContext): Lines {
  const { t, detail, days } = context;
  const closeDays = days.slice(-CLOSE_DAY_COUNT);
  const closes = closeDays.map((day) => getAdjustedPrice(day, "close"));
  const lastDay = days.at(-1);
  return [
    closes.some((close) => close !== null) &&
      t("prompt.closes", { date: closeDays[0]?.date, closes: closes.map(formatPrice).join(" ") }),
    detail.stock.isQuoted &&
      describeMetrics(context, ["returnPct5d", "returnPct20d", "returnPct60d", "volumeMultiple", "dayTradePct"]),
    lastDay !== undefined && joinReadout(listAverageItems(t, lastDay)),
    summarizePrices(t, days.slice(-PRICE_RANGE_DAY_COUNT)),
    days.length > PRICE_RANGE_DAY_COUNT && summarizePrices(t, days),
  ];
}

function listScoreLines({ t, detail: { dataDate, scores } }: PromptContext): Lines {
  const score = scores.find(({ date }) => date === dataDate);
  return [score ? t("prompt.score", score) : t("prompt.noScore")];
}

function listLendingLines({ t, detail, days }: PromptContext): Lines {
  const figures = detail.lending.at(-1);
  const day = days.find(({ date }) => date === figures?.date);
  if (!figures || !day) return [t("stock.noLending")];
  return [
    t("prompt.lending", { date: day.date }),
    ...BALANCES.map((name) => `${t(`chart.panes.${name}`)}: ${joinReadout(listPaneItems(t, name, day))}`),
    joinStatistics(
      OTHER_LENDING_KEYS.map((key) => ({
        label: t(`lending.keys.${key}.name`),
        value: formatLendingValueWithUnit(t, key, figures[key]),
      })),
    ),
  ];
}

function listHolderLines({ t, detail: { shareholdings } }: PromptContext): Lines {
  return [
    shareholdings.length > 0 && t("prompt.holders"),
    ...shareholdings
      .slice(-WEEK_COUNT)
      .map(({ date, over1000LotsPct, under10LotsPct, holderCount }) =>
        joinCells([
          formatMonthDay(date),
          formatPercent(over1000LotsPct),
          formatPercent(under10LotsPct),
          formatDecimal(holderCount),
        ]),
      ),
  ];
}

function listCompanyLines(context: PromptContext): Lines {
  const { t, language, detail } = context;
  const { securityType, yearlyYield } = detail.stock;
  return [
    detail.revenues.length > 0 && t("prompt.revenues"),
    ...detail.revenues
      .slice(-MONTH_COUNT)
      .map(({ month, revenue, growthPct }) =>
        joinCells([month, formatRevenue(revenue, language), formatSignedPercent(growthPct)]),
      ),
    securityType === "STOCK" && describeMetrics(context, ["priceEarningsRatio", "priceBookRatio"]),
    yearlyYield && `${t("stock.yearlyYield")}: ${formatPercent(yearlyYield.yieldPct)}`,
    describeNextExDate(t, detail),
  ];
}

/** In the order of the prompt, which is also the order of importance. */
export const PROMPT_SECTIONS = [
  listStatusLines,
  listFlowLines,
  listScoreLines,
  listLendingLines,
  listTrendLines,
  listHolderLines,
  listCompanyLines,
];
