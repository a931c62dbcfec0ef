// Decides which of two reports is wrong. Being stored first gives a report no authority, so a wrong one cannot
// exclude the right one.
import { compareWithStoredReports, type Comparison, getConfirmationError } from "./comparisons";
import { findMissingRows } from "./completeness";
import type { DailyReport, StoredReports } from "./dailyReport";

interface Fault {
  report: DailyReport;
  reason: string;
}

interface RatedReport {
  report: DailyReport;
  confirmationError: number;
}

function selectWrongReport(type: Comparison["type"], received: RatedReport, stored: RatedReport): DailyReport | null {
  const areBothConfirmed = Number.isFinite(received.confirmationError) && Number.isFinite(stored.confirmationError);
  // Each day continues its other neighbor, so the discontinuity between them is real, such as a mass correction.
  if (type === "CONTINUITY" && areBothConfirmed) return null;
  if (received.confirmationError > stored.confirmationError) return received.report;
  if (received.confirmationError < stored.confirmationError) return stored.report;
  const isStaleCopy = type === "REPETITION" && received.report.date > stored.report.date;
  return isStaleCopy ? received.report : stored.report;
}

async function findFault(received: RatedReport, comparison: Comparison, stored: StoredReports): Promise<Fault | null> {
  const { report } = received;
  const { other, type } = comparison;
  const ownOmission = findMissingRows(report, other);
  const otherOmission = findMissingRows(other, report);
  // When each lacks securities of the other, neither is a part of the other.
  const conflict = comparison.conflict ?? (otherOmission && ownOmission);
  if (!conflict) {
    if (ownOmission) return { report, reason: ownOmission };
    return otherOmission ? { report: other, reason: otherOmission } : null;
  }

  const confirmationError = getConfirmationError(other, await compareWithStoredReports(other, stored));
  const wrongReport = selectWrongReport(type, received, { report: other, confirmationError });
  if (!wrongReport) return null;
  const { kind, date } = wrongReport === report ? other : report;
  return { report: wrongReport, reason: `conflicts with the ${kind} of ${date}: ${conflict}` };
}

/** The faults of `report` and of the stored reports that it is related to. */
export async function listFaults(report: DailyReport, stored: StoredReports): Promise<Fault[]> {
  const comparisons = await compareWithStoredReports(report, stored);
  const received = { report, confirmationError: getConfirmationError(report, comparisons) };
  const faults = await Promise.all(comparisons.map((comparison) => findFault(received, comparison, stored)));
  return faults.filter((fault) => fault !== null);
}
