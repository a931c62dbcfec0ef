import type { SearchQuery } from "../schemas/requests";
import type { List, SearchRow } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/memoize";
import { normalizeText } from "../utils/text";
import { buildRow, sortByValue } from "./listHelpers";

const MATCH_RANK = { exactCode: 1, codePrefix: 2, namePrefix: 3, nameSubstring: 4, everyTerm: 5 } as const;

interface SearchEntry {
  stock: SearchRow;
  name: string;
  /** The code, the name and the former names. */
  fullText: string;
}

const getSearchEntries = memoizeByReference((snapshot: Snapshot): SearchEntry[] =>
  snapshot.stocks.map((stock) => {
    const name = normalizeText(stock.name);
    const fullText = `${stock.code}${name} ${stock.otherNames.map(normalizeText).join(" ")}`;
    return { stock: buildRow(stock, { isQuoted: stock.isQuoted }), name, fullText };
  }),
);

function getMatchRank({ stock, name }: SearchEntry, text: string): number {
  if (stock.code === text) return MATCH_RANK.exactCode;
  if (stock.code.startsWith(text)) return MATCH_RANK.codePrefix;
  if (name.startsWith(text)) return MATCH_RANK.namePrefix;
  return name.includes(text) ? MATCH_RANK.nameSubstring : MATCH_RANK.everyTerm;
}

/** A term matches the start of the code, or any part of a current or former name. */
function matchesTerm({ stock, fullText }: SearchEntry, term: string): boolean {
  return fullText.startsWith(term) || fullText.includes(term, stock.code.length);
}

/** Halted securities are included. Text pasted from the news, such as "台積電(2330)", is matched term by term. */
export function querySearch(snapshot: Snapshot, { q, limit }: SearchQuery): List<SearchRow> {
  const text = normalizeText(q);
  const terms = text.split(/[\s()]+/).filter((term) => term !== "");
  let entries = terms.length === 0 ? [] : getSearchEntries(snapshot);
  for (const term of terms) entries = entries.filter((entry) => matchesTerm(entry, term));
  const rows = sortByValue(entries, (entry) => getMatchRank(entry, text), "ASC")
    .slice(0, limit)
    .map(({ stock }) => stock);
  return { dataDate: snapshot.dataDate, rows };
}
