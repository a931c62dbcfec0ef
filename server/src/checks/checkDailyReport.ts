import type { DailyKind, Market, RecordOf } from "@lotwise/core";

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

export type Verdict =
  { isAccepted: false; reason: string } | { isAccepted: true; disproved: (ReportKey & { reason: string })[] };

export async function checkDailyReport(report: DailyReport, stored: StoredReports): Promise<Verdict> {
  const earlierEdition = await stored.loadRecords(report.kind, report.market, report.date);
  if (report.records.length >= 0.7 * earlierEdition.length) return { isAccepted: true, disproved: [] };
  return { isAccepted: false, reason: `${report.records.length} rows would replace ${earlierEdition.length}` };
}
