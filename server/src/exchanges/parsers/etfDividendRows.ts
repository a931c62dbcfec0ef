import { type DividendRecord, getYear } from "@lotwise/core";
import { formatCompactDate, parseInteger, parseOptionalDecimal, parseOptionalRocDate, ROC_YEAR_OFFSET } from "../cells";
import type { DateRange, Report } from "../reportSource";
import { mapSecurityRows, type Row } from "../table";

/** Extends `range` to the end of the next year, because January's ex-dates are announced in December. */
function getLastExDate(range: DateRange): string {
  return `${getYear(range.endDate) + 1}-12-31`;
}

export function buildEtfDividendParameters(range: DateRange): Record<string, string> {
  return { stkNo: "", startDate: formatCompactDate(range.startDate), endDate: formatCompactDate(getLastExDate(range)) };
}

/** Each row is: code, ex-date, payment date, amount, ROC year. */
export function parseEtfDividendRows(rows: readonly Row[], range: DateRange): Report<"dividends"> {
  const records = mapSecurityRows(
    rows,
    0,
    ([, exDateCell, paymentDateCell, amountCell, yearCell], code): DividendRecord | null => {
      const exDate = parseOptionalRocDate(exDateCell);
      // Issuers type these dates, and one was filed under ROC year 190.
      if (exDate === null || exDate > getLastExDate(range)) return null;
      return {
        code,
        exDate,
        announcedAt: null,
        fiscalYear: parseInteger(yearCell) + ROC_YEAR_OFFSET,
        fiscalPeriod: null,
        cashDividend: parseOptionalDecimal(amountCell),
        stockDividend: 0,
        parValue: null,
        rightsIssueRatioPct: null,
        rightsIssuePrice: null,
        paymentDate: parseOptionalRocDate(paymentDateCell),
      };
    },
  );
  return { records: records.filter((record) => record !== null) };
}
