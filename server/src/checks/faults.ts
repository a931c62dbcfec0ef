// Decides which of two reports is wrong. Being stored first gives a report no authority, so a wrong one cannot
// exclude the right one.
import { compareWithStoredReports, type Comparison, getConfirmationError } from "./comparisons";
import { findMissingRows } from "./completeness";
import type { DailyReport, StoredReports } from "./dailyReport";

type WrongSide = "RECEIVED" | "STORED" | "BOTH";

/** A disagreement between the received report and a stored one. */
export interface Fault {
  storedReport: DailyReport;
  wrongSide: WrongSide;
  description: string;
}

function selectWrongSide(type: Comparison["type"], receivedError: number, storedError: number): WrongSide | null {
  const isReceivedConfirmed = Number.isFinite(receivedError);
  const isStoredConfirmed = Number.isFinite(storedError);
  // Identical rows may be those of a third day.
  if (!isReceivedConfirmed && !isStoredConfirmed) return type === "REPETITION" ? "BOTH" : "STORED";
  // Each day continues its other neighbor, so the discontinuity between them is real, such as a mass correction.
  if (isReceivedConfirmed && isStoredConfirmed && type === "CONTINUITY") return null;
  return receivedError < storedError ? "STORED" : "RECEIVED";
}

async function findFault(
  report: DailyReport,
  confirmationError: number,
  { other: storedReport, type, conflict }: Comparison,
  stored: StoredReports,
): Promise<Fault | null> {
  const receivedOmission = findMissingRows(report, storedReport);
  const storedOmission = findMissingRows(storedReport, report);
  const description = conflict ?? receivedOmission ?? storedOmission;
  if (description === null) return null;
  // A report that is only a part of the other is wrong, however well it is confirmed.
  if (!conflict && !storedOmission) return { storedReport, wrongSide: "RECEIVED", description };
  if (!conflict && !receivedOmission) return { storedReport, wrongSide: "STORED", description };

  const storedError = getConfirmationError(storedReport, await compareWithStoredReports(storedReport, stored));
  const wrongSide = selectWrongSide(type, confirmationError, storedError);
  return wrongSide && { storedReport, wrongSide, description };
}

export async function listFaults(report: DailyReport, stored: StoredReports): Promise<Fault[]> {
  const comparisons = await compareWithStoredReports(report, stored);
  const confirmationError = getConfirmationError(report, comparisons);
  const faults = await Promise.all(
    comparisons.map((comparison) => findFault(report, confirmationError, comparison, stored)),
  );
  return faults.filter((fault) => fault !== null);
}
