import { getDate, listDayIndexes } from "../history/marketHistory";
import { isQuoted } from "../history/series";
import { listDividendEvents } from "../metrics/dividendEvents";
import { computeYearlyYield } from "../metrics/dividendYield";
import { computeLendingFigures, findLendingIndex } from "../metrics/lending";
import { bindMetric, getMetricKey, METRIC_REFERENCES } from "../metrics/registry";
import type { ScoredHistory } from "../metrics/strengthScore";
import { PERIODS } from "../schemas/enums";
import { LENDING_KEYS } from "../schemas/figures";
import type { Column, Snapshot, SnapshotHeader } from "../schemas/snapshot";
import { buildRecord } from "../utils/collections";
import type { Computation } from "../utils/computation";
import { compareText } from "../utils/text";
import { listMissingReports } from "./missingReports";
import { createRecentHistorySelector } from "./recentHistory";
import { getScheduleStartDate } from "./snapshotDates";
import { describeListing, summarizeDay } from "./stockSummary";

/** A security without a quote record for this many trading days leaves the snapshot. */
const MAX_UNQUOTED_DAY_COUNT = 120;

type MarketFigures = Pick<Snapshot, "marketTotals" | "indices" | "futures">;

function buildHeader(history: ScoredHistory, dayIndex: number): SnapshotHeader {
  const recentDays = history.days.slice(0, dayIndex + 1).slice(-Math.max(...PERIODS));
  return {
    dataDate: getDate(history, dayIndex),
    lendingDate: history.dates[findLendingIndex(history, dayIndex)] ?? null,
    historyDayCount: dayIndex + 1,
    recentDates: recentDays.map(({ date }) => date),
    missingReports: listMissingReports(history, recentDays),
  };
}

function selectMarketFigures({ days, reference }: ScoredHistory, dates: readonly string[]): MarketFigures {
  const selectDates = <Row extends { date: string }>(rows: readonly Row[]): Row[] =>
    dates.flatMap((date) => rows.filter((row) => row.date === date));
  return {
    marketTotals: selectDates(days).flatMap(({ date, marketTotals }) => marketTotals.map((row) => ({ date, ...row }))),
    indices: selectDates(reference.indices),
    futures: selectDates(reference.futures),
  };
}

export function* buildSnapshot(history: ScoredHistory, dayIndex: number): Computation<Snapshot> {
  const header = buildHeader(history, dayIndex);
  const lendingIndex = findLendingIndex(history, dayIndex);
  const scheduleStartDate = getScheduleStartDate(header.dataDate);
  const metrics = METRIC_REFERENCES.map((reference) => ({
    key: getMetricKey(reference),
    computeValue: bindMetric(reference),
    column: [] as Column,
  }));
  const snapshot: Snapshot = {
    ...header,
    stocks: [],
    metrics: Object.fromEntries(metrics.map(({ key, column }) => [key, column])),
    lending: buildRecord(LENDING_KEYS, (): Column => []),
    yields: [],
    dividends: [],
    ...selectMarketFigures(history, header.recentDates),
  };

  const listingDayIndexes = listDayIndexes(dayIndex, MAX_UNQUOTED_DAY_COUNT);
  const selectRecentHistory = createRecentHistorySelector(history, dayIndex);
  for (const security of history.securities) {
    if (!listingDayIndexes.some((index) => isQuoted(security, index))) continue;
    const { code } = security;
    const recent = selectRecentHistory(security);
    const recentIndex = dayIndex - recent.dayOffset;
    snapshot.stocks.push({ ...describeListing(security, dayIndex), ...summarizeDay(recent.security, recentIndex) });
    for (const { column, computeValue } of metrics) column.push(computeValue(recent.security, recentIndex));

    const lending = computeLendingFigures(recent.security, lendingIndex - recent.dayOffset, recentIndex);
    for (const key of LENDING_KEYS) snapshot.lending[key].push(lending?.[key] ?? null);

    const yearlyYield = computeYearlyYield(security, dayIndex);
    if (yearlyYield) snapshot.yields.push({ code, ...yearlyYield });
    for (const event of listDividendEvents(security, dayIndex, scheduleStartDate)) {
      snapshot.dividends.push({ code, ...event });
    }
    yield;
  }
  // The sort is stable, so the events of one date stay in code order.
  snapshot.dividends.sort((left, right) => compareText(left.exDate, right.exDate));
  return snapshot;
}
