import { findMissingFigures, findRowsMissingFromEdition } from "./completeness";
import { type DailyReport, loadReports, type ReportKey, type StoredReports } from "./dailyReport";
import { type Fault, listFaults } from "./faults";

export type { DailyReport };

/** A stored report that must be deleted and requested again. */
type DisprovedReport = ReportKey & { reason: string };

export type Verdict =
  | { isAccepted: true; disproved: DisprovedReport[] }
  /** A refused report disproves only the unconfirmed reports that have the same rows. */
  | { isAccepted: false; reason: string; disproved?: DisprovedReport[] };

function describeFault({ description }: Fault, { kind, date }: ReportKey): string {
  return `against the ${kind} of ${date}, ${description}`;
}

function listDisprovedReports(report: DailyReport, faults: readonly Fault[]): DisprovedReport[] {
  return faults.map((fault) => {
    const { kind, market, date } = fault.storedReport;
    return { kind, market, date, reason: describeFault(fault, report) };
  });
}

/** Judges a well-formed report against its stored edition, the adjacent trading days and the day's other reports. */
export async function checkDailyReport(report: DailyReport, stored: StoredReports): Promise<Verdict> {
  const [earlierEdition] = await loadReports(stored, [report]);
  const defect = findMissingFigures(report) ?? (earlierEdition && findRowsMissingFromEdition(report, earlierEdition));
  if (defect) return { isAccepted: false, reason: defect };

  const faults = await listFaults(report, stored);
  const ownFault = faults.find(({ wrongSide }) => wrongSide !== "STORED");
  if (!ownFault) return { isAccepted: true, disproved: listDisprovedReports(report, faults) };
  const sharedFaults = faults.filter(({ wrongSide }) => wrongSide === "BOTH");
  return {
    isAccepted: false,
    reason: describeFault(ownFault, ownFault.storedReport),
    disproved: listDisprovedReports(report, sharedFaults),
  };
}
