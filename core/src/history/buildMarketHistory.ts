import { getDataset, REFERENCE_REPORT_KINDS, type ReferenceRecords } from "../datasets/definitions";
import { buildRecord, groupBy, keepLastByKey } from "../utils/collections";
import type { Computation } from "../utils/computation";
import { getSecurityType } from "../utils/securityType";
import { compareText } from "../utils/text";
import type { DailyFigures, SecurityIndexes } from "./dailyFigures";
import { selectCurrentAnnouncements } from "./dividendAnnouncements";
import type { CodedKind, ListingPeriod, MarketHistory, ReportGap, SecurityHistory, Timeline } from "./marketHistory";

export interface HistoryInputs {
  /** Consecutive trading days, oldest first. */
  days: readonly DailyFigures[];
  /** The indexes that `days` were built with. */
  securityIndexes: SecurityIndexes;
  /** When several reports state one record, the newest report's comes last. */
  reference: ReferenceRecords;
  /** A daily report that `days` lack needs an entry only to count as late. */
  gaps: readonly ReportGap[];
}

type CodedRecord = { code: string } & Record<string, string | number | null>;

/** A later record of these replaces an earlier one with its key. Dividends follow `selectCurrentAnnouncements`. */
const REPLACEABLE_KINDS = REFERENCE_REPORT_KINDS.filter(
  (kind): kind is Exclude<CodedKind, "dividends"> => kind !== "dividends" && getDataset(kind).key.includes("code"),
);

function listDistinctDates(records: readonly { date: string }[]): string[] {
  return [...new Set(records.map(({ date }) => date))].sort();
}

/** One record per key, in key order. */
function selectDistinctRecords(kind: CodedKind, records: readonly CodedRecord[]): CodedRecord[] {
  const getKey = (record: CodedRecord): string =>
    getDataset(kind)
      .key.map((field) => record[field])
      .join(" ");
  return keepLastByKey(records, getKey).sort((left, right) => compareText(getKey(left), getKey(right)));
}

/** Empty for a security without a quote record. */
function collectListingPeriods(days: readonly DailyFigures[], securityIndex: number): ListingPeriod[] {
  const periods: ListingPeriod[] = [];
  for (const day of days) {
    const name = day.names[securityIndex];
    const market = day.markets[securityIndex];
    if (name === undefined || market === undefined) continue;
    const latest = periods.at(-1);
    if (name !== latest?.name || market !== latest.market) periods.push({ startDate: day.date, name, market });
  }
  return periods;
}

export function* buildMarketHistory(inputs: HistoryInputs): Computation<MarketHistory> {
  const { days, securityIndexes, reference, gaps } = inputs;
  if (days.length === 0) throw new RangeError("days is empty");
  const calendar = {
    tradedDates: listDistinctDates(reference.tradingDays),
    holidays: listDistinctDates(reference.holidays),
  };
  const timeline: Timeline = { dates: days.map(({ date }) => date), days, gaps, calendar };
  const recordsByCode = buildRecord(REPLACEABLE_KINDS, (kind) =>
    groupBy<CodedRecord, string>(reference[kind], ({ code }) => code),
  );
  const announcementsByCode = groupBy(reference.dividends, ({ code }) => code);

  const securities: SecurityHistory[] = [];
  for (const [code, index] of securityIndexes) {
    yield;
    const listingPeriods = collectListingPeriods(days, index);
    const market = listingPeriods.at(-1)?.market;
    if (!market) continue;
    const records = buildRecord(REPLACEABLE_KINDS, (kind) =>
      selectDistinctRecords(kind, recordsByCode[kind].get(code) ?? []),
    );
    securities.push({
      ...timeline,
      code,
      securityType: getSecurityType(code) ?? "STOCK",
      market,
      listingPeriods,
      index,
      firstDayIndex: days.findIndex((day) => day.markets[index]),
      records: {
        ...(records as SecurityHistory["records"]),
        dividends: selectCurrentAnnouncements(announcementsByCode.get(code) ?? []),
      },
    });
  }
  securities.sort((left, right) => compareText(left.code, right.code));
  return { ...timeline, securities, reference };
}
