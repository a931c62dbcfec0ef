import { shiftDate } from "../calendar/dates";
import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import type { SecurityHistory } from "../history/securityHistory";
import { getLastKnownValue, getValue } from "../history/series";
import { buildDividendEvent } from "../metrics/dividendEvents";
import { computeYearlyYield, DAYS_PER_YEAR } from "../metrics/dividendYield";
import { buildGroupTuple, countStreakDays, GROUP_INDEX, sumFlows } from "../metrics/flows";
import { computeLendingFigures } from "../metrics/lending";
import { listReasons } from "../metrics/markers";
import { computeChangePct } from "../metrics/priceChange";
import { getStrengthScore } from "../metrics/strengthScore";
import { MAX_CONDITION_DAYS } from "../schemas/screen";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { roundTo, toNullable } from "../utils/numbers";
import { getSecurityType } from "../utils/securityType";
import { compareText } from "../utils/text";

const MARKET_TOTAL_DAY_COUNT = 20;
/** The longest condition, plus one day to evaluate it as of the previous trading day. */
const DIRECTION_DAY_COUNT = MAX_CONDITION_DAYS + 1;

function summarizeStock(security: SecurityHistory, lastIndex: number): StockSummary {
  const { code, series, directions } = security;
  const [name = code, ...formerNames] = security.names;
  const isQuoted = security.isQuoted[lastIndex] === true;
  return {
    code,
    name,
    market: security.market,
    securityType: getSecurityType(code) ?? "STOCK",
    close: toNullable(getLastKnownValue(series.close, lastIndex)),
    changePct: toNullable(roundTo(computeChangePct(security, lastIndex), 2)),
    formerNames,
    industry: security.industry,
    isQuoted,
    issuedShares: toNullable(getLastKnownValue(series.issuedShares, lastIndex)),
    netShares: sumFlows(security, "netShares", lastIndex),
    netAmounts: sumFlows(security, "netAmounts", lastIndex),
    previousNetAmounts: sumFlows(security, "netAmounts", lastIndex - 1),
    directions: buildGroupTuple((group) => directions[GROUP_INDEX[group]].slice(0, DIRECTION_DAY_COUNT)),
    streakDays: buildGroupTuple((group) => countStreakDays(directions[GROUP_INDEX[group]])),
    score: toNullable(getValue(series.score, lastIndex)),
    previousScore: toNullable(getValue(series.score, lastIndex - 1)),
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
