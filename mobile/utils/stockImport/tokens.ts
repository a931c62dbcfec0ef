import { normalizeName, normalizeText } from "@lotwise/core";

export interface Token {
  text: string;
  /**
   * A "ticker" had a market suffix, so no spreadsheet dropped its zeros. An "embeddedCode" shares a word with other
   * text, so it may be a year, as in "2027年".
   */
  kind: "code" | "ticker" | "embeddedCode" | "figure" | "date" | "name";
}

/** "1. " or "12) " at the start of a line. */
const LIST_NUMBER_PATTERN = /^\d{1,3}[.)](?!\d)/;
/** What finance sites put around a code: "TPE:2330", "2330.TW", "6488.TWO", "2330-TW" and "2330 TT". */
const MARKET_PREFIX_PATTERN = /\b(TPE|TWSE|TPEX):/g;
const MARKET_SUFFIX_PATTERN = /(?<=\d[A-Z]?)[.\-: ](TWO|TW|TT)\b/g;
const TICKER_SUFFIX = ".TW";
/** A number with thousands separators, a date, or a run of characters other than separators. */
const WORD_PATTERN =
  /(?:NT)?[+\-−$]?\d{1,3}(,\d{3})+(\.\d+)?(?![\dA-Z])|\d+\/\d{1,2}(\/\d+)?(?!\d)|[^\s,、。;:|/"'“”=()[\]【】「」]+/g;
/** The length is not limited to 4, because a spreadsheet turns 0050 into 50. */
const CODE_PATTERN = /^\d{1,6}([A-Z]\d?)?$/;
/** A price, a quantity or a percentage. */
const FIGURE_PATTERN = /^(NT)?[+\-−$]?\d+(,\d{3})*(\.\d+)?[%股張元]?$/;
const DATE_PATTERN = /^\d+[/.-]\d{1,2}([/.-]\d+)?$/;
const EMBEDDED_CODE_PATTERN = /(?<!\d)(\d{4,6}(?:[A-Z]\d?(?![A-Z]))?)(?!\d)/;

function classifyWord(text: string): Token[] {
  if (text.endsWith(TICKER_SUFFIX)) {
    const tokens = classifyWord(text.slice(0, -TICKER_SUFFIX.length));
    return tokens.map((token) => (isCodeToken(token) ? { ...token, kind: "ticker" } : token));
  }
  if (CODE_PATTERN.test(text)) return [{ text, kind: "code" }];
  if (FIGURE_PATTERN.test(text)) return [{ text, kind: "figure" }];
  if (DATE_PATTERN.test(text)) return [{ text, kind: "date" }];
  const parts = text.split(EMBEDDED_CODE_PATTERN).filter((part) => normalizeName(part) !== "");
  const codeKind = parts.every((part) => CODE_PATTERN.test(part)) ? "code" : "embeddedCode";
  return parts.map((part) => ({ text: part, kind: CODE_PATTERN.test(part) ? codeKind : "name" }));
}

export function splitTokens(line: string): Token[] {
  const text = normalizeText(line)
    .replace(LIST_NUMBER_PATTERN, "")
    .replace(MARKET_PREFIX_PATTERN, " ")
    .replace(MARKET_SUFFIX_PATTERN, `${TICKER_SUFFIX} `);
  return (text.match(WORD_PATTERN) ?? []).flatMap(classifyWord);
}

export function isCodeToken({ kind }: Token): boolean {
  return kind === "code" || kind === "ticker" || kind === "embeddedCode";
}
