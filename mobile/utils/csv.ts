import { getTradedNetShares, INSTITUTIONS, type List, type WatchRow } from "@lotwise/core";
import type { TFunction } from "i18next";
import Papa from "papaparse";
import type { NamedStock } from "@/services/watchlist";

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Text that a spreadsheet would evaluate, except the form that `formatCode` writes. */
const FORMULA_PATTERN = /^(?!="0\d+"$)[=+\-@\t\r]/;

const COLUMNS = ["code", "name", "date", "close", "foreignNet", "trustNet", "dealerNet", "score", "flags"] as const;

export interface ExtraColumn {
  title: string;
  /** One per stock, in the same order. */
  values: readonly (number | null)[];
}

/** Excel would show 006208 as 6208, which is another company. */
function formatCode(code: string): string {
  return /^0\d+$/.test(code) ? `="${code}"` : code;
}

/**
 * Every figure is of the data date, so a close or a net that a stock lacks on that day is an empty cell. A stock that
 * `summary` lacks, such as one delisted long ago, keeps its code and name.
 */
export function buildStockCsv(
  t: TFunction,
  stocks: readonly NamedStock[],
  { dataDate, rows }: List<WatchRow>,
  extraColumns: readonly ExtraColumn[] = [],
): string {
  const rowsByCode = new Map(rows.map((row) => [row.code, row]));
  const data = stocks.map(({ code, name }, index) => {
    const row = rowsByCode.get(code);
    return [
      formatCode(code),
      row?.name ?? name,
      dataDate,
      row?.closeDate === dataDate ? row.close : null,
      ...INSTITUTIONS.map((group) => row && getTradedNetShares(row, group)),
      row?.score,
      row?.flags.map((flag) => t(`flags.${flag}`)).join(" "),
      ...extraColumns.map(({ values }) => values[index]),
    ];
  });
  const fields = [...COLUMNS.map((column) => t(`csv.columns.${column}`)), ...extraColumns.map(({ title }) => title)];
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
