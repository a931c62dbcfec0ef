// Explains why a condition was not evaluated on the data date's figures for every stock.
import {
  type Condition,
  FULL_HISTORY_DAY_COUNT,
  getMetric,
  getMetricDate,
  getPreviousDataDate,
  isDailyKind,
  type Market,
  MARKETS,
  type MetricCondition,
  type ReportKind,
  type Screen,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ShownPublication } from "@/hooks/useSync";
import { formatMonthDay } from "./formatDate";
import { type MissingReportFilter, selectMissingReports } from "./missingReports";

/** Three days in one direction, and the day of the switch. */
const SWITCH_WINDOW_DAY_COUNT = 4;
const SCORE_LENDING_DAY_COUNT = 5;

type GapCause =
  | { type: "SHORT_HISTORY"; requiredDayCount: number; storedDayCount: number }
  /** No stock of `markets` has a value: a report is `MISSING`, or the reports collected so far are `INSUFFICIENT`. */
  | { type: "MISSING" | "INSUFFICIENT"; dataset: ReportKind; markets: readonly Market[] }
  /** A report that is not daily is missing, which affects some stocks. */
  | { type: "INCOMPLETE"; dataset: ReportKind }
  /** The score uses an earlier day in place of one that lacks `dataset`. */
  | { type: "SKIPPED_DAY"; dataset: ReportKind }
  | { type: "LATE"; dataset: ReportKind; date: string };

export type DataGap = GapCause & { condition: Condition; conditionIndex: number };

function getRequiredDayCount(condition: Condition): number {
  if (condition.type === "MIN_SCORE") return FULL_HISTORY_DAY_COUNT;
  if (condition.type === "SELL_TO_BUY" || condition.type === "BUY_TO_SELL") return SWITCH_WINDOW_DAY_COUNT;
  if ("m" in condition) return condition.m;
  if ("n" in condition) return condition.n;
  return "days" in condition ? (condition.days ?? 1) : 1;
}

/** Undefined when the days of `filter` lack none of its data sets. */
function findMissingDataset(publication: ShownPublication, filter: MissingReportFilter): ReportKind | undefined {
  const reports = selectMissingReports(publication, filter);
  return filter.kinds.find((kind) => reports.some((report) => report.kind === kind));
}

/** The score ranks both markets together, over the latest days that have every lending report. */
function listScoreGaps(publication: ShownPublication, markets: readonly Market[]): GapCause[] {
  const { dataDate, lendingDate } = publication;
  const findDataset = (dayCount: number, date: string | null): ReportKind | undefined =>
    findMissingDataset(publication, { kinds: ["shortSales", "margins"], dayCount, date });
  if (markets.length > 0) {
    return [{ type: "MISSING", dataset: findDataset(FULL_HISTORY_DAY_COUNT, dataDate) ?? "shortSales", markets }];
  }

  const causes: GapCause[] = [];
  const skippedDataset = findDataset(SCORE_LENDING_DAY_COUNT, lendingDate);
  if (skippedDataset) causes.push({ type: "SKIPPED_DAY", dataset: skippedDataset });
  const lateDataset = findDataset(1, dataDate);
  if (lateDataset && lendingDate) causes.push({ type: "LATE", dataset: lateDataset, date: lendingDate });
  return causes;
}

function listMetricGaps(
  publication: ShownPublication,
  { metric, days }: MetricCondition,
  market: Screen["market"],
  uncoveredMarkets: readonly Market[],
): GapCause[] {
  const { dataset } = getMetric(metric);
  const usesAdjustedPrices = dataset === "quotes" && days !== undefined;
  const kinds: ReportKind[] = usesAdjustedPrices ? ["priceEvents", "dividends"] : [dataset];
  const missingDataset = findMissingDataset(publication, { kinds, dayCount: days, market });

  const causes: GapCause[] = [];
  if (uncoveredMarkets.length > 0) {
    const type = missingDataset ? "MISSING" : "INSUFFICIENT";
    causes.push({ type, dataset: missingDataset ?? dataset, markets: uncoveredMarkets });
  } else if (missingDataset && !isDailyKind(missingDataset)) {
    causes.push({ type: "INCOMPLETE", dataset: missingDataset });
  }

  // A market that has the previous day's report uses it, also when `getMetricDate` is null because the other lacks it.
  const date = getMetricDate(publication, metric) ?? getPreviousDataDate(publication);
  const hasValues = uncoveredMarkets.length < (market ? 1 : MARKETS.length);
  if (hasValues && date !== null && date !== publication.dataDate) causes.push({ type: "LATE", dataset, date });
  return causes;
}

function listGapCauses(
  publication: ShownPublication,
  condition: Condition,
  market: Screen["market"],
  uncoveredMarkets: readonly Market[],
): GapCause[] {
  const requiredDayCount = getRequiredDayCount(condition);
  const storedDayCount = publication.historyDayCount ?? Infinity;
  if (requiredDayCount > storedDayCount) return [{ type: "SHORT_HISTORY", requiredDayCount, storedDayCount }];
  if (condition.type === "MIN_SCORE") return listScoreGaps(publication, uncoveredMarkets);
  // The other types read only flows, which every published day has.
  return condition.type === "METRIC" ? listMetricGaps(publication, condition, market, uncoveredMarkets) : [];
}

/** `uncoveredMarkets` is that of the screen's result. */
export function listDataGaps(publication: ShownPublication, screen: Screen, uncoveredMarkets: Market[][]): DataGap[] {
  return screen.conditions.flatMap((condition, index) =>
    listGapCauses(publication, condition, screen.market, uncoveredMarkets[index] ?? []).map((cause) => ({
      ...cause,
      condition,
      conditionIndex: index,
    })),
  );
}

export function describeDataGap(t: TFunction, gap: DataGap): string {
  if (gap.type === "SHORT_HISTORY") {
    return t("screener.gaps.SHORT_HISTORY", { required: gap.requiredDayCount, stored: gap.storedDayCount });
  }
  const onlyMarket = "markets" in gap && gap.markets.length === 1 ? gap.markets[0] : undefined;
  return t(`screener.gaps.${gap.type}`, {
    dataset: t(`datasets.${gap.dataset}`),
    date: "date" in gap ? formatMonthDay(gap.date) : undefined,
    effect: t(`screener.gaps.effects.${onlyMarket ?? "both"}`),
  });
}
