import { keepLastByKey, type Snapshot } from "@lotwise/core";
import { type ImportEntry, StockMatcher } from "./StockMatcher";
import { isStockColumnTitle, readStockCells } from "./table";
import { isCodeToken, splitTokens, type Token } from "./tokens";

interface LineEntry extends ImportEntry {
  /** A number without a name beside it that confirms it. */
  isBareNumber: boolean;
  hasCodeAndName: boolean;
}

/** The stock that two adjacent tokens name together: a code beside its name, or a name with a space in it. */
function matchPair(matcher: StockMatcher, left: Token, right: Token): ImportEntry | null {
  const text = `${left.text} ${right.text}`;
  if (left.kind !== "name" && right.kind !== "name") return null;
  const rightCodes = matcher.matchToken(right).candidates.map(({ code }) => code);
  const candidates =
    left.kind === right.kind
      ? matcher.findByName(text)
      : matcher.matchToken(left).candidates.filter(({ code }) => rightCodes.includes(code));
  return candidates.length === 1 ? { text, candidates, isCertain: true } : null;
}

function matchTokens(matcher: StockMatcher, tokens: readonly Token[]): LineEntry[] {
  const entries: LineEntry[] = [];
  let pairedIndex = -1;
  for (const [index, token] of tokens.entries()) {
    if (index === pairedIndex) continue;
    const nextToken = tokens[index + 1];
    const pair = nextToken && matchPair(matcher, token, nextToken);
    if (pair) pairedIndex = index + 1;
    entries.push({
      ...(pair ?? matcher.matchToken(token)),
      isBareNumber: !pair && token.kind !== "name",
      hasCodeAndName: !!pair && token.kind !== nextToken.kind,
    });
  }
  return entries;
}

/** A row's code decides when its name is unknown, such as a broker's abbreviation. Otherwise the two must agree. */
function matchTableRow(matcher: StockMatcher, rowText: string): ImportEntry[] {
  const tokens = splitTokens(rowText);
  const [code, ...otherCodes] = tokens.filter(
    (token) => isCodeToken(token) && matcher.matchToken(token).candidates.length > 0,
  );
  const nameParts = tokens.filter(({ kind }) => kind === "name").map(({ text }) => text);
  if (otherCodes.length > 0 || nameParts.length === 0) return matchTokens(matcher, tokens);

  const name: Token = { text: nameParts.join(" "), kind: "name" };
  const nameEntry = matcher.matchToken(name);
  const text = tokens.map((token) => token.text).join(" ");
  if (!code) return [{ ...nameEntry, text, isCertain: nameEntry.isCertain && !tokens.some(isCodeToken) }];
  const pair = matchPair(matcher, code, name);
  if (pair) return [pair];
  const codeEntry = matcher.matchToken(code);
  if (!nameEntry.isCertain) return [{ ...codeEntry, text }];
  return [{ text, candidates: [...codeEntry.candidates, ...nameEntry.candidates], isCertain: false }];
}

/** A stock followed only by numbers, where the stock has its name ("台積電 2002") or a number is no code ("2330 500"). */
function resemblesTableRow([first, ...others]: readonly LineEntry[]): boolean {
  if (!first?.isCertain || others.length === 0 || !others.every(({ isBareNumber }) => isBareNumber)) return false;
  return !first.isBareNumber || others.some(({ candidates }) => candidates.length === 0);
}

/** In a table row without a header, any number beside the row's stock may be its price or its quantity. */
function markNumbersUncertain(entries: readonly LineEntry[]): ImportEntry[] {
  const namedIndex = entries.findIndex(({ isCertain, isBareNumber }) => isCertain && !isBareNumber);
  const stockIndex = namedIndex >= 0 ? namedIndex : entries.findIndex(({ candidates }) => candidates.length > 0);
  return entries.map((entry, index) =>
    entry.isBareNumber && index !== stockIndex ? { ...entry, isCertain: false } : entry,
  );
}

function matchLine(matcher: StockMatcher, line: string): { entries: LineEntry[]; isTableRow: boolean } {
  const tokens = splitTokens(line).filter(({ text, kind }) => kind !== "name" || !isStockColumnTitle(text));
  const entries = matchTokens(matcher, tokens);
  const hasRoundLots = entries.some(({ text, candidates }) => candidates.length === 0 && text.endsWith("000"));
  const isNamedRow = entries[0]?.hasCodeAndName === true && resemblesTableRow(entries);
  return { entries, isTableRow: isNamedRow || hasRoundLots || tokens.some(({ kind }) => kind === "figure") };
}

/**
 * A line with a figure, or with only numbers after a code and its name, is a table row. So is every line when several,
 * and at least half, resemble one.
 */
function matchFreeText(matcher: StockMatcher, lines: readonly string[]): ImportEntry[] {
  const matchedLines = [...new Set(lines)]
    .map((line) => matchLine(matcher, line))
    .filter(({ entries }) => entries.length > 0);
  const rowCount = matchedLines.filter(({ entries }) => resemblesTableRow(entries)).length;
  const isTable = rowCount > 1 && rowCount >= matchedLines.length / 2;
  return matchedLines.flatMap(({ entries, isTableRow }) =>
    isTable || isTableRow ? markNumbersUncertain(entries) : entries,
  );
}

/** The distinct entries of pasted text or a CSV file, in their order. */
export function parseStockList(text: string, snapshot: Snapshot): ImportEntry[] {
  const matcher = new StockMatcher(snapshot);
  const lines = text.split(/\r\n|\r|\n/);
  const rowTexts = readStockCells(lines);
  const entries =
    rowTexts.length > 0
      ? rowTexts.flatMap((rowText) => matchTableRow(matcher, rowText))
      : matchFreeText(matcher, lines);
  return keepLastByKey(entries, (entry) => `${entry.text} ${String(entry.isCertain)}`);
}
