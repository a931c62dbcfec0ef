import type { SearchQuery } from "../schemas/requests";
import type { List, SearchRow } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { splitWords } from "../utils/text";
import { sortByValue } from "./listHelpers";
import { getSearchIndex, type SearchEntry, type SearchIndex } from "./searchIndex";

const MATCH_RANK = { exact: 1, codePrefix: 2, namePrefix: 3, nameSubstring: 4, otherName: 5 } as const;

/** Stored full names omit it. */
const LEGAL_FORM_PATTERN = /(股份)?有限公司/;
/** What finance sites append to a code, as in 2330.TW. */
const MARKET_SUFFIXES = ["TW", "TWO", "TT"];
const LATIN_PATTERN = /^[0-9A-Z]+$/;
/** Inside longer text, two letters such as KY are rarely meant as a company's English name. */
const SHORT_LATIN_PATTERN = /^[0-9A-Z]{1,2}$/;
const CODE_PATTERN = /\d+([A-Z]\d?(?![A-Z]))?/g;
/** A name inside longer text starts and ends with a whole number, English word or Chinese character. */
const TOKEN_PATTERN = /\d+|[A-Z]+|\S/g;
const MAX_NAME_TOKEN_COUNT = 20;
const ABBREVIATION_PREFIX_LENGTH = 2;

/** Any part of a name matches, except that a code or an English word matches only from its start. */
function filterByWord(entries: readonly SearchEntry[], word: string): SearchEntry[] {
  const keyword = LATIN_PATTERN.test(word) ? ` ${word}` : word;
  return entries.filter(({ name, keywords }) => name.includes(word) || keywords.includes(keyword));
}

/** "2330", "台積", "中華電信" or "TSMC". */
function findByText({ entries, entriesByName }: SearchIndex, words: readonly string[]): SearchEntry[] {
  const text = words.join("");
  const namedEntry = entriesByName.get(text);
  function getMatchRank(entry: SearchEntry): number {
    if (entry.row.code === text || entry === namedEntry) return MATCH_RANK.exact;
    if (entry.row.code.startsWith(text)) return MATCH_RANK.codePrefix;
    if (entry.name.startsWith(text)) return MATCH_RANK.namePrefix;
    return entry.name.includes(text) ? MATCH_RANK.nameSubstring : MATCH_RANK.otherName;
  }
  return sortByValue(filterByWord(entries, text), getMatchRank, "ASC");
}

/** "台積電(2330)" or "高股息 元大". */
function findByEveryWord({ entries }: SearchIndex, words: readonly string[]): readonly SearchEntry[] {
  return words.reduce(filterByWord, entries);
}

function isSubsequence(text: string, name: string): boolean {
  let matchedLength = 0;
  for (const character of name) {
    if (text.startsWith(character, matchedLength)) matchedLength += character.length;
  }
  return matchedLength === text.length;
}

/** "富邦金控" for 富邦金融控股: the same start, and the other characters in order. */
function findByAbbreviation({ entries }: SearchIndex, words: readonly string[]): SearchEntry[] {
  const text = words.join("");
  const prefix = text.slice(0, ABBREVIATION_PREFIX_LENGTH);
  const isAbbreviated = (name: string): boolean => name.startsWith(prefix) && isSubsequence(text, name);
  return filterByWord(entries, prefix).filter(({ name, otherNames }) => [name, ...otherNames].some(isAbbreviated));
}

/** Takes the longest name at each position, so that 長榮航 is not read as 長榮. */
function findNamesInside({ entriesByName }: SearchIndex, text: string): SearchEntry[] {
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const matches: SearchEntry[] = [];
  while (tokens.length > 0) {
    const candidates = tokens.slice(0, MAX_NAME_TOKEN_COUNT).map((_token, index) => {
      const name = tokens.slice(0, index + 1).join("");
      return SHORT_LATIN_PATTERN.test(name) ? undefined : entriesByName.get(name);
    });
    const match = candidates.findLast((entry) => entry !== undefined);
    if (match) matches.push(match);
    tokens.splice(0, match ? candidates.lastIndexOf(match) + 1 : 1);
  }
  return matches;
}

/** "TPE:2330" or "外資買超長榮航". Names come before codes, because a number may be a price or a year. */
function findInsideText(searchIndex: SearchIndex, words: readonly string[]): SearchEntry[] {
  const text = words.join(" ");
  const codes = new Set(text.match(CODE_PATTERN));
  const codeMatches = searchIndex.entries.filter(({ row }) => codes.has(row.code));
  return [...new Set([...findNamesInside(searchIndex, text), ...codeMatches])];
}

/** Each method is looser than the one before, and applies only when those found nothing. */
function findEntries(searchIndex: SearchIndex, words: readonly string[]): readonly SearchEntry[] {
  for (const findMatches of [findByText, findByEveryWord, findByAbbreviation, findInsideText]) {
    const matches = findMatches(searchIndex, words);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Halted securities are included. */
export function querySearch(snapshot: Snapshot, { q, limit }: SearchQuery): List<SearchRow> {
  const words = splitWords(q.replace(LEGAL_FORM_PATTERN, "")).filter(
    (word, index) => index === 0 || !MARKET_SUFFIXES.includes(word),
  );
  const entries = words.length === 0 ? [] : findEntries(getSearchIndex(snapshot), words);
  return { dataDate: snapshot.dataDate, rows: entries.slice(0, limit).map(({ row }) => row) };
}
