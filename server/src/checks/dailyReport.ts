import { type DailyKind, type Market, MARKETS, type RecordOf } from "@lotwise/core";

export interface ReportKey<Kind extends DailyKind = DailyKind> {
  kind: Kind;
  /** Null for a report that covers both markets. */
  market: Market | null;
  date: string;
}

export interface DailyReport<Kind extends DailyKind = DailyKind> extends ReportKey<Kind> {
  records: readonly RecordOf<Kind>[];
}

export interface StoredReports {
  /** Oldest first. */
  tradingDates: readonly string[];
  /** Empty when the report is not stored. */
  loadRecords: <Kind extends DailyKind>(
    kind: Kind,
    market: Market | null,
    date: string,
  ) => Promise<readonly RecordOf<Kind>[]>;
}

/** Omits the reports that are not stored. */
export async function loadReports<Kind extends DailyKind>(
  stored: StoredReports,
  keys: readonly ReportKey<Kind>[],
): Promise<DailyReport<Kind>[]> {
  const reports = await Promise.all(
    keys.map(async ({ kind, market, date }) => ({
      kind,
      market,
      date,
      records: await stored.loadRecords(kind, market, date),
    })),
  );
  return reports.filter(({ records }) => records.length > 0);
}

/** The same report on the trading days before and after. */
export function loadAdjacentReports(stored: StoredReports, { kind, market, date }: ReportKey): Promise<DailyReport[]> {
  const dayIndex = stored.tradingDates.indexOf(date);
  const dates = dayIndex === -1 ? [] : [stored.tradingDates[dayIndex - 1], stored.tradingDates[dayIndex + 1]];
  const keys = dates.flatMap((adjacentDate) => (adjacentDate ? [{ kind, market, date: adjacentDate }] : []));
  return loadReports(stored, keys);
}

/** One report for each market that `key` covers. */
export function loadQuotes(stored: StoredReports, key: ReportKey): Promise<DailyReport<"quotes">[]> {
  const keys = listMarkets(key).map((market) => ({ kind: "quotes" as const, market, date: key.date }));
  return loadReports(stored, keys);
}

export function listMarkets({ market }: ReportKey): readonly Market[] {
  return market === null ? MARKETS : [market];
}

export function isQuoteReport(report: DailyReport): report is DailyReport<"quotes"> {
  return report.kind === "quotes";
}
