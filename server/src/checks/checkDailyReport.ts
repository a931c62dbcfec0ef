import { findMissingFigures, findRowsMissingFromEdition } from "./completeness";
import { type DailyReport, loadReports, type ReportKey, type StoredReports } from "./dailyReport";
import { listFaults } from "./faults";

export type { DailyReport };

export type Verdict =
  | { isAccepted: false; reason: string }
  /** `disproved` has the stored reports that the accepted one shows to be wrong. */
  | { isAccepted: true; disproved: (ReportKey & { reason: string })[] };

/** Judges a well-formed report against its stored edition, the adjacent trading days and the day's other reports. */
export async function checkDailyReport(report: DailyReport, stored: StoredReports): Promise<Verdict> {
  const [earlierEdition] = await loadReports(stored, [report]);
  const defect = findMissingFigures(report) ?? (earlierEdition && findRowsMissingFromEdition(report, earlierEdition));
  if (defect) return { isAccepted: false, reason: defect };

  const faults = await listFaults(report, stored);
  const ownFault = faults.find((fault) => fault.report === report);
  if (ownFault) return { isAccepted: false, reason: ownFault.reason };
  const disproved = faults.map(({ report: { kind, market, date }, reason }) => ({ kind, market, date, reason }));
  return { isAccepted: true, disproved };
}
