import type { MissingReport } from "@lotwise/core";
import { type MissingReportFilter, selectMissingReports } from "@/utils/missingReports";
import { useShownPublication } from "./useSync";

export function useMissingReports(filter: MissingReportFilter): MissingReport[] {
  return selectMissingReports(useShownPublication(), filter);
}
