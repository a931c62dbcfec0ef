import { DAILY_REPORT_KINDS, MARKETS, REFERENCE_REPORT_KINDS, type ReportKind } from "@lotwise/core";
import type { DateRange, Report, ReportDescription, ReportSource } from "@lotwise/server/exchanges/reportSource";
import { type Clock, getLatestDateReaching, getTaipeiDate } from "@lotwise/server/pipeline/clock";
import { isSampleTradingDate, listSampleDates } from "./calendar";
import { generateDailyRecords } from "./dailyRecords";
import { generateReferenceRecords } from "./referenceRecords";
import type { SampleSecurity } from "./securities";

export const SAMPLE_REPORT_PREFIX = "sample-";

const AFTERNOON_KINDS: readonly ReportKind[] = ["tradingDays", "quotes", "flows", "marketTotals"];
const MAX_TRADING_DAYS_PER_MONTH = 23;

/** Each date's records are requested once per kind and market, one after another. */
function cacheLastResult<Result>(generate: (date: string) => Result): (date: string) => Result {
  let last: { date: string; result: Result } | undefined;
  return (date) => {
    if (last?.date !== date) last = { date, result: generate(date) };
    return last.result;
  };
}

function defineSource(
  description: Pick<ReportDescription, "kind" | "market" | "coverage">,
  getRecords: (range: DateRange) => object[],
): ReportSource {
  return {
    ...description,
    name: SAMPLE_REPORT_PREFIX + description.kind,
    exchange: description.market === "OTC" ? "TPEx" : "TWSE",
    fetchReport: (range) => Promise.resolve({ records: getRecords(range) } as Report),
  };
}

/** Supplies every kind of report that the exchanges do, each from about its real time of day. */
export function createSampleSources(securities: readonly SampleSecurity[], clock: Clock): ReportSource[] {
  const getDailyRecords = cacheLastResult((date) => generateDailyRecords(securities, date));
  const getReferenceRecords = cacheLastResult((date) => generateReferenceRecords(securities, date));
  const isPublished = (kind: ReportKind, date: string): boolean =>
    isSampleTradingDate(date) &&
    date <= getLatestDateReaching(AFTERNOON_KINDS.includes(kind) ? "15:00" : "20:50", clock());

  const calendarSource = defineSource(
    { kind: "tradingDays", market: null, coverage: "MONTH" },
    ({ startDate, endDate }) =>
      listSampleDates(endDate, MAX_TRADING_DAYS_PER_MONTH)
        .filter((date) => date >= startDate && isPublished("tradingDays", date))
        .map((date) => ({ date })),
  );
  const dailySources = DAILY_REPORT_KINDS.flatMap((kind) =>
    MARKETS.map((market) =>
      defineSource({ kind, market, coverage: "DAY" }, ({ endDate }) =>
        isPublished(kind, endDate) ? getDailyRecords(endDate)[kind].filter((record) => record.market === market) : [],
      ),
    ),
  );
  const referenceSources = REFERENCE_REPORT_KINDS.filter((kind) => kind !== "tradingDays").map((kind) =>
    defineSource({ kind, market: null, coverage: "ALL" }, () => getReferenceRecords(getTaipeiDate(clock()))[kind]),
  );
  return [calendarSource, ...dailySources, ...referenceSources];
}
