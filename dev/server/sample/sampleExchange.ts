import { DATASETS, isDailyKind, type ReportKind, shiftDate, toTaipeiInstant } from "@lotwise/core";
import { REPORT_DEFINITIONS } from "@lotwise/server/exchanges/exchangeSources";
import type { DateRange, Report, ReportSource } from "@lotwise/server/exchanges/reportSource";
import { type Clock, getTaipeiDate } from "@lotwise/server/pipeline/clock";
import { getPreviousWeekEndDate, isSampleTradingDate } from "./calendar";
import { generateDailyReport } from "./dailyRecords";
import { generateReferenceReport } from "./referenceRecords";
import type { SampleSecurity } from "./securities";

export const SAMPLE_REPORT_PREFIX = "sample-";

const DEFAULT_PUBLICATION_TIME = "20:50";
const PUBLICATION_TIMES: Partial<Record<ReportKind, string>> = {
  priceEvents: "00:00",
  dividends: "00:00",
  shareholdings: "00:00",
  tradingDays: "15:00",
  quotes: "15:00",
  flows: "15:00",
  marketTotals: "15:00",
  indices: "15:00",
  futures: "15:00",
  valuations: "18:00",
  attentions: "18:30",
  dispositions: "18:30",
};

function getLastPublishedDate(kind: ReportKind, now: Date): string {
  const date = getTaipeiDate(now);
  return now >= toTaipeiInstant(date, PUBLICATION_TIMES[kind] ?? DEFAULT_PUBLICATION_TIME) ? date : shiftDate(date, -1);
}

function generateRecords(
  kind: ReportKind,
  securities: readonly SampleSecurity[],
  requestedRange: DateRange,
  now: Date,
): Report["records"] {
  const today = getLastPublishedDate(kind, now);
  if (isDailyKind(kind)) {
    const date = requestedRange.endDate;
    return date <= today && isSampleTradingDate(date) ? generateDailyReport(kind, securities, date) : [];
  }
  // A LATEST report ignores the requested range, so only the latest week of shareholdings is available.
  const latestRange = { startDate: getPreviousWeekEndDate(today), endDate: today };
  const range = DATASETS[kind].period === "LATEST" ? latestRange : requestedRange;
  return generateReferenceReport(kind, { securities, range, today });
}

/** One source per data set and market, with the exchange and about the time of day of the real report. */
export function createSampleSources(securities: readonly SampleSecurity[], clock: Clock): ReportSource[] {
  const firstDefinitions = REPORT_DEFINITIONS.filter(
    (definition) =>
      definition ===
      REPORT_DEFINITIONS.find(({ kind, market }) => kind === definition.kind && market === definition.market),
  );
  return firstDefinitions.map(({ kind, market, exchange }) => {
    const covered = securities.filter((security) => market === null || security.market === market);
    return {
      name: SAMPLE_REPORT_PREFIX + kind,
      kind,
      market,
      exchange,
      fetchReport: (range) => Promise.resolve({ records: generateRecords(kind, covered, range, clock()) }),
    };
  });
}
