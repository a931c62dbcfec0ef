import type { SearchRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/memoize";
import { normalizeName, splitWords } from "../utils/text";
import { buildRow, getColumn, sortByValue } from "./listHelpers";

/** Marks a foreign company, a depositary receipt or the Innovation Board. Running text omits it. */
const LISTING_SUFFIX_PATTERN = /-(KY創?|DR|創)$/;

/** Every text is normalized. */
export interface SearchEntry {
  row: SearchRow;
  name: string;
  /** The former, full and English names, and the name without its listing suffix. */
  otherNames: string[];
  /** The code, the other names and their words, each after a space. */
  keywords: string;
  averageTradedValue: number | null;
}

export interface SearchIndex {
  /** Stocks, then ETFs, each in code order. */
  entries: readonly SearchEntry[];
  /**
   * A current name comes before an equal other name. An other name that several companies have belongs to the most
   * traded one: 台苯 is also "TSMC".
   */
  entriesByName: ReadonlyMap<string, SearchEntry>;
}

function buildEntry(stock: StockSummary, averageTradedValue: number | null): SearchEntry {
  const wordLists = [...stock.otherNames, stock.name.replace(LISTING_SUFFIX_PATTERN, "")]
    .filter((name) => name !== stock.name)
    .map(splitWords);
  const otherNames = wordLists.map((words) => words.join(""));
  return {
    row: buildRow(stock, { isQuoted: stock.isQuoted }),
    name: normalizeName(stock.name),
    otherNames,
    keywords: ["", stock.code, ...otherNames, ...wordLists.flat()].join(" "),
    averageTradedValue,
  };
}

export const getSearchIndex = memoizeByReference((snapshot: Snapshot): SearchIndex => {
  const tradedValues = getColumn(snapshot, { metric: "averageTradedValue" });
  const entries = snapshot.stocks.map((stock, index) => buildEntry(stock, tradedValues[index] ?? null));
  const leastTradedFirst = sortByValue(entries, (entry) => entry.averageTradedValue ?? 0, "ASC");
  return {
    entries: sortByValue(entries, ({ row }) => (row.securityType === "STOCK" ? 0 : 1), "ASC"),
    entriesByName: new Map([
      ...leastTradedFirst.flatMap((entry) => entry.otherNames.map((name) => [name, entry] as const)),
      ...leastTradedFirst.map((entry) => [entry.name, entry] as const),
    ]),
  };
});
