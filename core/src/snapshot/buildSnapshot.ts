import { shiftDate } from "../calendar/dates";
import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getLastKnownValue, getValue } from "../history/series";
import { buildDividendEvent } from "../metrics/dividendEvents";
import { computeYearlyYield, DAYS_PER_YEAR } from "../metrics/dividendYield";
import { buildGroupTuple, countStreakDays, sumFlows } from "../metrics/flows";
import { computeLendingFigures } from "../metrics/lending";
import { listReasons } from "../metrics/markers";
import { getStrengthScore } from "../metrics/strengthScore";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { getScreenInputs } from "../screener/screenInputs";
import { roundTo, toNullable } from "../utils/numbers";
import { getSecurityType } from "../utils/securityType";
import { compareText } from "../utils/text";

const MARKET_TOTAL_DAY_COUNT = 20;

function summarizeStock(security: SecurityHistory, lastIndex: number): StockSummary {
  const { code, series } = security;
  const [name = code, ...formerNames] = security.names;
  const { directions, netAmounts, score } = getScreenInputs(security, lastIndex);
  const previousInputs = getScreenInputs(security, lastIndex - 1);
  const isQuoted = security.isQuoted[lastIndex] === true;
  return {
    code,
    name,
    market: security.market,
    securityType: getSecurityType(code) ?? "STOCK",
    close: toNullable(getLastKnownValue(series.close, lastIndex)),
    changePct: toNullable(roundTo(getValue(series.changePct, lastIndex), 2)),
    formerNames,
    industry: security.industry,
    isQuoted,
    issuedShares: toNullable(getLastKnownValue(series.issuedShares, lastIndex)),
    netShares: sumFlows(security, "netShares", lastIndex),
    netAmounts,
    previousNetAmounts: previousInputs.netAmounts,
    directions,
    streakDays: buildGroupTuple((group) => countStreakDays(security.directions[group])),
    score,
    previousScore: previousInputs.score,
    reasons: isQuoted ? listReasons(security, lastIndex) : [],
  };
}

/** One row for each security that has the figures. */
function buildTable<Figures>(
  securities: readonly SecurityHistory[],
  getFigures: (security: SecurityHistory) => Figures | null,
): (Figures & { code: string })[] {
  return securities.flatMap((security) => {
    const figures = getFigures(security);
    return figures === null ? [] : [{ code: security.code, ...figures }];
  });
}

/** The first ex-date that a snapshot contains. */
export function getScheduleStartDate(dataDate: string): string {
  return shiftDate(dataDate, -DAYS_PER_YEAR);
}

function buildDividendTable(history: MarketHistory, securities: readonly SecurityHistory[]): Snapshot["dividends"] {
  const startDate = getScheduleStartDate(history.dataDate);
  return securities
    .flatMap((security) =>
      security.dividends
        .filter((dividend) => dividend.exDate >= startDate)
        .map((dividend) => ({ code: security.code, ...buildDividendEvent(history, security, dividend) })),
    )
    .sort((left, right) => compareText(left.exDate, right.exDate) || compareText(left.code, right.code));
}

export function buildSnapshot(history: MarketHistory): Snapshot {
  const securities = [...history.securities.values()];
  const lastIndex = getLastDayIndex(history);
  const marketTotalDates = history.dates.slice(-MARKET_TOTAL_DAY_COUNT);
  return {
    dataDate: history.dataDate,
    lendingDate: history.dates[history.lendingIndex] ?? null,
    historyDayCount: history.dates.length,
    marketTotalDates,
    stocks: securities.map((security) => summarizeStock(security, lastIndex)),
    scores: buildTable(securities, (security) => getStrengthScore(security, lastIndex)),
    lending: buildTable(securities, (security) => computeLendingFigures(history, security, history.lendingIndex)),
    yields: buildTable(securities, (security) => computeYearlyYield(history, security)),
    dividends: buildDividendTable(history, securities),
    marketTotals: history.marketTotals.filter((total) => marketTotalDates.includes(total.date)),
  };
}
