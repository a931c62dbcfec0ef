import type { List, WatchRow } from "@lotwise/core";
import type { TFunction } from "i18next";
import Papa from "papaparse";

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Text that a spreadsheet would evaluate, except the form that `formatCode` writes. */
const FORMULA_PATTERN = /^(?!="0\d+"$)[=+\-@\t\r]/;

const COLUMNS = ["code", "name", "date", "close", "foreignNet", "trustNet", "dealerNet", "score", "flags"] as const;

export interface NamedStock {
  code: string;
  name: string;
}

/** Excel would show 006208 as 6208, which is another company. */
function formatCode(code: string): string {
  return /^0\d+$/.test(code) ? `="${code}"` : code;
}

/** A stock that `summary` lacks, such as one delisted long ago, keeps its code and name. */
export function buildStockCsv(t: TFunction, stocks: readonly NamedStock[], summary: List<WatchRow>): string {
  const rowsByCode = new Map(summary.rows.map((row) => [row.code, row]));
  const data = stocks.map(({ code, name }) => {
    const row = rowsByCode.get(code);
    return [
      formatCode(code),
      row?.name ?? name,
      summary.dataDate,
      row?.close,
      row?.foreignNetShares,
      row?.trustNetShares,
      row?.dealerNetShares,
      row?.score,
      row?.flags.map((flag) => t(`flags.${flag}`)).join(" "),
    ];
  });
  const fields = COLUMNS.map((column) => t(`csv.columns.${column}`));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
