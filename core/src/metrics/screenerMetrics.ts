import { getFigure, getValue } from "../history/series";
import { FLOW_GROUPS, GROUPS, PERIODS } from "../schemas/enums";
import { divideByPositive } from "../utils/numbers";
import { getLargeHolderChanges, getRevenueGrowthPct } from "./company";
import { sumNetAmount, sumNetShares } from "./flows";
import { computeShortMarginRatio, sumMarginChange, sumNetSoldShares } from "./lending";
import type { ScreenerMetricDefinition } from "./metricDefinition";
import { computeHighGapPct, computeMovingAverageGapPct, computeReturnPct, getLatestCloses } from "./prices";
import {
  computeAverageTradedValue,
  computeDayTradePct,
  computeVolumeMultiple,
  getIssuedShares,
  sumVolume,
} from "./volume";

function keepPositive(value: number): number {
  return value > 0 ? value : NaN;
}

/** The metrics that a `METRIC` condition can name, by id. */
export const SCREENER_METRICS = {
  netAmount: {
    category: "FLOWS",
    unit: "AMOUNT",
    isSigned: true,
    dataset: "flows",
    parameters: { group: FLOW_GROUPS, days: PERIODS },
    compute: (security, dayIndex, { group, days }) => sumNetAmount(security, group, dayIndex, days),
  },
  netCapitalPct: {
    category: "FLOWS",
    unit: "PERCENT",
    isSigned: true,
    dataset: "flows",
    parameters: { group: GROUPS, days: PERIODS },
    compute: (security, dayIndex, { group, days }) =>
      100 * divideByPositive(sumNetShares(security, group, dayIndex, days), getIssuedShares(security, dayIndex)),
  },
  netVolumePct: {
    category: "FLOWS",
    unit: "PERCENT",
    isSigned: true,
    dataset: "flows",
    parameters: { group: GROUPS, days: PERIODS },
    compute: (security, dayIndex, { group, days }) =>
      100 * divideByPositive(sumNetShares(security, group, dayIndex, days), sumVolume(security, dayIndex, days)),
  },
  close: {
    category: "PRICE",
    unit: "PRICE",
    dataset: "quotes",
    compute: (security, dayIndex) => getValue(getLatestCloses(security), dayIndex),
  },
  returnPct: {
    category: "PRICE",
    unit: "PERCENT",
    isSigned: true,
    dataset: "quotes",
    parameters: { days: [1, 5, 20, 60] },
    compute: (security, dayIndex, { days }) => computeReturnPct(security, dayIndex, days),
  },
  movingAverageGapPct: {
    category: "PRICE",
    unit: "PERCENT",
    isSigned: true,
    dataset: "quotes",
    parameters: { days: [5, 20, 60] },
    compute: (security, dayIndex, { days }) => computeMovingAverageGapPct(security, dayIndex, days),
  },
  highGapPct: {
    category: "PRICE",
    unit: "PERCENT",
    isSigned: true,
    dataset: "quotes",
    parameters: { days: [20, 60] },
    compute: (security, dayIndex, { days }) => computeHighGapPct(security, dayIndex, days),
  },
  averageTradedValue: { category: "VOLUME", unit: "AMOUNT", dataset: "quotes", compute: computeAverageTradedValue },
  volumeMultiple: { category: "VOLUME", unit: "MULTIPLE", dataset: "quotes", compute: computeVolumeMultiple },
  dayTradePct: {
    category: "VOLUME",
    unit: "PERCENT",
    dataset: "dayTrades",
    compute: computeDayTradePct,
  },
  marginChangePct: {
    category: "LENDING",
    unit: "PERCENT",
    isSigned: true,
    dataset: "margins",
    parameters: { days: [1, 5, 20] },
    compute: (security, dayIndex, { days }) => {
      const change = sumMarginChange(security, dayIndex, days);
      return 100 * divideByPositive(change, getFigure(security, "marginBalance", dayIndex) - change);
    },
  },
  lendingNetCapitalPct: {
    category: "LENDING",
    unit: "PERCENT",
    isSigned: true,
    dataset: "shortSales",
    parameters: { days: [1, 5, 20] },
    compute: (security, dayIndex, { days }) =>
      100 * divideByPositive(sumNetSoldShares(security, dayIndex, days), getIssuedShares(security, dayIndex)),
  },
  shortMarginRatio: {
    category: "LENDING",
    unit: "PERCENT",
    dataset: "margins",
    compute: (security, dayIndex) => computeShortMarginRatio(security, dayIndex) ?? NaN,
  },
  foreignHoldingPct: {
    category: "HOLDERS",
    unit: "PERCENT",
    dataset: "holdings",
    compute: (security, dayIndex) => getFigure(security, "foreignHoldingPct", dayIndex),
  },
  largeHolderChangePoints: {
    category: "HOLDERS",
    unit: "POINTS",
    isSigned: true,
    dataset: "shareholdings",
    compute: (security, dayIndex) => getValue(getLargeHolderChanges(security), dayIndex),
  },
  revenueGrowthPct: {
    category: "COMPANY",
    unit: "PERCENT",
    isSigned: true,
    dataset: "revenues",
    compute: getRevenueGrowthPct,
  },
  priceEarningsRatio: {
    category: "COMPANY",
    unit: "MULTIPLE",
    dataset: "valuations",
    compute: (security, dayIndex) => keepPositive(getFigure(security, "priceEarningsRatio", dayIndex)),
  },
  priceBookRatio: {
    category: "COMPANY",
    unit: "MULTIPLE",
    dataset: "valuations",
    compute: (security, dayIndex) => keepPositive(getFigure(security, "priceBookRatio", dayIndex)),
  },
} satisfies Record<string, ScreenerMetricDefinition>;
