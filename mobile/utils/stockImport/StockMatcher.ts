import {
  groupBy,
  MAX_SEARCH_LENGTH,
  memoizeByReference,
  normalizeName,
  querySearch,
  type Snapshot,
} from "@lotwise/core";
import type { NamedStock } from "@/services/watchlist";
import type { Token } from "./tokens";

const MAX_SUGGESTION_COUNT = 3;
/** A search scans the whole market, and a file of prose has thousands of unknown words. */
const MAX_SEARCH_COUNT = 60;

export interface ImportEntry {
  text: string;
  /** Empty when `text` is not recognized. */
  candidates: NamedStock[];
  /** `text` can only mean its single candidate. Otherwise the user chooses. */
  isCertain: boolean;
}

function removeLeadingZeros(code: string): string {
  return code.replace(/^0+/, "");
}

const getStockIndex = memoizeByReference(({ stocks }: Snapshot) => ({
  byUnpaddedCode: groupBy(stocks, ({ code }) => removeLeadingZeros(code)),
  byName: groupBy(stocks, ({ name }) => normalizeName(name)),
  byOtherName: groupBy(
    stocks.flatMap((stock) => stock.otherNames.map((name) => ({ name, stock }))),
    ({ name }) => normalizeName(name),
  ),
}));

/** Finds the stocks that the tokens of one input can mean. */
export class StockMatcher {
  private readonly snapshot: Snapshot;
  private readonly suggestionsByName = new Map<string, NamedStock[]>();

  constructor(snapshot: Snapshot) {
    this.snapshot = snapshot;
  }

  matchToken({ text, kind }: Token): ImportEntry {
    if (kind === "figure" || kind === "date") return { text, candidates: [], isCertain: false };
    if (kind === "name") {
      const stocks = this.findByName(text);
      return {
        text,
        candidates: stocks.length > 0 ? stocks : this.suggestStocks(text),
        isCertain: stocks.length === 1,
      };
    }
    const candidates = this.findByCode(text).filter(({ code }) => kind !== "ticker" || code === text);
    return {
      text,
      candidates,
      isCertain: kind !== "embeddedCode" && candidates.length === 1 && candidates[0]?.code === text,
    };
  }

  /** A current name wins over another company's former, full or English name. */
  findByName(text: string): NamedStock[] {
    const { byName, byOtherName } = getStockIndex(this.snapshot);
    const name = normalizeName(text);
    return byName.get(name) ?? [...new Set(byOtherName.get(name)?.map(({ stock }) => stock))];
  }

  /** Includes the codes from which a spreadsheet may have dropped zeros: "6208" gives 006208 and 6208. */
  private findByCode(text: string): NamedStock[] {
    const stocks = getStockIndex(this.snapshot).byUnpaddedCode.get(removeLeadingZeros(text)) ?? [];
    return stocks.filter(({ code }) => code.endsWith(text));
  }

  private suggestStocks(name: string): NamedStock[] {
    if (!this.suggestionsByName.has(name) && this.suggestionsByName.size < MAX_SEARCH_COUNT) {
      const query = { q: name.slice(0, MAX_SEARCH_LENGTH), limit: MAX_SUGGESTION_COUNT };
      this.suggestionsByName.set(name, querySearch(this.snapshot, query).rows);
    }
    return this.suggestionsByName.get(name) ?? [];
  }
}
