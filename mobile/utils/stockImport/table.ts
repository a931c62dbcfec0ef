import { normalizeName } from "@lotwise/core";
import Papa from "papaparse";

const DELIMITERS = ["\t", ",", ";", "|", "，"];
const MAX_TITLE_ROW_COUNT = 50;
const NUMBER_CELL_PATTERN = /^\s*\d[\d,.]*\s*$/;

// The patterns match the output of `normalizeName`.
const SUBJECT = "股票|證券|商品|標的|個股|公司|ETF|STOCK|SECURITY|COMPANY";
const IDENTIFIER = "代號|代碼|股號|股名|名稱|簡稱|CODE|SYMBOL|TICKER|NAME";
/** "證券代號", "代號/名稱" or "Stock code", but not "券商代號". */
const STOCK_TITLE_PATTERN = new RegExp(`^((${SUBJECT})?(${IDENTIFIER}))+$|^STOCK(ID|NO)$`);
/** "商品" is a column title only beside one such as "股數", because it is also a word of ordinary sentences. */
const SUBJECT_TITLE_PATTERN = new RegExp(`^(${SUBJECT})$`);
const FIGURE_TITLE_PATTERN = /股數|張數|數量|價|成本|損益|市值|收盤|餘額|PRICE|QUANTITY|QTY|SHARES|COST|CLOSE/;
const TOTAL_ROW_PATTERN = /^(合計|小計|總計|總和|(SUB|GRAND)?TOTAL)/;

export function isStockColumnTitle(text: string): boolean {
  const title = normalizeName(text);
  return STOCK_TITLE_PATTERN.test(title) || SUBJECT_TITLE_PATTERN.test(title);
}

function isHeaderRow(cells: readonly string[]): boolean {
  if (cells.some((cell) => NUMBER_CELL_PATTERN.test(cell))) return false;
  const titles = cells.map(normalizeName).filter((title) => title !== "");
  const hasTitle = (pattern: RegExp): boolean => titles.some((title) => pattern.test(title));
  if (titles.length < 2) return false;
  return hasTitle(STOCK_TITLE_PATTERN) || (hasTitle(SUBJECT_TITLE_PATTERN) && hasTitle(FIGURE_TITLE_PATTERN));
}

/** Null when no delimiter gives a header row, or when an unclosed quote would hide rows. */
function parseTable(lines: readonly string[]): string[][] | null {
  const text = lines.join("\n");
  for (const delimiter of DELIMITERS) {
    if (!Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT }).data.some(isHeaderRow)) continue;
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    return errors.length === 0 ? data : null;
  }
  const spacedRows = lines.map((line) => line.trim().split(/\s+/));
  return spacedRows.slice(0, MAX_TITLE_ROW_COUNT).some(isHeaderRow) ? spacedRows : null;
}

/**
 * For each distinct row under a header, the text of its code and name cells. Empty when `lines` are not a table. A later header
 * starts another table, as in a statement with one section per account.
 */
export function readStockCells(lines: readonly string[]): string[] {
  const rowTexts = new Set<string>();
  let isStockColumn: boolean[] = [];
  for (const cells of parseTable(lines) ?? []) {
    if (isHeaderRow(cells)) isStockColumn = cells.map(isStockColumnTitle);
    else rowTexts.add(cells.filter((_cell, index) => isStockColumn[index]).join(" "));
  }
  return [...rowTexts].filter((text) => normalizeName(text) !== "" && !TOTAL_ROW_PATTERN.test(normalizeName(text)));
}
