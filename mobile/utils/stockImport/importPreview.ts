import { keepLastByKey, MAX_WATCHLIST_SIZE } from "@lotwise/core";
import { isInGroup, type NamedStock, type WatchItem } from "@/services/watchlist";
import type { ImportEntry } from "./StockMatcher";

export interface ImportPreview {
  matchedStocks: NamedStock[];
  /** Already in the group that the import adds to. */
  listedStocks: NamedStock[];
  uncertainEntries: ImportEntry[];
  unrecognizedTexts: string[];
  /** In the order of the input. */
  selectedStocks: NamedStock[];
  /** `selectedStocks` without those that would exceed `MAX_WATCHLIST_SIZE`. */
  fittingStocks: NamedStock[];
}

interface ImportTarget {
  /** The whole watchlist. */
  items: readonly WatchItem[];
  groupId?: string;
  /** By code. Without a choice, a matched stock is selected and a candidate of an uncertain entry is not. */
  choices: ReadonlyMap<string, boolean>;
}

function listCandidates(entries: readonly ImportEntry[]): NamedStock[] {
  return keepLastByKey(
    entries.flatMap(({ candidates }) => candidates),
    ({ code }) => code,
  );
}

export function collectCodes(stocks: readonly NamedStock[]): Set<string> {
  return new Set(stocks.map(({ code }) => code));
}

export function buildImportPreview(
  entries: readonly ImportEntry[],
  { items, groupId, choices }: ImportTarget,
): ImportPreview {
  const certainStocks = listCandidates(entries.filter(({ isCertain }) => isCertain));
  const certainCodes = collectCodes(certainStocks);
  const memberCodes = collectCodes(items.filter((item) => isInGroup(item, groupId)));
  const watchedCodes = collectCodes(items);
  const isUndecided = ({ code }: NamedStock): boolean => !certainCodes.has(code) && !memberCodes.has(code);

  const stocks = listCandidates(entries);
  const selectedStocks = stocks.filter(
    ({ code }) => !memberCodes.has(code) && (choices.get(code) ?? certainCodes.has(code)),
  );
  const newStocks = selectedStocks.filter(({ code }) => !watchedCodes.has(code));
  const excessCodes = collectCodes(newStocks.slice(MAX_WATCHLIST_SIZE - items.length));
  return {
    matchedStocks: certainStocks.filter(({ code }) => !memberCodes.has(code)),
    listedStocks: stocks.filter(({ code }) => memberCodes.has(code)),
    uncertainEntries: entries
      .map((entry) => ({ ...entry, candidates: entry.candidates.filter(isUndecided) }))
      .filter(({ candidates }) => candidates.length > 0),
    unrecognizedTexts: entries.filter(({ candidates }) => candidates.length === 0).map(({ text }) => text),
    selectedStocks,
    fittingStocks: selectedStocks.filter(({ code }) => !excessCodes.has(code)),
  };
}
