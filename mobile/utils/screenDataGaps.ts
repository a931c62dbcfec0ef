// Explains why a condition was not evaluated on the data date's figures for every stock.
import {
  type Condition,
  FULL_HISTORY_DAY_COUNT,
  getMetric,
  getMetricDate,
  getPreviousDataDate,
  isDailyKind,
  listBounds,
  type Market,
  MARKETS,
  type ReportKind,
  type Screen,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ShownPublication } from "@/hooks/useSync";
import { formatMonthDay } from "./formatDate";
import { selectMissingReports } from "./missingReports";

/** Three days in one direction, and the day of the switch. */
const SWITCH_WINDOW_DAY_COUNT = 4;

type GapCause =
  | { type: "SHORT_HISTORY"; requiredDayCount: number; storedDayCount: number }
  /** No stock of `markets` has a value: a report is `MISSING`, or the reports collected so far are `INSUFFICIENT`. */
  | { type: "MISSING" | "INSUFFICIENT"; dataset: ReportKind; markets: readonly Market[] }
  /** A report that is not daily is missing, which affects some stocks. */
  | { type: "INCOMPLETE"; dataset: ReportKind }
  | { type: "LATE"; dataset: ReportKind; date: string };

export type DataGap = GapCause & { condition: Condition; conditionIndex: number };

function getRequiredDayCount(condition: Condition): number {
  if (condition.type === "MIN_SCORE") return FULL_HISTORY_DAY_COUNT;
  if (condition.type === "SELL_TO_BUY" || condition.type === "BUY_TO_SELL") return SWITCH_WINDOW_DAY_COUNT;
  if ("m" in condition) return condition.m;
  if ("n" in condition) return condition.n;
  return "days" in condition ? (condition.days ?? 1) : 1;
}

/** The main data set first. Quotes and flows are in every publication, so the score depends on the lending reports. */
function listDatasets(condition: Condition): [ReportKind, ...ReportKind[]] {
  if (condition.type === "MIN_SCORE") return ["shortSales", "margins"];
  if (condition.type !== "METRIC") return ["flows"];
  const { dataset } = getMetric(condition.metric);
  const usesAdjustedPrices = dataset === "quotes" && condition.days !== undefined;
  return usesAdjustedPrices ? [dataset, "priceEvents", "dividends"] : [dataset];
}

/** The day that the condition's values describe. */
function getValueDate(publication: ShownPublication, condition: Condition): string | null {
  if (condition.type === "MIN_SCORE") return publication.lendingDate;
  const isLate = listBounds(condition).some(
    ({ metric }) => getMetricDate(publication, metric) !== publication.dataDate,
  );
  return isLate ? getPreviousDataDate(publication) : publication.dataDate;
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

  const kinds = listDatasets(condition);
  const reports = selectMissingReports(publication, { kinds, dayCount: requiredDayCount, market });
  const missingDataset = kinds.find((kind) => reports.some((report) => report.kind === kind));
  const dataset = missingDataset ?? kinds[0];
  const date = getValueDate(publication, condition);
  const hasValues = uncoveredMarkets.length < (market ? 1 : MARKETS.length);

  const causes: GapCause[] = [];
  if (uncoveredMarkets.length > 0) {
    causes.push({ type: missingDataset ? "MISSING" : "INSUFFICIENT", dataset, markets: uncoveredMarkets });
  } else if (missingDataset && !isDailyKind(missingDataset)) {
    causes.push({ type: "INCOMPLETE", dataset });
  }
  if (hasValues && date !== null && date !== publication.dataDate) causes.push({ type: "LATE", dataset, date });
  return causes;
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
