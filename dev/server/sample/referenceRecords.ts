import {
  buildRecord,
  DATASETS,
  getYear,
  REFERENCE_REPORT_KINDS,
  type ReferenceKind,
  type ReferenceRecords,
  shiftDate,
} from "@lotwise/core";
import type { DateRange } from "@lotwise/server/exchanges/reportSource";
import { HOLIDAY_MONTH_DAYS, listSampleDatesInRange, listYears } from "./calendar";
import { generateCompanies } from "./companies";
import { generateDividends, generatePriceEvents } from "./corporateActions";
import { generateFutures, generateIndices } from "./indices";
import { generateAttentions, generateDispositions } from "./restrictions";
import { generateRevenues } from "./revenues";
import { getElapsedRange, type SampleRequest } from "./sampleRequest";
import type { SampleSecurity } from "./securities";
import { generateShareholdings } from "./shareholdings";

const DEFAULT_LOOKBACK_DAYS = 60;
const LOOKBACK_DAYS: Partial<Record<ReferenceKind, number>> = { revenues: 480 };

const GENERATORS: { [Kind in ReferenceKind]: (request: SampleRequest) => ReferenceRecords[Kind] } = {
  tradingDays: (request) => listSampleDatesInRange(getElapsedRange(request)).map((date) => ({ date })),
  holidays: ({ range }) =>
    listYears(range).flatMap((year) => HOLIDAY_MONTH_DAYS.map((monthDay) => ({ date: `${year}-${monthDay}` }))),
  companies: generateCompanies,
  dividends: generateDividends,
  priceEvents: generatePriceEvents,
  attentions: generateAttentions,
  dispositions: generateDispositions,
  indices: generateIndices,
  futures: generateFutures,
  shareholdings: generateShareholdings,
  revenues: generateRevenues,
};

export function generateReferenceReport<Kind extends ReferenceKind>(
  kind: Kind,
  request: SampleRequest,
): ReferenceRecords[Kind] {
  return GENERATORS[kind](request);
}

function getStoredRange(kind: ReferenceKind, today: string): DateRange {
  const endDate = `${getYear(today) + 1}-12-31`;
  if (DATASETS[kind].period === "YEAR") return { startDate: `${getYear(today) - 1}-01-01`, endDate };
  return { startDate: shiftDate(today, -(LOOKBACK_DAYS[kind] ?? DEFAULT_LOOKBACK_DAYS)), endDate };
}

/** What a server that has run for two months would have stored by `today`. */
export function generateReferenceRecords(securities: readonly SampleSecurity[], today: string): ReferenceRecords {
  return buildRecord(REFERENCE_REPORT_KINDS, (kind) =>
    generateReferenceReport(kind, { securities, range: getStoredRange(kind, today), today }),
  ) as ReferenceRecords;
}
