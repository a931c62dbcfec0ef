import { selectLatestAnnouncements } from "../metrics/dividendEvents";
import { buildDirections, mapInstitutions } from "../metrics/flows";
import { buildShareFactors, listShareAdjustments } from "../metrics/shareAdjustments";
import { writeScores } from "../metrics/strengthScore";
import type { ReferenceRecords, SecurityRecord } from "../schemas/records";
import { groupBy, mapValues } from "../utils/collections";
import { compareText } from "../utils/text";
import type { ColumnIndex } from "./ColumnIndex";
import type { MarketDay } from "./marketDay";
import { findEffectiveIndex, type MarketHistory } from "./marketHistory";
import type { SecurityHistory, SecurityReference } from "./securityHistory";
import type { Series, SeriesTable } from "./series";
import { buildSeriesTables } from "./seriesTables";

export interface HistoryInputs {
  /** Consecutive trading days, oldest first. */
  days: readonly MarketDay[];
  /** The index that `days` were built with. */
  columns: ColumnIndex;
  /** Every day known to have traded. It may start before `days`. */
  tradedDates: readonly string[];
  reference: ReferenceRecords;
}

function indexReferenceRecords(reference: ReferenceRecords): (code: string) => SecurityReference {
  const industries = new Map(reference.companies.map((company) => [company.code, company.industry]));
  const dividends = groupBy(reference.dividends, (dividend) => dividend.code);
  const sortedEvents = [...reference.priceEvents].sort((left, right) => compareText(left.date, right.date));
  const priceEvents = groupBy(sortedEvents, (event) => event.code);
  return (code) => ({
    industry: industries.get(code) ?? null,
    dividends: selectLatestAnnouncements(dividends.get(code) ?? []),
    priceEvents: priceEvents.get(code) ?? [],
  });
}

/** For a caller that runs `writeScores` for each day itself, to yield to its event loop in between. */
export function buildUnscoredHistory({ days, columns, tradedDates, reference }: HistoryInputs): MarketHistory {
  const dates = days.map(({ date }) => date);
  const dataDate = dates.at(-1);
  if (dataDate === undefined) throw new RangeError("days is empty");

  const codes = columns.listCodes();
  const latestMarkets = codes.map((_code, column) => days.findLast((day) => day.markets[column])?.markets[column]);
  const tables = buildSeriesTables(days, latestMarkets);
  const getReference = indexReferenceRecords(reference);

  function buildSecurity({ code, market }: SecurityRecord, column: number): SecurityHistory {
    const { industry, dividends, priceEvents } = getReference(code);
    const selectColumn = (table: SeriesTable): Series => ({ table, column });
    const dailyNames = days.map((day) => day.names[column]);
    const flows = mapInstitutions((group) => mapValues(tables.flows[group], selectColumn));
    const shareAdjustments = listShareAdjustments(dividends, priceEvents);
    return {
      code,
      market,
      names: [...new Set(dailyNames.filter((name) => name !== undefined).reverse())],
      industry,
      dividends,
      priceEvents,
      isQuoted: dailyNames.map((name) => name !== undefined),
      series: mapValues(tables.series, selectColumn),
      flows,
      directions: buildDirections({ flows }, days.length),
      basePrices: new Map(priceEvents.map(({ date, basePrice }) => [findEffectiveIndex(dates, date), basePrice])),
      shareAdjustments,
      shareFactors: buildShareFactors(shareAdjustments, dates),
    };
  }

  const securities = codes
    .flatMap((code, column) => {
      const market = latestMarkets[column];
      return market ? [buildSecurity({ code, market }, column)] : [];
    })
    .sort((left, right) => compareText(left.code, right.code));
  const hasLending = days.map((day) => day.marketsWithoutMargins.length + day.marketsWithoutShortSales.length === 0);
  return {
    dataDate,
    dates,
    hasLending,
    lendingIndex: hasLending.lastIndexOf(true),
    calendar: { tradedDates, holidays: reference.holidays.map((holiday) => holiday.date) },
    securities: new Map(securities.map((security) => [security.code, security])),
    marketTotals: days.flatMap(({ date, marketTotals }) => marketTotals.map((total) => ({ date, ...total }))),
  };
}

export function buildMarketHistory(inputs: HistoryInputs): MarketHistory {
  const history = buildUnscoredHistory(inputs);
  for (const dayIndex of history.dates.keys()) writeScores(history, dayIndex);
  return history;
}
