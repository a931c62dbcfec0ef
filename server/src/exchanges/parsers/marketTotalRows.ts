import { computeSum, type Institution, INSTITUTIONS, type Market } from "@lotwise/core";
import { parseInteger, parseText } from "../cells";
import { ReportFormatError } from "../errors";
import type { Report } from "../reportSource";
import type { Row } from "../table";

function parseNetAmount(rows: readonly Row[], label: string): number {
  const row = rows.find((candidate) => parseText(candidate[0]) === label);
  if (!row) throw new ReportFormatError(`no row is labelled "${label}"`);
  const [, buyCell, sellCell, netCell] = row;
  const netAmount = parseInteger(netCell);
  if (netAmount !== parseInteger(buyCell) - parseInteger(sellCell)) {
    throw new ReportFormatError(`net amount ${netAmount} of "${label}" is not its purchases minus its sales`);
  }
  return netAmount;
}

/** `labels` lists the rows that add up to each group. The other rows are subtotals of the same money. */
export function parseMarketTotalRows(
  rows: readonly Row[],
  market: Market,
  labels: Record<Institution, string[]>,
): Report<"marketTotals"> {
  if (rows.length === 0) return { records: [] };
  return {
    records: INSTITUTIONS.map((group) => ({
      market,
      group,
      netAmount: computeSum(labels[group].map((label) => parseNetAmount(rows, label))),
    })),
  };
}
